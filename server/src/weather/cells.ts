import { distanceM, wrapDeg, wrapSignedDeg, type LatLon } from "@fairlead/core/geo";
import type { Grid } from "../grib/grid";
import type { Cell } from "./tiles";

/** A little under the true figure, so that a search errs on the wide side. */
const KM_PER_DEG = 110;

/** Meridians meet at the poles, where a search would otherwise read a whole ring of the grid. */
const MAX_SEARCH_LON_DEG = 2;

interface NearCell extends Cell {
  distanceKm: number;
}

/** The cell that a place lies in, or null outside the grid. */
export function cellAt(grid: Grid, { lat, lon }: LatLon): Cell | null {
  const row = Math.floor((grid.northLat - lat) / grid.latStepDeg + 0.5);
  const westEdgeLon = grid.westLon - grid.lonStepDeg / 2;
  const column = Math.floor(wrapDeg(lon - westEdgeLon) / grid.lonStepDeg);
  return row >= 0 && row < grid.rows && column < grid.columns ? { row, column } : null;
}

/** The cells whose centers are within reach of a place, nearest first. */
export function cellsNear(grid: Grid, place: LatLon, reachKm: number): NearCell[] {
  const latOf = (row: number): number => grid.northLat - row * grid.latStepDeg;
  const lonOf = (column: number): number => grid.westLon + column * grid.lonStepDeg;
  const reachLatDeg = reachKm / KM_PER_DEG;
  const reachLonDeg = Math.min(
    reachLatDeg / Math.cos((place.lat * Math.PI) / 180),
    MAX_SEARCH_LON_DEG,
  );
  const southDeg = grid.northLat - place.lat;
  const eastDeg = wrapDeg(place.lon - grid.westLon);
  const rows = indexesNear(southDeg, reachLatDeg, grid.latStepDeg, grid.rows);
  // The search may cross the meridian at which the grid starts, from either side.
  const columns = [eastDeg - 360, eastDeg, eastDeg + 360].flatMap((offsetDeg) =>
    indexesNear(offsetDeg, reachLonDeg, grid.lonStepDeg, grid.columns),
  );
  return rows
    .flatMap((row) =>
      columns.map((column) => {
        const center = { lat: latOf(row), lon: wrapSignedDeg(lonOf(column)) };
        return { row, column, distanceKm: distanceM(place, center) / 1000 };
      }),
    )
    .filter((cell) => cell.distanceKm <= reachKm)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Which of `count` rows or columns lie within reach of a point `offsetDeg` from the first. */
function indexesNear(
  offsetDeg: number,
  reachDeg: number,
  stepDeg: number,
  count: number,
): number[] {
  const first = Math.max(Math.ceil((offsetDeg - reachDeg) / stepDeg), 0);
  const last = Math.min(Math.floor((offsetDeg + reachDeg) / stepDeg), count - 1);
  return Array.from({ length: Math.max(last - first + 1, 0) }, (_, index) => first + index);
}
