import { MINUTE_MS, SECOND_MS } from "@fairlead/core/time/durations";
import { Sequelize } from "sequelize";
import { defineAlertModels, type AlertModels } from "./alerts/model";
import { defineBaseModels, type BaseModels } from "./bases/model";
import { definePlaceModels, type PlaceModels } from "./places/model";
import { defineRadarModels, type RadarModels } from "./radar/model";
import { SettingsError } from "./settings";
import { defineTideModels, type TideModels } from "./tides/model";
import { defineWeatherModels, type WeatherModels } from "./weather/model";

export interface Database
  extends TideModels, PlaceModels, WeatherModels, AlertModels, RadarModels, BaseModels {
  sequelize: Sequelize;
}

interface DatabaseOptions {
  /** The longest wait for a connection or a query. Without it, a query may take as long as it needs. */
  timeoutMs?: number;
}

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const POOL_SIZE = 10;

export function openDatabase(url: string, { timeoutMs }: DatabaseOptions = {}): Database {
  const sequelize = new Sequelize(url, {
    logging: false,
    define: { timestamps: false, underscored: true },
    pool: { max: POOL_SIZE, acquire: timeoutMs ?? MINUTE_MS },
    dialectOptions: {
      connectionTimeoutMillis: timeoutMs ?? CONNECT_TIMEOUT_MS,
      // PostgreSQL enforces the first. The second is ours, for when it has gone silent.
      statement_timeout: timeoutMs,
      query_timeout: timeoutMs,
    },
  });
  return {
    sequelize,
    ...defineTideModels(sequelize),
    ...definePlaceModels(sequelize),
    ...defineWeatherModels(sequelize),
    ...defineAlertModels(sequelize),
    ...defineRadarModels(sequelize),
    ...defineBaseModels(sequelize),
  };
}

/** For a command: checks that PostgreSQL answers, does the work and closes the connections. */
export async function withDatabase(
  url: string,
  work: (database: Database) => Promise<void>,
  options?: DatabaseOptions,
): Promise<void> {
  const database = openDatabase(url, options);
  try {
    await database.sequelize.authenticate().catch((error: Error) => {
      const { host, pathname } = new URL(url);
      const cause = error.message || "no answer";
      throw new SettingsError(
        `Cannot use the database at ${host}${pathname} (${cause}). Check DATABASE_URL, and that PostgreSQL is running.`,
      );
    });
    await work(database);
  } finally {
    await database.sequelize.close();
  }
}
