import { DataTypes, type QueryInterface, type Transaction } from "sequelize";

const { BLOB, DATE, SMALLINT, TEXT } = DataTypes;

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {
  await tables.createTable(
    "radar_frames",
    {
      time: { type: DATE, primaryKey: true },
      source: { type: TEXT, allowNull: false },
    },
    { transaction },
  );

  await tables.createTable(
    "radar_tiles",
    {
      time: {
        type: DATE,
        primaryKey: true,
        references: { model: "radar_frames", key: "time" },
        onDelete: "CASCADE",
      },
      z: { type: SMALLINT, primaryKey: true },
      x: { type: SMALLINT, primaryKey: true },
      y: { type: SMALLINT, primaryKey: true },
      day: { type: BLOB, allowNull: false },
      night: { type: BLOB, allowNull: false },
    },
    { transaction },
  );
  await tables.createTable(
    "radar_downloads",
    {
      frame_at: { type: DataTypes.DATE, primaryKey: true },
      conditions: { type: DataTypes.JSON, allowNull: false },
    },
    { transaction },
  );
}
