import { conditionOf } from "@fairlead/server/weather/condition";

const UNKNOWN = {
  rainMmPerHour: null,
  capeJPerKg: null,
  snowFraction: null,
  visKm: null,
  cloudPercent: null,
};

it.each([
  [{ rainMmPerHour: 3, capeJPerKg: 1800, snowFraction: 1 }, "thunderstorms"],
  [{ rainMmPerHour: 0, capeJPerKg: 1800, cloudPercent: 10 }, "clear"],
  [{ rainMmPerHour: 1, snowFraction: 1, visKm: 0.3 }, "snow"],
  [{ rainMmPerHour: 0, snowFraction: 1, cloudPercent: 90 }, "cloudy"],
  [{ snowFraction: 1 }, "snow"],
  [{ rainMmPerHour: 3, capeJPerKg: 200, visKm: 0.5 }, "rain"],
  [{ visKm: 1, cloudPercent: 0 }, "fog"],
  [{ visKm: 1.1, cloudPercent: 100 }, "cloudy"],
  [{ cloudPercent: 50 }, "partly-cloudy"],
  [{ rainMmPerHour: 0, visKm: 20 }, null],
])("%j is %s", (sky, expected) => {
  expect(conditionOf({ ...UNKNOWN, ...sky })).toBe(expected);
});
