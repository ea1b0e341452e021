import { MINUTE_MS } from "@fairlead/core/time/durations";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { HttpError } from "./errors";

const LONGEST_URL = 2048;

/** One look at the radar takes a screenful of tiles for each frame of the hour. */
const TILES_PER_REQUEST = 10;

export const limitUrlLength: RequestHandler = (request, _response, next) => {
  if (request.originalUrl.length <= LONGEST_URL) return next();
  next(new HttpError(414, "url_too_long", `The URL is longer than ${LONGEST_URL} characters.`));
};

/** Tiles are counted apart, so that panning the radar never costs a boater an alert. */
export function limitRate(perMinute: number): RequestHandler {
  const tiles = limiter(perMinute * TILES_PER_REQUEST);
  const others = limiter(perMinute);
  return (request, response, next) =>
    (request.url.startsWith("/radar/tiles/") ? tiles : others)(request, response, next);
}

function limiter(perMinute: number): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: perMinute,
    standardHeaders: "draft-7",
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, "rate_limited", `More than ${perMinute} requests in a minute.`)),
  });
}
