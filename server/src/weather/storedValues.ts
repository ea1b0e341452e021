// Values are stored as 16-bit whole numbers of a small unit.
import type { VariableName } from "./variables";

export const NO_VALUE = -32_768;

/** Each variable's range must fit in ±32,767 of these. A change makes stored runs read wrongly. */
const STORED_PER_UNIT: Record<VariableName, number> = {
  windEastKph: 10,
  windNorthKph: 10,
  gustKph: 10,
  tempC: 10,
  surfaceTempC: 10,
  pressureMb: 10,
  visKm: 100,
  rainMmPerHour: 10,
  snowFraction: 10,
  capeJPerKg: 0.1,
  cloudPercent: 1,
  iceFraction: 100,
  landFraction: 10,
  waveHeightM: 100,
  wavePeriodS: 10,
};

export function toStored(variable: VariableName, values: Float32Array): Int16Array {
  const perUnit = STORED_PER_UNIT[variable];
  const stored = new Int16Array(values.length);
  // Looked up once: in a sandbox such as Jest's, a global costs many times the rest of the loop.
  const { isNaN } = Number;
  const { floor } = Math;
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell] ?? NaN;
    stored[cell] = isNaN(value) ? NO_VALUE : floor(value * perUnit + 0.5);
  }
  return stored;
}

export function fromStored(variable: VariableName, stored: number): number | null {
  return stored === NO_VALUE ? null : stored / STORED_PER_UNIT[variable];
}
