import { SEA_REACH_KM, type Station, type StationsAnswer } from "@fairlead/core/api/tides";
import { distanceM, nearestFirst, type LatLon } from "@fairlead/core/geo";
import type { Answer } from "@/api/useAnswer";

/** Past this a station may well be on other water. */
export const NEAR_STATION_M = 25_000;

/** Four answers' worth: enough for home waters to outlast a drive inland. */
const STORED_STATIONS = 100;

/** What the server said of land, sea and stations holds about this far from where it was asked. */
const ANSWER_HOLDS_M = 10_000;

export function keepEarlierStations(
  fresh: StationsAnswer,
  previous: StationsAnswer,
): StationsAnswer {
  const freshIds = new Set(fresh.stations.map(({ id }) => id));
  const earlier = previous.stations.filter(({ id }) => !freshIds.has(id));
  return { ...fresh, stations: [...fresh.stations, ...earlier].slice(0, STORED_STATIONS) };
}

/** Whether an answer with no station in reach of `place` means that there really is none. */
export function answersFor({ position }: Answer<StationsAnswer>, place: LatLon): boolean {
  return position !== null && distanceM(position, place) <= ANSWER_HOLDS_M;
}

export function stationsInReach(answer: Answer<StationsAnswer>, place: LatLon): Station[] {
  // Far from the last answer the phone cannot tell land from sea, and takes the sea's reach.
  const reachKm = answersFor(answer, place) ? answer.data.reachKm : SEA_REACH_KM;
  return nearestFirst(answer.data.stations, place, reachKm * 1000);
}
