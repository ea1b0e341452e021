import { withDatabase } from "../database";
import { prepareDatabase } from "../prepareDatabase";
import { exitOnSettingsError, readSettings } from "../settings";

try {
  const { databaseUrl } = readSettings(process.env);
  await withDatabase(databaseUrl, (database) => prepareDatabase(database, console.log));
  console.log("The database is up to date.");
} catch (error) {
  exitOnSettingsError(error);
}
