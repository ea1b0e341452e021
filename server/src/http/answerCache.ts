import { HOUR_MS, hourStartMs, SECOND_MS } from "@fairlead/core/time/durations";
import type { RequestHandler } from "express";
import { LRUCache } from "lru-cache";
import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { z } from "zod";
import { parseParameters } from "./query";

/** An answer made from imported data is kept this long, so that a new import soon shows. */
export const IMPORTED_DATA_TTL_MS = 30 * SECOND_MS;

const CACHE_BYTES = 32 * 1024 * 1024;
/** Tiny answers cost more in bookkeeping than in bytes, so their number has a limit too. */
const CACHE_ANSWERS = 20_000;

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

/** Ready to send: hashing and compressing cost more than all the rest of a request. */
interface PackedAnswer {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
  expiresAtMs: number;
}

export function createAnswerCache(clock: () => number): AnswerCache {
  const saved = new LRUCache<string, PackedAnswer>({
    max: CACHE_ANSWERS,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }, url) => plain.length + gzipped.length + url.length,
  });
  return {
    route: (schema, answer) => async (request, response) => {
      const nowMs = clock();
      let packed = saved.get(request.originalUrl);
      if (!packed || packed.expiresAtMs <= nowMs) {
        packed = pack(await answer(parseParameters(schema, request.query), nowMs), nowMs);
        saved.set(request.originalUrl, packed);
      }
      const maxAgeS = Math.max(0, Math.floor((packed.expiresAtMs - nowMs) / SECOND_MS));
      const takesGzip = request.acceptsEncodings("gzip") === "gzip";
      if (takesGzip) response.setHeader("Content-Encoding", "gzip");
      response
        .setHeader("Content-Type", "application/json; charset=utf-8")
        .setHeader("Cache-Control", `public, max-age=${maxAgeS}`)
        .setHeader("ETag", packed.etag)
        .vary("Accept-Encoding")
        .send(takesGzip ? packed.gzipped : packed.plain);
    },
  };
}

function pack({ body, expiresAtMs }: Answer<unknown>, nowMs: number): PackedAnswer {
  const plain = Buffer.from(JSON.stringify(body));
  const hourEndMs = hourStartMs(nowMs) + HOUR_MS;
  return {
    plain,
    // A copy, because zlib's result is a slice that would keep its whole 16 KB buffer alive.
    gzipped: Buffer.from(gzipSync(plain)),
    etag: `W/"${createHash("sha1").update(plain).digest("base64url")}"`,
    expiresAtMs: Math.min(expiresAtMs, hourEndMs),
  };
}
