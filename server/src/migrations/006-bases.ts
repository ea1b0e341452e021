import { DataTypes, type QueryInterface, type Transaction } from "sequelize";

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {
  await tables.createTable(
    "bases",
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      name: { type: DataTypes.TEXT, allowNull: false },
      lat: { type: DataTypes.DOUBLE, allowNull: false },
      lon: { type: DataTypes.DOUBLE, allowNull: false },
      phone: { type: DataTypes.TEXT, allowNull: false },
      region: { type: DataTypes.TEXT, allowNull: false },
    },
    { transaction },
  );
}
