import { predictTide } from "@fairlead/core/tides/predict";
import { DAY_MS, MINUTE_MS } from "@fairlead/core/time/durations";
import * as fc from "fast-check";
import stations from "../../../dev/backend/stations.json";
import { span, utcDay } from "../support/spans";

const stationNamed = (name) => stations.find((station) => station.name.startsWith(name));
const newport = stationNamed("Newport");

const anyStation = fc.constantFrom(...stations);
const anyDay = fc
  .integer({ min: Date.parse("2024-01-01"), max: Date.parse("2040-01-01") })
  .map((startMs) => ({ startMs, endMs: startMs + DAY_MS }));
const forAnyDay = (check) => fc.assert(fc.property(anyStation, anyDay, check), { seed: 1 });

const withOffsets = (offsets) => ({
  ...newport,
  offsets: {
    highMinutes: 0,
    lowMinutes: 0,
    heightType: "ratio",
    highHeight: 1,
    lowHeight: 1,
    ...offsets,
  },
});
const event = (iso, type, heightM) => ({
  timeMs: Date.parse(iso),
  type,
  heightM: expect.closeTo(heightM, 2),
});

describe("a reference station", () => {
  it("has the highs and lows that NOAA prints", () => {
    const { events } = predictTide(newport, span("2024-07-01T04:00Z", "2024-07-01T18:00Z"));
    expect(events.slice(1, -1)).toEqual([
      event("2024-07-01T08:14Z", "high", 1.01),
      event("2024-07-01T13:44Z", "low", 0.075),
    ]);
  });

  it("has NOAA's heights on both sides of New Year", () => {
    const { heightAt } = predictTide(
      stationNamed("San Francisco"),
      span("2026-12-31", "2027-01-02"),
    );
    expect(heightAt(Date.parse("2026-12-31T23:54Z"))).toBeCloseTo(0.83, 2);
    expect(heightAt(Date.parse("2027-01-01T00:06Z"))).toBeCloseTo(0.864, 2);
  });
});

describe("a subordinate station", () => {
  const day = utcDay("2024-07-01");

  it("shifts and scales its reference's highs and lows, each by its own offsets", () => {
    const station = withOffsets({
      highMinutes: 30,
      lowMinutes: -10,
      highHeight: 0.5,
      lowHeight: 2,
    });
    const { events } = predictTide(station, day);
    expect(events).toContainEqual(event("2024-07-01T08:44Z", "high", 0.505));
    expect(events).toContainEqual(event("2024-07-01T13:34Z", "low", 0.149));
  });

  it("adds a fixed height offset", () => {
    const station = withOffsets({ heightType: "fixed", highHeight: 0.3, lowHeight: -0.2 });
    expect(predictTide(station, day).events).toContainEqual(
      event("2024-07-01T13:44Z", "low", -0.125),
    );
  });

  it("gets a tide from the reference's day before, twelve hours late", () => {
    const station = withOffsets({ highMinutes: 741, lowMinutes: 741 });
    const { events } = predictTide(station, utcDay("2024-07-02"));
    expect(events).toContainEqual(event("2024-07-02T02:05Z", "low", 0.075));
  });

  it("keeps the shape of its reference's curve", () => {
    const station = withOffsets({ highMinutes: 60, lowMinutes: 60, highHeight: 2, lowHeight: 2 });
    const referenceM = predictTide(newport, day).heightAt(Date.parse("2024-07-01T10:00Z"));
    const localM = predictTide(station, day).heightAt(Date.parse("2024-07-01T11:00Z"));
    expect(localM).toBeCloseTo(2 * referenceM, 6);
  });
});

describe("any station on any day", () => {
  it("has exactly one event before the span and one after it", () => {
    forAnyDay((station, day) => {
      const { events } = predictTide(station, day);
      expect(events.filter(({ timeMs }) => timeMs < day.startMs)).toHaveLength(1);
      expect(events.filter(({ timeMs }) => timeMs >= day.endMs)).toHaveLength(1);
    });
  });

  it("has its events on whole minutes", () => {
    forAnyDay((station, day) => {
      expect(predictTide(station, day).events.filter(({ timeMs }) => timeMs % MINUTE_MS)).toEqual(
        [],
      );
    });
  });

  it("has a curve that passes through each event", () => {
    forAnyDay((station, day) => {
      const { events, heightAt } = predictTide(station, day);
      for (const { timeMs, heightM } of events) expect(heightAt(timeMs)).toBeCloseTo(heightM, 9);
    });
  });

  it("has the same events whether the day or the week around it is asked for", () => {
    forAnyDay((station, day) => {
      const week = { startMs: day.startMs - 3 * DAY_MS, endMs: day.endMs + 3 * DAY_MS };
      const { events } = predictTide(station, day);
      expect(predictTide(station, week).events).toEqual(expect.arrayContaining(events));
    });
  });
});

it("refuses a constituent that it does not know, rather than predict without it", () => {
  const station = { ...newport, constituents: [...newport.constituents, ["X9", 0.5, 0]] };
  expect(() => predictTide(station, utcDay("2026-10-01"))).toThrow("X9");
});

it("refuses a station whose water never turns", () => {
  const station = { ...newport, constituents: [] };
  expect(() => predictTide(station, utcDay("2026-10-01"))).toThrow("Newport has no highs and lows");
});
