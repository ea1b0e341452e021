import type { BasesAnswer } from "@fairlead/core/api/bases";
import { Router } from "express";
import { z } from "zod";
import type { RouteContext } from "../context";
import { IMPORTED_DATA_TTL_MS } from "../http/answerCache";

export function baseRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    "/bases",
    cache.route(z.object({}), async (_query, nowMs) => {
      const bases = await database.bases.findAll({ order: ["name", "id"], raw: true });
      const body: BasesAnswer = { bases };
      return { body, expiresAtMs: nowMs + IMPORTED_DATA_TTL_MS };
    }),
  );
}
