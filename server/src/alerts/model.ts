import type { Sequelize } from "sequelize";

export interface AlertModels {}

export function defineAlertModels(sequelize: Sequelize): AlertModels {
  return {};
}
