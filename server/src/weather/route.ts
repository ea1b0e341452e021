import { Router } from "express";
import type { RouteContext } from "../context";
import { IMPORTED_DATA_TTL_MS } from "../http/answerCache";
import { HttpError } from "../http/errors";
import { daysParameter, positionQuery } from "../http/query";
import { weatherSnapshot } from "./snapshot";

const weatherQuery = positionQuery.extend({ days: daysParameter });

export function weatherRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    "/weather",
    cache.route(weatherQuery, async ({ lat, lon, days }, nowMs) => {
      const body = await weatherSnapshot(database, { lat, lon }, days, nowMs);
      if (!body) throw new HttpError(503, "no_forecast", "No forecast covers this place now.");
      return { body, expiresAtMs: nowMs + IMPORTED_DATA_TTL_MS };
    }),
  );
}
