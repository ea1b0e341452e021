import type { WeatherHour } from "@fairlead/core/api/weather";
import { roundTo } from "@fairlead/core/numbers";
import { HOUR_MS, toIso, type Span } from "@fairlead/core/time/durations";
import { windFromDeg } from "@fairlead/core/weather/wind";
import { conditionOf } from "./condition";
import type { AirPoint, WavePoint } from "./pointForecast";
import { interpolate, momentAt, valueAt, valueAtStep, type Moment, type Series } from "./series";
import type { VariableName } from "./variables";

/** The whole UTC hours of a span for which the forecast has wind. */
export function hoursWithin(span: Span, air: AirPoint, waves: WavePoint | null): WeatherHour[] {
  const hours: WeatherHour[] = [];
  const firstMs = Math.ceil(span.startMs / HOUR_MS) * HOUR_MS;
  for (let timeMs = firstMs; timeMs < span.endMs; timeMs += HOUR_MS) {
    const hour = forecastHour(timeMs, air, waves);
    if (hour) hours.push(hour);
  }
  return hours;
}

function forecastHour(timeMs: number, air: AirPoint, waves: WavePoint | null): WeatherHour | null {
  const moment = momentAt(air.series.layout, timeMs);
  if (!moment) return null;
  const read = (variable: VariableName): number | null => valueAt(air.series, variable, moment);

  // The speed of the interpolated U and V would show a lull wherever the wind shifts.
  const windKph = interpolate(moment, (step) => windKphAtStep(air.series, step));
  const east = read("windEastKph");
  const north = read("windNorthKph");
  if (windKph === null || east === null || north === null) return null;

  const gustKph = read("gustKph");
  const visKm = rounded(read("visKm"), 2);
  const rainMmPerHour = rounded(read("rainMmPerHour"), 1);
  return {
    time: toIso(timeMs),
    windKph: roundTo(windKph, 1),
    // Over water, GFS often gives a gust below its own mean wind.
    gustKph: gustKph === null ? null : roundTo(Math.max(gustKph, windKph), 1),
    windDeg: windFromDeg({ east, north }),
    tempC: rounded(read("tempC"), 1),
    waterTempC: rounded(waterTempC(air, moment), 1),
    waveHeightM: rounded(waveValue(waves, "waveHeightM", timeMs), 2),
    wavePeriodS: rounded(waveValue(waves, "wavePeriodS", timeMs), 1),
    visKm,
    pressureMb: rounded(read("pressureMb"), 1),
    rainMmPerHour,
    condition: conditionOf({
      rainMmPerHour,
      visKm,
      capeJPerKg: read("capeJPerKg"),
      snowFraction: read("snowFraction"),
      cloudPercent: read("cloudPercent"),
    }),
  };
}

function windKphAtStep(series: Series, step: number): number | null {
  const east = valueAtStep(series, "windEastKph", step);
  const north = valueAtStep(series, "windNorthKph", step);
  return east === null || north === null ? null : Math.hypot(east, north);
}

/** A model's surface temperature is that of the ground or the ice, where it has either. */
function waterTempC({ series, surface }: AirPoint, moment: Moment): number | null {
  const surfaceTempC = valueAt(series, "surfaceTempC", moment);
  if (surface !== "water" || surfaceTempC === null) return null;
  const ice = valueAt(series, "iceFraction", moment);
  const mayBeIce = ice === null ? surfaceTempC <= 0 : ice > 0;
  return mayBeIce ? null : surfaceTempC;
}

function waveValue(waves: WavePoint | null, variable: VariableName, timeMs: number): number | null {
  if (!waves) return null;
  const moment = momentAt(waves.series.layout, timeMs);
  return moment && valueAt(waves.series, variable, moment);
}

function rounded(reading: number | null, decimals: number): number | null {
  return reading === null ? null : roundTo(reading, decimals);
}
