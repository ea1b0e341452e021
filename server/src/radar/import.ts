import { MINUTE_MS, toIso } from "@fairlead/core/time/durations";
import { join } from "node:path";
import type { ImportContext } from "../context";
import { listFields, type GribField } from "../grib/listFields";
import { readFields } from "../grib/readFields";
import { ImportRefusal } from "../imports";
import { makeScratchFolder, removeFolder } from "../scratchFolder";
import { LOOP_MS } from "./frames";
import { writePlainCopy } from "./plainCopy";
import { storeFrames, type Mosaic } from "./store";

/** Observed reflectivity in dBZ. What a forecast model simulates is not radar. */
const REFLECTIVITY_PARAMETERS = [
  "0.15.1", // WMO base
  "0.15.4", // WMO layer maximum
  "0.15.15", // WMO hybrid scan
  "209.3.57", // MRMS at lowest altitude
  "209.8.8", // MRMS seamless hybrid scan
  "209.10.0", // MRMS composite
  "209.11.0", // MRMS base
];

/** The GRIB number of the NOAA office that makes the Multi-Radar Multi-Sensor mosaics. */
const MRMS_CENTER = 161;

/** A frame dated further ahead than this would sit at the end of the loop as the newest. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/** Giant hail echoes at about 80 dBZ. GRIB has no checksum, so damage shows only as nonsense. */
const HIGHEST_POSSIBLE_DBZ = 120;

export async function importRadar(files: string[], context: ImportContext): Promise<string> {
  const timesMs = await storeFrames(mosaicsIn(files, context), context.database);
  if (timesMs.length === 0) return "No radar frames stored: they are stored already, or too old.";

  const newestMs = Math.max(...timesMs);
  const stored = `Radar frames stored: ${timesMs.length}, the newest from ${toIso(newestMs)}.`;
  const isRecent = newestMs > context.clock() - LOOP_MS;
  return isRecent ? stored : `${stored} That is over an hour ago, so the app will not show it.`;
}

/** Runs as `storeFrames` asks for each mosaic, and so under its lock. */
async function* mosaicsIn(files: string[], context: ImportContext): AsyncGenerator<Mosaic> {
  const folder = await makeScratchFolder("radar", context.database);
  try {
    for (const file of files) {
      context.report(`Reading ${file}.`);
      yield await openMosaic(file, join(folder, "mosaic.grib2"), context.clock());
    }
  } finally {
    await removeFolder(folder);
  }
}

async function openMosaic(file: string, copy: string, nowMs: number): Promise<Mosaic> {
  const nameTheOriginal = (error: unknown): never => {
    if (!(error instanceof ImportRefusal)) throw error;
    throw new ImportRefusal(error.message.split(copy).join(file));
  };
  await writePlainCopy(file, copy);
  const field = pickReflectivity(file, await listFields(copy).catch(nameTheOriginal));
  if (field.issuedAtMs > nowMs + CLOCK_SLACK_MS) {
    throw new ImportRefusal(`${file}: it is dated ${toIso(field.issuedAtMs)}, in the future.`);
  }
  return {
    timeMs: field.issuedAtMs,
    source: field.center === MRMS_CENTER ? "NOAA MRMS" : "Radar mosaic",
    grid: field.grid,
    readDbz: () => readDbz(field).catch(nameTheOriginal),
  };
}

function pickReflectivity(file: string, fields: GribField[]): GribField {
  const found = fields.filter(({ parameter }) => REFLECTIVITY_PARAMETERS.includes(parameter));
  if (!found[0]) throw new ImportRefusal(`${file}: it holds no radar reflectivity.`);
  if (found.length > 1) {
    throw new ImportRefusal(`${file}: it holds ${found.length} mosaics. Give each its own file.`);
  }
  return found[0];
}

async function readDbz(field: GribField): Promise<Float32Array> {
  for await (const { values } of readFields([field])) {
    if (!values.some((dbz) => dbz > HIGHEST_POSSIBLE_DBZ)) return values;
  }
  throw new ImportRefusal(
    `${field.file}: it is damaged, with values over ${HIGHEST_POSSIBLE_DBZ} dBZ.`,
  );
}
