// Local time by arithmetic on the offsets that the server sends. A named zone that the phone's
// engine does not know gives NaN with no error, so nothing here relies on one.
import type { TimeZone, ZoneOffset } from "../api/timeZone";
import { DAY_MS, MINUTE_MS, toIso, type Span } from "./durations";

/** The offset in force at an instant. The first and last ones also serve beyond the list. */
export function offsetAt(zone: TimeZone, timeMs: number): ZoneOffset {
  return zone.offsets.findLast((offset) => Date.parse(offset.from) <= timeMs) ?? zone.offsets[0];
}

/** The instant whose UTC reading is what the zone's clocks show at `timeMs`. */
export function wallClockMs(zone: TimeZone, timeMs: number): number {
  return timeMs + offsetAt(zone, timeMs).offsetMinutes * MINUTE_MS;
}

/** The date at the place, as YYYY-MM-DD. */
export function localDate(zone: TimeZone, timeMs: number): string {
  return toIso(wallClockMs(zone, timeMs)).slice(0, 10);
}

export function addDaysToDate(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

/** Today at the place and the dates after it, `count` in all. */
export function localDates(zone: TimeZone, nowMs: number, count: number): string[] {
  const today = localDate(zone, nowMs);
  return Array.from({ length: count }, (_, days) => addDaysToDate(today, days));
}

/** Midnight to midnight: 23 or 25 hours when the clocks change. */
export function daySpan(zone: TimeZone, date: string): Span {
  return { startMs: dayStartMs(zone, date), endMs: dayStartMs(zone, addDaysToDate(date, 1)) };
}

/** Havana and Santiago change their clocks at midnight, which then comes twice or not at all. */
function dayStartMs(zone: TimeZone, date: string): number {
  const midnightMs = Date.parse(date);
  const candidates = zone.offsets.map((offset) => midnightMs - offset.offsetMinutes * MINUTE_MS);
  return Math.min(...candidates.filter((timeMs) => wallClockMs(zone, timeMs) >= midnightMs));
}
