import { FORECAST_DAYS } from "@fairlead/core/api/common";
import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { WeatherDay, WeatherHour, WeatherSnapshot } from "@fairlead/core/api/weather";
import type { LatLon } from "@fairlead/core/geo";
import { sunTimes } from "@fairlead/core/sky";
import { HOUR_MS, toIso } from "@fairlead/core/time/durations";
import { daySpan, localDates } from "@fairlead/core/time/zone";
import { currentHour } from "@fairlead/core/weather/currentHour";
import { summarizeHours } from "@fairlead/core/weather/summarize";
import { stepsBetween } from "@/ui/chart/geometry";
import { KPH_PER_KNOT } from "@fairlead/core/units";

/** The wind holds steady through each day, from today on. Gusts are 7 kn more. */
const DAILY_WIND_KN = [16, 20, 8, 10, 12, 19, 14];

/** A week from the southwest. The pressure was 1015 mb until this hour, and is 1012 mb from it on. */
export function fixedWeather(place: LatLon, zone: TimeZone, nowMs: number): WeatherSnapshot {
  const days = localDates(zone, nowMs, FORECAST_DAYS).map((date, index): WeatherDay => {
    const span = daySpan(zone, date);
    const hours = stepsBetween(span.startMs, span.endMs - HOUR_MS, HOUR_MS).map((timeMs) =>
      fixedHour(timeMs, DAILY_WIND_KN[index] ?? 0, timeMs + HOUR_MS <= nowMs ? 1015 : 1012),
    );
    const { sunriseMs, sunsetMs } = sunTimes(place, span);
    const sunrise = sunriseMs === null ? null : toIso(sunriseMs);
    const sunset = sunsetMs === null ? null : toIso(sunsetMs);
    return { date, sunrise, sunset, hours, ...summarizeHours(hours) };
  });

  const current = currentHour(
    days.flatMap((day) => day.hours),
    nowMs,
  );
  if (!current) throw new RangeError("The fixed week does not cover now.");
  return {
    fetchedAt: toIso(nowMs),
    issuedAt: toIso(Date.parse(current.time) - 5 * HOUR_MS),
    source: "Sample data",
    timeZone: zone,
    wavesDistanceKm: 4,
    current,
    days,
  };
}

function fixedHour(timeMs: number, windKn: number, pressureMb: number): WeatherHour {
  return {
    time: toIso(timeMs),
    windKph: windKn * KPH_PER_KNOT,
    gustKph: (windKn + 7) * KPH_PER_KNOT,
    windDeg: 225,
    tempC: 20,
    waterTempC: 15,
    waveHeightM: 1.0668,
    wavePeriodS: 6,
    visKm: 14.816,
    pressureMb,
    rainMmPerHour: 0,
    condition: "partly-cloudy",
  };
}
