import { createHash } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import type { Database } from "../database";
import { ImportError } from "../imports";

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
    throw new ImportError(`${file}: it cannot be read or unzipped (${cause}).`, { cause });
  }
}

/**
 * Makes a temporary folder, and removes any that a killed import left. Call it while holding the
 * database's radar lock: no other import by this user into this database then has one in use.
 */
export async function makeScratchFolder({ sequelize }: Database): Promise<string> {
  const { host, port, database } = sequelize.config;
  const owner = createHash("sha256").update([process.getuid?.(), host, port, database].join());
  const prefix = `fairlead-radar-${owner.digest("hex").slice(0, 12)}-`;
  for (const name of await readdir(tmpdir())) {
    if (name.startsWith(prefix)) await rm(join(tmpdir(), name), { recursive: true, force: true });
  }
  return mkdtemp(join(tmpdir(), `${prefix}${process.pid}-`));
}
