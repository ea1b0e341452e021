import type { LatLon } from "@fairlead/core/geo";
import { HOUR_MS } from "@fairlead/core/time/durations";

const { abs, cos, exp, floor, imul, max, PI, sin } = Math;

/** A front is stalled through this point, 20 km from Newport, so the rain never leaves the map. */
const FRONT = { lat: 41.6, lon: -71.52 };
const FRONT_BEARING_RAD = (55 * PI) / 180;
const BAND_HALF_WIDTH_KM = 30;
const DRIFT_KPH = 50;

const KM_PER_DEG_LAT = 111;
const KM_PER_DEG_LON = 83;
const NO_ECHO_DBZ = -99;

/** Invented rain: a ragged band whose heavy cells run northeast along it, growing and fading. */
export function sampleRainDbz({ lat, lon }: LatLon, timeMs: number): number {
  const eastKm = (lon - FRONT.lon) * KM_PER_DEG_LON;
  const northKm = (lat - FRONT.lat) * KM_PER_DEG_LAT;
  const acrossKm = eastKm * cos(FRONT_BEARING_RAD) - northKm * sin(FRONT_BEARING_RAD);
  if (abs(acrossKm) > 2 * BAND_HALF_WIDTH_KM) return NO_ECHO_DBZ;

  const alongKm = eastKm * sin(FRONT_BEARING_RAD) + northKm * cos(FRONT_BEARING_RAD);
  const driftKm = (DRIFT_KPH * timeMs) / HOUR_MS;
  // Patterns that slide sideways at different rates change shape as they cross.
  const pattern = (sizeKm: number, sideways: number): number =>
    smoothNoise((alongKm - driftKm) / sizeKm, (acrossKm - sideways * driftKm) / sizeKm);

  const offCenter = (acrossKm + 18 * pattern(55, 0)) / BAND_HALF_WIDTH_KM;
  const bandDbz = 26 - 17 * offCenter ** 2 - (alongKm / 65) ** 4;
  const cellsDbz = 28 * max(pattern(13, 0.2) + 0.15, 0) * exp(-3 * offCenter ** 2);
  return bandDbz + cellsDbz + 9 * pattern(27, -0.1) + 5 * pattern(6, 0.1) + 3 * pattern(2.5, 0);
}

/** From −1 to 1, with hills and hollows about one unit across. */
function smoothNoise(x: number, y: number): number {
  const [left, top] = [floor(x), floor(y)];
  const upper = ease(scatter(left, top), scatter(left + 1, top), x - left);
  const lower = ease(scatter(left, top + 1), scatter(left + 1, top + 1), x - left);
  return ease(upper, lower, y - top);
}

function ease(from: number, to: number, part: number): number {
  return from + (to - from) * part * part * (3 - 2 * part);
}

/** From −1 to 1: looks random, but is always the same for the same pair of whole numbers. */
function scatter(x: number, y: number): number {
  const mixed = imul(x, 0x3c6ef35f) ^ imul(y, 0x5bd1c2a7);
  return imul(mixed ^ (mixed >>> 15), 0x6b43a9b5) / 2 ** 31;
}
