import initSqlJs from "sql.js";
import type { Sql } from "@/services";

let sqlite: Awaited<ReturnType<typeof initSqlJs>>;

beforeAll(async () => {
  sqlite = await initSqlJs();
});

/** Real SQLite, in memory. */
export function memorySql(): Sql {
  const database = new sqlite.Database();
  return {
    execAsync: async (statement) => void database.exec(statement),
    runAsync: async (statement, values) => {
      database.run(statement, values);
      const [result] = database.exec("SELECT last_insert_rowid()");
      return { lastInsertRowId: Number(result.values[0][0]) };
    },
    getAllAsync: async (statement, values) => {
      const [result] = database.exec(statement, values);
      const toRow = (row) => Object.fromEntries(result.columns.map((name, i) => [name, row[i]]));
      return result?.values.map(toRow) ?? [];
    },
    withTransactionAsync: async (work) => {
      database.exec("BEGIN");
      try {
        await work();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
