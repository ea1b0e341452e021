import { router } from "expo-router";
import { chooseLocation } from "@/locations/chooseLocation";
import {
  LIMIT_MESSAGE,
  saveLocation,
  type LocationKind,
  type SavedLocation,
} from "@/locations/savedLocations";
import { useSlots } from "@/locations/useSlots";
import { showFailure, showNotice } from "@/notice";

/** Saves a location and goes back to its tab to show it, unless the list is full. */
export function useSaveLocation(kind: LocationKind): (location: SavedLocation) => void {
  const { forSaved } = useSlots(kind);

  async function save(location: SavedLocation): Promise<void> {
    const outcome = await saveLocation(location, forSaved, Date.now());
    if (outcome === "full") return showNotice(LIMIT_MESSAGE);
    chooseLocation(kind, location.id);
    router.dismissTo(kind === "tide" ? "/tides" : "/weather");
  }

  return (location) => void save(location).catch(showFailure("save the location"));
}
