import { latLonSchema } from "@fairlead/core/api/common";
import { COORDINATE_FORMATS } from "@fairlead/core/coordinates/format";
import { HEIGHT_UNITS, SPEED_UNITS, TEMP_UNITS } from "@fairlead/core/units";
import { proxy, useSnapshot } from "valtio";
import { z } from "zod";
import { showFailure } from "@/notice";
import { runSql, selectRows } from "@/storage/sql";

/** Each setting with its default, which also stands in for a value that cannot be read. */
const settingsSchema = z.object({
  memberNumber: z.string().catch(""),
  boatName: z.string().catch(""),
  boatDescription: z.string().catch(""),
  speedUnit: z.enum(SPEED_UNITS).catch("kn"),
  heightUnit: z.enum(HEIGHT_UNITS).catch("ft"),
  tempUnit: z.enum(TEMP_UNITS).catch("°F"),
  coordFormat: z.enum(COORDINATE_FORMATS).catch("ddm"),
  north: z.enum(["magnetic", "true"]).catch("magnetic"),
  theme: z.enum(["auto", "day", "night"]).catch("auto"),
  /** Roughly where the phone last was, so that a start after dark is dark before any fix. */
  sunPlace: latLonSchema.nullable().catch(null),
  followMeEnabled: z.boolean().catch(false),
  tideLocationId: z.string().nullable().catch(null),
  weatherLocationId: z.string().nullable().catch(null),
  hasSeenWelcome: z.boolean().catch(false),
});
export type AppSettings = z.infer<typeof settingsSchema>;

const rowSchema = z.object({ name: z.string(), json: z.string() });

export const settings = proxy<AppSettings>(settingsSchema.parse({}));

/** On a slow start the boater can change a setting before the stored ones have been read. */
let changedSinceStart: Partial<AppSettings> = {};

export function useSettings(): AppSettings {
  // Text fields show these values, and lose their cursor if an update comes a tick late.
  return useSnapshot(settings, { sync: true });
}

export async function loadSettings(): Promise<void> {
  changedSinceStart = {};
  Object.assign(settings, settingsSchema.parse({}));
  const rows = await selectRows(rowSchema, "SELECT name, json FROM settings");
  const stored = Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  Object.assign(settings, settingsSchema.parse(stored), changedSinceStart);
}

/** Takes effect at once and is stored in the background. */
export function changeSettings(
  changes: Partial<AppSettings>,
  onFailure: (error: unknown) => void = showFailure("save that on this phone"),
): void {
  Object.assign(settings, changes);
  Object.assign(changedSinceStart, changes);
  for (const [name, value] of Object.entries(changes)) {
    runSql("INSERT OR REPLACE INTO settings (name, json) VALUES (?, ?)", [
      name,
      JSON.stringify(value),
    ]).catch(onFailure);
  }
}
