import type { RadarAnswer } from "@fairlead/core/api/radar";
import { SECOND_MS, toIso } from "@fairlead/core/time/durations";
import { Router, type RequestHandler } from "express";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { RouteContext } from "../context";
import type { Database } from "../database";
import { IMPORTED_DATA_TTL_MS, type Answer } from "../http/answerCache";
import { parseParameters, wholeNumber } from "../http/query";
import { LOOP_MS, loopFrames } from "./frames";
import { NO_COVERAGE } from "./levels";
import { paintPlainTile, type TilePictures } from "./paint";
import { MAX_ZOOM, TILE_SIZE } from "./tiles";

const TILE_CACHE_BYTES = 16 * 1024 * 1024;
const LATEST_TIME_MS = Date.UTC(9999, 0);

const tileParameters = z.object({
  time: wholeNumber(0, LATEST_TIME_MS),
  palette: z.enum(["day", "night"], "must be day or night"),
  z: wholeNumber(0, MAX_ZOOM),
  x: wholeNumber(0, 2 ** MAX_ZOOM - 1),
  y: wholeNumber(0, 2 ** MAX_ZOOM - 1),
});

const tileOnTheMap = tileParameters.superRefine((tile, context) => {
  for (const axis of ["x", "y"] as const) {
    const message = `must be below ${2 ** tile.z} at zoom ${tile.z}`;
    if (tile[axis] >= 2 ** tile.z) context.addIssue({ code: "custom", path: [axis], message });
  }
});

export function radarRoutes({ database, cache }: RouteContext): Router {
  return Router()
    .get(
      "/radar/frames",
      cache.route(z.object({}), (_query, nowMs) => listFrames(nowMs, database)),
    )
    .get("/radar/tiles/:time/:palette/:z/:x/:y.png", serveTiles(database));
}

async function listFrames(nowMs: number, database: Database): Promise<Answer<RadarAnswer>> {
  const frames = (await loopFrames(nowMs, database)).map(({ timeMs, source }) => ({
    time: toIso(timeMs),
    source,
    tileUrl: `/radar/tiles/${timeMs}/day/{z}/{x}/{y}.png`,
    nightTileUrl: `/radar/tiles/${timeMs}/night/{z}/{x}/{y}.png`,
  }));
  return {
    body: { frames, tileSize: TILE_SIZE, maxZoom: MAX_ZOOM },
    expiresAtMs: nowMs + IMPORTED_DATA_TTL_MS,
  };
}

function serveTiles({ radarTiles }: Database): RequestHandler {
  const served = new LRUCache<string, Buffer>({
    maxSize: TILE_CACHE_BYTES,
    sizeCalculation: (png, path) => png.length + path.length,
  });
  let noCoverage: TilePictures | undefined;

  return async (request, response) => {
    const { time, palette, ...address } = parseParameters(tileOnTheMap, request.params);
    const where = { time: new Date(time), ...address };
    const png =
      served.get(request.path) ??
      (await radarTiles.findOne({ attributes: [palette], where }))?.[palette];

    response.type("png");
    if (png) {
      served.set(request.path, png);
      response.set("Cache-Control", `public, max-age=${LOOP_MS / SECOND_MS}, immutable`).send(png);
      return;
    }
    // A map draws nothing for a 404, and nothing looks like no rain.
    noCoverage ??= await paintPlainTile(NO_COVERAGE);
    response.set("Cache-Control", `public, max-age=${IMPORTED_DATA_TTL_MS / SECOND_MS}`);
    response.send(noCoverage[palette]);
  };
}
