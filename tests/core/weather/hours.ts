import type { WeatherHour } from "@fairlead/core/api/weather";

/** Consecutive hours from midnight UTC on 1 June 2026. Whatever is not given is unknown. */
export function hoursWith(readings: Partial<WeatherHour>[]): WeatherHour[] {
  return readings.map((reading, hour) => ({
    time: new Date(Date.UTC(2026, 5, 1, hour)).toISOString(),
    windKph: 0,
    gustKph: null,
    windDeg: null,
    tempC: null,
    waterTempC: null,
    waveHeightM: null,
    wavePeriodS: null,
    visKm: null,
    pressureMb: null,
    rainMmPerHour: null,
    condition: null,
    ...reading,
  }));
}
