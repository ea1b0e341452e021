import type { Place } from "@fairlead/core/api/places";
import { DataTypes, type Model, type ModelStatic, type Sequelize } from "sequelize";

/** A row of `place_keys`: one way to find a place. It is written and read in plain SQL. */
export interface PlaceKey extends Place {
  key: string;
  /** The keys of its state and country, each between two spaces. */
  regionKeys: string;
  /** How likely a boater is to mean it. One point is worth ten times the population. */
  weight: number;
}

export interface PlaceModels {
  /** One row, which says what `place_keys` was built from. */
  gazetteers: ModelStatic<Model<{ edition: string }>>;
}

export function definePlaceModels(sequelize: Sequelize): PlaceModels {
  return {
    gazetteers: sequelize.define("gazetteer", {
      edition: { type: DataTypes.TEXT, primaryKey: true },
    }),
  };
}
