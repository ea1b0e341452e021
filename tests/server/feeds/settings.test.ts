import { readFeed } from "@fairlead/server/feeds/settings";

const FEED_FORECAST_URL = "https://weather.example/{date}/{cycle}/f{step}";

describe("readFeed", () => {
  it.each([undefined, "", "weather.example/alerts", "ftp://weather.example/alerts", "https://"])(
    "refuses the address %j",
    (FEED_ALERTS_URL) => {
      expect(() => readFeed("alerts", { FEED_ALERTS_URL })).toThrow("FEED_ALERTS_URL must be");
    },
  );

  it("refuses a model's address that could name only one step", () => {
    const FEED_WAVES_URL = "https://weather.example/{date}/{cycle}/f000";
    expect(() => readFeed("waves", { FEED_WAVES_URL })).toThrow("{step}");
  });

  it("takes GFS's 145 steps by default: hourly to 120, then 3-hourly to 192", () => {
    const { steps } = readFeed("forecast", { FEED_FORECAST_URL });
    expect([steps.length, steps[0], steps[120], steps[121], steps[144]]).toEqual([
      145, 0, 120, 123, 192,
    ]);
  });

  it("takes the operator's own steps, in order and once each", () => {
    const FEED_FORECAST_STEPS = "24, 0-3, 3-10/3";
    const { steps } = readFeed("forecast", { FEED_FORECAST_URL, FEED_FORECAST_STEPS });
    expect(steps).toEqual([0, 1, 2, 3, 6, 9, 24]);
  });

  it.each(["hourly", "6-0", "0-6/0", "0-1000"])("refuses the steps %j", (FEED_FORECAST_STEPS) => {
    const env = { FEED_FORECAST_URL, FEED_FORECAST_STEPS };
    expect(() => readFeed("forecast", env)).toThrow("FEED_FORECAST_STEPS must");
  });
});
