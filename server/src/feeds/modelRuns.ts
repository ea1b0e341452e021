import { HOUR_MS, toIso } from "@fairlead/core/time/durations";
import type { ImportContext } from "../context";
import { importForecast, importWaves } from "../weather/import";
import { issuedAtInService } from "../weather/runs";
import { downloadRun, type ModelFeed } from "./downloadRun";
import { FeedError, NotPublishedError } from "./errors";

const CYCLE_MS = 6 * HOUR_MS;
/** A source with nothing newer than this has stopped or moved, and the operator must hear of it. */
const LOOK_BACK_HOURS = 24;

const IMPORTS = { forecast: importForecast, waves: importWaves };

/** Imports the newest run that is all there, unless it is in service already. */
export async function feedModelRun(
  feed: ModelFeed,
  folder: string,
  context: ImportContext,
): Promise<string> {
  const nowMs = context.clock();
  const storedMs = await issuedAtInService(context.database, feed.kind);
  for (const issuedAtMs of recentCycles(nowMs)) {
    if (storedMs !== null && issuedAtMs <= storedMs && storedMs <= nowMs) {
      return `Nothing changed: the run of ${toIso(storedMs)} is still the newest.`;
    }
    try {
      const files = await downloadRun(feed, issuedAtMs, folder, context.report);
      return await IMPORTS[feed.kind](files, context);
    } catch (error) {
      if (!(error instanceof NotPublishedError)) throw error;
      context.report(`Not published yet. ${error.message}`);
    }
  }
  throw new FeedError(
    `The ${feed.kind} feed has no complete run from the last ${LOOK_BACK_HOURS} hours. Check its address.`,
  );
}

/** Newest first. */
function recentCycles(nowMs: number): number[] {
  const newestMs = Math.floor(nowMs / CYCLE_MS) * CYCLE_MS;
  const length = (LOOK_BACK_HOURS * HOUR_MS) / CYCLE_MS;
  return Array.from({ length }, (_, index) => newestMs - index * CYCLE_MS);
}
