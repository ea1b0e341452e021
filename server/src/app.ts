import compression from "compression";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { alertRoutes } from "./alerts/route";
import { baseRoutes } from "./bases/route";
import type { Clock } from "./context";
import type { Database } from "./database";
import { createAnswerCache } from "./http/answerCache";
import { answerErrors, HttpError } from "./http/errors";
import { placeRoutes } from "./places/route";
import { radarRoutes } from "./radar/route";
import { tideRoutes } from "./tides/route";
import { weatherRoutes } from "./weather/route";

export interface AppOptions {
  database: Database;
  clock: Clock;
  log: Logger;
}

export function createApp({ database, clock, log }: AppOptions): Express {
  const context = { database, clock, cache: createAnswerCache(clock) };
  const app = express();
  app.use(helmet(), compression());
  app.use(tideRoutes(context));
  app.use(weatherRoutes(context));
  app.use(alertRoutes(context));
  app.use(radarRoutes(context));
  app.use(placeRoutes(context));
  app.use(baseRoutes(context));
  app.use(() => {
    throw new HttpError(404, "not_found", "There is no such route.");
  });
  app.use(answerErrors(log));
  return app;
}
