import type { LatLon } from "@fairlead/core/geo";
import { useCallback, useState } from "react";
import { boat, useArea } from "@/position/boat";
import type { MapFocus } from "@/services";

/** Before there is a position: the contiguous United States. */
const OVERVIEW: MapFocus = { center: { lat: 38, lon: -96 }, zoom: 2 };

interface Focusing {
  focus: MapFocus;
  moveTo: (center: LatLon) => void;
  moveToBoat: () => void;
}

/** A map goes to the boat once, when it is first found, and after that only when asked. */
export function useMapFocus(zoom: number): Focusing {
  const area = useArea();
  const [focus, setFocus] = useState<MapFocus | null>(null);
  const moveTo = useCallback(
    ({ lat, lon }: LatLon) => setFocus({ center: { lat, lon }, zoom }),
    [zoom],
  );
  const moveToBoat = useCallback(() => {
    if (boat.fix) moveTo(boat.fix);
  }, [moveTo]);

  if (!focus && area) moveTo(area);

  return { focus: focus ?? OVERVIEW, moveTo, moveToBoat };
}
