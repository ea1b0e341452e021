import { toIso } from "@fairlead/core/time/durations";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { QueryTypes } from "sequelize";
import type { ImportContext } from "../context";
import type { Database } from "../database";
import { newestFrameAt } from "../radar/frames";
import { importRadar } from "../radar/import";
import { download } from "./download";
import type { Feed } from "./settings";

/** A national mosaic is 1 to 2 MB. */
const LIMIT_MB = 32;

/** Request headers that ask for a file only if it is not the one that was last imported. */
type Conditions = Record<string, string>;

export async function feedRadar(
  feed: Feed,
  folder: string,
  context: ImportContext,
): Promise<string> {
  const conditions = await storedConditions(context.database);
  const { status, headers, body } = await download({
    ...feed,
    label: "Radar",
    limitMb: LIMIT_MB,
    // Left alone, `fetch` adds "no-cache" to a condition, and some servers then ignore it.
    headers: { ...conditions, "Cache-Control": "max-age=0" },
    statuses: conditions ? [200, 304] : [200],
  });
  if (status === 304) return "Nothing changed: the newest radar frame is stored already.";

  const file = join(folder, "radar");
  await writeFile(file, body);
  const outcome = await importRadar([file], context);
  await storeConditions(conditionsFrom(headers), context.database);
  return outcome;
}

// A frame's own time would not do: its file is always published later than that.
function conditionsFrom(headers: Headers): Conditions {
  const tag = headers.get("ETag");
  if (tag) return { "If-None-Match": tag };
  const modified = headers.get("Last-Modified");
  return modified ? { "If-Modified-Since": modified } : {};
}

/** They hold only while the frame that they came with is the newest stored. */
async function storedConditions(database: Database): Promise<Conditions | undefined> {
  const frameAtMs = await newestFrameAt(database);
  if (frameAtMs === null) return undefined;
  const [row] = await database.sequelize.query<{ conditions: Conditions }>(
    "SELECT conditions FROM radar_downloads WHERE frame_at = $frameAt",
    { bind: { frameAt: toIso(frameAtMs) }, type: QueryTypes.SELECT },
  );
  return row?.conditions;
}

async function storeConditions(conditions: Conditions, database: Database): Promise<void> {
  const frameAtMs = await newestFrameAt(database);
  if (frameAtMs === null) return;
  await database.sequelize.query("DELETE FROM radar_downloads");
  await database.sequelize.query(
    "INSERT INTO radar_downloads (frame_at, conditions) VALUES ($frameAt, $conditions)",
    { bind: { frameAt: toIso(frameAtMs), conditions: JSON.stringify(conditions) } },
  );
}
