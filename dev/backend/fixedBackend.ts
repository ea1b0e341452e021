import type { AlertsAnswer } from "@fairlead/core/api/alerts";
import type { BasesAnswer } from "@fairlead/core/api/bases";
import type { PlacesAnswer } from "@fairlead/core/api/places";
import type { RadarAnswer } from "@fairlead/core/api/radar";
import { stationSchema, type StationsAnswer, type TidesAnswer } from "@fairlead/core/api/tides";
import type { WeatherSnapshot } from "@fairlead/core/api/weather";
import { distanceM, nearestFirst, type LatLon } from "@fairlead/core/geo";
import { tideDays } from "@fairlead/core/tides/days";
import { MINUTE_MS, toIso } from "@fairlead/core/time/durations";
import { z } from "zod";
import type { Fetch } from "@/services";
import { fixedAdvisory } from "./fixedAlerts";
import { fixedWeather } from "./fixedWeather";
import stationRecords from "./stations.json";

/** Real NOAA harmonics, Newport first. Their time zones run from October 2026 to November 2027. */
export const STATIONS = z.tuple([stationSchema], stationSchema).parse(stationRecords);

const REACH_KM = 25;

const PLACES = [
  { name: "Newport", region: "Rhode Island", lat: 41.49, lon: -71.313 },
  { name: "Pensacola", region: "Florida", lat: 30.421, lon: -87.217 },
  { name: "San Francisco", region: "California", lat: 37.775, lon: -122.419 },
];

const BASES = [
  {
    id: "1",
    name: "Block Island (sample)",
    lat: 41.18,
    lon: -71.58,
    phone: "+14015550118",
    region: "Rhode Island",
  },
  {
    id: "2",
    name: "Newport Harbor (sample)",
    lat: 41.487,
    lon: -71.322,
    phone: "+14015550117",
    region: "Rhode Island",
  },
];

function positionIn(query: URLSearchParams): LatLon {
  return { lat: Number(query.get("lat")), lon: Number(query.get("lon")) };
}

/** The same records on every run, dated from the clock. */
export const FIXED_ANSWERS = {
  "/stations": (query: URLSearchParams): StationsAnswer => ({
    stations: nearestFirst(STATIONS, positionIn(query), REACH_KM * 1000),
    reachKm: REACH_KM,
  }),
  "/tides": (query: URLSearchParams): TidesAnswer => {
    const [nearest] = nearestFirst(STATIONS, positionIn(query), REACH_KM * 1000);
    const station = STATIONS.find(({ id }) => id === query.get("station")) ?? nearest ?? null;
    return {
      station,
      distanceKm: nearest ? distanceM(positionIn(query), nearest) / 1000 : null,
      days: station ? tideDays(station, Date.now(), 7) : [],
    };
  },
  "/weather": (query: URLSearchParams): WeatherSnapshot =>
    fixedWeather(positionIn(query), STATIONS[0].timeZone, Date.now()),
  "/alerts": (): AlertsAnswer => ({
    alerts: [fixedAdvisory(Date.now())],
    checkedAt: toIso(Date.now()),
    covered: true,
  }),
  "/bases": (): BasesAnswer => ({ bases: BASES }),
  "/places": (query: URLSearchParams): PlacesAnswer => ({
    places: PLACES.filter(({ name }) =>
      name.toLowerCase().startsWith(`${query.get("q")}`.toLowerCase()),
    ),
  }),
  "/radar/frames": (): RadarAnswer => ({
    frames: [23, 13, 3].map((minutesAgo) => ({
      time: toIso(Date.now() - minutesAgo * MINUTE_MS),
      source: "Sample data",
      tileUrl: `/radar/tiles/${minutesAgo}/day/{z}/{x}/{y}.png`,
      nightTileUrl: `/radar/tiles/${minutesAgo}/night/{z}/{x}/{y}.png`,
    })),
    tileSize: 256,
    maxZoom: 8,
  }),
};

export type Answers = Record<string, (query: URLSearchParams) => unknown>;

/** A backend that needs no server: it answers each route from the given function. */
export function fixedBackend(answers: Answers): Fetch {
  return async (address) => {
    const { pathname, searchParams } = new URL(address);
    const body = answers[pathname]?.(searchParams);
    return {
      ok: body !== undefined,
      status: body === undefined ? 404 : 200,
      json: async () => body,
    };
  };
}
