import type { Transaction } from "sequelize";
import type { Database } from "../database";
import type { Run } from "./model";
import type { RunKind } from "./variables";

export function runInService(
  database: Database,
  kind: RunKind,
  transaction?: Transaction,
): Promise<Run | null> {
  return database.forecastRuns.findOne({ where: { kind }, raw: true, transaction });
}

export async function issuedAtInService(database: Database, kind: RunKind): Promise<number | null> {
  const run = await runInService(database, kind);
  return run ? run.issuedAt.getTime() : null;
}
