import { latLonSchema } from "@fairlead/core/api/common";
import type { Place } from "@fairlead/core/api/places";
import type { Station } from "@fairlead/core/api/tides";
import { toIso } from "@fairlead/core/time/durations";
import { useSnapshot } from "valtio";
import { z } from "zod";
import { runSql } from "@/storage/sql";
import { storedList } from "@/storage/storedList";

export const LOCATION_LIMITS = { tide: 8, weather: 7 };
export const LIMIT_MESSAGE = "Limit reached – remove a location first";

const savedLocationSchema = latLonSchema.extend({
  id: z.string(),
  kind: z.enum(["tide", "weather"]),
  name: z.string(),
  region: z.string().nullable(),
  stationId: z.string().nullable(),
});
export type SavedLocation = z.infer<typeof savedLocationSchema>;
export type LocationKind = SavedLocation["kind"];

export const savedLocations = storedList(
  savedLocationSchema,
  "SELECT * FROM savedLocations ORDER BY sortOrder",
);

export function useSavedLocations(kind: LocationKind): SavedLocation[] {
  return useSnapshot(savedLocations.state).rows.filter((location) => location.kind === kind);
}

// An id comes from what the location is, so that the same one cannot be saved twice.

export function tideLocation({ id, name, context, lat, lon }: Station): SavedLocation {
  return { id: `tide:${id}`, kind: "tide", name, region: context, lat, lon, stationId: id };
}

export function weatherLocation({ name, region, lat, lon }: Place): SavedLocation {
  const id = `weather:${lat.toFixed(2)},${lon.toFixed(2)}`;
  return { id, kind: "weather", name, region: region || null, lat, lon, stationId: null };
}

/** The count is checked in the statement that inserts, so that two quick taps cannot both pass. */
export async function saveLocation(
  location: SavedLocation,
  slotsForSaved: number,
  nowMs: number,
): Promise<"saved" | "full"> {
  const { id, kind, name, region, lat, lon, stationId } = location;
  await runSql(
    `INSERT OR IGNORE INTO savedLocations
       (id, kind, name, region, lat, lon, stationId, createdAt, sortOrder)
     SELECT ?, ?, ?, ?, ?, ?, ?, ?, (SELECT coalesce(max(sortOrder), 0) + 1 FROM savedLocations)
     WHERE (SELECT count(*) FROM savedLocations WHERE kind = ?) < ?`,
    [id, kind, name, region, lat, lon, stationId, toIso(nowMs), kind, slotsForSaved],
  );
  await savedLocations.refresh();
  return savedLocations.state.rows.some((saved) => saved.id === id) ? "saved" : "full";
}

export async function removeLocation(id: string): Promise<void> {
  await runSql("DELETE FROM savedLocations WHERE id = ?", [id]);
  await savedLocations.refresh();
}
