import { DataTypes, type Model, type ModelStatic, type Sequelize } from "sequelize";
import type { TilePictures } from "./paint";
import type { TileAddress } from "./tiles";

const { BLOB, DATE, SMALLINT, TEXT } = DataTypes;

interface FrameRow {
  time: Date;
  source: string;
}

interface TileRow extends TileAddress, TilePictures {
  time: Date;
}

export interface RadarModels {
  radarFrames: ModelStatic<Model<FrameRow> & FrameRow>;
  radarTiles: ModelStatic<Model<TileRow> & TileRow>;
}

export function defineRadarModels(sequelize: Sequelize): RadarModels {
  return {
    radarFrames: sequelize.define("radarFrame", {
      time: { type: DATE, primaryKey: true },
      source: TEXT,
    }),
    radarTiles: sequelize.define("radarTile", {
      time: { type: DATE, primaryKey: true },
      z: { type: SMALLINT, primaryKey: true },
      x: { type: SMALLINT, primaryKey: true },
      y: { type: SMALLINT, primaryKey: true },
      day: BLOB,
      night: BLOB,
    }),
  };
}
