import { program } from "commander";
import { access, constants, stat } from "node:fs/promises";
import { importAlerts } from "../alerts/importAlerts";
import { importZones } from "../alerts/importZones";
import { importBases } from "../bases/import";
import { ImportRefusal } from "../imports";
import { importRadar } from "../radar/import";
import { importForecast, importWaves } from "../weather/import";
import { runImport } from "./runImport";

const IMPORTS = [
  { kind: "forecast", run: importForecast, takes: "one atmosphere run, as GRIB2" },
  { kind: "waves", run: importWaves, takes: "one wave run, as GRIB2" },
  { kind: "radar", run: importRadar, takes: "reflectivity mosaics, as GRIB2 or .gz" },
  { kind: "zones", run: importZones, takes: "alert zones, as GeoJSON" },
  { kind: "alerts", run: importAlerts, takes: "alerts, as CAP XML or GeoJSON" },
  { kind: "bases", run: importBases, takes: "one CSV file of name, lat, lon, phone and region" },
];

async function requireFile(file: string): Promise<void> {
  await access(file, constants.R_OK).catch(({ code }: NodeJS.ErrnoException) => {
    const cause = code === "ENOENT" ? "there is no such file" : `it cannot be read (${code})`;
    throw new ImportRefusal(`${file}: ${cause}.`);
  });
  const found = await stat(file);
  if (found.isDirectory())
    throw new ImportRefusal(`${file}: it is a folder. Name the files in it.`);
  if (!found.isFile()) throw new ImportRefusal(`${file}: it is not a file. Save it as one first.`);
}

program
  .name("npm run import --")
  .description("Stores files for the server. An import is all or nothing, and safe to repeat.")
  .showHelpAfterError();

for (const { kind, run, takes } of IMPORTS) {
  program
    .command(`${kind} <files...>`)
    .description(takes)
    .action((files: string[]) =>
      runImport(async (context) => {
        for (const file of files) await requireFile(file);
        return run(files, context);
      }),
    );
}

await program.parseAsync();
