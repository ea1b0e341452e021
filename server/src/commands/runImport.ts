import type { ImportContext } from "../context";
import { withDatabase } from "../database";
import { ImportError } from "../imports";
import { hasPendingMigrations } from "../migrations";
import { exitOnSettingsError, readSettings, SettingsError } from "../settings";

/** Runs an import or a feed and prints its outcome. A refusal ends the process with its message. */
export async function runImport(work: (context: ImportContext) => Promise<string>): Promise<void> {
  try {
    await withDatabase(readSettings(process.env).databaseUrl, async (database) => {
      if (await hasPendingMigrations(database.sequelize)) {
        throw new SettingsError("The database is not up to date. Run `npm run migrate` first.");
      }
      console.log(await work({ database, clock: Date.now, report: console.log }));
    });
  } catch (error) {
    exitOnSettingsError(error instanceof ImportError ? new SettingsError(error.message) : error);
  }
}
