import type { ImportContext } from "@fairlead/server/context";
import type { Grid } from "@fairlead/server/grib/grid";
import { storeRun } from "@fairlead/server/weather/store";
import type { RunKind, VariableName } from "@fairlead/server/weather/variables";

export const NEWPORT = "lat=41.5&lon=-71.25";
export const ISSUED = "2026-06-01T12:00:00.000Z";

/** Quarter-degree cells from 42.5° N to 40.25° N, and from 72.5° W to 70° W. */
const OFF_NEWPORT: Grid = {
  northLat: 42.5,
  westLon: -72.5,
  rows: 10,
  columns: 11,
  latStepDeg: 0.25,
  lonStepDeg: 0.25,
};

/** The same everywhere and always, one for each step, or by place and hour of the run. */
type Values = number | number[] | ((at: { lat: number; lon: number; hour: number }) => number);

export interface TestRun {
  kind?: RunKind;
  issuedAt?: string;
  source?: string;
  grid?: Grid;
  hours?: number[];
  periodVariables?: VariableName[];
  values?: Partial<Record<VariableName, Values>>;
}

export function everyThreeHours(lastHour: number) {
  return Array.from({ length: lastHour / 3 + 1 }, (_, step) => step * 3);
}

/** A run for `storeRun`. Unless told otherwise, a forecast has 10 km/h of wind from the west. */
export function offerOf({
  kind = "forecast",
  issuedAt = ISSUED,
  source = "Test model",
  grid = OFF_NEWPORT,
  hours = [0, 3, 6],
  periodVariables = [],
  values = {},
}: TestRun) {
  const all = kind === "forecast" ? { windEastKph: 10, windNorthKph: 0, ...values } : values;
  const variables = Object.keys(all) as VariableName[];
  const timesMs = hours.map((hour) => Date.parse(issuedAt) + hour * 3_600_000);
  const fields = variables.flatMap((variable) =>
    hours.map((hour, step) => ({
      variable,
      timeMs: timesMs[step],
      values: new Float32Array(grid.rows * grid.columns).map((_, cell) => {
        const given = all[variable]!;
        const lat = grid.northLat - Math.floor(cell / grid.columns) * grid.latStepDeg;
        const lon = grid.westLon + (cell % grid.columns) * grid.lonStepDeg;
        if (typeof given === "function") return given({ lat, lon, hour });
        return Array.isArray(given) ? given[step] : given;
      }),
    })),
  );
  const layout = { grid, timesMs, variables, periodVariables };
  const run = { kind, issuedAt: new Date(issuedAt), source, layout };
  return { run, fields, replaces: () => true };
}

export function storeTestRun(context: ImportContext, run: TestRun = {}) {
  return storeRun(offerOf(run), context);
}
