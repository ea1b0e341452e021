import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { LocationPicker } from "@/locations/components/LocationPicker";
import { NothingToShow } from "@/locations/components/NothingToShow";
import { NoTidesHere } from "@/tides/components/NoTidesHere";
import { TidePlaceDetail } from "@/tides/components/TidePlaceDetail";
import { TideWeek } from "@/tides/components/TideWeek";
import { useTidePlace } from "@/tides/hooks/useTidePlace";
import { OfflineNotice } from "@/ui/OfflineNotice";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { useUnits } from "@/ui/useUnits";

export function TidesScreen(): ReactNode {
  const units = useUnits();
  const place = useTidePlace();
  const { station, state, farAwayM } = place;
  return (
    <Page title="Tides">
      <Scroll>
        <LocationPicker
          kind="tide"
          name={place.name}
          aside={station?.context}
          detail={<TidePlaceDetail place={place} />}
          followsBoat={place.source !== "saved"}
        />
        {station && <OfflineNotice state={state} zone={station.timeZone} />}
        {farAwayM !== null && (
          <Row
            tone="warn"
            icon="alert"
            title={`This station is far: ${spell(units.distance(farAwayM))}`}
            detail="The tide where you are may differ."
          />
        )}
        {station?.isEstimate && (
          <Row
            tone="warn"
            icon="info"
            title="Estimated tides"
            detail="They can be an hour or more off the official table, and heights differ too."
          />
        )}
        {station && state.answer && (
          <TideWeek station={station} fetchedAtMs={state.answer.fetchedAtMs} />
        )}
        {place.hasNoTides && <NoTidesHere />}
        {!station && !place.hasNoTides && <NothingToShow kind="tide" state={state} />}
      </Scroll>
    </Page>
  );
}
