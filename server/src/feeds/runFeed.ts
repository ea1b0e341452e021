import { createHash } from "node:crypto";
import { mkdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { QueryTypes, type Sequelize } from "sequelize";
import type { ImportContext } from "../context";
import { feedAlerts } from "./alerts";
import { feedModelRun } from "./modelRuns";
import { feedRadar } from "./radar";
import type { Feed, FeedKind } from "./settings";

/** Fetches and imports. A second feed of the kind leaves at once, so that cron cannot pile them up. */
export function runFeed(feed: Feed, context: ImportContext): Promise<string> {
  const { sequelize } = context.database;
  return sequelize.transaction(async (transaction) => {
    const taken = await sequelize.query(
      "SELECT 1 WHERE pg_try_advisory_xact_lock(hashtext($lock))",
      { bind: { lock: `${feed.kind} feed` }, type: QueryTypes.SELECT, transaction },
    );
    if (taken.length === 0) return `Nothing changed: another ${feed.kind} feed is still running.`;
    return inEmptyFolder(downloadFolder(feed.kind, sequelize), (folder) =>
      fetchAndImport(feed, folder, context),
    );
  });
}

function fetchAndImport(feed: Feed, folder: string, context: ImportContext): Promise<string> {
  const { kind } = feed;
  if (kind === "alerts") return feedAlerts(feed, folder, context);
  if (kind === "radar") return feedRadar(feed, folder, context);
  return feedModelRun({ ...feed, kind }, folder, context);
}

/** There is one for each lock, so whatever the lock's holder finds in it was left by a killed feed. */
function downloadFolder(kind: FeedKind, { config }: Sequelize): string {
  const owner = [process.getuid?.(), config.host, config.port, config.database].join();
  const id = createHash("sha256").update(owner).digest("hex").slice(0, 12);
  return join(tmpdir(), `fairlead-feed-${kind}-${id}`);
}

async function inEmptyFolder(
  folder: string,
  work: (folder: string) => Promise<string>,
): Promise<string> {
  const remove = (): Promise<void> => rm(folder, { recursive: true, force: true, maxRetries: 3 });
  await remove();
  await mkdir(folder, { mode: 0o700 });
  try {
    return await work(folder);
  } finally {
    await remove();
  }
}
