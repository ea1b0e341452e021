import { z } from "zod";
import { runSql, selectRows } from "@/storage/sql";

/** The location id of answers about wherever the boat is. They are kept like a saved location's. */
export const HERE = "here";

/** How many answers are kept for places that are not saved. A week of weather is about 50 KB. */
const SPARE_ANSWERS = 30;

export interface AnswerSlot {
  route: string;
  locationId: string;
}

export async function readAnswer({ route, locationId }: AnswerSlot): Promise<unknown> {
  const [row] = await selectRows(
    z.object({ json: z.string() }),
    "SELECT json FROM answers WHERE route = ? AND locationId = ?",
    [route, locationId],
  );
  return row ? JSON.parse(row.json) : null;
}

export async function writeAnswer(slot: AnswerSlot, answer: unknown): Promise<void> {
  await runSql("INSERT OR REPLACE INTO answers (route, locationId, json) VALUES (?, ?, ?)", [
    slot.route,
    slot.locationId,
    JSON.stringify(answer),
  ]);
  // A replaced row gets a new rowid, so the highest are the latest written.
  await runSql(
    `DELETE FROM answers WHERE rowid IN (
       SELECT rowid FROM answers
       WHERE locationId != ? AND locationId NOT IN (SELECT id FROM savedLocations)
       ORDER BY rowid DESC LIMIT -1 OFFSET ?
     )`,
    [HERE, SPARE_ANSWERS],
  );
}
