import type { GribField } from "../grib/listFields";
import type { Encoding, Variable } from "./variables";

// GRIB2 product templates. Others reuse the same parameter numbers for something else, such as one
// member of an ensemble, or the height of the waves within a band of periods.
const AT_AN_INSTANT = 0;
const OVER_A_PERIOD = 8;

export interface SelectedField extends GribField {
  variable: Variable;
  encoding: Encoding;
  isOverPeriod: boolean;
}

/** The best field for a variable at each time that has one: an instant value before a period's. */
export function selectFields(fields: GribField[], variable: Variable): SelectedField[] {
  const matches = variable.encodings.flatMap((encoding) =>
    fields
      .filter((field) => hasEncoding(field, encoding))
      .map((field) => ({
        ...field,
        variable,
        encoding,
        isOverPeriod: field.template === OVER_A_PERIOD,
      })),
  );
  const bestFirst = [
    ...matches.filter((field) => field.template === AT_AN_INSTANT),
    ...matches.filter((field) => field.isOverPeriod && field.statistic === variable.statistic),
  ];
  const best = new Map<string, SelectedField>();
  for (const field of bestFirst) {
    // A field of another run or grid is no duplicate: it stays, so that the mix is refused.
    const key = JSON.stringify([field.validAtMs, field.issuedAtMs, field.center, field.grid]);
    if (!best.has(key)) best.set(key, field);
  }
  return [...best.values()];
}

function hasEncoding(field: GribField, { parameter, levels, center }: Encoding): boolean {
  return (
    field.parameter === parameter &&
    (center === undefined || field.center === center) &&
    levels.some(
      ({ type, heightM }) =>
        field.levelType === type && (heightM === undefined || field.level === heightM),
    )
  );
}
