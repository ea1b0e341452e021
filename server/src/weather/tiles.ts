// A tile is one row of the table: a square of cells, each with every variable and time of its run.
import { constants, deflateSync, inflateSync } from "node:zlib";
import type { Transaction } from "sequelize";
import type { Database } from "../database";
import type { Grid } from "../grib/grid";
import type { RunLayout } from "./model";
import type { VariableName } from "./variables";

/** Cells along a tile's side. Larger tiles make a point slower to read. */
export const TILE_SIDE = 4;
export const TILE_CELLS = TILE_SIDE * TILE_SIDE;

/** Added to each difference, so that a small fall has a high byte of zero, as a small rise does. */
const CHANGE_BIAS = 128;

export interface Cell {
  row: number;
  column: number;
}

export function tilesAcross(grid: Grid): number {
  return Math.ceil(grid.columns / TILE_SIDE);
}

export function tileNumber(grid: Grid, { row, column }: Cell): number {
  return Math.floor(row / TILE_SIDE) * tilesAcross(grid) + Math.floor(column / TILE_SIDE);
}

export function indexInTile({ row, column }: Cell): number {
  return (row % TILE_SIDE) * TILE_SIDE + (column % TILE_SIDE);
}

export function valuesPerCell({ variables, timesMs }: RunLayout): number {
  return variables.length * timesMs.length;
}

/** Where a variable's times start among a cell's values, or null if the run lacks it. */
export function seriesStart(layout: RunLayout, variable: VariableName): number | null {
  const index = layout.variables.indexOf(variable);
  return index < 0 ? null : index * layout.timesMs.length;
}

/**
 * Weather changes little from step to step, so a tile holds each value's difference from the one
 * before, wrapping at 16 bits: all the low bytes, then all the high bytes, which are mostly zero.
 */
export function packTile(values: Int16Array): Buffer {
  const count = values.length;
  const bytes = Buffer.allocUnsafe(2 * count);
  let previous = 0;
  for (let index = 0; index < count; index++) {
    const value = values[index] ?? 0;
    const change = value - previous + CHANGE_BIAS;
    bytes[index] = change;
    bytes[count + index] = change >> 8;
    previous = value;
  }
  return deflateSync(bytes, { strategy: constants.Z_RLE });
}

export function unpackTile(packed: Buffer): Int16Array {
  const bytes = inflateSync(packed);
  const count = bytes.length / 2;
  const values = new Int16Array(count);
  let value = 0;
  for (let index = 0; index < count; index++) {
    const change = (bytes[index] ?? 0) | ((bytes[count + index] ?? 0) << 8);
    value = (value + change - CHANGE_BIAS) & 0xffff;
    values[index] = value;
  }
  return values;
}

/** Packed tiles by number. There are none once the run has been replaced. */
export async function findTiles(
  database: Database,
  runId: number,
  numbers: number[],
  transaction?: Transaction,
): Promise<Map<number, Buffer>> {
  const where = { runId, number: numbers };
  const rows = await database.forecastTiles.findAll({ where, raw: true, transaction });
  return new Map(rows.map(({ number, packed }) => [number, packed]));
}
