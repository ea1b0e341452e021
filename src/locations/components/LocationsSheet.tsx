import type { ReactNode } from "react";
import { useSnapshot } from "valtio";
import { chooseLocation } from "@/locations/chooseLocation";
import { AddLocationButton } from "@/locations/components/AddLocationButton";
import { ChoiceRow } from "@/locations/components/ChoiceRow";
import { PlaceDetail } from "@/locations/components/PlaceDetail";
import {
  removeLocation,
  savedLocations,
  useSavedLocations,
  type LocationKind,
} from "@/locations/savedLocations";
import { useSlots } from "@/locations/useSlots";
import { RowsCard } from "@/ui/Card";
import { Deletable } from "@/ui/Deletable";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { Footnotes, SectionTitle } from "@/ui/sections";
import { Sheet } from "@/ui/Sheet";

interface Props {
  kind: LocationKind;
  title: string;
  shownId: string;
  /** The card for the location that moves with the boat. */
  pinned: ReactNode;
  /** The units that matter to this tab. */
  children: ReactNode;
}

export function LocationsSheet({ kind, title, shownId, pinned, children }: Props): ReactNode {
  const saved = useSavedLocations(kind);
  const { status } = useSnapshot(savedLocations.state);
  const { used, limit } = useSlots(kind);
  return (
    <Sheet title={title} ground="bg">
      <Scroll>
        <Footnotes lines={[`${used} of ${limit} saved`]} />
        {pinned}
        {status === "failed" && (
          <Row tone="warn" icon="alert" title="Couldn't read your saved locations" />
        )}
        {saved.length > 0 && (
          <>
            <SectionTitle>Saved</SectionTitle>
            <RowsCard>
              {saved.map((location) => (
                <Deletable
                  key={location.id}
                  verb="Remove"
                  name={location.name}
                  onDelete={() => removeLocation(location.id)}
                >
                  <ChoiceRow
                    icon="pin"
                    title={location.name}
                    detail={<PlaceDetail lead={location.region ?? "Saved"} place={location} />}
                    isChosen={location.id === shownId}
                    onChoose={() => chooseLocation(kind, location.id)}
                  />
                </Deletable>
              ))}
            </RowsCard>
          </>
        )}
        <AddLocationButton kind={kind} />
        {children}
      </Scroll>
    </Sheet>
  );
}
