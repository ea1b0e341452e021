import { wrapSignedDeg, type LatLon } from "@fairlead/core/geo";
import { bbox } from "@turf/bbox";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import Flatbush from "flatbush";
import type { Polygon, Position } from "geojson";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

const landmasses = readLandmasses();
const boxes = indexBoxes(landmasses);

/** Lakes count as land. The coastline is good to a few kilometers. */
export function isOnLand({ lat, lon }: LatLon): boolean {
  return [lon, lon - 360, lon + 360].some((turnedLon) =>
    boxes
      .search(turnedLon, lat, turnedLon, lat)
      .flatMap((index) => landmasses[index] ?? [])
      .some((landmass) => booleanPointInPolygon([turnedLon, lat], landmass)),
  );
}

function readLandmasses(): Polygon[] {
  const path = createRequire(import.meta.url).resolve("world-atlas/land-50m.json");
  const atlas: Topology<{ land: GeometryCollection }> = JSON.parse(readFileSync(path, "utf8"));
  const { features } = feature(atlas, atlas.objects.land);
  return features
    .flatMap(({ geometry }) => (geometry.type === "MultiPolygon" ? geometry.coordinates : []))
    .map(([coast = []]) => ({ type: "Polygon", coordinates: [unwrapped(coast)] }));
}

function indexBoxes(polygons: Polygon[]): Flatbush {
  const index = new Flatbush(polygons.length);
  for (const polygon of polygons) {
    const [west, south, east, north] = bbox(polygon);
    index.add(west, south, east, north);
  }
  index.finish();
  return index;
}

/** Turf works on a flat map, so a coast that crosses 180° must run on past it and not jump back. */
function unwrapped(coast: Position[]): Position[] {
  let runningLon = 0;
  const points = coast.map(([lon = 0, lat = 0]) => {
    runningLon += wrapSignedDeg(lon - runningLon);
    return [runningLon, lat];
  });
  return [...points, ...points.slice(0, 1)];
}
