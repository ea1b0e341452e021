import { readFileSync } from "node:fs";
import { join } from "node:path";

const folder = process.env.REFERENCE_DATA;

export function referencePath(...parts: string[]) {
  return join(folder ?? "", ...parts);
}

export function readReferenceJson(...parts: string[]) {
  return JSON.parse(readFileSync(referencePath(...parts), "utf8"));
}

/** Tests on real published files. Without them, one skipped test says what was left out. */
export function describeWithReferenceData(name: string, tests: () => void) {
  if (folder) return describe(name, tests);
  process.stderr.write(`Skipped, because REFERENCE_DATA is not set: ${name}\n`);
  it.todo(name);
}
