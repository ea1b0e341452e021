import { MAX_SEARCH_LENGTH, type PlacesAnswer } from "@fairlead/core/api/places";
import { HOUR_MS } from "@fairlead/core/time/durations";
import { Router } from "express";
import { z } from "zod";
import type { RouteContext } from "../context";
import { positionQuery } from "../http/query";
import { searchPlaces } from "./search";

const SEARCH_RULE = `must be one text of 1 to ${MAX_SEARCH_LENGTH} characters`;

const placesQuery = positionQuery
  .partial()
  .extend({
    q: z
      .string(SEARCH_RULE)
      .trim()
      .min(1, SEARCH_RULE)
      .max(MAX_SEARCH_LENGTH, SEARCH_RULE)
      .refine((text) => !text.includes("\0"), "must not hold a NUL byte"),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ["lat"],
    error: "and lon must be given together",
  });

export function placeRoutes({ database, cache }: RouteContext): Router {
  return Router().get(
    "/places",
    cache.route(placesQuery, async ({ q, ...near }, nowMs) => {
      const body: PlacesAnswer = { places: await searchPlaces(database, q, near) };
      return { body, expiresAtMs: nowMs + HOUR_MS };
    }),
  );
}
