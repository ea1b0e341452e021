// Files give a run a whole map at a time, and tiles want all of its times at one place. The run is
// too large to turn around in memory, so it goes to disk and comes back a band of rows at a time.
import { readSync } from "node:fs";
import type { FileHandle } from "node:fs/promises";
import type { RunLayout } from "./model";
import { NO_VALUE, toStored } from "./storedValues";
import {
  indexInTile,
  seriesStart,
  TILE_CELLS,
  TILE_SIDE,
  tileNumber,
  tilesAcross,
  valuesPerCell,
} from "./tiles";
import type { VariableName } from "./variables";

/** One variable at one time, over the run's whole grid. */
export interface RunField {
  variable: VariableName;
  timeMs: number;
  /** In the variable's unit, row by row from the northwest. A cell without a value is NaN. */
  values: Float32Array;
}

export type RunFields = AsyncIterable<RunField> | Iterable<RunField>;

/** The rows of the grid that one row of tiles covers. */
interface Band {
  tileNumbers: number[];
  rows: number;
  /** For each of a cell's values in turn, a strip of `TILE_SIDE` rows. */
  strips: Int16Array;
}

/** Appends the fields to `file`, and returns where each one belongs among a cell's values. */
export async function writeFields(
  file: FileHandle,
  layout: RunLayout,
  fields: RunFields,
): Promise<number[]> {
  const slots: number[] = [];
  for await (const { variable, timeMs, values } of fields) {
    const start = seriesStart(layout, variable);
    const step = layout.timesMs.indexOf(timeMs);
    if (start === null || step < 0 || values.length !== layout.grid.rows * layout.grid.columns) {
      throw new RangeError(`A field of ${variable} does not fit its run's layout.`);
    }
    await file.appendFile(new Uint8Array(toStored(variable, values).buffer));
    slots.push(start + step);
  }
  return slots;
}

/** Reads back what `writeFields` wrote. Each band overwrites the one before. */
export function* readBands(file: FileHandle, layout: RunLayout, slots: number[]): Generator<Band> {
  const { grid } = layout;
  const stripLength = TILE_SIDE * grid.columns;
  const strips = new Int16Array(valuesPerCell(layout) * stripLength).fill(NO_VALUE);
  const rowBytes = grid.columns * strips.BYTES_PER_ELEMENT;
  for (let firstRow = 0; firstRow < grid.rows; firstRow += TILE_SIDE) {
    const rows = Math.min(TILE_SIDE, grid.rows - firstRow);
    for (const [field, slot] of slots.entries()) {
      readSync(file.fd, strips, {
        position: (field * grid.rows + firstRow) * rowBytes,
        length: rows * rowBytes,
        offset: slot * TILE_SIDE * rowBytes,
      });
    }
    const firstTile = tileNumber(grid, { row: firstRow, column: 0 });
    const tileNumbers = Array.from({ length: tilesAcross(grid) }, (_, index) => firstTile + index);
    yield { tileNumbers, rows, strips };
  }
}

/** The values of one of a band's tiles, cell by cell. */
export function cutTile({ rows, strips }: Band, layout: RunLayout, number: number): Int16Array {
  const { grid } = layout;
  const perCell = valuesPerCell(layout);
  const values = new Int16Array(TILE_CELLS * perCell);
  const firstColumn = (number % tilesAcross(grid)) * TILE_SIDE;
  const endColumn = Math.min(firstColumn + TILE_SIDE, grid.columns);
  for (let row = 0; row < rows; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const start = indexInTile({ row, column }) * perCell;
      const cell = values.subarray(start, start + perCell);
      gather(cell, strips, row * grid.columns + column, TILE_SIDE * grid.columns);
    }
  }
  return values;
}

function gather(target: Int16Array, source: Int16Array, first: number, stride: number): void {
  for (let index = 0; index < target.length; index++) {
    target[index] = source[first + index * stride] ?? NO_VALUE;
  }
}
