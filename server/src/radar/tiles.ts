import { wrapSignedDeg } from "@fairlead/core/geo";
import type { Grid } from "../grib/grid";
import { levelOf, NO_COVERAGE } from "./levels";

export const TILE_SIZE = 256;

/** A pixel is finer than a 1 km cell at this zoom. The map enlarges these tiles to go closer. */
export const MAX_ZOOM = 8;

/** A Web Mercator tile, counted from the northwest. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

interface Tile {
  address: TileAddress;
  /** A level for each pixel, row by row from the top. */
  levels: Uint8Array;
}

/** Rows or columns of the grid. Off the grid it is empty: `last` is before `first`. */
interface CellRange {
  first: number;
  last: number;
}

/** Keeps a cell that is centered on the line between two pixels from being rounded out of both. */
const ROUNDING_SLACK_CELLS = 1e-6;

/** Yields every tile, at every zoom, that has any radar coverage. */
export function* coveredTiles(grid: Grid, dbz: Float32Array): Generator<Tile> {
  const cells = new Uint8Array(dbz.length);
  for (let index = 0; index < dbz.length; index++) cells[index] = levelOf(dbz[index] ?? NaN);

  const queue = [{ z: 0, x: 0, y: 0 }];
  for (const address of queue) {
    const levels = sampleTile(address, grid, cells);
    if (levels.every((level) => level === NO_COVERAGE)) continue;
    yield { address, levels };
    if (address.z < MAX_ZOOM) queue.push(...quartersOf(address));
  }
}

function quartersOf({ z, x, y }: TileAddress): TileAddress[] {
  return [0, 1].flatMap((down) =>
    [0, 1].map((right) => ({ z: z + 1, x: 2 * x + right, y: 2 * y + down })),
  );
}

/** Each pixel takes the strongest of its cells, so that zooming out loses no storm. */
function sampleTile(address: TileAddress, grid: Grid, cells: Uint8Array): Uint8Array {
  const levels = new Uint8Array(TILE_SIZE * TILE_SIZE);
  const columnRanges = columnsUnder(address, grid);
  rowsUnder(address, grid).forEach((rows, down) => {
    if (rows.last < rows.first) return;
    columnRanges.forEach((columns, across) => {
      let strongest = NO_COVERAGE;
      for (let row = rows.first; row <= rows.last; row++) {
        for (let column = columns.first; column <= columns.last; column++) {
          const level = cells[row * grid.columns + column] ?? NO_COVERAGE;
          if (level > strongest) strongest = level;
        }
      }
      levels[down * TILE_SIZE + across] = strongest;
    });
  });
  return levels;
}

function columnsUnder({ z, x }: TileAddress, { westLon, lonStepDeg, columns }: Grid): CellRange[] {
  const pixelDeg = 360 / (TILE_SIZE * 2 ** z);
  const halfPixelCells = pixelDeg / lonStepDeg / 2;
  const middleColumn = (columns - 1) / 2;
  const middleLon = westLon + middleColumn * lonStepDeg;
  return Array.from({ length: TILE_SIZE }, (_, pixel) => {
    const lon = -180 + (x * TILE_SIZE + pixel + 0.5) * pixelDeg;
    const column = middleColumn + wrapSignedDeg(lon - middleLon) / lonStepDeg;
    return cellsBetween(column - halfPixelCells, column + halfPixelCells, columns);
  });
}

function rowsUnder({ z, y }: TileAddress, { northLat, latStepDeg, rows }: Grid): CellRange[] {
  const rowAtTopOf = (pixel: number): number => {
    const mercatorY = Math.PI * (1 - (2 * (y + pixel / TILE_SIZE)) / 2 ** z);
    const lat = (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
    return (northLat - lat) / latStepDeg;
  };
  return Array.from({ length: TILE_SIZE }, (_, pixel) =>
    cellsBetween(rowAtTopOf(pixel), rowAtTopOf(pixel + 1), rows),
  );
}

/** The cells centered between a pixel's edges or, where none is, the cell that it lies in. */
function cellsBetween(from: number, to: number, count: number): CellRange {
  const nearest = Math.round((from + to) / 2);
  const first = Math.min(Math.ceil(from - ROUNDING_SLACK_CELLS), nearest);
  const last = Math.max(Math.floor(to + ROUNDING_SLACK_CELLS), nearest);
  return { first: Math.max(first, 0), last: Math.min(last, count - 1) };
}
