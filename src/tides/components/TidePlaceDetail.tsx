import type { ReactNode } from "react";
import { PlaceDetail } from "@/locations/components/PlaceDetail";
import { useIsLocated } from "@/position/boat";
import type { TidePlace } from "@/tides/hooks/useTidePlace";
import { dotted } from "@/ui/phrases";

const SOURCE_WORDS = { saved: "Saved", followMe: "Follow Me", nearest: "Not saved" };

/** The line under a tide location's name. */
export function TidePlaceDetail({ place }: { place: TidePlace }): ReactNode {
  const { source, station, hasNoTides } = place;
  const hasPosition = useIsLocated();
  const lead = dotted(
    SOURCE_WORDS[source],
    hasNoTides && "no station nearby",
    station && source !== "saved" && !hasPosition && "near your last position",
  );
  return <PlaceDetail lead={lead} place={station} />;
}
