import { MINUTE_MS, SECOND_MS } from "@fairlead/core/time/durations";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

/** Every second, and at once on return from the background, where timers stand still. */
export function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  const stopListening = onForeground(listener);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

/** Something worked out from the time. The component renders again only when the result changes. */
export function useClock<T extends string | number | boolean | null>(
  read: (nowMs: number) => T,
): T {
  return useSyncExternalStore(onTick, () => read(Date.now()));
}

/** The start of the minute in progress. */
export function useMinute(): number {
  return useClock((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
