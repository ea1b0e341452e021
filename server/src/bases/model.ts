import type { ProviderBase } from "@fairlead/core/api/bases";
import { DataTypes, type Model, type ModelStatic, type Sequelize } from "sequelize";

export interface BaseModels {
  bases: ModelStatic<Model<ProviderBase> & ProviderBase>;
}

export function defineBaseModels(sequelize: Sequelize): BaseModels {
  return {
    bases: sequelize.define("base", {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lon: DataTypes.DOUBLE,
      phone: DataTypes.TEXT,
      region: DataTypes.TEXT,
    }),
  };
}
