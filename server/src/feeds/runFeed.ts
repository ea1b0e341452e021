import { QueryTypes } from "sequelize";
import type { ImportContext } from "../context";
import { makeScratchFolder, removeFolder } from "../scratchFolder";
import { feedAlerts } from "./alerts";
import { feedModelRun } from "./modelRuns";
import { feedRadar } from "./radar";
import type { Feed } from "./settings";

/** Fetches and imports. A second feed of the kind leaves at once, so that cron cannot pile them up. */
export function runFeed(feed: Feed, context: ImportContext): Promise<string> {
  const { sequelize } = context.database;
  return sequelize.transaction(async (transaction) => {
    const taken = await sequelize.query(
      "SELECT 1 WHERE pg_try_advisory_xact_lock(hashtext($lock))",
      { bind: { lock: `${feed.kind} feed` }, type: QueryTypes.SELECT, transaction },
    );
    if (taken.length === 0) return `Nothing changed: another ${feed.kind} feed is still running.`;
    const folder = await makeScratchFolder(`feed-${feed.kind}`, context.database);
    return fetchAndImport(feed, folder, context).finally(() => removeFolder(folder));
  });
}

function fetchAndImport(feed: Feed, folder: string, context: ImportContext): Promise<string> {
  const { kind } = feed;
  if (kind === "alerts") return feedAlerts(feed, folder, context);
  if (kind === "radar") return feedRadar(feed, folder, context);
  return feedModelRun({ ...feed, kind }, folder, context);
}
