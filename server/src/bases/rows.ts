import type { ProviderBase } from "@fairlead/core/api/bases";
import { parseCoordinates } from "@fairlead/core/coordinates/parse";
import { toDialable } from "@fairlead/core/phone";
import { createHash } from "node:crypto";
import { ImportRefusal } from "../imports";
import type { SheetRow } from "./sheet";

const MAX_TEXT_LENGTH = 100;
const MOST_FAULTS_LISTED = 20;

/** From Greenwich east to Guam there are no North American phone numbers. */
const WEST_OF_GUAM_DEG = 144;

/** Throws unless every row is a base, and then lists what is wrong with each that is not. */
export function toBases(rows: SheetRow[]): ProviderBase[] {
  if (rows.length === 0) throw new ImportRefusal("it has headings but no bases.");
  const bases: ProviderBase[] = [];
  const faults: string[] = [];
  const rowNumberById = new Map<string, number>();
  for (const row of rows) {
    const read = readRow(row);
    if ("fault" in read) {
      faults.push(`row ${row.number}: ${read.fault}`);
    } else if (rowNumberById.has(read.id)) {
      faults.push(`row ${row.number}: it repeats the base in row ${rowNumberById.get(read.id)}.`);
    } else {
      rowNumberById.set(read.id, row.number);
      bases.push(read);
    }
  }
  if (faults.length === 0) return bases;
  const listed = faults.slice(0, MOST_FAULTS_LISTED);
  if (faults.length > listed.length) listed.push(`and ${faults.length - listed.length} more rows.`);
  throw new ImportRefusal(listed.join("\n"));
}

function readRow(row: SheetRow): ProviderBase | { fault: string } {
  const { name, region } = row;
  if (row.overflows) {
    return { fault: "it has more cells than headings. Put quotes around a value with a comma." };
  }
  const blanks = Object.entries({ name, lat: row.lat, lon: row.lon, phone: row.phone })
    .filter(([, cell]) => cell === "")
    .map(([column]) => column);
  if (blanks.length > 0) return { fault: `it has no ${blanks.join(", ")}.` };
  if (Math.max(name.length, region.length) > MAX_TEXT_LENGTH) {
    return { fault: `its name or region is over ${MAX_TEXT_LENGTH} characters.` };
  }

  const typed = `lat "${row.lat}", lon "${row.lon}"`;
  // In a spreadsheet, brackets can mean a negative number.
  if (typed.includes("(")) return { fault: `${typed} has brackets. Use a minus sign, or none.` };
  const parsed = parseCoordinates(`lat ${row.lat}; lon ${row.lon}`);
  if (parsed.kind === "other") return { fault: `${typed} is not a position.` };
  if (parsed.kind === "invalid") return { fault: `${typed} is not a position. ${parsed.reason}` };
  const { lat, lon } = parsed.position;

  const phone = toDialable(row.phone);
  if (!phone) {
    return { fault: `phone "${row.phone}" cannot be dialed. Give its area code and no extension.` };
  }
  if (phone.startsWith("+1") && lon >= 0 && lon < WEST_OF_GUAM_DEG && !/e/i.test(row.lon)) {
    return { fault: `${typed} is far from North America. Add the minus for west, or use N and E.` };
  }

  // The same base keeps its id from one import to the next.
  const id = createHash("sha256").update(`${name} ${lat} ${lon}`).digest("hex").slice(0, 12);
  return { id, name, lat, lon, phone, region };
}
