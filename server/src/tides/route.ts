import {
  SEA_REACH_KM,
  type Station,
  type StationsAnswer,
  type TidesAnswer,
} from "@fairlead/core/api/tides";
import { distanceM, type LatLon } from "@fairlead/core/geo";
import { roundTo } from "@fairlead/core/numbers";
import { tideDays } from "@fairlead/core/tides/days";
import { HOUR_MS } from "@fairlead/core/time/durations";
import { daySpan, localDate } from "@fairlead/core/time/zone";
import { Router } from "express";
import { z } from "zod";
import type { RouteContext } from "../context";
import type { Answer } from "../http/answerCache";
import { HttpError } from "../http/errors";
import { daysParameter, positionQuery } from "../http/query";
import { describeTimeZone } from "../timeZones";
import { findStation, findStationsNear } from "./findStations";
import { isOnLand } from "./land";
import type { StoredStation } from "./model";

/** Short, so that an inland lake does not get the ocean's tide. */
const LAND_REACH_KM = 25;
const LISTED_STATIONS = 25;

const STATION_ID_ERROR = "must be one station's id, such as noaa/8452660";

const byPositionQuery = positionQuery.extend({ days: daysParameter });
const byStationQuery = z.object({
  station: z.string(STATION_ID_ERROR).regex(/^[a-z]+\/[\w-]{1,100}$/, STATION_ID_ERROR),
  days: daysParameter,
});

export function tideRoutes({ database, cache }: RouteContext): Router {
  const tidesByPosition = cache.route(byPositionQuery, async ({ days, ...place }, nowMs) => {
    const withinKm = reachKmAt(place);
    const [nearest] = await findStationsNear(database, place, { withinKm, limit: 1 });
    if (!nearest) {
      return { body: { station: null, distanceKm: null, days: [] }, expiresAtMs: nowMs + HOUR_MS };
    }
    return tidesAnswer(nearest, roundTo(distanceM(place, nearest) / 1000, 2), days, nowMs);
  });

  const tidesByStation = cache.route(byStationQuery, async ({ station: id, days }, nowMs) => {
    const stored = await findStation(database, id);
    if (!stored) throw new HttpError(404, "not_found", "There is no station with that id.");
    return tidesAnswer(stored, null, days, nowMs);
  });

  const stationsNear = cache.route(positionQuery, async (place, nowMs) => {
    const withinKm = reachKmAt(place);
    const found = await findStationsNear(database, place, { withinKm, limit: LISTED_STATIONS });
    const body: StationsAnswer = {
      stations: found.map((stored) => withTimeZone(stored, nowMs)),
      reachKm: withinKm,
    };
    return { body, expiresAtMs: nowMs + HOUR_MS };
  });

  return Router()
    .get("/tides", (request, response, next) => {
      const handler = "station" in request.query ? tidesByStation : tidesByPosition;
      return handler(request, response, next);
    })
    .get("/stations", stationsNear);
}

function reachKmAt(place: LatLon): number {
  return isOnLand(place) ? LAND_REACH_KM : SEA_REACH_KM;
}

function withTimeZone({ timeZoneName, ...station }: StoredStation, nowMs: number): Station {
  return { ...station, timeZone: describeTimeZone(timeZoneName, nowMs) };
}

function tidesAnswer(
  stored: StoredStation,
  distanceKm: number | null,
  dayCount: number,
  nowMs: number,
): Answer<TidesAnswer> {
  const station = withTimeZone(stored, nowMs);
  return {
    body: { station, distanceKm, days: tideDays(station, nowMs, dayCount) },
    expiresAtMs: daySpan(station.timeZone, localDate(station.timeZone, nowMs)).endMs,
  };
}
