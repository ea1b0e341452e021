import { readFile, stat, writeFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import { ImportRefusal } from "../imports";

/** A national mosaic is 1 to 2 MB, and under 100 MB with no packing at all. */
const FILE_LIMIT_MB = 128;
const FILE_LIMIT_BYTES = FILE_LIMIT_MB * 1024 * 1024;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

/** Copies a file to `copy`, and unzips it on the way if it is gzip. */
export async function writePlainCopy(file: string, copy: string): Promise<void> {
  try {
    const { size } = await stat(file);
    if (size > FILE_LIMIT_BYTES) throw new Error(`it is over the limit of ${FILE_LIMIT_MB} MB`);
    const bytes = await readFile(file);
    const isGzip = bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
    await writeFile(
      copy,
      isGzip ? gunzipSync(bytes, { maxOutputLength: FILE_LIMIT_BYTES }) : bytes,
    );
  } catch (cause) {
    throw new ImportRefusal(`${file}: it cannot be read or unzipped (${cause}).`, { cause });
  }
}
