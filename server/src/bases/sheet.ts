import { parse } from "csv-parse/sync";
import { ImportRefusal } from "../imports";

/** What a column may be headed, in lower-case letters only. */
const HEADINGS = {
  name: /^(name|base|basename)$/,
  lat: /^(lat|latitude)$/,
  lon: /^(lon|long|lng|longitude)$/,
  phone: /^(phone|telephone|tel)(number|no)?$/,
  region: /^region$/,
};
type Column = keyof typeof HEADINGS;

const SEPARATORS = [",", ";", "\t", "|"];

export interface SheetRow extends Record<Column, string> {
  /** As the spreadsheet counts it. */
  number: number;
  /** It has a value beyond the last heading, so its cells may be in the wrong columns. */
  overflows: boolean;
}

/** The rows below the headings, wherever those are and whatever separates the cells. */
export function readSheet(text: string): SheetRow[] {
  const separator = SEPARATORS.find((each) => toCells(text, each, true).some(isHeadingRow));
  const rows = separator ? toCells(text, separator, false) : [];
  const headings = rows.find(isHeadingRow);
  if (!headings)
    throw new ImportRefusal("no row has the headings name, lat, lon, phone and region.");

  const name = columnOf("name", headings);
  const lat = columnOf("lat", headings);
  const lon = columnOf("lon", headings);
  const phone = columnOf("phone", headings);
  const region = columnOf("region", headings);
  return [...rows.entries()]
    .slice(rows.indexOf(headings))
    .filter(([, cells]) => cells.some(Boolean) && !isHeadingRow(cells))
    .map(([index, cells]) => ({
      number: index + 1,
      overflows: cells.findLastIndex(Boolean) >= headings.length,
      name: cells[name] ?? "",
      lat: cells[lat] ?? "",
      lon: cells[lon] ?? "",
      phone: cells[phone] ?? "",
      region: cells[region] ?? "",
    }));
}

function toCells(text: string, delimiter: string, isTrial: boolean): string[][] {
  const rows = parse(text, {
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: isTrial,
  });
  return rows.map((cells) => cells.map(tidy));
}

function tidy(cell: string): string {
  return cell
    .normalize()
    .replace(/[\u200b\ufeff\p{Bidi_Control}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

function isHeadingRow(cells: string[]): boolean {
  return (
    Object.values(HEADINGS).filter((heading) => indexesOf(heading, cells).length > 0).length > 2
  );
}

function columnOf(column: Column, headings: string[]): number {
  const [index, repeat] = indexesOf(HEADINGS[column], headings);
  if (index === undefined) throw new ImportRefusal(`no column is headed ${column}.`);
  if (repeat !== undefined) throw new ImportRefusal(`two columns are headed ${column}.`);
  return index;
}

function indexesOf(heading: RegExp, cells: string[]): number[] {
  return cells.flatMap((cell, index) =>
    heading.test(cell.toLowerCase().replace(/\([^()]*\)|[^a-z]/g, "")) ? index : [],
  );
}
