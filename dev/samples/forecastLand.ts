import type { Grid } from "@fairlead/server/grib/grid";
import { geoEquirectangular, geoPath } from "d3-geo";
import { createRequire } from "node:module";
import sharp from "sharp";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

/** From pole to pole, and east from 180°. */
export function globalGrid(stepDeg: number): Grid {
  return {
    northLat: 90,
    westLon: -180 + stepDeg / 2,
    rows: 180 / stepDeg + 1,
    columns: 360 / stepDeg,
    latStepDeg: stepDeg,
    lonStepDeg: stepDeg,
  };
}

/** How much of each cell of a `globalGrid` is land, from 0 to 1: a map with a pixel for each cell. */
export async function landShares({ rows, columns }: Grid): Promise<Float32Array> {
  const atlas: Topology<{ land: GeometryCollection }> = createRequire(import.meta.url)(
    "world-atlas/land-50m.json",
  );
  const projection = geoEquirectangular()
    .scale(columns / (2 * Math.PI))
    .translate([columns / 2, rows / 2]);
  const outline = geoPath(projection)(feature(atlas, atlas.objects.land));
  const svg = `<svg width="${columns}" height="${rows}"><path d="${outline}"/></svg>`;
  const opacities = await sharp(Buffer.from(svg)).extractChannel("alpha").raw().toBuffer();
  return new Float32Array(opacities).map((opacity) => opacity / 255);
}
