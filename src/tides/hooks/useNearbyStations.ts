import type { StationsAnswer } from "@fairlead/core/api/tides";
import { stationsRequest } from "@/api/requests";
import { useAnswer, useSavedAnswer, type Answer, type AnswerState } from "@/api/useAnswer";
import { useArea } from "@/position/boat";
import { HERE } from "@/storage/savedAnswers";
import { keepEarlierStations } from "@/tides/nearbyStations";

/** The stations around the boat, fetched again as it moves. */
export function useNearbyStations(): AnswerState<StationsAnswer> {
  const request = stationsRequest({ id: HERE, position: useArea() });
  return useAnswer({ ...request, merge: keepEarlierStations });
}

/** The same stations as last stored, with no use of the network. */
export function useStoredStations(): Answer<StationsAnswer> | null {
  return useSavedAnswer(stationsRequest({ id: HERE, position: null })).data ?? null;
}
