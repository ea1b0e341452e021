import { distanceM, type LatLon } from "@fairlead/core/geo";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { useGoodFix } from "@/position/boat";
import { dotted } from "@/ui/phrases";
import { useUnits } from "@/ui/useUnits";

interface Props {
  lead: string;
  place: LatLon | null;
}

/** "Follow Me · 0.8 nm away", as text to put inside a row. Only this follows the GPS. */
export function PlaceDetail({ lead, place }: Props): ReactNode {
  const fix = useGoodFix();
  const units = useUnits();
  return dotted(lead, fix && place && `${spell(units.distance(distanceM(fix, place)))} away`);
}
