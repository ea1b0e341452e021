import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retries would stretch the 10 s timeout, and a paused query would never count as failed.
    queries: { retry: false, networkMode: "always" },
  },
});

/** Queries refresh on return to the foreground, and rest in the background. */
export function startQueries(): () => void {
  const subscription = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
  });
  return () => {
    subscription.remove();
    focusManager.setFocused(undefined);
    queryClient.clear();
  };
}
