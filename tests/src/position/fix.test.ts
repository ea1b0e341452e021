import { Platform } from "react-native";
import { isFixStale, toFix } from "@/position/fix";

/** How this platform reports a speed and course that it does not know. */
const UNKNOWN = Platform.OS === "ios" ? { speed: -1, heading: -1 } : { speed: 0, heading: 0 };

const METERS_PER_DEGREE = 111_320;

/** A reading on the equator, some meters east of Greenwich. */
function reading(atS: number, eastM: number, coords = {}) {
  return {
    timestamp: atS * 1000,
    coords: {
      latitude: 0,
      longitude: eastM / METERS_PER_DEGREE,
      accuracy: 5,
      ...UNKNOWN,
      ...coords,
    },
  };
}

function lastFixOf(...readings: ReturnType<typeof reading>[]) {
  const fixes = [];
  for (const each of readings) fixes.push(toFix(each, fixes, false));
  return fixes.at(-1);
}

describe("with a speed from the GPS", () => {
  it("takes the speed and course as they are", () => {
    expect(lastFixOf(reading(0, 0, { speed: 5, heading: 90 }))).toMatchObject({
      speedMps: 5,
      courseDeg: 90,
    });
  });

  it("reads 0 with no course below 0.3 m/s", () => {
    expect(lastFixOf(reading(0, 0, { speed: 0.29, heading: 90 }))).toMatchObject({
      speedMps: 0,
      courseDeg: null,
    });
  });

  it("is under way at exactly 0.3 m/s", () => {
    expect(lastFixOf(reading(0, 0, { speed: 0.3, heading: 90 })).speedMps).toBe(0.3);
  });

  it("has no course when the phone marks it unknown", () => {
    expect(lastFixOf(reading(0, 0, { speed: 5 })).courseDeg).toBeNull();
  });
});

describe("with no speed from the GPS", () => {
  it("is unknown, not 0, until there are fixes 5 s apart", () => {
    expect(lastFixOf(reading(0, 0), reading(4, 20)).speedMps).toBeNull();
  });

  it("derives speed and course from fixes 5 s apart", () => {
    expect(lastFixOf(reading(0, 0), reading(4, 20), reading(5, 25))).toMatchObject({
      speedMps: expect.closeTo(5, 1),
      courseDeg: expect.closeTo(90),
    });
  });

  it("reads 0 at anchor, where the fix wanders inside its accuracy", () => {
    expect(lastFixOf(reading(0, 0), reading(5, 4))).toMatchObject({ speedMps: 0, courseDeg: null });
  });

  it("is unknown, not 0, while a moving boat could still be inside its accuracy", () => {
    const rough = { accuracy: 15 };
    expect(lastFixOf(reading(0, 0, rough), reading(5, 12, rough)).speedMps).toBeNull();
  });

  it("looks further back when 5 s show nothing", () => {
    const rough = { accuracy: 15 };
    expect(
      lastFixOf(reading(0, 0, rough), reading(5, 12, rough), reading(10, 24, rough)).speedMps,
    ).toBeCloseTo(2.4, 1);
  });

  it("is unknown when the fixes are too rough to show movement", () => {
    expect(
      lastFixOf(reading(0, 0, { accuracy: 200 }), reading(5, 50, { accuracy: 200 })).speedMps,
    ).toBeNull();
  });

  it("derives nothing from a fix that is long past", () => {
    expect(lastFixOf(reading(0, 0), reading(3600, 900)).speedMps).toBeNull();
  });
});

it("drops a fix that the phone marks invalid", () => {
  expect(lastFixOf(reading(0, 0, { accuracy: -1 }))).toBeNull();
});

it("is current at exactly 30 s", () => {
  expect(isFixStale({ timeMs: 0 }, 30_000)).toBe(false);
});

it("is stale after 30 s", () => {
  expect(isFixStale({ timeMs: 0 }, 30_001)).toBe(true);
});
