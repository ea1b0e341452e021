import type { Database } from "./database";
import { migrateSchema } from "./migrations";
import { loadPlaces } from "./places/load";
import { loadStations } from "./tides/load";

/** Takes an empty or older database to serving state. It changes nothing in one that is current. */
export async function prepareDatabase(
  database: Database,
  report: (line: string) => void,
): Promise<void> {
  const migrations = await migrateSchema(database.sequelize);
  if (migrations.length > 0) report(`Migrated: ${migrations.join(", ")}.`);

  const stationCount = await loadStations(database);
  if (stationCount > 0) report(`Stored ${stationCount} tide stations. Indexing place names…`);

  await loadPlaces(database);
}
