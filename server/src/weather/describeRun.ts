import { HOUR_MS, toIso } from "@fairlead/core/time/durations";
import { isSameGrid } from "../grib/grid";
import { ImportRefusal } from "../imports";
import { MAX_STEP_GAP_MS } from "./carryOver";
import type { NewRun } from "./model";
import type { SelectedField } from "./selectFields";
import { sourceName } from "./sources";
import { VARIABLES, type RunKind } from "./variables";

// These bound an import's memory and disk. They admit a global 0.1° grid, and 16 days by the hour.
const MAX_COLUMNS = 3600;
const MAX_ROWS = 1801;
const MAX_STEPS = 400;

/** Describes the run that the fields make up, or throws an ImportRefusal if they are not one. */
export function describeRun(kind: RunKind, fields: [SelectedField, ...SelectedField[]]): NewRun {
  const [first] = fields;
  const timesMs = [...new Set(fields.map((field) => field.validAtMs))].sort((a, b) => a - b);
  checkSize(first, timesMs.length);
  for (const field of fields) checkSameRun(field, first);
  checkRequired(kind, fields);
  checkNoGaps(fields, timesMs);

  const variables = [...new Set(fields.map((field) => field.variable.name))];
  const periodVariables = variables.filter((name) =>
    fields.every((field) => field.variable.name !== name || field.isOverPeriod),
  );
  return {
    kind,
    issuedAt: new Date(first.issuedAtMs),
    source: sourceName(first),
    layout: { grid: first.grid, timesMs, variables, periodVariables },
  };
}

export function hourOfRun({ issuedAtMs, validAtMs }: SelectedField): number {
  return (validAtMs - issuedAtMs) / HOUR_MS;
}

function checkSize({ file, grid }: SelectedField, steps: number): void {
  if (grid.columns > MAX_COLUMNS || grid.rows > MAX_ROWS) {
    throw new ImportRefusal(
      `${file}: its grid is ${grid.columns} × ${grid.rows}. ` +
        `The limit is ${MAX_COLUMNS} × ${MAX_ROWS}.`,
    );
  }
  if (steps > MAX_STEPS) {
    throw new ImportRefusal(`${file}: its run has ${steps} steps. The limit is ${MAX_STEPS}.`);
  }
}

function checkSameRun(field: SelectedField, first: SelectedField): void {
  if (field.issuedAtMs !== first.issuedAtMs || field.center !== first.center) {
    throw new ImportRefusal(
      `${field.file}: it holds the ${sourceName(field)} run of ${toIso(field.issuedAtMs)}, and ` +
        `${first.file} the ${sourceName(first)} run of ${toIso(first.issuedAtMs)}. ` +
        "Import one run at a time.",
    );
  }
  if (!isSameGrid(field.grid, first.grid)) {
    throw new ImportRefusal(
      `${field.file}: its ${field.variable.label} is on a different grid from the ` +
        `${first.variable.label} in ${first.file}.`,
    );
  }
}

/** A file that is cut between two messages is still valid GRIB: only this notices. */
function checkRequired(kind: RunKind, fields: SelectedField[]): void {
  for (const required of VARIABLES[kind].filter((variable) => variable.isRequired)) {
    const present = fields.filter((field) => field.variable === required);
    const timesMs = new Set(present.map((field) => field.validAtMs));
    const orphan = fields.find((field) => !timesMs.has(field.validAtMs));
    if (orphan) {
      throw new ImportRefusal(
        `${orphan.file}: hour ${hourOfRun(orphan)} has no ${required.label}.`,
      );
    }
  }
}

function checkNoGaps(fields: SelectedField[], timesMs: number[]): void {
  for (const field of fields) {
    const previousMs = timesMs.findLast((timeMs) => timeMs < field.validAtMs) ?? field.validAtMs;
    const gapMs = field.validAtMs - previousMs;
    if (gapMs > MAX_STEP_GAP_MS) {
      throw new ImportRefusal(
        `${field.file}: hour ${hourOfRun(field)} comes ${gapMs / HOUR_MS} hours after the step ` +
          `before it. The limit is ${MAX_STEP_GAP_MS / HOUR_MS}: a file may be missing.`,
      );
    }
  }
}
