import { getMoonIllumination, getTimes } from "suncalc";
import type { LatLon } from "./geo";
import { findChanges } from "./time/changes";
import { DAY_MS, isWithin, MINUTE_MS, type Span } from "./time/durations";

export interface SunTimes {
  sunriseMs: number | null;
  sunsetMs: number | null;
}

export interface Moon {
  phase: string;
  /** Percent of the disk that is lit. */
  illumination: number;
  isWaxing: boolean;
}

/** New moon to full moon takes 15.6 days at most. */
const HALF_LUNATION_MS = 16 * DAY_MS;
const MOON_STEP_MINUTES = 8192;

/** The sunrise and sunset inside a local day, to the minute. Far north it may have one or none. */
export function sunTimes(place: LatLon, day: Span): SunTimes {
  const solarDays = solarDaysOver(place, day);
  const isInDay = (timeMs: number | null): boolean => timeMs !== null && isWithin(day, timeMs);
  return {
    sunriseMs: solarDays.map((sun) => sun.sunriseMs).find(isInDay) ?? null,
    sunsetMs: solarDays.map((sun) => sun.sunsetMs).findLast(isInDay) ?? null,
  };
}

/** From sunset until sunrise, and all through a polar night. */
export function isDark(place: LatLon, timeMs: number): boolean {
  return darkSpans(place, { startMs: timeMs, endMs: timeMs + 1 }).length > 0;
}

/** The parts of a span in which the sun is down, in order. */
export function darkSpans(place: LatLon, span: Span): Span[] {
  const daylight = solarDaysOver(place, span).flatMap((sun) => sun.daylight ?? []);
  const nightStarts = [span.startMs, ...daylight.map((light) => light.endMs)];
  return nightStarts
    .map((startMs, index) => ({
      startMs: Math.max(startMs, span.startMs),
      endMs: Math.min(daylight[index]?.startMs ?? span.endMs, span.endMs),
    }))
    .filter((night) => night.startMs < night.endMs);
}

interface SolarDay extends SunTimes {
  daylight: Span | null;
}

/** Half a solar day and a little over, so that days of midnight sun meet with no gap. */
const NOON_TO_MIDNIGHT_MS = DAY_MS / 2 + MINUTE_MS;
/** The true sun runs up to 17 minutes ahead of or behind the mean sun. */
const EQUATION_OF_TIME_MS = 20 * MINUTE_MS;

/** Every day, from one solar midnight to the next, that may touch the span. */
function solarDaysOver(place: LatLon, span: Span): SolarDay[] {
  const aheadOfUtcMs = (place.lon / 360) * DAY_MS;
  const first = Math.floor((span.startMs + aheadOfUtcMs - EQUATION_OF_TIME_MS) / DAY_MS);
  const last = Math.floor((span.endMs + aheadOfUtcMs + EQUATION_OF_TIME_MS) / DAY_MS);
  return Array.from({ length: last - first + 1 }, (_, days) =>
    solarDayAt(place, (first + days + 0.5) * DAY_MS - aheadOfUtcMs),
  );
}

function solarDayAt({ lat, lon }: LatLon, timeMs: number): SolarDay {
  const { sunrise, sunset, solarNoon, alwaysDown } = getTimes(new Date(timeMs), lat, lon);
  const sunriseMs = sunrise && nearestMinuteMs(sunrise);
  const sunsetMs = sunset && nearestMinuteMs(sunset);
  const daylight = {
    startMs: sunriseMs ?? solarNoon.getTime() - NOON_TO_MIDNIGHT_MS,
    endMs: sunsetMs ?? solarNoon.getTime() + NOON_TO_MIDNIGHT_MS,
  };
  return { sunriseMs, sunsetMs, daylight: alwaysDown ? null : daylight };
}

function nearestMinuteMs(date: Date): number {
  return Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
}

/** The moon at the middle of a local day. New, full and the quarters name only their own day. */
export function moonOn(day: Span): Moon {
  const { fraction, waxing } = getMoonIllumination(new Date((day.startMs + day.endMs) / 2));
  const quarter = quarterAt(day.endMs);
  return {
    phase: quarter.begins === quarterAt(day.startMs).begins ? quarter.continues : quarter.begins,
    illumination: Math.round(fraction * 100),
    isWaxing: waxing,
  };
}

function quarterAt(timeMs: number): { begins: string; continues: string } {
  const { phase } = getMoonIllumination(new Date(timeMs));
  if (phase < 0.25) return { begins: "New moon", continues: "Waxing crescent" };
  if (phase < 0.5) return { begins: "First quarter", continues: "Waxing gibbous" };
  if (phase < 0.75) return { begins: "Full moon", continues: "Waning gibbous" };
  return { begins: "Last quarter", continues: "Waning crescent" };
}

export function nextNewOrFullMoon(afterMs: number): { type: "new" | "full"; timeMs: number } {
  const next = findChanges(
    (timeMs) => getMoonIllumination(new Date(timeMs)).waxing,
    { startMs: afterMs, endMs: afterMs + HALF_LUNATION_MS },
    MOON_STEP_MINUTES,
  ).find((change) => change.timeMs > afterMs);
  if (!next) throw new RangeError(`There is no new or full moon after ${afterMs}.`);
  return { type: next.becomes ? "new" : "full", timeMs: next.timeMs };
}
