import type { AnswerState } from "@/api/useAnswer";

/** A few words on why a card is empty. Its tab has the whole explanation. */
export function whyMissing({ failure, isLoading }: AnswerState<unknown>): string {
  if (failure) return "Couldn't load";
  return isLoading ? "Loading" : "Choose a location";
}
