import type { Sequelize } from "sequelize";

export interface RadarModels {}

export function defineRadarModels(sequelize: Sequelize): RadarModels {
  return {};
}
