import type { WeatherDay } from "@fairlead/core/api/weather";
import { KPH_PER_KNOT, windIn, type UnitOfSpeed } from "@fairlead/core/units";

/** Gusts of 25 kn are about where small craft advisories start. */
export const STRONG_GUST_KPH = 25 * KPH_PER_KNOT;

const LEAST_SCALE_KPH = 30 * KPH_PER_KNOT;

/** Compared as the figures are shown, so that a gust which reads 25 always has its pennant. */
export function isStrongGust(gustKph: number | null, unit: UnitOfSpeed): boolean {
  return (
    gustKph !== null &&
    Math.round(windIn(unit, gustKph)) >= Math.round(windIn(unit, STRONG_GUST_KPH))
  );
}

/** The top of the scale that the whole week shares, in the boater's unit. It grows by tens. */
export function windScaleTop(days: WeatherDay[], unit: UnitOfSpeed): number {
  const strongestKph = Math.max(
    LEAST_SCALE_KPH,
    ...days.map((day) => day.maxGustKph ?? day.maxWindKph),
  );
  return Math.ceil(Math.round(windIn(unit, strongestKph)) / 10) * 10;
}
