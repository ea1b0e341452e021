import { SECOND_MS } from "@fairlead/core/time/durations";
import { once } from "node:events";
import { pino } from "pino";
import { createApp } from "../app";
import { withDatabase, type Database } from "../database";
import { drain, listen } from "../http/listen";
import { requireMigrated } from "../migrations";
import { exitOnSettingsError, readSettings, type ServerSettings } from "../settings";

/** A route's queries take milliseconds. Past this, a 503 serves the boater better than a wait. */
const DATABASE_TIMEOUT_MS = 2 * SECOND_MS;
/** The app gives up on a request after this long, so nobody is still waiting. */
const DRAIN_DEADLINE_MS = 10 * SECOND_MS;

async function serve(database: Database, settings: ServerSettings): Promise<void> {
  await requireMigrated(database.sequelize);
  const { logLevel, trustProxy, rateLimitPerMinute } = settings;
  const log = pino({ level: logLevel });
  const app = createApp({ database, clock: Date.now, log, trustProxy, rateLimitPerMinute });
  const stopSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const server = await listen(app, settings);
  log.info({ address: server.address() }, "Listening");

  await stopSignal;
  log.info("Finishing the requests in flight");
  setTimeout(() => {
    log.error("Stopping with connections still open");
    process.exit(1);
  }, DRAIN_DEADLINE_MS).unref();
  await drain(server);
}

try {
  const settings = readSettings(process.env);
  await withDatabase(settings.databaseUrl, (database) => serve(database, settings), {
    timeoutMs: DATABASE_TIMEOUT_MS,
  });
} catch (error) {
  exitOnSettingsError(error);
}
