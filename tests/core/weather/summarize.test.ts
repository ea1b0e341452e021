import type { Condition } from "@fairlead/core/api/weather";
import { summarizeHours } from "@fairlead/core/weather/summarize";
import { hoursWith } from "./hours";

it("gives the wind's range and the highest gust and wave", () => {
  const hours = hoursWith([
    { windKph: 12, gustKph: 40, waveHeightM: null },
    { windKph: 30, gustKph: 35, waveHeightM: 1.2 },
  ]);
  expect(summarizeHours(hours)).toMatchObject({
    minWindKph: 12,
    maxWindKph: 30,
    maxGustKph: 40,
    maxWaveHeightM: 1.2,
  });
});

it("leaves unknown what no hour knows", () => {
  expect(summarizeHours(hoursWith([{}]))).toMatchObject({
    maxGustKph: null,
    maxWaveHeightM: null,
    windDeg: null,
    condition: null,
  });
});

it("refuses to summarize no hours", () => {
  expect(() => summarizeHours([])).toThrow("no hours");
});

describe("the direction", () => {
  const directionOf = (...winds: [number, number][]) =>
    summarizeHours(hoursWith(winds.map(([windKph, windDeg]) => ({ windKph, windDeg })))).windDeg;

  it("is north for winds either side of north", () => {
    expect(directionOf([10, 350], [10, 10])).toBe(0);
  });

  it("leans toward the stronger wind", () => {
    expect(directionOf([30, 0], [40, 90])).toBe(53);
  });

  it("is unknown when opposite winds cancel", () => {
    expect(directionOf([10, 90], [10, 270])).toBeNull();
  });
});

it.each<[Partial<Record<Condition | "unknown", number>>, Condition | null]>([
  [{ fog: 1, clear: 23 }, "clear"],
  [{ fog: 6, clear: 18 }, "fog"],
  [{ thunderstorms: 1, clear: 23 }, "thunderstorms"],
  [{ rain: 1, cloudy: 23 }, "cloudy"],
  [{ rain: 3, fog: 8, cloudy: 13 }, "rain"],
  [{ rain: 2, snow: 2, cloudy: 20 }, "snow"],
  [{ clear: 12, cloudy: 12 }, "partly-cloudy"],
  [{ rain: 2 }, "rain"],
  [{ rain: 1, unknown: 23 }, null],
])("hours of %j make a day of %s", (hoursOfEach, expected) => {
  const readings = Object.entries(hoursOfEach).flatMap(([name, count]) =>
    Array(count).fill({ condition: name === "unknown" ? null : name }),
  );
  expect(summarizeHours(hoursWith(readings)).condition).toBe(expected);
});
