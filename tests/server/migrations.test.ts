import { openDatabase } from "@fairlead/server/database";
import { hasPendingMigrations, migrateSchema } from "@fairlead/server/migrations/index";
import { randomUUID } from "node:crypto";
import { createDatabaseIfMissing, dropDatabase, localDatabaseUrl } from "../../dev/database";

let url;
let sequelize;

beforeEach(async () => {
  url = localDatabaseUrl(`fairlead_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  ({ sequelize } = openDatabase(url));
});

afterEach(async () => {
  await sequelize.close();
  await dropDatabase(url);
});

it("has migrations pending until they are run", async () => {
  expect(await hasPendingMigrations(sequelize)).toBe(true);
  await migrateSchema(sequelize);
  expect(await hasPendingMigrations(sequelize)).toBe(false);
});

it("runs each migration once when two instances are deployed together", async () => {
  const ran = await Promise.all([migrateSchema(sequelize), migrateSchema(sequelize)]);
  expect(ran.flat().filter((name) => name === "001-stations")).toHaveLength(1);
});
