import type { Station } from "@fairlead/core/api/tides";
import { nearestFirst } from "@fairlead/core/geo";
import { nearestTidesRequest, type Subject } from "@/api/requests";
import { useAnswer } from "@/api/useAnswer";
import { useStoredStations } from "@/tides/hooks/useNearbyStations";
import { NEAR_STATION_M } from "@/tides/nearbyStations";

/** The tide station by a weather location, if one is near. Offline, a stored one will do. */
export function useLocalTideStation(place: Subject): Station | null {
  const fetched = useAnswer(nearestTidesRequest(place)).answer?.data.station;
  const stored = useStoredStations()?.data.stations ?? [];
  if (!place.position) return null;
  return (
    nearestFirst(fetched ? [fetched, ...stored] : stored, place.position, NEAR_STATION_M)[0] ?? null
  );
}
