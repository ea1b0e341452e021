import { DataTypes, type QueryInterface, type Transaction } from "sequelize";

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {
  await tables.createTable(
    "stations",
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: { type: DataTypes.TEXT, allowNull: false },
      context: DataTypes.TEXT,
      lat: { type: DataTypes.DOUBLE, allowNull: false },
      lon: { type: DataTypes.DOUBLE, allowNull: false },
      datum: { type: DataTypes.TEXT, allowNull: false },
      time_zone_name: { type: DataTypes.TEXT, allowNull: false },
      attribution: { type: DataTypes.TEXT, allowNull: false },
      is_estimate: { type: DataTypes.BOOLEAN, allowNull: false },
      constituents: { type: DataTypes.JSON, allowNull: false },
      datum_offset_m: { type: DataTypes.DOUBLE, allowNull: false },
      offsets: DataTypes.JSON,
      edition: { type: DataTypes.TEXT, allowNull: false },
    },
    { transaction },
  );
  await tables.addIndex("stations", ["lat", "lon"], { transaction });
}
