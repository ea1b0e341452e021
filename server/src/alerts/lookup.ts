import { mostSevereFirst, type AlertsAnswer, type WeatherAlert } from "@fairlead/core/api/alerts";
import type { LatLon } from "@fairlead/core/geo";
import { QueryTypes } from "sequelize";
import type { Database } from "../database";
import type { Outline } from "./outlines";
import { distanceInReachKm } from "./patches";

/**
 * One statement, so that an import cannot land between its parts. The point is also tried a turn
 * of the Earth away, where an outline that runs past ±180° has it.
 */
const NEARBY_SQL = `
  WITH patch AS (
    SELECT zone_code AS "zoneCode", alert_id AS "alertId", rings, lon
    FROM unnest($lons::float8[]) AS lon
    JOIN alert_patches ON box(point(west, south), point(east, north)) && box(point(lon, $lat))
  ), candidate AS (
    SELECT content, zone_codes AS "zoneCodes", stale_at <= $now AS "isStale",
      extract(epoch FROM sent_at) AS "sentS"
    FROM alerts
    WHERE ends_at > $now
      AND (id IN (SELECT "alertId" FROM patch) OR zone_codes && ARRAY(SELECT "zoneCode" FROM patch))
    ORDER BY sent_at DESC, ends_at, id
  )
  SELECT
    (SELECT coalesce(json_agg(patch), '[]') FROM patch) AS patches,
    (SELECT coalesce(json_agg(candidate), '[]') FROM candidate) AS candidates,
    (SELECT checked_at FROM alert_checks) AS "checkedAt"`;

interface Candidate {
  content: WeatherAlert;
  zoneCodes: string[];
  isStale: boolean;
  sentS: number;
}

interface Nearby {
  patches: { zoneCode: string | null; alertId: string | null; rings: Outline; lon: number }[];
  candidates: Candidate[];
  checkedAt: Date | null;
}

interface Match extends Candidate {
  distanceKm: number;
}

/** The alerts in force at a point: the most severe first, then the nearest, then the newest. */
export async function alertsAt(
  { lat, lon }: LatLon,
  nowMs: number,
  database: Database,
): Promise<AlertsAnswer> {
  const nearby = await database.sequelize.query<Nearby>(NEARBY_SQL, {
    bind: { lat, lons: [lon, lon < 0 ? lon + 360 : lon - 360], now: new Date(nowMs) },
    type: QueryTypes.SELECT,
    plain: true,
  });
  if (!nearby) throw new Error("The alerts query returned no row.");

  const reached = nearby.patches.flatMap((patch) => {
    const distanceKm = distanceInReachKm({ lat, lon: patch.lon }, patch.rings);
    return distanceKm === null ? [] : [{ ...patch, distanceKm }];
  });
  const matches = nearby.candidates.flatMap((candidate): Match[] => {
    const distancesKm = reached
      .filter(({ zoneCode, alertId }) =>
        zoneCode ? candidate.zoneCodes.includes(zoneCode) : alertId === candidate.content.id,
      )
      .map(({ distanceKm }) => distanceKm);
    return distancesKm.length === 0 ? [] : [{ ...candidate, distanceKm: Math.min(...distancesKm) }];
  });

  return {
    alerts: matches
      .filter((match) => !matches.some((other) => isReissueOf(match, other)))
      .sort((a, b) => mostSevereFirst(a.content, b.content) || a.distanceKm - b.distanceKm)
      .map(({ content }) => content),
    checkedAt: nearby.checkedAt?.toISOString() ?? null,
    covered: reached.some(({ zoneCode }) => zoneCode !== null),
  };
}

/**
 * Some offices send a hazard again with no reference to the last message. One for a zone farther
 * off is no such reissue: it may end sooner than the hazard where the boat is.
 */
function isReissueOf(old: Match, other: Match): boolean {
  return (
    old.isStale &&
    other.content.event === old.content.event &&
    other.sentS > old.sentS &&
    other.distanceKm <= old.distanceKm
  );
}
