import type { WeatherHour, WeatherSnapshot } from "../api/weather";
import { HOUR_MS, hourStartMs } from "../time/durations";
import { pressureTrend } from "./pressureTrend";

/** The pressure trend looks back this far. */
export const TREND_SPAN_MS = 3 * HOUR_MS;

/** The hour in progress with its pressure trend, or null when `hours` does not cover now. */
export function currentHour(
  hours: WeatherHour[],
  nowMs: number,
): WeatherSnapshot["current"] | null {
  const hour = hourAt(hours, nowMs);
  if (!hour) return null;
  const nowMb = hour.pressureMb;
  const earlierMb = hourAt(hours, nowMs - TREND_SPAN_MS)?.pressureMb ?? null;
  const trend = nowMb === null || earlierMb === null ? null : pressureTrend(nowMb, earlierMb);
  return { ...hour, pressureTrend: trend };
}

function hourAt(hours: WeatherHour[], timeMs: number): WeatherHour | undefined {
  const startMs = hourStartMs(timeMs);
  return hours.find((hour) => Date.parse(hour.time) === startMs);
}
