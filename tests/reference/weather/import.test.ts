import { ImportRefusal } from "@fairlead/server/imports";
import { importForecast, importWaves } from "@fairlead/server/weather/import";
import { spawnSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync } from "node:fs";
import { ISSUED } from "../../server/weather/runs";
import { setUpWeatherServer } from "../../server/weather/weatherServer";
import { ecCodes, message, setUpGribFiles, wind } from "./gribFiles";

const NOW = "2026-06-01T18:20:00Z";
const NEXT_ISSUED = "2026-06-01T18:00:00.000Z";
const NEXT = { dataTime: 1800 };

const server = setUpWeatherServer(NOW);
const { newPath, writeFile, writeGrib } = setUpGribFiles();
const importFiles = (...files: string[]) => importForecast(files, server.importContext);

let firstRun: string;
let nextRun: string;

beforeAll(() => {
  firstRun = writeGrib([...wind(), ...wind({ forecastTime: 6 })]);
  nextRun = writeGrib(wind({ ...NEXT, values: 10 }));
});
beforeEach(() => importFiles(firstRun));

async function expectFirstRunInService() {
  expect(await server.weather()).toMatchObject({ issuedAt: ISSUED, current: { windKph: 18 } });
}

function importInOwnProcess(env: Record<string, string>, fatalLine = "") {
  const script = ["--import", "tsx", "tests/reference/weather/importProcess.ts"];
  return spawnSync(process.execPath, [...script, server.url, NOW, nextRun, fatalLine], {
    env: { ...process.env, ...env },
    encoding: "utf8",
  });
}

it("says what it stored", async () => {
  const file = writeGrib([message("10.0.3", [1], { values: 1 })]);
  expect(await importWaves([file], server.importContext)).toBe(
    `Stored the NOAA GFS run of ${ISSUED}: 3 × 2 cells, 1 step to ${ISSUED}. It lacks: wave period.`,
  );
});

it("warns of a run that has already run out", async () => {
  server.setTime("2026-07-01T00:00:00Z");
  await importFiles(nextRun);
  expect(server.reported.at(-1)).toMatch(/T18:00.* do not span the present/);
});

it("takes a run in several files, in any order", async () => {
  const later = writeGrib(wind({ ...NEXT, forecastTime: 2, values: 0 }));
  await importFiles(later, ...wind(NEXT).map((part) => writeGrib([part])));
  expect((await server.hours()).slice(-3).map((hour) => hour.windKph)).toEqual([18, 9, 0]);
});

it("changes nothing for the run in service, and says so", async () => {
  const said = await importFiles(writeGrib(wind({ forecastTime: 6, values: 10 })));
  expect(said).toBe(`Nothing changed: the NOAA GFS run of ${ISSUED} is already in service.`);
  await expectFirstRunInService();
});

it("changes nothing for an older run, and says so", async () => {
  const said = await importFiles(writeGrib(wind({ dataTime: 600, forecastTime: 12, values: 10 })));
  expect(said).toMatch(/^Nothing changed: .*T06:00.* is older than .*T12:00/);
  await expectFirstRunInService();
});

it("replaces a run that was stored while the clock was ahead", async () => {
  await server.store({ issuedAt: "2031-01-01T00:00:00Z" });
  await importFiles(firstRun);
  await expectFirstRunInService();
});

it("stores once a run that is imported twice at the same time", async () => {
  const said = await Promise.all([importFiles(nextRun), importFiles(nextRun)]);
  expect(said.map((line) => line.split(" ")[0]).sort()).toEqual(["Nothing", "Stored"]);
});

const nextWith = (messages: ReturnType<typeof wind>) => writeGrib([...wind(NEXT), ...messages]);

function nextRunFiltered(rules: string) {
  const file = newPath();
  ecCodes("grib_filter", ["-o", file, "-", nextRun], rules);
  return file;
}
const HOURS_0_TO_400 = Array.from({ length: 401 }, (_, hour) => `set step = ${hour}; write;`);

it.each([
  ["a truncated file", () => writeFile(readFileSync(nextRun).subarray(0, -20)), "truncated"],
  ["an HTML page", () => writeFile("<html><h1>404 Not Found</h1></html>"), "not GRIB"],
  ["an HTML page that mentions GRIB", () => writeFile("<p>No GRIB file today</p>"), "not GRIB"],
  ["an empty file", () => writeFile(""), "not GRIB"],
  ["a missing file", newPath, "No such file"],
  [
    "a file cut between two messages",
    () => nextWith(wind({ ...NEXT, forecastTime: 3 }).slice(0, 1)),
    "hour 3 has no 10 m wind (V)",
  ],
  [
    "a run with steps missing",
    () => nextWith(wind({ ...NEXT, forecastTime: 9 })),
    "hour 9 comes 9 hours after the step before it",
  ],
  [
    "a wind with no values",
    () => writeGrib(wind({ ...NEXT, bitmapPresent: 1, values: 9999 })),
    "10 m wind (U) at hour 0 has no values",
  ],
  [
    "a pressure in the wrong unit",
    () => nextWith([message("0.3.1", [101], { ...NEXT, values: 1013 })]),
    "sea-level pressure at hour 0 has the impossible value 1013",
  ],
  ["two runs together", () => nextWith(wind({ forecastTime: 9 })), "one run at a time"],
  ["two runs of the same hours", () => nextWith(wind({ forecastTime: 6 })), "one run at a time"],
  [
    "two grids together",
    () => nextWith(wind({ ...NEXT, forecastTime: 3, Ni: 2, Nj: 3 })),
    "different grid",
  ],
  ["too wide a grid", () => nextRunFiltered("set Ni = 3601; write;"), "The limit is 3600 × 1801"],
  ["too many steps", () => nextRunFiltered(HOURS_0_TO_400.join("")), "The limit is 400"],
  ["a run from the future", () => writeGrib(wind({ dataDate: 20260602 })), "in the future"],
])("refuses %s, and keeps the earlier run", async (_, makeFile, cause) => {
  const file = makeFile();
  const refusal = importFiles(file);
  await expect(refusal).rejects.toBeInstanceOf(ImportRefusal);
  await expect(refusal).rejects.toThrow(`${file}: `);
  await expect(refusal).rejects.toThrow(cause);
  await expectFirstRunInService();
});

it("says what to install when ecCodes is missing, and keeps the earlier run", async () => {
  expect(importInOwnProcess({ PATH: newPath() }).stderr).toContain("Install libeccodes-tools");
  await expectFirstRunInService();
});

describe.each(["Read 1 of 2 fields.", "Wrote 1 of 1 tiles."])("an import killed at %j", (line) => {
  let scratchFolder: string;

  beforeEach(() => {
    scratchFolder = newPath();
    mkdirSync(scratchFolder);
    const env = { TMPDIR: scratchFolder, TSX_DISABLE_CACHE: "1" };
    expect(importInOwnProcess(env, line).signal).toBe("SIGKILL");
  });

  it("leaves the earlier run whole", expectFirstRunInService);

  it("leaves no temporary file", () => {
    expect(readdirSync(scratchFolder)).toEqual([]);
  });

  it("does not stand in the next one's way", async () => {
    await importFiles(nextRun);
    expect((await server.weather()).issuedAt).toBe(NEXT_ISSUED);
    expect(await server.database.forecastTiles.count()).toBe(1);
  });
});
