import { HOUR_MS, hourStartMs } from "@fairlead/core/time/durations";
import type { ImportContext } from "@fairlead/server/context";
import type { Grid } from "@fairlead/server/grib/grid";
import type { RunField } from "@fairlead/server/weather/bands";
import type { NewRun, Run } from "@fairlead/server/weather/model";
import { storeRun } from "@fairlead/server/weather/store";
import type { RunKind, VariableName } from "@fairlead/server/weather/variables";
import { globalGrid, landShares } from "./forecastLand";
import { SAMPLE_AIR, SAMPLE_WAVES, type SampleVariable } from "./forecastWeek";

const SOURCE = "Sample data";
const NO_WAVES = NaN;

/** Old enough for any live run to replace it. It is renewed before the app flags it, at 18 hours. */
const AGE_WHEN_LOADED_MS = 12 * HOUR_MS;
const AGE_WHEN_RENEWED_MS = 17 * HOUR_MS;

/** It starts before it was issued, in place of the hours that a real run carries over. */
const FIRST_HOUR = -18;
const LAST_HOUR = 192;

const AIR_GRID = globalGrid(2);
/** Just fine enough for any point at sea to be within 30 km of a cell. */
const WAVE_GRID = globalGrid(0.375);

/** Loads the sample forecast and waves, unless they are current or a real run still has hours. */
export async function keepSampleForecastCurrent(context: ImportContext): Promise<void> {
  const nowMs = context.clock();
  const replaces = (inService: Run): boolean => isSpent(inService, nowMs);
  const quietly = { ...context, report: (): void => {} };

  const air = sampleRun("forecast", AIR_GRID, [...namesOf(SAMPLE_AIR), "landFraction"], nowMs);
  await storeRun({ run: air, fields: airFields(air.layout.timesMs), replaces }, quietly);
  const waves = sampleRun("waves", WAVE_GRID, namesOf(SAMPLE_WAVES), nowMs);
  await storeRun({ run: waves, fields: waveFields(waves.layout.timesMs), replaces }, quietly);
}

function isSpent({ source, issuedAt, layout }: Run, nowMs: number): boolean {
  if (source !== SOURCE) return nowMs >= Math.max(...layout.timesMs) + HOUR_MS;
  const ageMs = nowMs - issuedAt.getTime();
  return ageMs < AGE_WHEN_LOADED_MS || ageMs >= AGE_WHEN_RENEWED_MS;
}

function sampleRun(kind: RunKind, grid: Grid, variables: VariableName[], nowMs: number): NewRun {
  const issuedAtMs = hourStartMs(nowMs) - AGE_WHEN_LOADED_MS;
  const stepHours = kind === "forecast" ? 3 : 6;
  const timesMs: number[] = [];
  for (let hour = FIRST_HOUR; hour <= LAST_HOUR; hour += stepHours) {
    timesMs.push(issuedAtMs + hour * HOUR_MS);
  }
  const layout = { grid, timesMs, variables, periodVariables: [] };
  return { kind, issuedAt: new Date(issuedAtMs), source: SOURCE, layout };
}

function namesOf(variables: SampleVariable[]): VariableName[] {
  return variables.map(({ name }) => name);
}

async function* airFields(timesMs: number[]): AsyncGenerator<RunField> {
  // The cells are so large that any with some sea must count as water, or harbors would have none.
  const land = (await landShares(AIR_GRID)).map((share) => (share > 0.98 ? 1 : 0));
  for (const timeMs of timesMs) {
    yield { variable: "landFraction", timeMs, values: land };
    for (const variable of SAMPLE_AIR) yield drawField(variable, AIR_GRID, timeMs);
  }
}

async function* waveFields(timesMs: number[]): AsyncGenerator<RunField> {
  const shares = await landShares(WAVE_GRID);
  const landCells = [...shares].flatMap((share, cell) => (share > 0.8 ? cell : []));
  for (const timeMs of timesMs) {
    for (const variable of SAMPLE_WAVES) {
      const field = drawField(variable, WAVE_GRID, timeMs);
      for (const cell of landCells) field.values[cell] = NO_WAVES;
      yield field;
    }
  }
}

function drawField({ name, byLon, byLat }: SampleVariable, grid: Grid, timeMs: number): RunField {
  const alongRow = new Float32Array(grid.columns).map(
    (_, column) => byLon?.(grid.westLon + column * grid.lonStepDeg, timeMs) ?? 0,
  );
  const values = new Float32Array(grid.rows * grid.columns);
  for (let row = 0; row < grid.rows; row++) {
    const shift = byLat?.(grid.northLat - row * grid.latStepDeg, timeMs);
    values.set(shift ? alongRow.map((value) => value + shift) : alongRow, row * grid.columns);
  }
  return { variable: name, timeMs, values };
}
