import { createHash } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Database } from "./database";

/**
 * Makes a temporary folder for a job, and removes any that a killed run of that job left. Call it
 * while holding the job's lock in the database: no other run by this user then has one in use.
 */
export async function makeScratchFolder(job: string, { sequelize }: Database): Promise<string> {
  const { host, port, database } = sequelize.config;
  const owner = createHash("sha256").update([process.getuid?.(), host, port, database].join());
  const prefix = `fairlead-${job}-${owner.digest("hex").slice(0, 12)}-`;
  for (const name of await readdir(tmpdir())) {
    if (name.startsWith(prefix)) await removeFolder(join(tmpdir(), name));
  }
  return mkdtemp(join(tmpdir(), `${prefix}${process.pid}-`));
}

/** It tries again, because a download that is being abandoned may still be writing there. */
export function removeFolder(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true, maxRetries: 3 });
}
