import type { ImportContext } from "../context";
import { withDatabase } from "../database";
import { ImportRefusal } from "../imports";
import { requireMigrated } from "../migrations";
import { exitOnSettingsError, readSettings, SettingsError } from "../settings";

/** Runs an import or a feed and prints its outcome. A refusal ends the process with its message. */
export async function runImport(work: (context: ImportContext) => Promise<string>): Promise<void> {
  try {
    await withDatabase(readSettings(process.env).databaseUrl, async (database) => {
      await requireMigrated(database.sequelize);
      console.log(await work({ database, clock: Date.now, report: console.log }));
    });
  } catch (error) {
    exitOnSettingsError(error instanceof ImportRefusal ? new SettingsError(error.message) : error);
  }
}
