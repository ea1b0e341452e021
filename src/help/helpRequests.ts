import { toIso } from "@fairlead/core/time/durations";
import { z } from "zod";
import type { NavFix } from "@/position/fix";
import { runSql } from "@/storage/sql";
import { storedList } from "@/storage/storedList";

const helpRequestSchema = z.object({
  id: z.number(),
  createdAt: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  fixedAt: z.string().nullable(),
  method: z.enum(["call", "sms"]),
});
export type HelpRequest = z.infer<typeof helpRequestSchema>;

export const helpRequests = storedList(
  helpRequestSchema,
  "SELECT * FROM helpRequests ORDER BY id DESC",
);

export async function recordHelpRequest(
  method: HelpRequest["method"],
  fix: NavFix | null,
  nowMs: number,
): Promise<void> {
  const where = fix
    ? [fix.lat, fix.lon, fix.accuracyM, toIso(fix.timeMs)]
    : [null, null, null, null];
  await runSql(
    `INSERT INTO helpRequests (createdAt, method, lat, lon, accuracyM, fixedAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [toIso(nowMs), method, ...where],
  );
  await helpRequests.refresh();
}

export async function deleteHelpRequest(id: number): Promise<void> {
  await runSql("DELETE FROM helpRequests WHERE id = ?", [id]);
  await helpRequests.refresh();
}
