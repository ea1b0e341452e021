import { screen } from "expo-router/testing-library";
import { FIXED_ANSWERS } from "../../../dev/backend/fixedBackend";
import { openApp, tap } from "../support/app";
import { perform, textsRenderedBy } from "../support/gestures";
import { LAKE_WINNIPESAUKEE, NEWPORT_WEATHER, station, tidesAt } from "../support/places";

const days = () => screen.getAllByRole("button", { name: /July \d+\./ });

/** Opens Weather on the stand-in's week, with some of its fields changed. */
function openChanged(change: (snapshot) => object) {
  const weather = (query) => {
    const snapshot = FIXED_ANSWERS["/weather"](query);
    return { ...snapshot, ...change(snapshot) };
  };
  return openApp("/weather", { answers: { "/weather": weather } });
}

describe("current conditions", () => {
  const cells = () =>
    screen
      .getAllByLabelText(/^(Waves|Water|Visibility|Pressure) /)
      .map(({ props }) => props["aria-label"]);
  const hero = () => screen.getByTestId("wind-hero");

  it("lead with the wind, its gusts and the sky", async () => {
    await openApp("/weather");
    expect(hero()).toHaveTextContent(/Wind from SW16 knGusts 23 kn68°F · Partly cloudy/);
  });

  it("point the arrow downwind", async () => {
    await openApp("/weather");
    const [arrow] = screen.getAllByTestId("wind-arrow", { includeHiddenElements: true });
    expect(arrow).toHaveStyle({ transform: [{ rotate: "45deg" }] });
  });

  it("give the sea and the air", async () => {
    await openApp("/weather");
    expect(cells()).toEqual([
      "Waves 3.5 ft, Every 6 s",
      "Water 59°F, Surface",
      "Visibility 8.0 nm, Good",
      "Pressure 1012 mb, Falling",
    ]);
  });

  it("follow metric units", async () => {
    await openApp("/weather", { settings: { speedUnit: "km/h", heightUnit: "m", tempUnit: "°C" } });
    expect(hero()).toHaveTextContent(/30 km\/hGusts 43 km\/h20°C/);
    expect(cells().slice(0, 3)).toEqual([
      "Waves 1.1 m, Every 6 s",
      "Water 15°C, Surface",
      "Visibility 15 km, Good",
    ]);
  });

  it("read a missing value as a dash", async () => {
    const missing = {
      waveHeightM: null,
      wavePeriodS: null,
      waterTempC: null,
      visKm: null,
      pressureMb: null,
      pressureTrend: null,
    };
    await openChanged(({ current }) => ({ current: { ...current, ...missing } }));
    expect(cells()).toEqual(["Waves —", "Water —", "Visibility —", "Pressure —"]);
  });
});

it("marks the boat's own weather as not saved", async () => {
  await openApp("/weather");
  expect(screen.getByRole("button", { name: /Current position/ })).toHaveTextContent(/Not saved/);
});

it("says when the waves are from more than 10 km away", async () => {
  await openChanged(() => ({ wavesDistanceKm: 22.2 }));
  expect(screen.getByText("Waves are for open water 12 nm away.")).toBeOnTheScreen();
});

it("names the source and when it was issued", async () => {
  await openApp("/weather");
  expect(screen.getByText("Source: Sample data, issued 10:00 AM.")).toBeOnTheScreen();
});

it.each([
  ["17 h 58 min", "2024-07-09T02:00:00Z", 0],
  ["18 h 58 min", "2024-07-09T01:00:00Z", 1],
])("for a run %s old, just fetched, counts its warnings", async (_age, issuedAt, count) => {
  await openChanged(() => ({ issuedAt }));
  expect(screen.queryAllByText("This forecast is old")).toHaveLength(count);
});

describe("a cold start offline", () => {
  async function returnAt(at: string, url = "/weather") {
    const app = await openApp("/weather", { locations: [NEWPORT_WEATHER] });
    await app.restart(url, { at, phone: { isOnline: false } });
  }
  const THREE_DAYS_ON = "2024-07-12T09:30:00-04:00";
  const TEN_DAYS_ON = "2024-07-19T09:30:00-04:00";

  it("after 3 days drops the days that have passed", async () => {
    await returnAt(THREE_DAYS_ON);
    expect(days()).toHaveLength(4);
  });

  it("after 3 days leads with the saved forecast for this hour, and says so", async () => {
    await returnAt(THREE_DAYS_ON);
    expect(screen.getByTestId("wind-hero")).toHaveTextContent(
      /^Saved forecast for 9 AMWind from SW10 kn/,
    );
  });

  it("after 3 days dates its As of", async () => {
    await returnAt(THREE_DAYS_ON);
    expect(screen.getByText("As of Jul 9, 3:58 PM")).toBeOnTheScreen();
  });

  it("after 10 days says that the forecast has run out", async () => {
    await returnAt(TEN_DAYS_ON);
    expect(screen.getByText("The saved forecast has run out")).toBeOnTheScreen();
  });

  it.each(["/weather", "/"])("after 10 days shows no wind on %s", async (url) => {
    await returnAt(TEN_DAYS_ON, url);
    expect(screen.queryByText(/Wind from/)).toBeNull();
  });

  it("far from where it was saved, does not call it the current position's", async () => {
    const app = await openApp("/weather");
    await app.restart("/weather", { phone: { isOnline: false, position: LAKE_WINNIPESAUKEE } });
    expect(screen.getByRole("button", { name: /Earlier position/ })).toBeOnTheScreen();
  });
});

describe("a day in detail", () => {
  /** The plots run from 40 to 504 points across. */
  const dragTo = (hour: number) => perform("Wind, waves and tide", { x: 40 + (hour / 24) * 464 });

  async function openWednesday(start = {}) {
    await openApp("/weather", { locations: [NEWPORT_WEATHER], ...start });
    await tap(/^Wednesday, July 10/);
  }

  it("has a row for each hour", async () => {
    await openWednesday();
    expect(
      screen.getAllByLabelText(/M\. Wind from SW, 20 kn\. Gusts 27 kn\. Waves 3\.5 ft/),
    ).toHaveLength(24);
  });

  it("names the nearby tide station", async () => {
    await openWednesday();
    expect(screen.getByText("Tide at Newport")).toBeOnTheScreen();
  });

  it("leaves out a tide from beyond 25 km", async () => {
    const far = () => ({ station: station("Block Island"), distanceKm: 41, days: [] });
    await openWednesday({ phone: { seesSatellites: false }, answers: { "/tides": far } });
    expect(screen.queryByText(/^Tide at/)).toBeNull();
  });

  it("moves one cursor through wind and tide", async () => {
    await openWednesday();
    await dragTo(12);
    expect(screen.getByText("Wind at 12 PM")).toBeOnTheScreen();
    // NOAA: a high of 3.4 ft at 11:53 AM.
    expect(screen.getByText("3.4 ft, falling")).toBeOnTheScreen();
  });

  it("does not render the charts or the rows again during a drag", async () => {
    await openWednesday();
    const rendered = await textsRenderedBy(() => dragTo(12));
    expect(rendered.join(" ")).toBe(
      "Wind at 12 PM Gusts 27 kn 20 kn SW Waves 3.5 ft, every 6 s 3.4 ft, falling",
    );
  });
});

describe("Home", () => {
  it.each([
    [/Low in 19 min/, "/tides"],
    [/Wind from SW/, "/weather"],
    [/SOG/, "/navigate"],
    [/Small Craft Advisory/, "/alerts"],
  ])("has the card %s, which opens %s", async (card, pathname) => {
    const app = await openApp("/", { locations: [tidesAt("Newport")] });
    await tap(card);
    expect(app.pathname()).toBe(pathname);
  });

  it("leads with the wind where there are no tides", async () => {
    await openApp("/", { phone: { position: LAKE_WINNIPESAUKEE } });
    expect(screen.getByTestId("wind-hero")).toBeOnTheScreen();
  });
});
