import { createApp } from "@fairlead/server/app";
import { openDatabase } from "@fairlead/server/database";
import { migrateSchema } from "@fairlead/server/migrations/index";
import { randomUUID } from "node:crypto";
import { pino } from "pino";
import request from "supertest";
import { createDatabaseIfMissing, dropDatabase, localDatabaseUrl } from "../../../dev/database";

/**
 * Gives a test file its own database, and each test a new app whose clock starts at `startIso`.
 * Tables are emptied before each test unless `keepData` is set.
 */
export function setUpServer(startIso: string, { keepData = false } = {}) {
  const url = localDatabaseUrl(`fairlead_test_${randomUUID().slice(0, 8)}`);
  const database = openDatabase(url);
  const reported: string[] = [];
  let nowMs = Date.parse(startIso);
  const clock = () => nowMs;
  const newApp = (options = {}) =>
    createApp({ database, clock, log: pino({ level: "error" }), ...options });
  let app: ReturnType<typeof newApp>;

  beforeAll(async () => {
    await createDatabaseIfMissing(url);
    await migrateSchema(database.sequelize);
  });

  beforeEach(async () => {
    nowMs = Date.parse(startIso);
    reported.length = 0;
    app = newApp();
    if (keepData) return;
    for (const model of Object.values(database.sequelize.models)) {
      if (model.name !== "SequelizeMeta") await model.destroy({ where: {} });
    }
  });

  afterAll(async () => {
    await database.sequelize.close();
    await dropDatabase(url);
  });

  return {
    url,
    database,
    reported,
    importContext: { database, clock, report: (line: string) => void reported.push(line) },
    get: (path: string) => request(app).get(path),
    /** Another app, with some of `createApp`'s options changed. */
    appWith: (options: object) => {
      const other = newApp(options);
      return { get: (path: string) => request(other).get(path) };
    },
    setTime: (iso: string) => {
      nowMs = Date.parse(iso);
    },
  };
}
