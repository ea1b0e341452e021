import type { WeatherAlert } from "@fairlead/core/api/alerts";
import { DataTypes, type Model, type ModelStatic, type Sequelize } from "sequelize";
import type { Patch } from "./patches";

const { ARRAY, BOOLEAN, DATE, DOUBLE, JSON, SMALLINT, TEXT } = DataTypes;

/** A message outlives its alerts, so that what it superseded cannot come back. */
interface MessageRow {
  id: string;
  supersedes: string[];
  inActiveSet: boolean;
  keepUntil: Date;
}

interface AlertRow {
  id: string;
  messageId: string;
  sentAt: Date;
  staleAt: Date;
  endsAt: Date;
  zoneCodes: string[];
  content: WeatherAlert;
}

/** Belongs either to a zone or to an alert that has an outline of its own. */
interface PatchRow extends Patch {
  zoneCode: string | null;
  alertId: string | null;
}

interface CheckRow {
  id: number;
  checkedAt: Date;
}

type Table<Row extends object> = ModelStatic<Model<Row> & Row>;

export interface AlertModels {
  alertMessages: Table<MessageRow>;
  alerts: Table<AlertRow>;
  alertPatches: Table<PatchRow>;
  alertChecks: Table<CheckRow>;
}

export function defineAlertModels(sequelize: Sequelize): AlertModels {
  const alertPatches: Table<PatchRow> = sequelize.define("alertPatch", {
    zoneCode: TEXT,
    alertId: TEXT,
    west: DOUBLE,
    south: DOUBLE,
    east: DOUBLE,
    north: DOUBLE,
    rings: JSON,
  });
  alertPatches.removeAttribute("id");

  return {
    alertMessages: sequelize.define("alertMessage", {
      id: { type: TEXT, primaryKey: true },
      supersedes: ARRAY(TEXT),
      inActiveSet: BOOLEAN,
      keepUntil: DATE,
    }),
    alerts: sequelize.define("alert", {
      id: { type: TEXT, primaryKey: true },
      messageId: TEXT,
      sentAt: DATE,
      staleAt: DATE,
      endsAt: DATE,
      zoneCodes: ARRAY(TEXT),
      content: JSON,
    }),
    alertPatches,
    alertChecks: sequelize.define("alertCheck", {
      id: { type: SMALLINT, primaryKey: true },
      checkedAt: DATE,
    }),
  };
}
