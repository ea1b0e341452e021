import type { FileHandle } from "node:fs/promises";
import type { Transaction } from "sequelize";
import type { ImportContext } from "../context";
import { withScratchFile } from "../grib/scratchFile";
import { importAlone } from "../imports";
import { cutTile, readBands, writeFields, type RunFields } from "./bands";
import { carryInto, planCarryOver, type CarryOver } from "./carryOver";
import type { NewRun, Run } from "./model";
import { isMilestone } from "./progress";
import { runInService } from "./runs";
import { findTiles, packTile, TILE_SIDE, tilesAcross, unpackTile } from "./tiles";

/** A statement is held in memory several times over, so it is kept to about a megabyte. */
const TILES_PER_INSERT = 60;

interface RunOffer {
  run: NewRun;
  /** Read only if the run is to be stored. A variable and time without a field has no values. */
  fields: RunFields;
  /** Asked while no other import of this kind can run. */
  replaces: (inService: Run) => boolean;
}

interface StoreOutcome {
  isStored: boolean;
  inService: Run;
}

/**
 * Puts a run in service. It is one transaction: readers see the old run until they see all of the
 * new one, and a failure at any point leaves the old one as it was.
 */
export function storeRun(
  { run, fields, replaces }: RunOffer,
  context: ImportContext,
): Promise<StoreOutcome> {
  const { sequelize, forecastRuns } = context.database;
  return importAlone(sequelize, run.kind, async (transaction) => {
    const old = await runInService(context.database, run.kind, transaction);
    if (old && !replaces(old)) return { isStored: false, inService: old };

    // This run then takes the space of replaced and abandoned ones, however late autovacuum is.
    // VACUUM cannot be part of a transaction, and truncating would lock readers out.
    await sequelize.query("VACUUM (TRUNCATE false) forecast_tiles");

    const carryOver = old && planCarryOver(old, run);
    const timesMs = [...(carryOver?.timesMs ?? []), ...run.layout.timesMs];
    const layout = { ...run.layout, timesMs };
    const created = await forecastRuns.create({ ...run, layout }, { transaction });
    await withScratchFile(async (file) => {
      const slots = await writeFields(file, layout, fields);
      await insertTiles({ run: created, file, slots, carryOver, transaction }, context);
    });
    if (old) await forecastRuns.destroy({ where: { id: old.id }, transaction });
    return { isStored: true, inService: created };
  });
}

interface TileSource {
  run: Run;
  file: FileHandle;
  slots: number[];
  carryOver: CarryOver | null;
  transaction: Transaction;
}

async function insertTiles(
  { run, file, slots, carryOver, transaction }: TileSource,
  { database, report }: ImportContext,
): Promise<void> {
  const { id: runId, layout } = run;
  const perBand = tilesAcross(layout.grid);
  const bands = Math.ceil(layout.grid.rows / TILE_SIDE);
  let done = 0;
  for (const band of readBands(file, layout, slots)) {
    for (let first = 0; first < perBand; first += TILES_PER_INSERT) {
      const numbers = band.tileNumbers.slice(first, first + TILES_PER_INSERT);
      const oldTiles =
        carryOver && (await findTiles(database, carryOver.from.id, numbers, transaction));
      const rows = numbers.map((number) => {
        const values = cutTile(band, layout, number);
        const oldTile = oldTiles?.get(number);
        if (carryOver && oldTile) carryInto(values, layout, unpackTile(oldTile), carryOver);
        return { runId, number, packed: packTile(values) };
      });
      await database.forecastTiles.bulkCreate(rows, { returning: false, transaction });
    }
    done += 1;
    if (isMilestone(done, bands)) report(`Wrote ${done * perBand} of ${bands * perBand} tiles.`);
  }
}
