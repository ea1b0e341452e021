import type { Sequelize, Transaction } from "sequelize";

/** A refusal whose message is written for the operator: it names the file and the cause. */
export class ImportRefusal extends Error {}

/**
 * Runs `work` in a transaction that holds the lock for one kind of data. A second import of that
 * kind waits its turn, and PostgreSQL undoes the work of one that is killed.
 */
export function importAlone<T>(
  sequelize: Sequelize,
  kind: string,
  work: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return sequelize.transaction(async (transaction) => {
    await sequelize.query("SELECT pg_advisory_xact_lock(hashtext($kind))", {
      bind: { kind },
      transaction,
    });
    return work(transaction);
  });
}
