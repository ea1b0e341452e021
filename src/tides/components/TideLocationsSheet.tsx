import type { ReactNode } from "react";
import { chooseLocation } from "@/locations/chooseLocation";
import { ChoiceRow } from "@/locations/components/ChoiceRow";
import { LocationsSheet } from "@/locations/components/LocationsSheet";
import { LIMIT_MESSAGE } from "@/locations/savedLocations";
import { useSlots } from "@/locations/useSlots";
import { showNotice } from "@/notice";
import { isBlocked, useAccess } from "@/position/boat";
import { useLocationRemedy } from "@/position/useLocationRemedy";
import { HERE } from "@/storage/savedAnswers";
import { changeSettings } from "@/storage/settings";
import { TidePlaceDetail } from "@/tides/components/TidePlaceDetail";
import { resolveFollowMe } from "@/tides/followMe";
import { useNearestTidePlace, useTidePlace } from "@/tides/hooks/useTidePlace";
import { ActionButton } from "@/ui/buttons";
import { RowsCard } from "@/ui/Card";
import { SectionTitle } from "@/ui/sections";
import { Toggle } from "@/ui/Toggle";
import { HeightUnitChoice } from "@/ui/unitChoices";

export function TideLocationsSheet(): ReactNode {
  const shownId = useTidePlace().id;
  return (
    <LocationsSheet
      kind="tide"
      title="Tide locations"
      shownId={shownId}
      pinned={<FollowMeCard isShown={shownId === HERE} />}
    >
      <SectionTitle>Heights in</SectionTitle>
      <HeightUnitChoice />
    </LocationsSheet>
  );
}

function FollowMeCard({ isShown }: { isShown: boolean }): ReactNode {
  const { isFollowing, used, limit } = useSlots("tide");
  const nearest = useNearestTidePlace();
  const access = useAccess();
  const remedy = useLocationRemedy();

  function turnOn(): void {
    if (used >= limit) return showNotice(LIMIT_MESSAGE);
    resolveFollowMe();
    changeSettings({ followMeEnabled: true, tideLocationId: HERE });
    if (access === "unasked") remedy.onPress();
  }

  return (
    <RowsCard>
      {isFollowing && (
        <ChoiceRow
          icon="locate"
          title={nearest.name}
          aside={nearest.station?.context}
          detail={<TidePlaceDetail place={nearest} />}
          isChosen={isShown}
          onChoose={() => chooseLocation("tide", HERE)}
        />
      )}
      <Toggle
        label="Follow Me"
        detail={isBlocked(access) ? "Needs your location" : "Keeps finding the nearest station"}
        isOn={isFollowing}
        disabled={access === "denied"}
        onChange={(isOn) => (isOn ? turnOn() : changeSettings({ followMeEnabled: false }))}
      />
      {isBlocked(access) && <ActionButton kind="text" {...remedy} />}
    </RowsCard>
  );
}
