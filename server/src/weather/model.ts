import type { Sequelize } from "sequelize";

export interface WeatherModels {}

export function defineWeatherModels(sequelize: Sequelize): WeatherModels {
  return {};
}
