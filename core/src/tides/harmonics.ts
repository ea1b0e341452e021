// The sum of a station's constituents, by NOAA's scheme: each UTC year has its own arguments, taken
// at 1 January, and its own node factors, taken at mid-year.
import { astro, constituents, type AstroData } from "@neaps/tide-predictor";
import type { Station } from "../api/tides";
import { HOUR_MS, isWithin, type Span } from "../time/durations";
import { NODE_FACTORS, RADIANS_PER_DEG } from "./nodeFactors";

// Looked up once: in the loops below, finding a global costs more than the arithmetic.
const { cos, sin } = Math;

export interface HarmonicCurve {
  heightAt: (timeMs: number) => number;
  isRisingAt: (timeMs: number) => boolean;
}

/** amplitude · cos(radiansPerMs · time since the year began + startRadians) */
interface Wave {
  amplitude: number;
  radiansPerMs: number;
  startRadians: number;
}

interface TidalYear extends Span {
  waves: Wave[];
}

export function isKnownConstituent(name: string): boolean {
  return name in constituents;
}

export function harmonicCurve(station: Station): HarmonicCurve {
  let latest: TidalYear | undefined;
  function yearAt(timeMs: number): TidalYear {
    if (!latest || !isWithin(latest, timeMs)) {
      latest = tidalYear(station, new Date(timeMs).getUTCFullYear());
    }
    return latest;
  }

  return {
    heightAt(timeMs) {
      const { startMs, waves } = yearAt(timeMs);
      const elapsedMs = timeMs - startMs;
      let heightM = station.datumOffsetM;
      for (const { amplitude, radiansPerMs, startRadians } of waves) {
        heightM += amplitude * cos(radiansPerMs * elapsedMs + startRadians);
      }
      return heightM;
    },
    isRisingAt(timeMs) {
      const { startMs, waves } = yearAt(timeMs);
      const elapsedMs = timeMs - startMs;
      let slope = 0;
      for (const { amplitude, radiansPerMs, startRadians } of waves) {
        slope -= amplitude * radiansPerMs * sin(radiansPerMs * elapsedMs + startRadians);
      }
      return slope > 0;
    },
  };
}

function tidalYear(station: Station, year: number): TidalYear {
  const waves = station.constituents.map(([name, amplitudeM, lagDeg]) => {
    const unit = unitWave(name, year);
    return {
      amplitude: unit.amplitude * amplitudeM,
      radiansPerMs: unit.radiansPerMs,
      startRadians: unit.startRadians - lagDeg * RADIANS_PER_DEG,
    };
  });
  return { startMs: Date.UTC(year, 0, 1), endMs: Date.UTC(year + 1, 0, 1), waves };
}

/** The astronomy is the slow part, and it is the same for every station. */
const unitWaves = new Map<string, Wave>();

function unitWave(name: string, year: number): Wave {
  const key = `${name} ${year}`;
  const wave = unitWaves.get(key) ?? computeUnitWave(name, year);
  unitWaves.set(key, wave);
  return wave;
}

function computeUnitWave(name: string, year: number): Wave {
  const constituent = constituents[name];
  if (!constituent) throw new RangeError(`${name} is not a known tidal constituent.`);
  const newYear = astro(new Date(Date.UTC(year, 0, 1)));
  const midYear = astro(new Date(Date.UTC(year, 6, 2, 12)));
  const { f, u } = constituent.correction(midYear, NODE_FACTORS);
  const startDeg = constituent.value(newYear) + noaaShiftDeg(constituent.name, newYear) + u;
  return {
    amplitude: f,
    radiansPerMs: (constituent.speed * RADIANS_PER_DEG) / HOUR_MS,
    startRadians: startDeg * RADIANS_PER_DEG,
  };
}

/** NOAA defines the arguments of two constituents differently from the library. */
function noaaShiftDeg(name: string, newYear: AstroData): number {
  if (name === "M3") return 180;
  if (name === "M1") return -newYear.p.value;
  return 0;
}
