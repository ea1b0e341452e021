import type { WeatherAlert } from "@fairlead/core/api/alerts";
import { DAY_MS } from "@fairlead/core/time/durations";
import { literal, Op, type Transaction } from "sequelize";
import type { ImportContext } from "../context";
import type { Database } from "../database";
import { importAlone } from "../imports";
import { recordCheck } from "./checkedAt";
import type { Outline } from "./outlines";
import { cutIntoPatches } from "./patches";

/** An update must be remembered until what it superseded has ended. Floods can take weeks. */
const REMEMBER_MESSAGE_MS = 30 * DAY_MS;

export interface Zone {
  code: string;
  outlines: Outline[];
}

export interface Alert {
  content: WeatherAlert;
  sentMs: number;
  /** When its issuer meant to have sent a fresh message, which may be before the hazard ends. */
  staleMs: number;
  outlines: Outline[];
  zoneCodes: string[];
}

export interface AlertMessage {
  id: string;
  supersedes: string[];
  alerts: Alert[];
}

export interface AlertBatch {
  messages: AlertMessage[];
  /** Whether these are all that is in force, and so replace the last such set. */
  isActiveSet: boolean;
}

/** Replaces the stored zones that have these codes. Zones that share a code become one. */
export function storeZones(zones: Zone[], { sequelize, alertPatches }: Database): Promise<void> {
  return importAlone(sequelize, "zones", async (transaction) => {
    await alertPatches.destroy({ where: { zoneCode: zones.map(({ code }) => code) }, transaction });
    for (const { code, outlines } of zones) {
      const patches = outlines.flatMap(cutIntoPatches);
      await alertPatches.bulkCreate(
        patches.map((patch) => ({ ...patch, zoneCode: code, alertId: null })),
        { transaction, returning: false },
      );
    }
  });
}

/** Which of these codes have a stored zone. */
export async function storedZoneCodes(codes: string[], database: Database): Promise<Set<string>> {
  const patches = await database.alertPatches.findAll({
    attributes: ["zoneCode"],
    where: { zoneCode: codes },
    group: "zoneCode",
  });
  return new Set(patches.flatMap(({ zoneCode }) => zoneCode ?? []));
}

/** Stores messages as one successful check, and returns those of their alerts that are in force. */
export function storeAlerts(
  batches: AlertBatch[],
  { database, clock }: ImportContext,
): Promise<Alert[]> {
  const withRepeats = batches.flatMap(({ messages, isActiveSet }) =>
    messages.map((message) => ({ ...message, inActiveSet: isActiveSet })),
  );
  const messages = [...new Map(withRepeats.map((message) => [message.id, message])).values()];

  return importAlone(database.sequelize, "alerts", async (transaction) => {
    const nowMs = clock();
    if (batches.some(({ isActiveSet }) => isActiveSet)) {
      await database.alertMessages.destroy({ where: { inActiveSet: true }, transaction });
    }
    await replaceMessages(messages, nowMs, database, transaction);
    await prune(nowMs, database, transaction);
    await recordCheck(nowMs, database, transaction);

    const kept = await database.alerts.findAll({ attributes: ["id"], transaction });
    const keptIds = new Set(kept.map(({ id }) => id));
    return messages
      .flatMap(({ alerts }) => alerts)
      .filter(({ content }) => keptIds.has(content.id));
  });
}

async function replaceMessages(
  messages: (AlertMessage & { inActiveSet: boolean })[],
  nowMs: number,
  database: Database,
  transaction: Transaction,
): Promise<void> {
  const messageRows = messages.map(({ alerts, ...message }) => {
    const endsMs = alerts.map(({ content }) => Date.parse(content.expires));
    return { ...message, keepUntil: new Date(Math.max(nowMs + REMEMBER_MESSAGE_MS, ...endsMs)) };
  });
  const alertRows = messages.flatMap(({ id, alerts }) =>
    alerts.map(({ content, sentMs, staleMs, zoneCodes }) => ({
      id: content.id,
      messageId: id,
      sentAt: new Date(sentMs),
      staleAt: new Date(staleMs),
      endsAt: new Date(content.expires),
      zoneCodes,
      content,
    })),
  );
  const patchRows = messages
    .flatMap(({ alerts }) => alerts)
    .flatMap(({ content: { id }, outlines }) =>
      outlines.flatMap(cutIntoPatches).map((patch) => ({ ...patch, zoneCode: null, alertId: id })),
    );

  const ids = messages.map(({ id }) => id);
  await database.alertMessages.destroy({ where: { id: ids }, transaction });
  await database.alertMessages.bulkCreate(messageRows, { transaction, returning: false });
  await database.alerts.bulkCreate(alertRows, { transaction, returning: false });
  await database.alertPatches.bulkCreate(patchRows, { transaction, returning: false });
}

async function prune(nowMs: number, database: Database, transaction: Transaction): Promise<void> {
  const past = { [Op.lte]: new Date(nowMs) };
  const superseded = { [Op.in]: literal("(SELECT unnest(supersedes) FROM alert_messages)") };
  await database.alerts.destroy({ where: { messageId: superseded }, transaction });
  await database.alerts.destroy({ where: { endsAt: past }, transaction });
  await database.alertMessages.destroy({ where: { keepUntil: past }, transaction });
}
