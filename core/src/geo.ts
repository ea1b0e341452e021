import { getDistance, getGreatCircleBearing } from "geolib";

/** Decimal degrees, north and east positive. */
export interface LatLon {
  lat: number;
  lon: number;
}

const DISTANCE_STEP_M = 0.01;

export function distanceM(from: LatLon, to: LatLon): number {
  return getDistance(from, to, DISTANCE_STEP_M);
}

export function bearingDeg(from: LatLon, to: LatLon): number {
  return getGreatCircleBearing(from, to);
}

export function nearestFirst<Place extends LatLon>(
  places: Place[],
  from: LatLon,
  withinM = Infinity,
): Place[] {
  return places
    .map((place) => ({ place, awayM: distanceM(from, place) }))
    .filter(({ awayM }) => awayM <= withinM)
    .sort((a, b) => a.awayM - b.awayM)
    .map(({ place }) => place);
}

/** Into 0 ≤ degrees < 360. */
export function wrapDeg(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Into −180 ≤ degrees < 180: a longitude, or the short way round a turn. */
export function wrapSignedDeg(degrees: number): number {
  return wrapDeg(degrees + 180) - 180;
}
