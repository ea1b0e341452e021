import { bearingDeg, distanceM, wrapDeg, wrapSignedDeg } from "@fairlead/core/geo";

it("measures a minute of latitude as about a nautical mile", () => {
  expect(distanceM({ lat: 45, lon: -70 }, { lat: 45 + 1 / 60, lon: -70 })).toBeCloseTo(1852, -1);
});

it("measures the short way across 180°", () => {
  expect(distanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_320, -2);
});

it.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: -1, lon: 0 }, 180],
  [{ lat: 0, lon: -1 }, 270],
])("gives the bearing from 0, 0 to %j as %d°", (to, degrees) => {
  expect(bearingDeg({ lat: 0, lon: 0 }, to)).toBeCloseTo(degrees);
});

it("wraps a direction into 0 to 360", () => {
  expect([-10, 0, 360, 725].map(wrapDeg)).toEqual([350, 0, 0, 5]);
});

it("wraps a turn the short way round", () => {
  expect([350, -350, 180, 179].map(wrapSignedDeg)).toEqual([-10, 10, -180, 179]);
});
