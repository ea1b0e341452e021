import { createReadStream } from "node:fs";
import type { FileHandle } from "node:fs/promises";
import { pMapIterable } from "p-map";
import { ImportRefusal } from "../imports";
import { INPUT_PATH, OUTPUT_PATH, runEcCodes } from "./ecCodes";
import type { Grid } from "./grid";
import type { GribField } from "./listFields";
import { withScratchFile } from "./scratchFile";

/** ecCodes takes 20 ms to start, so fields are unpacked together, up to this many cells. */
const BATCH_CELLS = 4_200_000;
const BATCHES_AT_ONCE = 2;

/** Whatever the packing, ecCodes rewrites it as big-endian 32-bit floats, one for every cell. */
const REPACK = ["-r", "-s", "packingType=grid_ieee,precision=1,bitmapPresent=0"];
const PRINT_LAYOUT = ["-v", "-p", "totalLength:i,offsetBeforeData:i,offsetAfterData:i"];

/** What ecCodes writes in a gap. In a field without gaps it is a value, such as a visibility. */
const GAP = 9999;

interface UnpackedField<Field> {
  field: Field;
  /** Rows from north to south, each from west to east. A cell without a value is NaN. */
  values: Float32Array;
}

interface Batch<Field> {
  file: string;
  fields: Field[];
  cells: number;
}

interface ByteRange {
  start: number;
  length: number;
}

/** Yields the values of fields from `listFields`, in the order given, holding only a few at once. */
export async function* readFields<Field extends GribField>(
  fields: Field[],
): AsyncGenerator<UnpackedField<Field>> {
  const batches = pMapIterable(inBatches(fields), unpack, { concurrency: BATCHES_AT_ONCE });
  for await (const batch of batches) yield* batch;
}

function inBatches<Field extends GribField>(fields: Field[]): Batch<Field>[] {
  const batches: Batch<Field>[] = [];
  for (const field of fields) {
    const cells = field.grid.rows * field.grid.columns;
    const batch = batches.at(-1);
    if (batch?.file === field.file && batch.cells + cells <= BATCH_CELLS) {
      batch.fields.push(field);
      batch.cells += cells;
    } else {
      batches.push({ file: field.file, fields: [field], cells });
    }
  }
  return batches;
}

function unpack<Field extends GribField>({
  file,
  fields,
}: Batch<Field>): Promise<UnpackedField<Field>[]> {
  return withScratchFile(async (output) => {
    const args = [...REPACK, ...PRINT_LAYOUT, INPUT_PATH, OUTPUT_PATH];
    const input = await readMessages(fields);
    const ranges = valueRanges(await runEcCodes({ tool: "grib_set", args, file, input, output }));
    const unpacked: UnpackedField<Field>[] = [];
    for (const field of fields) {
      const range = ranges.splice(0, field.packed.fieldsInMessage)[field.packed.indexInMessage];
      unpacked.push({ field, values: await readValues(output, range, field) });
    }
    return unpacked;
  });
}

/** Only the wanted messages go to ecCodes, which fails on a file's unknown ones. */
async function readMessages(fields: GribField[]): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for (const { file, packed } of fields) {
    const bytes = { start: packed.messageStart, end: (packed.messageEnd ?? Infinity) - 1 };
    for await (const chunk of createReadStream(file, bytes)) chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Where each field's floats are in the output, from the table that `PRINT_LAYOUT` asks for. */
function valueRanges(printed: string): ByteRange[] {
  const ranges: ByteRange[] = [];
  let messageStart = 0;
  for (const [, messageLength, before, after] of printed.matchAll(/^(\d+) +(\d+) +(\d+) *$/gm)) {
    ranges.push({ start: messageStart + Number(before), length: Number(after) - Number(before) });
    messageStart += Number(messageLength);
  }
  return ranges;
}

async function readValues(
  output: FileHandle,
  range: ByteRange | undefined,
  { file, grid, packed }: GribField,
): Promise<Float32Array> {
  const values = new Float32Array(grid.rows * grid.columns);
  const bytes = Buffer.from(values.buffer);
  if (range?.length !== bytes.length) {
    throw new ImportRefusal(`${file}: it is damaged. A field's values do not fill its grid.`);
  }
  const { bytesRead } = await output.read(bytes, 0, bytes.length, range.start);
  if (bytesRead < bytes.length) {
    throw new ImportRefusal(`${file}: only part of a field was unpacked. The disk may be full.`);
  }
  bytes.swap32();
  if (packed.isSouthToNorth) reverseRows(values, grid);
  return packed.mayHaveGaps ? values.map((value) => (value === GAP ? NaN : value)) : values;
}

function reverseRows(values: Float32Array, { columns }: Grid): void {
  values.reverse();
  for (let start = 0; start < values.length; start += columns) {
    values.subarray(start, start + columns).reverse();
  }
}
