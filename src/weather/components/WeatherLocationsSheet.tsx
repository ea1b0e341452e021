import type { ReactNode } from "react";
import { chooseLocation } from "@/locations/chooseLocation";
import { ChoiceRow } from "@/locations/components/ChoiceRow";
import { LocationsSheet } from "@/locations/components/LocationsSheet";
import { CURRENT_POSITION, useWeatherPlace } from "@/locations/useWeatherPlace";
import { isBlocked, useAccess } from "@/position/boat";
import { HERE } from "@/storage/savedAnswers";
import { RowsCard } from "@/ui/Card";
import { SectionTitle } from "@/ui/sections";
import { SpeedUnitChoice } from "@/ui/unitChoices";

export function WeatherLocationsSheet(): ReactNode {
  const shownId = useWeatherPlace().id;
  const hasNoLocation = isBlocked(useAccess());
  const here = (
    <RowsCard>
      <ChoiceRow
        icon="locate"
        title={CURRENT_POSITION}
        detail={hasNoLocation ? "Needs your location" : "Moves with you"}
        isChosen={shownId === HERE}
        onChoose={() => chooseLocation("weather", HERE)}
      />
    </RowsCard>
  );
  return (
    <LocationsSheet kind="weather" title="Weather locations" shownId={shownId} pinned={here}>
      <SectionTitle>Wind in</SectionTitle>
      <SpeedUnitChoice />
    </LocationsSheet>
  );
}
