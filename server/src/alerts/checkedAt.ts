import type { Transaction } from "sequelize";
import type { Database } from "../database";

const ONLY_ROW_ID = 1;

/** When alerts were last imported with success, in epoch milliseconds. */
export async function alertsCheckedAt(database: Database): Promise<number | null> {
  const check = await database.alertChecks.findByPk(ONLY_ROW_ID);
  return check?.checkedAt.getTime() ?? null;
}

export async function recordCheck(
  nowMs: number,
  database: Database,
  transaction: Transaction,
): Promise<void> {
  const check = { id: ONLY_ROW_ID, checkedAt: new Date(nowMs) };
  await database.alertChecks.upsert(check, { transaction });
}
