import type { Station } from "@fairlead/core/api/tides";
import { distanceM } from "@fairlead/core/geo";
import { useSnapshot } from "valtio";
import { stationTidesRequest } from "@/api/requests";
import { useAnswer, type AnswerState } from "@/api/useAnswer";
import { useSavedLocations } from "@/locations/savedLocations";
import { useSlots } from "@/locations/useSlots";
import { HERE } from "@/storage/savedAnswers";
import { useSettings } from "@/storage/settings";
import { followMe } from "@/tides/followMe";
import { useNearbyStations } from "@/tides/hooks/useNearbyStations";
import { answersFor, NEAR_STATION_M, stationsInReach } from "@/tides/nearbyStations";

export interface TidePlace {
  id: string;
  source: "saved" | "followMe" | "nearest";
  name: string;
  station: Station | null;
  /** The server has said that no station is in reach. */
  hasNoTides: boolean;
  /** How far the nearest station is, when that is far. */
  farAwayM: number | null;
  /** The request that the station came from. */
  state: AnswerState<unknown>;
}

/** The location whose tides show: the chosen one, or else the nearest station. */
export function useTidePlace(): TidePlace {
  const { tideLocationId } = useSettings();
  const saved = useSavedLocations("tide");
  const nearest = useNearestTidePlace();

  const first = nearest.source === "followMe" ? undefined : saved[0];
  const chosen = saved.find(({ id }) => id === tideLocationId) ?? first;
  const state = useAnswer(stationTidesRequest(chosen?.id ?? HERE, chosen?.stationId ?? null));

  if (!chosen) return nearest;
  return {
    id: chosen.id,
    source: "saved",
    name: chosen.name,
    station: state.answer?.data.station ?? null,
    hasNoTides: false,
    farAwayM: null,
    state,
  };
}

export function useNearestTidePlace(): TidePlace {
  const { isFollowing } = useSlots("tide");
  const state = useNearbyStations();
  const { answer } = state;
  // Before the first fix, the place where the stations were last fetched stands in for the boat.
  const position = useSnapshot(followMe).position ?? answer?.position ?? null;

  const station = (answer && position && stationsInReach(answer, position)[0]) ?? null;
  const awayM = station && position ? distanceM(position, station) : 0;
  return {
    id: HERE,
    source: isFollowing ? "followMe" : "nearest",
    name: station?.name ?? "Nearest station",
    station,
    hasNoTides: !station && answer !== null && position !== null && answersFor(answer, position),
    farAwayM: awayM > NEAR_STATION_M ? awayM : null,
    state,
  };
}
