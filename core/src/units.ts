// Everything is stored and sent in SI or the API's units. These convert for display only.
import { roundTo } from "./numbers";

export const SPEED_UNITS = ["kn", "mph", "km/h"] as const;
export const HEIGHT_UNITS = ["ft", "m"] as const;
export const TEMP_UNITS = ["°F", "°C"] as const;
export type UnitOfSpeed = (typeof SPEED_UNITS)[number];
export type UnitOfHeight = (typeof HEIGHT_UNITS)[number];
export type UnitOfTemp = (typeof TEMP_UNITS)[number];

export const METERS_PER_NAUTICAL_MILE = 1852;
export const KPH_PER_KNOT = METERS_PER_NAUTICAL_MILE / 1000;
const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

const PER_MPS: Record<UnitOfSpeed, number> = { kn: 1.94384, mph: 2.23694, "km/h": 3.6 };

/** Distances follow the speed unit, so that time to go is distance over speed. */
const DISTANCE_UNITS: Record<UnitOfSpeed, { unit: string; meters: number }> = {
  kn: { unit: "nm", meters: METERS_PER_NAUTICAL_MILE },
  mph: { unit: "mi", meters: METERS_PER_MILE },
  "km/h": { unit: "km", meters: 1000 },
};

/** What an unknown value reads as. It is never shown as zero. */
export const UNKNOWN = "—";

/** A number and its unit, kept apart because they are drawn in different sizes. */
export interface Measure {
  value: string;
  unit: string;
}

export function measure(value: number | null, decimals: number, unit: string): Measure {
  if (value === null) return { value: UNKNOWN, unit: "" };
  return { value: roundTo(value, decimals).toFixed(decimals).replace("-", "−"), unit };
}

export function spell({ value, unit }: Measure): string {
  return unit.startsWith("°") ? value + unit : `${value} ${unit}`.trim();
}

export function windIn(unit: UnitOfSpeed, speedKph: number): number {
  return (speedKph / PER_MPS["km/h"]) * PER_MPS[unit];
}

export function heightIn(unit: UnitOfHeight, heightM: number): number {
  return unit === "ft" ? heightM / METERS_PER_FOOT : heightM;
}

export function measureSpeed(unit: UnitOfSpeed, speedMps: number | null): Measure {
  return measure(speedMps === null ? null : speedMps * PER_MPS[unit], 1, unit);
}

export function measureWind(unit: UnitOfSpeed, speedKph: number | null): Measure {
  return measure(speedKph === null ? null : windIn(unit, speedKph), 0, unit);
}

/** Meters get a second decimal: a tenth of a meter is too coarse for a small tide. */
export function measureTide(unit: UnitOfHeight, heightM: number): Measure {
  return measure(heightIn(unit, heightM), unit === "m" ? 2 : 1, unit);
}

export function measureWaves(unit: UnitOfHeight, heightM: number | null): Measure {
  return measure(heightM === null ? null : heightIn(unit, heightM), 1, unit);
}

export function measureTemp(unit: UnitOfTemp, tempC: number | null): Measure {
  return measure(tempC !== null && unit === "°F" ? tempC * 1.8 + 32 : tempC, 0, unit);
}

export function measureDistance(speedUnit: UnitOfSpeed, distanceM: number | null): Measure {
  const { unit, meters } = DISTANCE_UNITS[speedUnit];
  if (distanceM === null) return measure(null, 0, unit);
  const distance = distanceM / meters;
  return measure(distance, roundTo(distance, 1) < 10 ? 1 : 0, unit);
}
