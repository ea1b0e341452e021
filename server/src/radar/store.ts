import { HOUR_MS } from "@fairlead/core/time/durations";
import pMap from "p-map";
import { Op, type Transaction } from "sequelize";
import type { Database } from "../database";
import type { Grid } from "../grib/grid";
import { importAlone } from "../imports";
import type { Frame } from "./frames";
import { DRY } from "./levels";
import { paintPlainTile, paintTile } from "./paint";
import { coveredTiles } from "./tiles";

/** Frames outlast the hour that is listed, for a phone that is still playing an earlier list. */
const KEEP_BEHIND_NEWEST_MS = 1.5 * HOUR_MS;

/** Node's thread pool, where PNGs are compressed, has four threads. */
const TILES_AT_ONCE = 4;

export interface Mosaic extends Frame {
  grid: Grid;
  /** Unpacks the reflectivity, row by row from the north. A stored frame is never unpacked. */
  readDbz: () => Promise<Float32Array>;
}

/** Stores the frames that are new, all or none, drops old ones, and returns the new ones' times. */
export function storeFrames(
  mosaics: Iterable<Mosaic> | AsyncIterable<Mosaic>,
  database: Database,
): Promise<number[]> {
  const { sequelize, radarFrames } = database;
  return importAlone(sequelize, "radar", async (transaction) => {
    const rows = await radarFrames.findAll({ transaction });
    const earlierTimesMs = rows.map(({ time }) => time.getTime());
    const newTimesMs: number[] = [];
    for await (const mosaic of mosaics) {
      if ([...earlierTimesMs, ...newTimesMs].includes(mosaic.timeMs)) continue;
      await storeFrame(mosaic, database, transaction);
      newTimesMs.push(mosaic.timeMs);
    }
    if (newTimesMs.length === 0) return [];

    const keepFromMs = Math.max(...earlierTimesMs, ...newTimesMs) - KEEP_BEHIND_NEWEST_MS;
    await radarFrames.destroy({ where: { time: { [Op.lt]: new Date(keepFromMs) } }, transaction });
    return newTimesMs.filter((timeMs) => timeMs >= keepFromMs);
  });
}

async function storeFrame(
  { timeMs, source, grid, readDbz }: Mosaic,
  { radarFrames, radarTiles }: Database,
  transaction: Transaction,
): Promise<void> {
  const time = new Date(timeMs);
  const dryPictures = await paintPlainTile(DRY);
  const tiles = await pMap(
    coveredTiles(grid, await readDbz()),
    async ({ address, levels }) => {
      const isDry = levels.every((level) => level === DRY);
      return { time, ...address, ...(isDry ? dryPictures : await paintTile(levels)) };
    },
    { concurrency: TILES_AT_ONCE },
  );
  await radarFrames.create({ time, source }, { transaction });
  await radarTiles.bulkCreate(tiles, { transaction, returning: false });
}
