import { FORECAST_DAYS } from "@fairlead/core/api/common";
import type { WeatherDay, WeatherSnapshot } from "@fairlead/core/api/weather";
import { HOUR_MS } from "@fairlead/core/time/durations";
import { localDate } from "@fairlead/core/time/zone";
import { currentHour } from "@fairlead/core/weather/currentHour";

/** Models run every 6 hours and arrive about 5 late, so past this at least one run was missed. */
const OLD_RUN_MS = 18 * HOUR_MS;

/** Weather is fetched again every 15 minutes, so anything older than this came from the cache. */
const FRESH_FOR_MS = HOUR_MS / 2;

export interface Forecast {
  /** The hour in progress. Null once the saved forecast has run out. */
  current: WeatherSnapshot["current"] | null;
  /** From today on. */
  days: WeatherDay[];
  isSaved: boolean;
  isRunOld: boolean;
}

/** What a forecast, perhaps saved days ago, still has to say now. */
export function forecastAt(
  snapshot: WeatherSnapshot,
  fetchedAtMs: number,
  nowMs: number,
): Forecast {
  const hours = snapshot.days.flatMap((day) => day.hours);
  const hour = currentHour(hours, nowMs);
  // Just after midnight only the server has the earlier pressure that the trend needs.
  const current = hour?.time === snapshot.current.time ? snapshot.current : hour;
  const today = localDate(snapshot.timeZone, nowMs);
  return {
    current,
    days: current ? snapshot.days.filter(({ date }) => date >= today).slice(0, FORECAST_DAYS) : [],
    isSaved: nowMs - fetchedAtMs > FRESH_FOR_MS,
    isRunOld: nowMs - Date.parse(snapshot.issuedAt) > OLD_RUN_MS,
  };
}
