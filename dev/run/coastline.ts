import { bbox } from "@turf/bbox";
import { bboxClip } from "@turf/bbox-clip";
import type { RequestHandler } from "express";
import type { BBox, Polygon } from "geojson";
import { createRequire } from "node:module";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { z } from "zod";

const edge = z.coerce.number();
const viewSchema = z.object({ west: edge, south: edge, east: edge, north: edge });

let shores: { polygon: Polygon; box: BBox }[] | undefined;

/** The land inside a view, as rings of [lon, lat], for the preview's map to draw. */
export const serveCoastline: RequestHandler = (request, response) => {
  const { west, south, east, north } = viewSchema.parse(request.query);
  shores ??= readLand().map((polygon) => ({ polygon, box: bbox(polygon) }));
  const rings = shores
    .filter(({ box }) => box[0] < east && box[2] > west && box[1] < north && box[3] > south)
    .map(({ polygon }) => bboxClip(polygon, [west, south, east, north]).geometry.coordinates);
  response.json(rings.flat());
};

function readLand(): Polygon[] {
  const atlas: Topology<{ land: GeometryCollection }> = createRequire(import.meta.url)(
    "world-atlas/land-10m.json",
  );
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === "MultiPolygon" ? geometry.coordinates : [],
    )
    .map((coordinates) => ({ type: "Polygon", coordinates }));
}
