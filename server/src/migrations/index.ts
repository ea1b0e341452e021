import type { Sequelize } from "sequelize";
import { SequelizeStorage, Umzug } from "umzug";
import { importAlone } from "../imports";
import { SettingsError } from "../settings";
import * as stations from "./001-stations";
import * as places from "./002-places";
import * as forecasts from "./003-forecasts";
import * as alerts from "./004-alerts";
import * as radar from "./005-radar";
import * as bases from "./006-bases";

/** In order. A released migration never changes: add another. */
const MIGRATIONS = {
  "001-stations": stations,
  "002-places": places,
  "003-forecasts": forecasts,
  "004-alerts": alerts,
  "005-radar": radar,
  "006-bases": bases,
};

/** Brings the tables up to date and returns the names of the migrations that it ran. */
export async function migrateSchema(sequelize: Sequelize): Promise<string[]> {
  const ran = await importAlone(sequelize, "schema", () => migrator(sequelize).up());
  return ran.map((migration) => migration.name);
}

export async function requireMigrated(sequelize: Sequelize): Promise<void> {
  const pending = await migrator(sequelize).pending();
  if (pending.length > 0) {
    throw new SettingsError("The database is not up to date. Run `npm run migrate` first.");
  }
}

function migrator(sequelize: Sequelize): Umzug {
  return new Umzug({
    migrations: Object.entries(MIGRATIONS).map(([name, { up }]) => ({
      name,
      up: () =>
        sequelize.transaction((transaction) => up(sequelize.getQueryInterface(), transaction)),
    })),
    storage: new SequelizeStorage({ sequelize }),
    logger: undefined,
  });
}
