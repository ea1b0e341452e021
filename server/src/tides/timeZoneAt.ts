import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { LatLon } from "@fairlead/core/geo";
import lookUpZone from "@photostructure/tz-lookup";
import type { Database } from "../database";
import { describeTimeZone } from "../timeZones";
import { findStationsNear } from "./findStations";

const SAME_ZONE_KM = 25;

/**
 * The time that boaters keep at a place. tz-lookup's map is coarse along borders, and puts Eastport
 * and Wrangell in Canada's zones, so a nearby tide station's own zone comes first.
 */
export async function timeZoneAt(
  database: Database,
  place: LatLon,
  nowMs: number,
): Promise<TimeZone> {
  const [station] = await findStationsNear(database, place, { withinKm: SAME_ZONE_KM, limit: 1 });
  return describeTimeZone(station?.timeZoneName ?? lookUpZone(place.lat, place.lon), nowMs);
}
