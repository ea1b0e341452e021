import {
  DataTypes,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from "sequelize";
import type { Grid } from "../grib/grid";
import type { RunKind, VariableName } from "./variables";

/** What each cell of a run holds: for each variable in turn, a value for each time. */
export interface RunLayout {
  grid: Grid;
  timesMs: number[];
  variables: VariableName[];
  /** Those given as a mean or a maximum over the period that ends at each time. */
  periodVariables: VariableName[];
}

/** Outside an import's own transaction there is at most one of each kind: the run in service. */
interface RunRow extends Model<InferAttributes<RunRow>, InferCreationAttributes<RunRow>> {
  id: CreationOptional<number>;
  kind: RunKind;
  issuedAt: Date;
  source: string;
  layout: RunLayout;
}

export type Run = InferAttributes<RunRow>;
export type NewRun = Omit<Run, "id">;

interface TileRow extends Model<InferAttributes<TileRow>, InferCreationAttributes<TileRow>> {
  runId: number;
  number: number;
  packed: Buffer;
}

export interface WeatherModels {
  forecastRuns: ModelStatic<RunRow>;
  forecastTiles: ModelStatic<TileRow>;
}

export function defineWeatherModels(sequelize: Sequelize): WeatherModels {
  return {
    forecastRuns: sequelize.define<RunRow>("forecastRun", {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      kind: { type: DataTypes.TEXT, allowNull: false },
      issuedAt: { type: DataTypes.DATE, allowNull: false },
      source: { type: DataTypes.TEXT, allowNull: false },
      layout: { type: DataTypes.JSON, allowNull: false },
    }),
    forecastTiles: sequelize.define<TileRow>("forecastTile", {
      runId: { type: DataTypes.INTEGER, primaryKey: true },
      number: { type: DataTypes.INTEGER, primaryKey: true },
      packed: { type: DataTypes.BLOB, allowNull: false },
    }),
  };
}
