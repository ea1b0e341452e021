import type { Sequelize } from "sequelize";

export interface TideModels {}

export function defineTideModels(sequelize: Sequelize): TideModels {
  return {};
}
