import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { WeatherHour } from "@fairlead/core/api/weather";
import type { Span } from "@fairlead/core/time/durations";
import { useCursorTime, type Cursor } from "@/ui/chart/cursor";
import type { ScreenPoint, Scale } from "@/ui/chart/geometry";

/** Left of each plot, for its scale. */
export const AXIS_WIDTH = 40;

/** What the wind, wave and tide panels share: one day, one time axis and one cursor. */
export interface Timeline {
  span: Span;
  zone: TimeZone;
  /** The day's hours, and the next midnight's where there is one, so that lines reach the edge. */
  hours: WeatherHour[];
  darkSpans: Span[];
  width: number;
  xOf: Scale;
  cursor: Cursor;
}

export function useCursorHour({ cursor, hours }: Timeline): WeatherHour | undefined {
  const timeMs = useCursorTime(cursor);
  return hours.find((hour) => Date.parse(hour.time) === timeMs);
}

/** A line through the hours, broken wherever the value is unknown. */
export function hourlyPieces(
  timeline: Timeline,
  yOf: (hour: WeatherHour) => number | null,
): ScreenPoint[][] {
  const pieces: ScreenPoint[][] = [[]];
  for (const hour of timeline.hours) {
    const y = yOf(hour);
    if (y === null) pieces.push([]);
    else pieces.at(-1)?.push({ x: timeline.xOf(Date.parse(hour.time)), y });
  }
  return pieces;
}
