import { readSettings, SettingsError } from "@fairlead/server/settings";
import { BaseError, QueryTypes, Sequelize } from "sequelize";

const LOCAL_ADDRESS = "postgres://postgres:postgres@localhost:5432/fairlead";

/** The development database's address, or that of another database on the same server. */
export function localDatabaseUrl(name?: string): string {
  const { databaseUrl } = readSettings({ DATABASE_URL: process.env.DATABASE_URL || LOCAL_ADDRESS });
  const url = new URL(databaseUrl);
  if (name) url.pathname = name;
  return url.href;
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return onServerOf(url, async (server, name) => {
    const found = await server.query("SELECT 1 FROM pg_database WHERE datname = $name", {
      bind: { name },
      type: QueryTypes.SELECT,
    });
    if (found.length === 0) await server.getQueryInterface().createDatabase(name);
  });
}

export function dropDatabase(url: string): Promise<void> {
  return onServerOf(url, async (server, name) => {
    const quoted = server.getQueryInterface().quoteIdentifier(name);
    await server.query(`DROP DATABASE IF EXISTS ${quoted} WITH (FORCE)`);
  });
}

async function onServerOf(
  url: string,
  work: (server: Sequelize, databaseName: string) => Promise<void>,
): Promise<void> {
  const address = new URL(url);
  const databaseName = decodeURIComponent(address.pathname.slice(1));
  address.pathname = "postgres";
  const server = new Sequelize(address.href, { logging: false });
  try {
    await work(server, databaseName);
  } catch (error) {
    if (!(error instanceof BaseError)) throw error;
    throw new SettingsError(
      `Cannot use PostgreSQL at ${address.host} as "${address.username}": ${error.message || "nothing answers there"}.\n` +
        "Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/fairlead with a user who may create databases.",
    );
  } finally {
    await server.close();
  }
}
