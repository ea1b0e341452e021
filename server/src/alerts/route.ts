import { Router } from "express";
import type { RouteContext } from "../context";
import { IMPORTED_DATA_TTL_MS } from "../http/answerCache";
import { positionQuery } from "../http/query";
import { alertsAt } from "./lookup";

export function alertRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    "/alerts",
    cache.route(positionQuery, async (position, nowMs) => {
      const body = await alertsAt(position, nowMs, database);
      const endsMs = body.alerts.map(({ expires }) => Date.parse(expires));
      return { body, expiresAtMs: Math.min(nowMs + IMPORTED_DATA_TTL_MS, ...endsMs) };
    }),
  );
}
