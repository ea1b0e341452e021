import { tideLocation, weatherLocation } from "@/locations/savedLocations";
import { STATIONS } from "../../../dev/backend/fixedBackend";

export const LAKE_WINNIPESAUKEE = { lat: 43.61, lon: -71.34 };

export function station(name: string) {
  return STATIONS.find((each) => each.name.startsWith(name))!;
}

export function tidesAt(name: string) {
  return tideLocation(station(name));
}

/** The first stations of the stand-in backend. Quonset Point is the ninth. */
export function tideLocations(count: number) {
  return STATIONS.slice(0, count).map(tideLocation);
}

export const NEWPORT_WEATHER = weatherLocation({
  name: "Newport",
  region: "Rhode Island",
  lat: 41.49,
  lon: -71.313,
});

export function weatherLocations(count: number) {
  return Array.from({ length: count }, (_, i) =>
    weatherLocation({ name: `Harbor ${i + 1}`, region: "", lat: 40 + i / 10, lon: -70 }),
  );
}
