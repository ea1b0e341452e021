import type { TimeZone } from "@fairlead/core/api/timeZone";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fairlead/core/time/durations";
import { localDate, offsetAt, wallClockMs } from "@fairlead/core/time/zone";
import { spell, type Measure } from "@fairlead/core/units";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useServices } from "@/services";

/** Beyond this a weekday could be either of two dates. */
const WEEKDAY_REACH_MS = 5 * DAY_MS;

export interface TimeFormat {
  /** 3:58 PM */
  time(timeMs: number): string;
  /** The same, with AM or PM as its unit. */
  measure(timeMs: number): Measure;
  /** 6 PM, with minutes only where there are any. */
  hour(timeMs: number): string;
  /** A time gone by, with its date unless it is today: Jun 14, 3:45 PM */
  past(timeMs: number, nowMs: number): string;
  /** A time near now, with its day unless it is today: Wed 6 AM */
  near(timeMs: number, nowMs: number): string;
  /** Always with its day: Today 6:00 PM */
  dayAndTime(timeMs: number, nowMs: number): string;
  /** For a record: Jun 15, 2027, 3:58 PM */
  dateAndTime(timeMs: number): string;
  /** " PDT" where the place's clocks differ from the phone's, and otherwise nothing. */
  zoneIfForeign(timeMs: number): string;
}

/** Times at a place, or on the phone's own clock when no zone is given. */
export function useTimeFormat(zone?: TimeZone): TimeFormat {
  const { handset } = useServices();
  return timeFormat(zone, handset.uses24HourClock());
}

function timeFormat(zone: TimeZone | undefined, is24Hour: boolean): TimeFormat {
  const writeDate = (timeMs: number, pattern: string): string =>
    zone ? dateText(localDate(zone, timeMs), pattern) : format(timeMs, pattern);
  const isToday = (timeMs: number, nowMs: number): boolean =>
    writeDate(timeMs, "yyyy-MM-dd") === writeDate(nowMs, "yyyy-MM-dd");
  const day = (timeMs: number, nowMs: number): string =>
    writeDate(timeMs, Math.abs(timeMs - nowMs) < WEEKDAY_REACH_MS ? "EEE" : "MMM d,");
  const time = (timeMs: number): string =>
    format(zone ? timeOfDay(zone, timeMs) : timeMs, is24Hour ? "HH:mm" : "h:mm a");
  const hour = (timeMs: number): string => time(timeMs).replace(":00 ", " ");
  const zoneIfForeign = (timeMs: number): string => {
    if (!zone) return "";
    const { offsetMinutes, abbreviation } = offsetAt(zone, timeMs);
    return offsetMinutes === -new Date(timeMs).getTimezoneOffset() ? "" : ` ${abbreviation}`;
  };

  return {
    time,
    hour,
    zoneIfForeign,
    measure: (timeMs) => {
      const [value = "", unit = ""] = time(timeMs).split(" ");
      return { value, unit };
    },
    past: (timeMs, nowMs) =>
      isToday(timeMs, nowMs) ? time(timeMs) : `${writeDate(timeMs, "MMM d")}, ${time(timeMs)}`,
    near: (timeMs, nowMs) =>
      isToday(timeMs, nowMs) ? hour(timeMs) : `${day(timeMs, nowMs)} ${hour(timeMs)}`,
    dateAndTime: (timeMs) => `${writeDate(timeMs, "MMM d, yyyy")}, ${time(timeMs)}`,
    dayAndTime: (timeMs, nowMs) =>
      `${isToday(timeMs, nowMs) ? "Today" : day(timeMs, nowMs)} ${time(timeMs)}`,
  };
}

/** A place's time of day, set on a date on which the phone's own clocks skipped no hour. */
function timeOfDay(zone: TimeZone, timeMs: number): Date {
  const wallClock = new Date(wallClockMs(zone, timeMs));
  return new Date(2020, 0, 15, wallClock.getUTCHours(), wallClock.getUTCMinutes());
}

/** Writes a YYYY-MM-DD date by a date-fns pattern. */
export function dateText(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Whole hours and minutes, leaving out hours when there are none. */
export function hoursAndMinutes(durationMs: number): Measure[] {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = { value: String(Math.floor((durationMs % HOUR_MS) / MINUTE_MS)), unit: "min" };
  return hours > 0 ? [{ value: String(hours), unit: "h" }, minutes] : [minutes];
}

/** 2 h 14 min */
export function durationText(durationMs: number): string {
  return hoursAndMinutes(durationMs).map(spell).join(" ");
}

/** 13 min ago */
export function agoText(ageMs: number): string {
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** EDT, or "EDT, then EST" for a stretch in which the clocks change. */
export function zoneText(zone: TimeZone, startMs: number, endMs: number): string {
  const names = [startMs, endMs].map((timeMs) => offsetAt(zone, timeMs).abbreviation);
  return [...new Set(names)].join(", then ");
}
