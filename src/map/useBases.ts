import type { BasesAnswer, ProviderBase } from "@fairlead/core/api/bases";
import { distanceM } from "@fairlead/core/geo";
import { basesRequest } from "@/api/requests";
import { useAnswer, type AnswerState } from "@/api/useAnswer";
import { useArea } from "@/position/boat";

/** The assistance provider's bases, nearest first once there is a position. */
export function useBases(): { bases: ProviderBase[]; state: AnswerState<BasesAnswer> } {
  const state = useAnswer(basesRequest);
  const area = useArea();
  const bases = [...(state.answer?.data.bases ?? [])];
  if (area) bases.sort((a, b) => distanceM(area, a) - distanceM(area, b));
  return { bases, state };
}
