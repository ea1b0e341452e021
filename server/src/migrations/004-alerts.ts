import { DataTypes, type QueryInterface, type Transaction } from "sequelize";

const { ARRAY, BOOLEAN, DATE, DOUBLE, JSON, SMALLINT, TEXT } = DataTypes;

export async function up(tables: QueryInterface, transaction: Transaction): Promise<void> {
  await tables.createTable(
    "alert_messages",
    {
      id: { type: TEXT, primaryKey: true },
      supersedes: { type: ARRAY(TEXT), allowNull: false },
      in_active_set: { type: BOOLEAN, allowNull: false },
      keep_until: { type: DATE, allowNull: false },
    },
    { transaction },
  );

  await tables.createTable(
    "alerts",
    {
      id: { type: TEXT, primaryKey: true },
      message_id: {
        type: TEXT,
        allowNull: false,
        references: { model: "alert_messages" },
        onDelete: "CASCADE",
      },
      sent_at: { type: DATE, allowNull: false },
      stale_at: { type: DATE, allowNull: false },
      ends_at: { type: DATE, allowNull: false },
      zone_codes: { type: ARRAY(TEXT), allowNull: false },
      content: { type: JSON, allowNull: false },
    },
    { transaction },
  );
  await tables.addIndex("alerts", ["message_id"], { transaction });

  await tables.createTable(
    "alert_patches",
    {
      zone_code: { type: TEXT },
      alert_id: { type: TEXT, references: { model: "alerts" }, onDelete: "CASCADE" },
      west: { type: DOUBLE, allowNull: false },
      south: { type: DOUBLE, allowNull: false },
      east: { type: DOUBLE, allowNull: false },
      north: { type: DOUBLE, allowNull: false },
      rings: { type: JSON, allowNull: false },
    },
    { transaction },
  );
  await tables.addIndex("alert_patches", ["zone_code"], { transaction });
  await tables.addIndex("alert_patches", ["alert_id"], { transaction });
  await tables.sequelize.query(
    `CREATE INDEX alert_patches_box ON alert_patches
     USING gist (box(point(west, south), point(east, north)))`,
    { transaction },
  );

  await tables.createTable(
    "alert_checks",
    {
      id: { type: SMALLINT, primaryKey: true },
      checked_at: { type: DATE, allowNull: false },
    },
    { transaction },
  );
}
