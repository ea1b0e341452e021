import type { LocationKind } from "@/locations/savedLocations";
import { changeSettings } from "@/storage/settings";

/** Makes a location the one that its tab shows, now and after a restart. */
export function chooseLocation(kind: LocationKind, id: string): void {
  changeSettings(kind === "tide" ? { tideLocationId: id } : { weatherLocationId: id });
}
