import { latLonSchema } from "@fairlead/core/api/common";
import { toIso } from "@fairlead/core/time/durations";
import { z } from "zod";
import type { Photos } from "@/services";
import { runSql } from "@/storage/sql";
import { storedList } from "@/storage/storedList";

const pinSchema = latLonSchema.extend({
  id: z.number(),
  note: z.string(),
  /** Relative to the app's photo folder, whose own path can change with an update. */
  photoUri: z.string().nullable(),
  createdAt: z.string(),
});
export type Pin = z.infer<typeof pinSchema>;

export const pins = storedList(pinSchema, "SELECT * FROM pins ORDER BY id DESC");

export async function addPin(
  { lat, lon, note, photoUri }: Omit<Pin, "id" | "createdAt">,
  nowMs: number,
): Promise<Pin> {
  const createdAt = toIso(nowMs);
  const { lastInsertRowId: id } = await runSql(
    "INSERT INTO pins (lat, lon, note, photoUri, createdAt) VALUES (?, ?, ?, ?, ?)",
    [lat, lon, note, photoUri, createdAt],
  );
  await pins.refresh();
  return { id, lat, lon, note, photoUri, createdAt };
}

export async function savePinNote(id: number, note: string): Promise<void> {
  await runSql("UPDATE pins SET note = ? WHERE id = ?", [note, id]);
  await pins.refresh();
}

export async function deletePin(pin: Pin, photos: Photos): Promise<void> {
  await runSql("DELETE FROM pins WHERE id = ?", [pin.id]);
  await pins.refresh();
  if (pin.photoUri) photos.remove(pin.photoUri);
}
