import { DataTypes, type QueryInterface, type Transaction } from "sequelize";

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {
  await tables.createTable(
    "forecast_runs",
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      kind: { type: DataTypes.TEXT, allowNull: false },
      issued_at: { type: DataTypes.DATE, allowNull: false },
      source: { type: DataTypes.TEXT, allowNull: false },
      layout: { type: DataTypes.JSON, allowNull: false },
    },
    { transaction },
  );
  await tables.createTable(
    "forecast_tiles",
    {
      run_id: {
        type: DataTypes.INTEGER,
        primaryKey: true,
        references: { model: "forecast_runs", key: "id" },
        onDelete: "CASCADE",
      },
      number: { type: DataTypes.INTEGER, primaryKey: true },
      packed: { type: DataTypes.BLOB, allowNull: false },
    },
    { transaction },
  );
  // Tiles arrive compressed, so PostgreSQL need not try again.
  await tables.sequelize.query("ALTER TABLE forecast_tiles ALTER packed SET STORAGE EXTERNAL", {
    transaction,
  });
}
