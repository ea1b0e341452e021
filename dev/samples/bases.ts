import { importBases } from "@fairlead/server/bases/import";
import type { ImportContext } from "@fairlead/server/context";

/** Fictional bases around Narragansett Bay. The path is from the root, where npm runs scripts. */
const SAMPLE_FILE = "dev/samples/bases.csv";

/** Leaves alone a list that a developer has imported. */
export async function loadSampleBases(context: ImportContext): Promise<void> {
  if ((await context.database.bases.count()) === 0) await importBases([SAMPLE_FILE], context);
}
