import type { Place } from "@fairlead/core/api/places";
import type { LatLon } from "@fairlead/core/geo";

/** A spot chosen by its position alone has no name until the boater gives it one. */
export function unnamedSpot({ lat, lon }: LatLon): Place {
  return { name: "", region: "", lat, lon };
}
