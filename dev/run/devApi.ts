import { listen } from "@fairlead/server/http/listen";
import { readSettings } from "@fairlead/server/settings";
import { localDatabaseUrl } from "../database";
import { createSampleApi } from "./sampleApi";

/** Starts the API on the development database, and returns its port. */
export async function startDevApi(): Promise<number> {
  const settings = readSettings({ ...process.env, DATABASE_URL: localDatabaseUrl() });
  const { app } = await createSampleApi(settings.databaseUrl);
  await listen(app, settings);
  console.log(`The API is on http://localhost:${settings.port}, with sample weather.`);
  return settings.port;
}
