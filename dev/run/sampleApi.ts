import { MINUTE_MS } from "@fairlead/core/time/durations";
import { createApp } from "@fairlead/server/app";
import type { ImportContext } from "@fairlead/server/context";
import { openDatabase } from "@fairlead/server/database";
import { prepareDatabase } from "@fairlead/server/prepareDatabase";
import cors from "cors";
import express, { type Express } from "express";
import { pino } from "pino";
import { createDatabaseIfMissing } from "../database";
import { keepSampleAlertsCurrent } from "../samples/alerts";
import { loadSampleBases } from "../samples/bases";
import { keepSampleForecastCurrent } from "../samples/forecast";
import { keepSampleRadarCurrent } from "../samples/radar";
import { serveCoastline } from "./coastline";

const SAMPLES_EVERY_MS = 2 * MINUTE_MS;

/** The real API on a database of sample data, which it creates, migrates and keeps current. */
export async function createSampleApi(
  databaseUrl: string,
): Promise<{ app: Express; stop: () => Promise<void> }> {
  await createDatabaseIfMissing(databaseUrl);
  const database = openDatabase(databaseUrl);
  await prepareDatabase(database, console.log);

  const context = { database, clock: Date.now, report: () => {} };
  await loadSampleBases(context);
  await refreshSamples(context);
  const refreshing = setInterval(
    () => void refreshSamples(context).catch(console.error),
    SAMPLES_EVERY_MS,
  );

  const app = express()
    // The preview is a page on another port. A phone needs no such permission.
    .use(cors())
    .get("/dev/coastline", serveCoastline)
    .use(
      createApp({
        database,
        clock: Date.now,
        log: pino({ level: "warn" }),
        rateLimitPerMinute: 100_000,
      }),
    );
  const stop = (): Promise<void> => {
    clearInterval(refreshing);
    return database.sequelize.close();
  };
  return { app, stop };
}

async function refreshSamples(context: ImportContext): Promise<void> {
  await keepSampleForecastCurrent(context);
  await keepSampleAlertsCurrent(context);
  await keepSampleRadarCurrent(context);
}
