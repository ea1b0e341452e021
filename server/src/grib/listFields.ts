import { resolve } from "node:path";
import { z } from "zod";
import { ImportRefusal } from "../imports";
import { runEcCodes } from "./ecCodes";
import { describeGrid, gridKeysSchema, SOUTH_TO_NORTH, type Grid } from "./grid";

/** One variable at one level and time. The numbers are those of the WMO's GRIB2 tables. */
export interface GribField {
  file: string;
  center: number;
  /** The center's own number for the model. */
  process: number;
  /** Discipline, category and number: "0.2.22" is the gust. */
  parameter: string;
  levelType: number;
  level: number;
  /** The product template: 0 is an instant, and 8 a statistic over a period. */
  template: number;
  /** What was taken over the period: 0 is the mean, 1 the total and 2 the maximum. */
  statistic: number | null;
  /** The start of the model run, or the time of an observation to the second. */
  issuedAtMs: number;
  /** The instant, or the end of the period, to the minute. */
  validAtMs: number;
  grid: Grid;
  packed: PackedField;
}

/** Where and how the file holds a field. A message may hold several, such as both parts of a wind. */
interface PackedField {
  messageStart: number;
  /** Null for the file's last message. */
  messageEnd: number | null;
  fieldsInMessage: number;
  indexInMessage: number;
  isSouthToNorth: boolean;
  mayHaveGaps: boolean;
}

/** ecCodes prints a word, or null, for a key that a message does not have. */
const numberOrNull = z.unknown().transform((value) => (typeof value === "number" ? value : null));

const messageKeysSchema = z.looseObject({
  edition: z.number(),
  offset: z.number(),
  gridType: z.coerce.string(),
  parameterNumber: numberOrNull,
});

const fieldKeysSchema = gridKeysSchema.extend({
  centre: z.number(),
  generatingProcessIdentifier: z.number(),
  discipline: z.number(),
  parameterCategory: z.number(),
  typeOfFirstFixedSurface: z.number(),
  level: z.number(),
  productDefinitionTemplateNumber: z.number(),
  typeOfStatisticalProcessing: numberOrNull,
  dataDate: z.number(),
  dataTime: z.number(),
  second: z.number(),
  validityDate: z.number(),
  validityTime: z.number(),
  bitmapPresent: z.number(),
  missingValueManagementUsed: numberOrNull,
});

const KEYS = Object.keys({ ...messageKeysSchema.shape, ...fieldKeysSchema.shape })
  .map((key) => (key === "gridType" || key.endsWith("InDegrees") ? key : `${key}:i`))
  .join(",");

/**
 * Describes a file's fields without unpacking them. Throws an ImportRefusal for anything but whole
 * GRIB2 messages on regular latitude/longitude grids.
 */
export async function listFields(file: string): Promise<GribField[]> {
  const listed = await listKeys(file);
  const offsets = listed.map((entry) => entry.offset);
  return listed.flatMap((entry, index) => {
    refuseOtherFormats(file, entry);
    // ecCodes cannot describe a product template newer than itself, and nothing here needs one.
    if (entry.parameterNumber === null) return [];
    const keys = parseFieldKeys(file, entry);
    const first = offsets.indexOf(entry.offset);
    const afterLast = offsets.lastIndexOf(entry.offset) + 1;
    return {
      file,
      center: keys.centre,
      process: keys.generatingProcessIdentifier,
      parameter: `${keys.discipline}.${keys.parameterCategory}.${entry.parameterNumber}`,
      levelType: keys.typeOfFirstFixedSurface,
      level: keys.level,
      template: keys.productDefinitionTemplateNumber,
      statistic: keys.typeOfStatisticalProcessing,
      issuedAtMs: instantMs(keys.dataDate, keys.dataTime, keys.second),
      validAtMs: instantMs(keys.validityDate, keys.validityTime, 0),
      grid: describeGrid(file, keys),
      packed: {
        messageStart: entry.offset,
        messageEnd: offsets[afterLast] ?? null,
        fieldsInMessage: afterLast - first,
        indexInMessage: index - first,
        isSouthToNorth: keys.scanningMode === SOUTH_TO_NORTH,
        mayHaveGaps: Boolean(keys.bitmapPresent || keys.missingValueManagementUsed),
      },
    };
  });
}

async function listKeys(file: string): Promise<z.infer<typeof messageKeysSchema>[]> {
  // An absolute path cannot be mistaken for an option.
  const args = ["-j", "-p", KEYS, resolve(file)];
  const printed = await runEcCodes({ tool: "grib_ls", args, file });
  // With no messages the tool succeeds, and older versions print broken JSON.
  if (!printed.includes('"edition"')) {
    throw new ImportRefusal(
      `${file}: it is not GRIB. It may be empty, or a web server's error page.`,
    );
  }
  return z.object({ messages: z.array(messageKeysSchema) }).parse(JSON.parse(printed)).messages;
}

function refuseOtherFormats(file: string, keys: z.infer<typeof messageKeysSchema>): void {
  if (keys.edition !== 2) {
    throw new ImportRefusal(`${file}: it is GRIB edition ${keys.edition}. Only edition 2 is read.`);
  }
  if (keys.gridType !== "regular_ll") {
    throw new ImportRefusal(
      `${file}: its grid is "${keys.gridType}". Only regular latitude/longitude grids are read.`,
    );
  }
}

function parseFieldKeys(file: string, entry: unknown): z.infer<typeof fieldKeysSchema> {
  const result = fieldKeysSchema.safeParse(entry);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join("."));
  throw new ImportRefusal(`${file}: one of its fields has no ${names.join(", ")}.`);
}

/** From ecCodes' YYYYMMDD and HHMM. */
function instantMs(date: number, time: number, seconds: number): number {
  const year = Math.floor(date / 10_000);
  const month = Math.floor(date / 100) % 100;
  return Date.UTC(year, month - 1, date % 100, Math.floor(time / 100), time % 100, seconds);
}
