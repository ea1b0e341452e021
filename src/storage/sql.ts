import type { z } from "zod";
import type { Sql, SqlValue } from "@/services";
import { upgradeSchema } from "@/storage/migrations";

let opening: Promise<Sql>;

/** Starts to open the database. Reads and writes wait for it; nothing else does. */
export function openStorage(openDatabase: () => Promise<Sql>): void {
  opening = openDatabase().then(async (sql) => {
    await upgradeSchema(sql);
    return sql;
  });
}

export async function selectRows<Row>(
  rowSchema: z.ZodType<Row>,
  statement: string,
  values: SqlValue[] = [],
): Promise<Row[]> {
  const sql = await opening;
  const rows = await sql.getAllAsync(statement, values);
  return rows.map((row) => rowSchema.parse(row));
}

export async function runSql(statement: string, values: SqlValue[]): ReturnType<Sql["runAsync"]> {
  const sql = await opening;
  return sql.runAsync(statement, values);
}
