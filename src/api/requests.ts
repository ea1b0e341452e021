import { alertsAnswerSchema, type AlertsAnswer } from "@fairlead/core/api/alerts";
import { basesAnswerSchema, type BasesAnswer } from "@fairlead/core/api/bases";
import {
  stationsAnswerSchema,
  tidesAnswerSchema,
  type StationsAnswer,
  type TidesAnswer,
} from "@fairlead/core/api/tides";
import { weatherSnapshotSchema, type WeatherSnapshot } from "@fairlead/core/api/weather";
import type { LatLon } from "@fairlead/core/geo";
import { roundTo } from "@fairlead/core/numbers";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fairlead/core/time/durations";
import type { z } from "zod";
import { HERE, type AnswerSlot } from "@/storage/savedAnswers";

// Positions leave the phone no finer than they need to be: about 1 km and 100 m.
const WEATHER_DECIMALS = 2;
const DECIMALS = 3;

/** A request whose last good answer is saved on the phone. */
export interface AnswerRequest<T> extends AnswerSlot {
  /** Null while there is nothing to ask, as before the first fix. The saved answer still shows. */
  query: string | null;
  /** The position asked about. It is saved with the answer, since the boat moves on. */
  position: LatLon | null;
  schema: z.ZodType<T>;
  refreshMs: number;
  /** Carries over what is still useful from the answer that this one replaces. */
  merge?: (fresh: T, previous: T) => T;
}

/** What a request is about: a saved location, the boat, or a spot being looked at. */
export interface Subject {
  id: string;
  position: LatLon | null;
}

export function positionQuery({ lat, lon }: LatLon, decimals: number = DECIMALS): string {
  return `lat=${roundTo(lat, decimals)}&lon=${roundTo(lon, decimals)}`;
}

function about(
  { id, position }: Subject,
  decimals?: number,
): Pick<AnswerRequest<unknown>, "locationId" | "position" | "query"> {
  return {
    locationId: id,
    position: position && {
      lat: roundTo(position.lat, DECIMALS),
      lon: roundTo(position.lon, DECIMALS),
    },
    query: position && `?${positionQuery(position, decimals)}`,
  };
}

export function weatherRequest(subject: Subject): AnswerRequest<WeatherSnapshot> {
  return {
    route: "/weather",
    schema: weatherSnapshotSchema,
    refreshMs: 15 * MINUTE_MS,
    ...about(subject, WEATHER_DECIMALS),
  };
}

export function alertsRequest(subject: Subject): AnswerRequest<AlertsAnswer> {
  return {
    route: "/alerts",
    schema: alertsAnswerSchema,
    refreshMs: 5 * MINUTE_MS,
    ...about(subject),
  };
}

export function stationsRequest(subject: Subject): AnswerRequest<StationsAnswer> {
  return { route: "/stations", schema: stationsAnswerSchema, refreshMs: DAY_MS, ...about(subject) };
}

export function nearestTidesRequest(subject: Subject): AnswerRequest<TidesAnswer> {
  return { route: "/tides", schema: tidesAnswerSchema, refreshMs: DAY_MS, ...about(subject) };
}

export function stationTidesRequest(
  locationId: string,
  stationId: string | null,
): AnswerRequest<TidesAnswer> {
  return {
    ...nearestTidesRequest({ id: locationId, position: null }),
    query: stationId && `?station=${encodeURIComponent(stationId)}`,
  };
}

export const basesRequest: AnswerRequest<BasesAnswer> = {
  route: "/bases",
  schema: basesAnswerSchema,
  refreshMs: HOUR_MS,
  locationId: HERE,
  position: null,
  query: "",
};
