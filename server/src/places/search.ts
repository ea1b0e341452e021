import type { Place } from "@fairlead/core/api/places";
import type { LatLon } from "@fairlead/core/geo";
import { QueryTypes } from "sequelize";
import type { Database } from "../database";
import { readSearch } from "./readings";

const MAX_PLACES = 10;

// These adjust a key's weight.
const WHOLE_NAME_BONUS = 2.5;
/** "MI" is Michigan before it is the start of Minnesota. */
const WHOLE_REGION_BONUS = 1.5;
const HALF_REGION_PENALTY = 1.5;
const SHORTENED_PENALTY = 2.5;
const NEARBY_BONUS = 4;
/** About 170 km. */
const HALF_NEARBY_BONUS_DEG = 1.5;

/** Tens of thousands of keys start with a given letter, so those too light to win are not scored. */
const SHORT_KEY_LENGTH = 3;
const SHORT_KEY_LEAST_WEIGHT = 5;

const DISTANCE_DEG = `sqrt(
  (lat - $lat) ^ 2 + (least(abs(lon - $lon), 360 - abs(lon - $lon)) * cosd($lat)) ^ 2
)`;

const SCORE = `weight
  + CASE WHEN "isShortened" THEN -${SHORTENED_PENALTY}
      WHEN key = "nameKey" THEN ${WHOLE_NAME_BONUS}
      ELSE 0::float8 END
  + CASE WHEN "regionKey" = '' THEN 0::float8
      WHEN strpos(region_keys, ' ' || "regionKey" || ' ') > 0 THEN ${WHOLE_REGION_BONUS}
      ELSE -${HALF_REGION_PENALTY} END
  + coalesce(${NEARBY_BONUS} / (1 + ${DISTANCE_DEG} / ${HALF_NEARBY_BONUS_DEG}), 0)`;

// A place can match by several keys, so each reading brings more than are wanted.
const SEARCH = `
  SELECT name, region, lat, lon
  FROM json_to_recordset($readings)
    AS reading("nameKey" text, "regionKey" text, "isShortened" boolean, "leastWeight" float8),
  LATERAL (
    SELECT name, region, lat, lon, ${SCORE} AS score
    FROM place_keys
    WHERE key BETWEEN "nameKey" AND "nameKey" || CASE WHEN "isShortened" THEN '' ELSE $last END
      AND weight >= "leastWeight"
      AND strpos(region_keys, ' ' || "regionKey") > 0
    ORDER BY score DESC, name, lat
    LIMIT ${2 * MAX_PLACES}
  ) AS found
  GROUP BY name, region, lat, lon
  ORDER BY max(score) DESC, name, lat
  LIMIT ${MAX_PLACES}`;

const LAST_CHARACTER = "\u{10FFFF}";

/** The places that the text could mean, best first. */
export function searchPlaces(
  { sequelize }: Database,
  text: string,
  near: Partial<LatLon>,
): Promise<Place[]> {
  const readings = readSearch(text).map((reading) => ({
    ...reading,
    leastWeight: reading.nameKey.length <= SHORT_KEY_LENGTH ? SHORT_KEY_LEAST_WEIGHT : 0,
  }));
  return sequelize.query<Place>(SEARCH, {
    type: QueryTypes.SELECT,
    bind: {
      readings: JSON.stringify(readings),
      last: LAST_CHARACTER,
      lat: near.lat ?? null,
      lon: near.lon ?? null,
    },
  });
}
