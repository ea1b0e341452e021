import { z } from "zod";
import { ImportRefusal } from "../imports";

/** A national radar mosaic has 24.5 million cells, and ecCodes takes 600 MB to unpack it. */
const MAX_CELLS = 30_000_000;

/** GRIB flag table 3.4. In both, each row runs west to east. */
const NORTH_TO_SOUTH = 0;
export const SOUTH_TO_NORTH = 64;

/** Rows run south and columns east from the cell centered on `northLat`, `westLon`. */
export interface Grid {
  rows: number;
  columns: number;
  northLat: number;
  /** From −180 up to 180. The columns may run on across 180°. */
  westLon: number;
  latStepDeg: number;
  lonStepDeg: number;
}

/** The names are ecCodes' keys. */
export const gridKeysSchema = z.object({
  Ni: z.number(),
  Nj: z.number(),
  latitudeOfFirstGridPointInDegrees: z.number(),
  latitudeOfLastGridPointInDegrees: z.number(),
  longitudeOfFirstGridPointInDegrees: z.number(),
  longitudeOfLastGridPointInDegrees: z.number(),
  scanningMode: z.number(),
});

/** The steps come from the corners, because a file's own are rounded: 0.167° for a sixth. */
export function describeGrid(file: string, keys: z.infer<typeof gridKeysSchema>): Grid {
  const {
    Ni: columns,
    Nj: rows,
    latitudeOfFirstGridPointInDegrees: firstLat,
    latitudeOfLastGridPointInDegrees: lastLat,
    longitudeOfFirstGridPointInDegrees: firstLon,
    longitudeOfLastGridPointInDegrees: lastLon,
    scanningMode,
  } = keys;
  if (scanningMode !== NORTH_TO_SOUTH && scanningMode !== SOUTH_TO_NORTH) {
    throw new ImportRefusal(
      `${file}: its scanning mode is ${scanningMode}. Only rows that run west to east are read.`,
    );
  }
  if (rows < 2 || columns < 2 || rows * columns > MAX_CELLS) {
    throw new ImportRefusal(
      `${file}: its grid is ${columns} × ${rows}. The limits are 2 × 2 and ${MAX_CELLS} cells.`,
    );
  }
  const northLat = scanningMode === SOUTH_TO_NORTH ? lastLat : firstLat;
  const southLat = scanningMode === SOUTH_TO_NORTH ? firstLat : lastLat;
  if (northLat <= southLat) {
    throw new ImportRefusal(`${file}: its grid's corners contradict the order of its rows.`);
  }
  const widthDeg = lastLon > firstLon ? lastLon - firstLon : lastLon + 360 - firstLon;
  return {
    rows,
    columns,
    northLat,
    westLon: firstLon >= 180 ? firstLon - 360 : firstLon,
    latStepDeg: (northLat - southLat) / (rows - 1),
    lonStepDeg: widthDeg / (columns - 1),
  };
}

export function isSameGrid(a: Grid, b: Grid): boolean {
  return (
    a.rows === b.rows &&
    a.columns === b.columns &&
    a.northLat === b.northLat &&
    a.westLon === b.westLon &&
    a.latStepDeg === b.latStepDeg &&
    a.lonStepDeg === b.lonStepDeg
  );
}
