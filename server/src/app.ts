import express, { type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { alertRoutes } from "./alerts/route";
import { baseRoutes } from "./bases/route";
import type { Clock } from "./context";
import type { Database } from "./database";
import { healthRoutes } from "./health/route";
import { createAnswerCache } from "./http/answerCache";
import { answerErrors, HttpError } from "./http/errors";
import { limitRate, limitUrlLength } from "./http/limits";
import { logRequests } from "./http/logging";
import { placeRoutes } from "./places/route";
import { radarRoutes } from "./radar/route";
import { DEFAULT_RATE_LIMIT_PER_MINUTE, type ServerSettings } from "./settings";
import { tideRoutes } from "./tides/route";
import { weatherRoutes } from "./weather/route";

export interface AppOptions extends Partial<
  Pick<ServerSettings, "trustProxy" | "rateLimitPerMinute">
> {
  database: Database;
  clock: Clock;
  log: Logger;
}

export function createApp({
  database,
  clock,
  log,
  trustProxy = 0,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
}: AppOptions): Express {
  const context = { database, clock, cache: createAnswerCache(clock) };
  const app = express();
  app.set("trust proxy", trustProxy);
  if (log.isLevelEnabled("debug")) app.use(logRequests(log));
  // The data is public, and a map on any origin may draw the radar's tiles.
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(limitRate(rateLimitPerMinute), limitUrlLength);
  app.use(tideRoutes(context));
  app.use(weatherRoutes(context));
  app.use(alertRoutes(context));
  app.use(radarRoutes(context));
  app.use(placeRoutes(context));
  app.use(baseRoutes(context));
  app.use(healthRoutes(context));
  app.use(() => {
    throw new HttpError(404, "not_found", "There is no such route.");
  });
  app.use(answerErrors(log));
  return app;
}
