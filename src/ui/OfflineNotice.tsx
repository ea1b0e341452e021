import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { ReactNode } from "react";
import type { AnswerState } from "@/api/useAnswer";
import { useMinute } from "@/time/clock";
import { agoText, useTimeFormat } from "@/time/timeFormat";
import { ActionButton } from "@/ui/buttons";
import { Row } from "@/ui/Row";

interface Props {
  state: AnswerState<unknown>;
  zone?: TimeZone;
}

/** Says how old the data on screen is, once a request for newer has failed. */
export function OfflineNotice({ state, zone }: Props): ReactNode {
  const { answer, failure, isFetching, retry } = state;
  const nowMs = useMinute();
  const format = useTimeFormat(zone);
  if (!answer || !failure) return null;

  const cause = failure === "offline" ? "Offline" : "Can't update";
  return (
    <Row
      tone="fill"
      icon="offline"
      title={`As of ${format.past(answer.fetchedAtMs, nowMs)}${format.zoneIfForeign(answer.fetchedAtMs)}`}
      detail={`${cause} · saved ${agoText(nowMs - answer.fetchedAtMs)}`}
      trailing={
        <ActionButton
          kind="text"
          label={isFetching ? "Trying" : "Retry"}
          disabled={isFetching}
          onPress={retry}
        />
      }
    />
  );
}
