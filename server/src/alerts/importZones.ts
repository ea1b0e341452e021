import type { ImportContext } from "../context";
import { ImportRefusal } from "../imports";
import { parseFeatures, parseFile, type Warn } from "./formats/file";
import { zoneFeatureSchema } from "./formats/zoneGeoJson";
import { storeZones, type Zone } from "./store";

const FILE_LIMIT_MB = 100;

export async function importZones(files: string[], context: ImportContext): Promise<string> {
  const zonesByFile: Zone[][] = [];
  for (const file of files) {
    const warn: Warn = (problem) => context.report(`${file}: ${problem}`);
    const { items } = await parseFile(file, FILE_LIMIT_MB, (text) =>
      parseFeatures(text, "zones", zoneFeatureSchema, warn),
    );
    if (items.length === 0) throw new ImportRefusal(`${file}: it holds no zones.`);
    context.report(`Read ${file}.`);
    zonesByFile.push(items);
  }

  const zones = zonesByFile.flat();
  await storeZones(zones, context.database);
  return `Zones stored: ${new Set(zones.map(({ code }) => code)).size}.`;
}
