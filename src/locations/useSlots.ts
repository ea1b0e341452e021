import { LOCATION_LIMITS, useSavedLocations, type LocationKind } from "@/locations/savedLocations";
import { useAccess } from "@/position/boat";
import { useSettings } from "@/storage/settings";

interface Slots {
  limit: number;
  /** Follow Me takes one while it is on. */
  used: number;
  /** How many the saved locations may fill. */
  forSaved: number;
  isFollowing: boolean;
}

export function useSlots(kind: LocationKind): Slots {
  const { followMeEnabled } = useSettings();
  const isDenied = useAccess() === "denied";
  const savedCount = useSavedLocations(kind).length;
  const limit = LOCATION_LIMITS[kind];

  // While location is denied Follow Me gives up its slot. It comes back if the slot is still free.
  const isFollowing = kind === "tide" && followMeEnabled && !isDenied && savedCount < limit;
  const followMeSlots = isFollowing ? 1 : 0;
  return { limit, used: savedCount + followMeSlots, forSaved: limit - followMeSlots, isFollowing };
}
