import { wrapDeg } from "../geo";

const RADIANS_PER_DEG = Math.PI / 180;

/** What rounding leaves when opposite winds cancel. */
const DEAD_CALM = 1e-6;

/** The way the air moves, in any one unit of speed. */
export interface WindVector {
  east: number;
  north: number;
}

export function windVector(speed: number, fromDeg: number): WindVector {
  const radians = fromDeg * RADIANS_PER_DEG;
  return { east: -speed * Math.sin(radians), north: -speed * Math.cos(radians) };
}

/** Where the wind comes from, in whole degrees. A dead calm has no direction. */
export function windFromDeg({ east, north }: WindVector): number | null {
  if (Math.hypot(east, north) < DEAD_CALM) return null;
  return wrapDeg(Math.round(Math.atan2(-east, -north) / RADIANS_PER_DEG));
}
