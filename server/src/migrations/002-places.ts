import { DataTypes, type QueryInterface, type Transaction } from "sequelize";

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {
  await tables.createTable(
    "place_keys",
    {
      // In byte order, the keys that start alike are one range of the index, in any locale.
      key: { type: 'TEXT COLLATE "C"', allowNull: false },
      name: { type: DataTypes.TEXT, allowNull: false },
      region: { type: DataTypes.TEXT, allowNull: false },
      region_keys: { type: DataTypes.TEXT, allowNull: false },
      lat: { type: DataTypes.DOUBLE, allowNull: false },
      lon: { type: DataTypes.DOUBLE, allowNull: false },
      weight: { type: DataTypes.DOUBLE, allowNull: false },
    },
    { transaction },
  );
  await tables.addIndex("place_keys", ["key", "weight"], { transaction });
  await tables.createTable(
    "gazetteers",
    { edition: { type: DataTypes.TEXT, primaryKey: true } },
    { transaction },
  );
}
