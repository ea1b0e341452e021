import { bearingDeg, distanceM, nearestFirst } from "@fairlead/core/geo";
import { METERS_PER_NAUTICAL_MILE } from "@fairlead/core/units";
import type { NavFix } from "@/position/fix";
import { useStoredStations } from "@/tides/hooks/useNearbyStations";

const LANDMARK_REACH_M = 15 * METERS_PER_NAUTICAL_MILE;

interface Landmark {
  name: string;
  /** To a tenth of a nautical mile. */
  miles: string;
  /** From the landmark to the boat. */
  bearingDeg: number;
}

/** The boat's place from the nearest tide station stored on the phone. */
export function useLandmark(fix: NavFix | null): Landmark | null {
  const stored = useStoredStations();
  if (!fix || fix.isApproximate || !stored) return null;

  const [station] = nearestFirst(stored.data.stations, fix, LANDMARK_REACH_M);
  if (!station) return null;
  return {
    name: station.name,
    miles: (distanceM(station, fix) / METERS_PER_NAUTICAL_MILE).toFixed(1),
    bearingDeg: bearingDeg(station, fix),
  };
}
