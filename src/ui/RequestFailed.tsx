import type { ReactNode } from "react";
import type { RequestState } from "@/api/useAnswer";
import { EmptyState } from "@/ui/EmptyState";

interface Props {
  subject: string;
  state: RequestState;
  title?: string;
}

/** For a request that failed with nothing saved to show in its place. */
export function RequestFailed({ subject, state, title }: Props): ReactNode {
  const cause =
    state.failure === "server"
      ? `The server has no ${subject} to give right now.`
      : "Try again when you have a signal.";
  return (
    <EmptyState
      icon="offline"
      title={title ?? `Couldn't load ${subject}`}
      message={`${cause} Navigate and Help work as usual.`}
      action={{ label: state.isFetching ? "Trying" : "Retry", onPress: state.retry }}
    />
  );
}
