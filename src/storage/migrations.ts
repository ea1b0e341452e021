import { z } from "zod";
import type { Sql } from "@/services";

/** `user_version` counts how many have run. A released migration never changes: add another. */
const MIGRATIONS = [
  `CREATE TABLE settings (name TEXT PRIMARY KEY, json TEXT NOT NULL);

   CREATE TABLE savedLocations (
     id TEXT PRIMARY KEY,
     kind TEXT NOT NULL CHECK (kind IN ('tide', 'weather')),
     name TEXT NOT NULL,
     region TEXT,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     stationId TEXT,
     sortOrder INTEGER NOT NULL,
     createdAt TEXT NOT NULL
   );

   CREATE TABLE answers (
     route TEXT NOT NULL,
     locationId TEXT NOT NULL,
     json TEXT NOT NULL,
     PRIMARY KEY (route, locationId)
   );

   CREATE TABLE helpRequests (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     createdAt TEXT NOT NULL,
     lat REAL,
     lon REAL,
     accuracyM REAL,
     fixedAt TEXT,
     method TEXT NOT NULL CHECK (method IN ('call', 'sms'))
   );

   CREATE TABLE pins (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     lat REAL NOT NULL,
     lon REAL NOT NULL,
     note TEXT NOT NULL DEFAULT '',
     photoUri TEXT,
     createdAt TEXT NOT NULL
   );`,
];

const versionRowsSchema = z.tuple([z.object({ user_version: z.number() })]);

export async function upgradeSchema(sql: Sql): Promise<void> {
  const rows = await sql.getAllAsync("PRAGMA user_version", []);
  const [{ user_version: version }] = versionRowsSchema.parse(rows);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await sql.withTransactionAsync(async () => {
      await sql.execAsync(migration);
      await sql.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
