import { distanceM, type LatLon } from "@fairlead/core/geo";
import { literal, Op, type FindOptions } from "sequelize";
import type { Database } from "../database";
import type { StoredStation } from "./model";

/** Rounded down, so that a band of latitude is never too narrow. */
const KM_PER_DEG_LAT = 111;

/** The cosine of the arc to the point. It needs no special case at a pole or at 180°. */
const NEARNESS = literal("sind(lat) * sind($lat) + cosd(lat) * cosd($lat) * cosd(lon - $lon)");

const AS_PLAIN_STATIONS: FindOptions = { attributes: { exclude: ["edition"] }, raw: true };

export function findStation(database: Database, id: string): Promise<StoredStation | null> {
  return database.stations.findByPk(id, AS_PLAIN_STATIONS);
}

/** Nearest first. */
export async function findStationsNear(
  database: Database,
  { lat, lon }: LatLon,
  { withinKm, limit }: { withinKm: number; limit: number },
): Promise<StoredStation[]> {
  const bandDeg = withinKm / KM_PER_DEG_LAT;
  const nearest = await database.stations.findAll({
    ...AS_PLAIN_STATIONS,
    where: { lat: { [Op.between]: [lat - bandDeg, lat + bandDeg] } },
    order: [[NEARNESS, "DESC"], "id"],
    bind: { lat, lon },
    limit,
  });
  return nearest.filter((station) => distanceM({ lat, lon }, station) <= withinKm * 1000);
}
