import { HOUR_MS, SECOND_MS } from "@fairlead/core/time/durations";
import type { RequestHandler } from "express";
import { LRUCache } from "lru-cache";
import type { z } from "zod";
import { parseParameters } from "./query";

/** An answer made from imported data is kept this long, so that a new import soon shows. */
export const IMPORTED_DATA_TTL_MS = 30 * SECOND_MS;

const CACHE_BYTES = 32 * 1024 * 1024;

export interface Answer<Body> {
  body: Body;
  /** When the answer stops being true. The cache also drops it at the end of the hour. */
  expiresAtMs: number;
}

export interface AnswerCache {
  /** A JSON route: checks the query, then answers from the cache or from `answer`. */
  route<Query, Body>(
    schema: z.ZodType<Query>,
    answer: (query: Query, nowMs: number) => Promise<Answer<Body>>,
  ): RequestHandler;
}

export function createAnswerCache(clock: () => number): AnswerCache {
  const saved = new LRUCache<string, Answer<string>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (entry, url) => entry.body.length + url.length,
  });
  return {
    route: (schema, answer) => async (request, response) => {
      const nowMs = clock();
      let entry = saved.get(request.originalUrl);
      if (!entry || entry.expiresAtMs <= nowMs) {
        const { body, expiresAtMs } = await answer(parseParameters(schema, request.query), nowMs);
        const hourEndMs = (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
        entry = { body: JSON.stringify(body), expiresAtMs: Math.min(expiresAtMs, hourEndMs) };
        saved.set(request.originalUrl, entry);
      }
      const maxAgeS = Math.floor((entry.expiresAtMs - nowMs) / SECOND_MS);
      response.set("Cache-Control", `public, max-age=${maxAgeS}`).type("json").send(entry.body);
    },
  };
}
