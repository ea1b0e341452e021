import type { ImportContext } from "../context";
import { alertFeatureSchema } from "./formats/capGeoJson";
import { parseCapXml } from "./formats/capXml";
import { parseFeatures, parseFile, type Warn } from "./formats/file";
import { interpret } from "./interpret";
import { storeAlerts, storedZoneCodes, type AlertBatch } from "./store";

/** All of the United States' alerts on a winter's day come to 1 MB. */
const FILE_LIMIT_MB = 20;

const MOST_ZONES_NAMED = 20;

export async function importAlerts(files: string[], context: ImportContext): Promise<string> {
  const batches: AlertBatch[] = [];
  for (const file of files) {
    const warn: Warn = (problem) => context.report(`${file}: ${problem}`);
    batches.push(await parseFile(file, FILE_LIMIT_MB, (text) => parseBatch(text, warn)));
  }
  const alerts = await storeAlerts(batches, context);

  const codes = [...new Set(alerts.flatMap(({ zoneCodes }) => zoneCodes))];
  const known = await storedZoneCodes(codes, context.database);
  const unknown = codes.filter((code) => !known.has(code));
  if (unknown.length > 0) context.report(describeUnknownZones(unknown));
  const unplaced = alerts.filter(
    ({ outlines, zoneCodes }) =>
      outlines.length === 0 && !zoneCodes.some((code) => known.has(code)),
  );

  return [
    `Messages read: ${batches.flatMap(({ messages }) => messages).length}.`,
    `Alerts in force stored: ${alerts.length}.`,
    `Unplaced: ${unplaced.length}.`,
  ].join(" ");
}

function parseBatch(text: string, warn: Warn): AlertBatch {
  if (text.startsWith("<")) {
    return { messages: [interpret(parseCapXml(text), warn)], isActiveSet: false };
  }
  const { items, isCollection } = parseFeatures(text, "alerts", alertFeatureSchema, warn);
  return { messages: items.map((message) => interpret(message, warn)), isActiveSet: isCollection };
}

function describeUnknownZones(codes: string[]): string {
  const named = codes.toSorted().slice(0, MOST_ZONES_NAMED);
  const more = codes.length > named.length ? ` and ${codes.length - named.length} more` : "";
  return `Alerts cannot show in these zones until they are imported: ${named.join(", ")}${more}.`;
}
