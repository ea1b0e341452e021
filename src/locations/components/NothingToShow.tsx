import type { ReactNode } from "react";
import type { AnswerState } from "@/api/useAnswer";
import { AddLocationButton } from "@/locations/components/AddLocationButton";
import type { LocationKind } from "@/locations/savedLocations";
import { isBlocked, useAccess } from "@/position/boat";
import { useLocationRemedy } from "@/position/useLocationRemedy";
import { ActionButton } from "@/ui/buttons";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { RequestFailed } from "@/ui/RequestFailed";

interface Props {
  kind: LocationKind;
  state: AnswerState<unknown>;
}

/** Why a tab has no tides or weather: they are loading, they failed, or there is no place yet. */
export function NothingToShow({ kind, state }: Props): ReactNode {
  const access = useAccess();
  const remedy = useLocationRemedy();
  const subject = kind === "tide" ? "tides" : "weather";

  if (state.failure) return <RequestFailed subject={subject} state={state} />;
  if (state.isLoading) return <Loading label={`Loading ${subject}`} />;
  if (isBlocked(access)) {
    return (
      <>
        <EmptyState
          icon="locateOff"
          title="Choose a location"
          message={`Location is off, so add a place to see its ${subject}.`}
        />
        <AddLocationButton kind={kind} />
        <ActionButton kind="text" {...remedy} />
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon="satellite"
        title="Looking for GPS"
        message={`Wait under open sky for nearby ${subject}, or add a place.`}
      />
      <AddLocationButton kind={kind} />
    </>
  );
}
