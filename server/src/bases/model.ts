import type { Sequelize } from "sequelize";

export interface BaseModels {}

export function defineBaseModels(sequelize: Sequelize): BaseModels {
  return {};
}
