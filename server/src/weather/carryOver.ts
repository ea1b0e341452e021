// A new run starts at its own hour 0. Today's earlier hours, and the pressure three hours ago, come
// from the run that it replaces.
import { DAY_MS, HOUR_MS } from "@fairlead/core/time/durations";
import { isSameGrid } from "../grib/grid";
import type { NewRun, Run, RunLayout } from "./model";
import { seriesStart, TILE_CELLS, valuesPerCell } from "./tiles";

/** A straight line between steps further apart than this would be a guess. */
export const MAX_STEP_GAP_MS = 6 * HOUR_MS;

export interface CarryOver {
  from: Run;
  firstStep: number;
  timesMs: number[];
}

/** Nothing is carried from another source, whose hours would show under the new one's name. */
export function planCarryOver(from: Run, to: NewRun): CarryOver | null {
  if (from.source !== to.source) return null;
  if (!isSameGrid(from.layout.grid, to.layout.grid)) return null;
  const startMs = Math.min(...to.layout.timesMs);
  const isCarried = (timeMs: number): boolean => timeMs >= startMs - DAY_MS && timeMs < startMs;
  const timesMs = from.layout.timesMs.filter(isCarried);
  if (!timesMs.some((timeMs) => startMs - timeMs <= MAX_STEP_GAP_MS)) return null;
  return { from, firstStep: from.layout.timesMs.findIndex(isCarried), timesMs };
}

/** Fills a new tile's first steps from the old run's tile of the same cells. */
export function carryInto(
  tile: Int16Array,
  layout: RunLayout,
  oldTile: Int16Array,
  { from, firstStep, timesMs }: CarryOver,
): void {
  for (const variable of layout.variables) {
    const start = seriesStart(layout, variable);
    const oldStart = seriesStart(from.layout, variable);
    if (start === null || oldStart === null) continue;
    for (let cell = 0; cell < TILE_CELLS; cell++) {
      const first = cell * valuesPerCell(from.layout) + oldStart + firstStep;
      const carried = oldTile.subarray(first, first + timesMs.length);
      tile.set(carried, cell * valuesPerCell(layout) + start);
    }
  }
}
