import type { ProviderBase } from "@fairlead/core/api/bases";
import { CsvError } from "csv-parse/sync";
import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";
import type { ImportContext } from "../context";
import { importAlone, ImportRefusal } from "../imports";
import { toBases } from "./rows";
import { readSheet } from "./sheet";

/** About 15,000 bases. Every phone downloads the whole list. */
const FILE_LIMIT_MB = 1;

/** Replaces the list of bases with those in the provider's spreadsheet. */
export async function importBases(files: string[], { database }: ImportContext): Promise<string> {
  const [file, ...others] = files;
  if (!file || others.length > 0)
    throw new ImportRefusal("Give one file that holds all the bases.");
  const bases = await readBases(file).catch((error: unknown) => {
    if (!(error instanceof ImportRefusal || error instanceof CsvError)) throw error;
    throw new ImportRefusal(`${file}: ${error.message}`);
  });
  const replaced = await importAlone(database.sequelize, "bases", async (transaction) => {
    const count = await database.bases.destroy({ where: {}, transaction });
    await database.bases.bulkCreate(bases, { transaction });
    return count;
  });
  return `Bases stored: ${bases.length}, in place of ${replaced}.`;
}

async function readBases(file: string): Promise<ProviderBase[]> {
  const { size } = await stat(file);
  if (size > FILE_LIMIT_MB * 2 ** 20) throw new ImportRefusal(`it is over ${FILE_LIMIT_MB} MB.`);
  const bytes = await readFile(file);
  if (!isUtf8(bytes)) throw new ImportRefusal('it is not UTF-8 text. Save it as "CSV UTF-8".');
  return toBases(readSheet(new TextDecoder().decode(bytes)));
}
