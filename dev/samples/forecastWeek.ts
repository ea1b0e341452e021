// An invented week of weather off Newport. It repeats, and drifts east around the world.
import { DAY_MS } from "@fairlead/core/time/durations";
import { windVector, type WindVector } from "@fairlead/core/weather/wind";
import type { VariableName } from "@fairlead/server/weather/variables";
import { KPH_PER_KNOT } from "@fairlead/core/units";

const NEWPORT_LON = -71.3;
const DRIFT_DEG_PER_DAY = 360 / 28;

/** Two entries a day: before dawn and mid-afternoon at Newport. */
// prettier-ignore
const WEEK = {
  //             sea breeze  calm        fog         rain        clearing    fair        clouding
  windKn:       [   7,   14,    2,    6,    4,    7,   15,   24,   21,   19,   11,    8,    6,   11],
  gustKn:       [  10,   19,    3,    8,    5,   10,   22,   34,   32,   28,   16,   12,    9,   15],
  windFromDeg:  [ 245,  220,  260,  195,  160,  145,  130,  175,  290,  315,  335,  300,  270,  235],
  pressureMb:   [1019, 1021, 1024, 1023, 1019, 1014, 1005,  997, 1003, 1012, 1019, 1021, 1020, 1018],
  cloudPercent: [  20,   25,    0,   10,   95,  100,  100,  100,   70,   40,   10,   15,   75,   90],
  warmthC:      [  -1,    3,   -2,    5,    1,    2,    2,    3,   -3,   -2,   -6,    0,   -2,    2],
  waveHeightM:  [ 0.6,  0.9,  0.4,  0.3,  0.4,  0.6,  1.4,  2.8,  2.5,  1.7,  1.1,  0.7,  0.5,  0.7],
  wavePeriodS:  [   6,    5,    8,    9,    9,    7,    6,    8,   10,    8,    8,    9,    8,    6],
  // These two overshoot, so that rain and fog start and stop between entries.
  rainMmPerHour:[  -4,   -4,   -4,   -4,   -4,   -4,    1,    5,   -6,   -4,   -4,   -4,   -4,   -4],
  visKm:        [  22,   24,   24,   20,   -3,  0.6,    6,    3,   18,   24,   24,   24,   20,   18],
};

/** The value is the sum of the two parts, which makes a global field quick to fill. */
export interface SampleVariable {
  name: VariableName;
  byLon?: (lon: number, timeMs: number) => number;
  byLat?: (lat: number, timeMs: number) => number;
}

export const SAMPLE_AIR: SampleVariable[] = [
  { name: "windEastKph", byLon: (lon, timeMs) => windKph(lon, timeMs).east },
  { name: "windNorthKph", byLon: (lon, timeMs) => windKph(lon, timeMs).north },
  { name: "gustKph", byLon: following(WEEK.gustKn.map((knots) => knots * KPH_PER_KNOT)) },
  { name: "tempC", byLon: following(WEEK.warmthC), byLat: seasonalTempC },
  { name: "surfaceTempC", byLat: seasonalTempC },
  { name: "pressureMb", byLon: following(WEEK.pressureMb) },
  { name: "visKm", byLon: following(WEEK.visKm, 0.2) },
  { name: "rainMmPerHour", byLon: following(WEEK.rainMmPerHour, 0) },
  { name: "cloudPercent", byLon: following(WEEK.cloudPercent) },
];

export const SAMPLE_WAVES: SampleVariable[] = [
  { name: "waveHeightM", byLon: following(WEEK.waveHeightM) },
  { name: "wavePeriodS", byLon: following(WEEK.wavePeriodS) },
];

/** Eases from each of a week's entries to the next. */
function following(entries: number[], lowest = -Infinity): (lon: number, timeMs: number) => number {
  return (lon, timeMs) => {
    const sinceEightUtcDays = timeMs / DAY_MS - 1 / 3;
    const position = 2 * (sinceEightUtcDays - (lon - NEWPORT_LON) / DRIFT_DEG_PER_DAY);
    const from = entries[Math.floor(position) % entries.length] ?? NaN;
    const to = entries[Math.ceil(position) % entries.length] ?? NaN;
    const eased = (1 - Math.cos(Math.PI * (position % 1))) / 2;
    return Math.max(from + (to - from) * eased, lowest);
  };
}

function windKph(lon: number, timeMs: number): WindVector {
  const speedKph = following(WEEK.windKn)(lon, timeMs) * KPH_PER_KNOT;
  return windVector(speedKph, following(WEEK.windFromDeg)(lon, timeMs));
}

/** Warm at the equator. The north is at its warmest in mid-August. */
function seasonalTempC(lat: number, timeMs: number): number {
  const years = (timeMs - Date.UTC(2000, 7, 15)) / (365.25 * DAY_MS);
  const radians = (lat * Math.PI) / 180;
  const swingC = 8 * Math.sin(2 * radians) * Math.abs(Math.sin(2 * radians));
  return 28 - 36 * Math.sin(radians) ** 2 + swingC * Math.cos(2 * Math.PI * years);
}
