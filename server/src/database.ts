import { Sequelize } from "sequelize";
import { defineAlertModels, type AlertModels } from "./alerts/model";
import { defineBaseModels, type BaseModels } from "./bases/model";
import { definePlaceModels, type PlaceModels } from "./places/model";
import { defineRadarModels, type RadarModels } from "./radar/model";
import { defineTideModels, type TideModels } from "./tides/model";
import { defineWeatherModels, type WeatherModels } from "./weather/model";

export interface Database
  extends TideModels, PlaceModels, WeatherModels, AlertModels, RadarModels, BaseModels {
  sequelize: Sequelize;
}

export function openDatabase(url: string): Database {
  const sequelize = new Sequelize(url, {
    logging: false,
    define: { timestamps: false, underscored: true },
  });
  return {
    sequelize,
    ...defineTideModels(sequelize),
    ...definePlaceModels(sequelize),
    ...defineWeatherModels(sequelize),
    ...defineAlertModels(sequelize),
    ...defineRadarModels(sequelize),
    ...defineBaseModels(sequelize),
  };
}
