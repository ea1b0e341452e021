import type { RunLayout } from "./model";
import { fromStored, NO_VALUE } from "./storedValues";
import { seriesStart } from "./tiles";
import type { VariableName } from "./variables";

/** All that a run holds for one cell. */
export interface Series {
  layout: RunLayout;
  values: Int16Array;
}

/** A time among a run's steps. On a step, `before` and `after` are the same. */
export interface Moment {
  before: number;
  after: number;
  /** From 0 at `before` toward 1 at `after`. */
  share: number;
}

/** Null outside the run: nothing is extrapolated. */
export function momentAt({ timesMs }: RunLayout, timeMs: number): Moment | null {
  const after = timesMs.findIndex((stepMs) => stepMs >= timeMs);
  const afterMs = timesMs[after];
  if (afterMs === timeMs) return { before: after, after, share: 0 };
  const beforeMs = timesMs[after - 1];
  if (beforeMs === undefined || afterMs === undefined) return null;
  return { before: after - 1, after, share: (timeMs - beforeMs) / (afterMs - beforeMs) };
}

export function valueAtStep(series: Series, variable: VariableName, step: number): number | null {
  const start = seriesStart(series.layout, variable);
  return start === null ? null : fromStored(variable, series.values[start + step] ?? NO_VALUE);
}

/** A straight line between the steps on either side. It takes both. */
export function interpolate(
  moment: Moment,
  atStep: (step: number) => number | null,
): number | null {
  const before = atStep(moment.before);
  const after = atStep(moment.after);
  return before === null || after === null ? null : before + (after - before) * moment.share;
}

/** A mean or a maximum holds for all of the period that ends at its step. */
export function valueAt(series: Series, variable: VariableName, moment: Moment): number | null {
  return series.layout.periodVariables.includes(variable)
    ? valueAtStep(series, variable, moment.after)
    : interpolate(moment, (step) => valueAtStep(series, variable, step));
}

/** A variable's value at the last step that has one. */
export function lastValue(series: Series, variable: VariableName): number | null {
  for (let step = series.layout.timesMs.length - 1; step >= 0; step--) {
    const value = valueAtStep(series, variable, step);
    if (value !== null) return value;
  }
  return null;
}
