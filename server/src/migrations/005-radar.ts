import type { QueryInterface, Transaction } from "sequelize";

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {}
