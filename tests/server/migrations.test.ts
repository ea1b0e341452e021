import { openDatabase } from "@fairlead/server/database";
import { migrateSchema, requireMigrated } from "@fairlead/server/migrations/index";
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

it("refuses a database that has not been migrated", async () => {
  await expect(requireMigrated(sequelize)).rejects.toThrow("npm run migrate");
});

it("takes a database that has been migrated", async () => {
  await migrateSchema(sequelize);
  await expect(requireMigrated(sequelize)).resolves.toBeUndefined();
});

it("runs each migration once when two instances are deployed together", async () => {
  const ran = await Promise.all([migrateSchema(sequelize), migrateSchema(sequelize)]);
  expect(ran.flat().filter((name) => name === "001-stations")).toHaveLength(1);
});
