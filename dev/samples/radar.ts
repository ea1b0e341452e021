import { MINUTE_MS } from "@fairlead/core/time/durations";
import type { ImportContext } from "@fairlead/server/context";
import type { Grid } from "@fairlead/server/grib/grid";
import { LOOP_MS } from "@fairlead/server/radar/frames";
import { storeFrames, type Mosaic } from "@fairlead/server/radar/store";
import { sampleRainDbz } from "./radarRain";

const FRAME_EVERY_MS = 5 * MINUTE_MS;

/** Southern New England and the water off it. */
const GRID: Grid = {
  northLat: 43.06,
  westLon: -73.12,
  rows: 315,
  columns: 420,
  latStepDeg: 0.01,
  lonStepDeg: 0.01,
};

/** Stores whichever of the last hour's sample frames are missing. */
export async function keepSampleRadarCurrent({ database, clock }: ImportContext): Promise<void> {
  const newestMs = Math.floor(clock() / FRAME_EVERY_MS) * FRAME_EVERY_MS;
  const mosaics = Array.from({ length: LOOP_MS / FRAME_EVERY_MS }, (_, age): Mosaic => {
    const timeMs = newestMs - age * FRAME_EVERY_MS;
    return { timeMs, source: "Sample data", grid: GRID, readDbz: async () => drawFrame(timeMs) };
  });
  await storeFrames(mosaics, database);
}

function drawFrame(timeMs: number): Float32Array {
  return new Float32Array(GRID.rows * GRID.columns).map((_, cell) => {
    const lat = GRID.northLat - Math.floor(cell / GRID.columns) * GRID.latStepDeg;
    const lon = GRID.westLon + (cell % GRID.columns) * GRID.lonStepDeg;
    return sampleRainDbz({ lat, lon }, timeMs);
  });
}
