import { clamp, roundTo } from "@fairlead/core/numbers";
import { toIso } from "@fairlead/core/time/durations";
import pMap from "p-map";
import type { ImportContext } from "../context";
import { listFields } from "../grib/listFields";
import { readFields } from "../grib/readFields";
import { ImportRefusal } from "../imports";
import type { RunField } from "./bands";
import { describeRun, hourOfRun } from "./describeRun";
import type { NewRun } from "./model";
import { isMilestone } from "./progress";
import { selectFields, type SelectedField } from "./selectFields";
import { momentAt } from "./series";
import { storeRun } from "./store";
import { VARIABLES, type RunKind } from "./variables";

/** Packing can put a value this share of its range outside it, such as a cloud cover of 100.4%. */
const PACKING_SLACK = 0.005;

/** Imports one atmosphere run. Says what was stored, or why nothing changed. */
export function importForecast(files: string[], context: ImportContext): Promise<string> {
  return importRun("forecast", files, context);
}

/** Imports one wave run. Says what was stored, or why nothing changed. */
export function importWaves(files: string[], context: ImportContext): Promise<string> {
  return importRun("waves", files, context);
}

async function importRun(kind: RunKind, files: string[], context: ImportContext): Promise<string> {
  const fields = await findFields(kind, files);
  const run = describeRun(kind, fields);
  const now = new Date(context.clock());
  if (run.issuedAt > now) {
    throw new ImportRefusal(
      `${fields[0].file}: ${nameOf(run)} is dated in the future. It is now ${now.toISOString()}.`,
    );
  }
  const { isStored, inService } = await storeRun(
    {
      run,
      fields: unpackFields(fields, context),
      // A run from the future got in while the clock was wrong, and must not keep real ones out.
      replaces: (old) => old.issuedAt < run.issuedAt || old.issuedAt > now,
    },
    context,
  );
  if (!momentAt(inService.layout, now.getTime())) {
    context.report(`Warning: the steps of ${nameOf(inService)} do not span the present.`);
  }
  if (isStored) return describeStored(run);
  return inService.issuedAt > run.issuedAt
    ? `Nothing changed: ${nameOf(run)} is older than ${nameOf(inService)}, which is in service.`
    : `Nothing changed: ${nameOf(inService)} is already in service.`;
}

/** The fields to import, file by file. */
async function findFields(
  kind: RunKind,
  files: string[],
): Promise<[SelectedField, ...SelectedField[]]> {
  const listed = (await pMap(files, listFields, { concurrency: 2 })).flat();
  const [first, ...rest] = VARIABLES[kind]
    .flatMap((variable) => selectFields(listed, variable))
    .sort((a, b) => a.file.localeCompare(b.file));
  if (first) return [first, ...rest];
  const required = VARIABLES[kind].filter((variable) => variable.isRequired);
  const labels = required.map((variable) => variable.label).join(" or ");
  throw new ImportRefusal(`${files.join(", ")}: there is no ${labels}.`);
}

async function* unpackFields(
  fields: SelectedField[],
  { report }: ImportContext,
): AsyncGenerator<RunField> {
  let done = 0;
  for await (const { field, values } of readFields(fields)) {
    convertUnits(values, field);
    yield { variable: field.variable.name, timeMs: field.validAtMs, values };
    done += 1;
    if (isMilestone(done, fields.length)) report(`Read ${done} of ${fields.length} fields.`);
  }
}

/** Converts in place. GRIB has no checksum, so an impossible value is the only sign of damage. */
function convertUnits(values: Float32Array, field: SelectedField): void {
  const { label, range, isRequired } = field.variable;
  const { factor = 1, offset = 0 } = field.encoding;
  const subject = `${field.file}: the ${label} at hour ${hourOfRun(field)}`;
  if (isRequired && values.every(Number.isNaN))
    throw new ImportRefusal(`${subject} has no values.`);

  const [lowest, highest] = range;
  const slack = (highest - lowest) * PACKING_SLACK;
  for (let cell = 0; cell < values.length; cell++) {
    const given = values[cell] ?? NaN;
    const value = given * factor + offset;
    if (value < lowest - slack || value > highest + slack) {
      throw new ImportRefusal(`${subject} has the impossible value ${roundTo(given, 4)}.`);
    }
    values[cell] = clamp(value, lowest, highest);
  }
}

function nameOf({ source, issuedAt }: NewRun): string {
  return `the ${source} run of ${issuedAt.toISOString()}`;
}

function describeStored(run: NewRun): string {
  const { grid, timesMs, variables } = run.layout;
  const stored =
    `Stored ${nameOf(run)}: ${grid.columns} × ${grid.rows} cells, ` +
    `${timesMs.length} ${timesMs.length === 1 ? "step" : "steps"} ` +
    `to ${toIso(Math.max(...timesMs))}.`;
  const lacking = VARIABLES[run.kind].filter(({ name }) => !variables.includes(name));
  if (lacking.length === 0) return stored;
  return `${stored} It lacks: ${lacking.map(({ label }) => label).join(", ")}.`;
}
