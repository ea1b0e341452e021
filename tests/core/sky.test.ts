// Times and phases are the US Naval Observatory's.
import { darkSpans, isDark, moonOn, nextNewOrFullMoon, sunTimes } from "@fairlead/core/sky";
import { minutesApart, span, utcDay } from "./support/spans";

const SAN_JUANS = { lat: 48.7621, lon: -123.052 };
const ARCTIC = { lat: 70.5, lon: -123.052 };

describe("sunTimes", () => {
  it("gives the sunrise and sunset that fall inside the day, in whichever order", () => {
    const { sunriseMs, sunsetMs } = sunTimes(SAN_JUANS, utcDay("2026-06-21"));
    expect(minutesApart(sunsetMs, "2026-06-21T04:19Z")).toBeLessThanOrEqual(1);
    expect(minutesApart(sunriseMs, "2026-06-21T12:09Z")).toBeLessThanOrEqual(1);
  });

  it.each(["2026-06-21", "2026-12-21"])("has neither in the Arctic on %s", (date) => {
    expect(sunTimes(ARCTIC, utcDay(date))).toEqual({ sunriseMs: null, sunsetMs: null });
  });

  it("has a sunset with no sunrise on the day that the midnight sun ends", () => {
    const { sunriseMs, sunsetMs } = sunTimes(
      ARCTIC,
      span("2026-07-29T08:00Z", "2026-07-30T08:00Z"),
    );
    expect(sunriseMs).toBeNull();
    expect(minutesApart(sunsetMs, "2026-07-30T07:45Z")).toBeLessThanOrEqual(1);
  });

  it("is the same on both sides of 180°", () => {
    const day = utcDay("2026-03-20");
    expect(sunTimes({ lat: -17, lon: 180 }, day)).toEqual(sunTimes({ lat: -17, lon: -180 }, day));
  });
});

describe("isDark", () => {
  const { sunriseMs, sunsetMs } = sunTimes(SAN_JUANS, utcDay("2026-09-23"));

  it("begins at sunset", () => {
    expect([isDark(SAN_JUANS, sunsetMs - 1), isDark(SAN_JUANS, sunsetMs)]).toEqual([false, true]);
  });

  it("ends at sunrise", () => {
    expect([isDark(SAN_JUANS, sunriseMs - 1), isDark(SAN_JUANS, sunriseMs)]).toEqual([true, false]);
  });

  it("holds at noon in the polar night", () => {
    expect(isDark(ARCTIC, Date.parse("2026-12-21T20:10Z"))).toBe(true);
  });

  it("tells the poles apart in June", () => {
    const midsummerMs = Date.parse("2026-06-21");
    expect([90, -90].map((lat) => isDark({ lat, lon: 0 }, midsummerMs))).toEqual([false, true]);
  });
});

describe("darkSpans", () => {
  it("shades a local day until sunrise and from sunset", () => {
    const day = span("2026-09-23T07:00Z", "2026-09-24T07:00Z");
    const { sunriseMs, sunsetMs } = sunTimes(SAN_JUANS, day);
    expect(darkSpans(SAN_JUANS, day)).toEqual([
      { startMs: day.startMs, endMs: sunriseMs },
      { startMs: sunsetMs, endMs: day.endMs },
    ]);
  });

  it("has none in weeks of midnight sun", () => {
    expect(darkSpans(ARCTIC, span("2026-05-15", "2026-07-30"))).toEqual([]);
  });

  it("is one unbroken span in the polar night", () => {
    const week = span("2026-12-18", "2026-12-25");
    expect(darkSpans(ARCTIC, week)).toEqual([week]);
  });
});

describe("moonOn", () => {
  it.each([
    ["2026-01-02", "Waxing gibbous"],
    ["2026-01-03", "Full moon"],
    ["2026-01-04", "Waning gibbous"],
    ["2026-01-10", "Last quarter"],
    ["2026-01-17", "Waning crescent"],
    ["2026-01-18", "New moon"],
    ["2026-01-19", "Waxing crescent"],
    ["2026-01-26", "First quarter"],
  ])("names %s: %s", (date, phase) => {
    expect(moonOn(utcDay(date)).phase).toBe(phase);
  });

  it("gives the lit share at midday, and which way it is going", () => {
    expect(moonOn(utcDay("2026-06-21"))).toMatchObject({ illumination: 46, isWaxing: true });
  });
});

describe("nextNewOrFullMoon", () => {
  it.each([
    ["2026-01-03T09:55Z", "full", "2026-01-03T10:03Z"],
    ["2026-01-03T10:10Z", "new", "2026-01-18T19:52Z"],
  ])("after %s is the %s moon at %s", (afterIso, type, iso) => {
    const next = nextNewOrFullMoon(Date.parse(afterIso));
    expect(next.type).toBe(type);
    expect(minutesApart(next.timeMs, iso)).toBeLessThanOrEqual(1);
  });
});
