import type { WeatherDay, WeatherSnapshot } from "@fairlead/core/api/weather";
import type { LatLon } from "@fairlead/core/geo";
import { roundTo } from "@fairlead/core/numbers";
import { sunTimes } from "@fairlead/core/sky";
import { HOUR_MS, toIso } from "@fairlead/core/time/durations";
import { daySpan, localDates } from "@fairlead/core/time/zone";
import { currentHour, TREND_SPAN_MS } from "@fairlead/core/weather/currentHour";
import { summarizeHours } from "@fairlead/core/weather/summarize";
import type { Database } from "../database";
import { timeZoneAt } from "../tides/timeZoneAt";
import { hoursWithin } from "./hours";
import type { Run } from "./model";
import { findAirPoint, findWavePoint } from "./pointForecast";

/** The forecast for a place, or null when no stored run covers it now. */
export async function weatherSnapshot(
  database: Database,
  place: LatLon,
  dayCount: number,
  nowMs: number,
): Promise<WeatherSnapshot | null> {
  const [air, waves, timeZone] = await Promise.all([
    findAirPoint(database, place),
    findWavePoint(database, place),
    timeZoneAt(database, place, nowMs),
  ]);
  if (!air) return null;

  // Just after midnight, the pressure trend needs hours from yesterday.
  const recent = { startMs: nowMs - TREND_SPAN_MS - HOUR_MS, endMs: nowMs + HOUR_MS };
  const current = currentHour(hoursWithin(recent, air, waves), nowMs);
  if (!current) return null;

  const days = localDates(timeZone, nowMs, dayCount).flatMap((date): WeatherDay | [] => {
    const span = daySpan(timeZone, date);
    const hours = hoursWithin(span, air, waves);
    if (hours.length === 0) return [];
    const { sunriseMs, sunsetMs } = sunTimes(place, span);
    return {
      date,
      sunrise: sunriseMs === null ? null : toIso(sunriseMs),
      sunset: sunsetMs === null ? null : toIso(sunsetMs),
      ...summarizeHours(hours),
      hours,
    };
  });

  const hasWaves = current.waveHeightM !== null || days.some((day) => day.maxWaveHeightM !== null);
  const shownWaves = hasWaves ? waves : null;
  return {
    fetchedAt: toIso(nowMs),
    issuedAt: air.run.issuedAt.toISOString(),
    source: creditSources(air.run, shownWaves?.run),
    timeZone,
    wavesDistanceKm: shownWaves && roundTo(shownWaves.distanceKm, 1),
    current,
    days,
  };
}

/** Waves are a run of their own, and never show under another source's name. */
function creditSources(forecast: Run, waves: Run | undefined): string {
  if (!waves || waves.source === forecast.source) return forecast.source;
  return `${forecast.source} (waves: ${waves.source})`;
}
