import type { BasesAnswer, ProviderBase } from "@fairlead/core/api/bases";
import { nearestFirst } from "@fairlead/core/geo";
import { basesRequest } from "@/api/requests";
import { useAnswer, type AnswerState } from "@/api/useAnswer";
import { useArea } from "@/position/boat";

/** The assistance provider's bases, nearest first once there is a position. */
export function useBases(): { bases: ProviderBase[]; state: AnswerState<BasesAnswer> } {
  const state = useAnswer(basesRequest);
  const area = useArea();
  const bases = state.answer?.data.bases ?? [];
  return { bases: area ? nearestFirst(bases, area) : bases, state };
}
