import type { Sequelize } from "sequelize";

export interface PlaceModels {}

export function definePlaceModels(sequelize: Sequelize): PlaceModels {
  return {};
}
