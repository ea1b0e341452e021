// Chooses the cell of each run that speaks for a place. Cells are never blended: across a coast,
// the mean of a land cell and a water cell is true of neither.
import type { LatLon } from "@fairlead/core/geo";
import type { Database } from "../database";
import { cellAt, cellsNear } from "./cells";
import type { Run } from "./model";
import { runInService } from "./runs";
import { lastValue, type Series } from "./series";
import { findTiles, indexInTile, tileNumber, unpackTile, valuesPerCell, type Cell } from "./tiles";
import type { RunKind } from "./variables";

/** Most harbors are in a land cell. A wider search would give Lake Okeechobee the ocean's waves. */
const REACH_KM = 30;

const MOSTLY_LAND = 0.5;

export interface AirPoint {
  run: Run;
  series: Series;
  /** Unknown in a run without a land mask. */
  surface: "land" | "water" | "unknown";
}

export interface WavePoint {
  run: Run;
  series: Series;
  distanceKm: number;
}

type ReadCell = (cell: Cell) => Promise<Series>;

class RunReplacedError extends Error {}

/** The place's own cell or, since wind over land reads low, the nearest water within reach. */
export function findAirPoint(database: Database, place: LatLon): Promise<AirPoint | null> {
  return searchRun<AirPoint>(database, "forecast", async (run, readCell) => {
    const ownCell = cellAt(run.layout.grid, place);
    if (!ownCell) return null;
    const own = airPoint(run, await readCell(ownCell));
    if (own.surface !== "land") return own;
    for (const cell of cellsNear(run.layout.grid, place, REACH_KM)) {
      const near = airPoint(run, await readCell(cell));
      if (near.surface === "water") return near;
    }
    return own;
  });
}

/** The nearest cell within reach that has waves. */
export function findWavePoint(database: Database, place: LatLon): Promise<WavePoint | null> {
  return searchRun(database, "waves", async (run, readCell) => {
    for (const cell of cellsNear(run.layout.grid, place, REACH_KM)) {
      const series = await readCell(cell);
      const hasWaves = lastValue(series, "waveHeightM") !== null;
      if (hasWaves) return { run, series, distanceKm: cell.distanceKm };
    }
    return null;
  });
}

function airPoint(run: Run, series: Series): AirPoint {
  const land = lastValue(series, "landFraction");
  if (land === null) return { run, series, surface: "unknown" };
  return { run, series, surface: land >= MOSTLY_LAND ? "land" : "water" };
}

/** Searches the run in service, and starts again if an import replaces it meanwhile. */
async function searchRun<Point>(
  database: Database,
  kind: RunKind,
  search: (run: Run, readCell: ReadCell) => Promise<Point | null>,
  replacedRunId?: number,
): Promise<Point | null> {
  const run = await runInService(database, kind);
  if (!run) return null;
  try {
    return await search(run, cellReader(database, run));
  } catch (error) {
    if (!(error instanceof RunReplacedError) || run.id === replacedRunId) throw error;
    return searchRun(database, kind, search, run.id);
  }
}

/** Neighboring cells share a tile, which is fetched once. */
function cellReader(database: Database, { id, layout }: Run): ReadCell {
  const tiles = new Map<number, Int16Array>();
  return async (cell) => {
    const number = tileNumber(layout.grid, cell);
    const tile = tiles.get(number) ?? (await readTile(database, id, number));
    tiles.set(number, tile);
    const start = indexInTile(cell) * valuesPerCell(layout);
    return { layout, values: tile.subarray(start, start + valuesPerCell(layout)) };
  };
}

async function readTile(database: Database, runId: number, number: number): Promise<Int16Array> {
  const packed = (await findTiles(database, runId, [number])).get(number);
  if (!packed) throw new RunReplacedError(`Run ${runId} has lost a tile.`);
  return unpackTile(packed);
}
