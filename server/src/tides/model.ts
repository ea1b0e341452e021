import type { Station } from "@fairlead/core/api/tides";
import { DataTypes, type Model, type ModelStatic, type Sequelize } from "sequelize";

/** A station without its zone's offsets, which depend on the day that it is asked for. */
export interface StoredStation extends Omit<Station, "timeZone"> {
  timeZoneName: string;
}

interface StationColumns extends StoredStation {
  /** A hash of the whole bundled list, which tells whether the stored one is up to date. */
  edition: string;
}

export interface TideModels {
  stations: ModelStatic<Model<StationColumns> & StoredStation>;
}

export function defineTideModels(sequelize: Sequelize): TideModels {
  return {
    stations: sequelize.define("station", {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: DataTypes.TEXT,
      context: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lon: DataTypes.DOUBLE,
      datum: DataTypes.TEXT,
      timeZoneName: DataTypes.TEXT,
      attribution: DataTypes.TEXT,
      isEstimate: DataTypes.BOOLEAN,
      constituents: DataTypes.JSON,
      datumOffsetM: DataTypes.DOUBLE,
      offsets: DataTypes.JSON,
      edition: DataTypes.TEXT,
    }),
  };
}
