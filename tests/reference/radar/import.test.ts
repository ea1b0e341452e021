import { ImportRefusal } from "@fairlead/server/imports";
import { importRadar } from "@fairlead/server/radar/import";
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, truncateSync } from "node:fs";
import { tmpdir } from "node:os";
import { gzipSync } from "node:zlib";
import { CLEAR, setUpRadar } from "../../server/radar/support";
import { message, setUpGribFiles, wind, type Message } from "../weather/gribFiles";

const NOW = "2026-06-01T12:10:00Z";

const { url, importContext, listFrames, colorAt } = setUpRadar(NOW);
const { writeFile, writeGrib } = setUpGribFiles();

const reflectivity = (keys: Message = {}) => message("0.15.1", [1], { values: 35, ...keys });
const mosaic = (keys: Message = {}) => writeGrib([reflectivity(keys)]);
const zipped = (file: string) => gzipSync(readFileSync(file));
const importFiles = (...files: string[]) => importRadar(files, importContext);
const listedTimes = async () => (await listFrames()).map(({ time }) => time.slice(11, 19));

function tooLarge() {
  const file = writeFile("");
  truncateSync(file, 129 * 1024 * 1024);
  return file;
}

describe("importing radar", () => {
  it("takes a frame from each file, zipped or not, timed to the second", async () => {
    await importFiles(writeFile(zipped(mosaic({ dataTime: 1202, second: 39 }))), mosaic());
    expect(await listedTimes()).toEqual(["12:00:00", "12:02:39"]);
  });

  it("credits no agency that it does not recognize", async () => {
    await importFiles(mosaic());
    expect(await listFrames()).toMatchObject([{ source: "Radar mosaic" }]);
  });

  it("draws a cell where the file puts it", async () => {
    await importFiles(mosaic({ values: [-99, -99, 55, -99, -99, -99] }));
    expect(await colorAt({ lat: 41.5, lon: -70.75 }, 8)).toBe("#B8321AFF");
    expect(await colorAt({ lat: 41.25, lon: -70.75 }, 8)).toBe(CLEAR);
  });

  it("changes nothing for a time that is stored already", async () => {
    await importFiles(mosaic({ values: 35 }));
    expect(await importFiles(mosaic({ values: 55 }))).toContain("stored already");
    expect(await colorAt({ lat: 41.5, lon: -71 }, 8)).toBe("#2FA36BFF");
  });

  it("says when a frame is too old for the app to show", async () => {
    expect(await importFiles(mosaic({ dataTime: 900 }))).toContain("over an hour ago");
  });

  it.each([
    ["not GRIB", () => writeFile("<html><body>Not found</body></html>")],
    ["truncated", () => writeFile(readFileSync(mosaic()).subarray(0, -20))],
    ["cannot be read or unzipped", () => writeFile(zipped(mosaic()).subarray(0, -20))],
    ["over the limit of 128 MB", tooLarge],
    ["no radar reflectivity", () => writeGrib(wind())],
    ["holds 2 mosaics", () => writeGrib([reflectivity(), reflectivity({ dataTime: 1202 })])],
    ["in the future", () => mosaic({ dataTime: 1300 })],
    ["damaged", () => mosaic({ values: 5000 })],
  ])("stores nothing, names the bad file and says: %s", async (cause, makeFile) => {
    const file = makeFile();
    const refusal = await importFiles(mosaic({ dataTime: 1158 }), file).catch((error) => error);
    expect(refusal).toBeInstanceOf(ImportRefusal);
    expect(refusal.message).toMatch(new RegExp(`^${file}: .*${cause}`));
    expect(await listFrames()).toEqual([]);
  });
});

describe("a radar import that is killed after its first file", () => {
  const scratchFolders = () =>
    readdirSync(tmpdir()).filter((name) => name.startsWith("fairlead-radar-"));

  it("leaves the old frames whole, and the next import clears its folder", async () => {
    await importFiles(mosaic());
    const files = [mosaic({ dataTime: 1202 }), mosaic({ dataTime: 1204 })];
    const script = ["--import", "tsx", "tests/reference/radar/importProcess.ts"];
    const killed = spawnSync(process.execPath, [...script, url, NOW, ...files]);
    const itsFolders = () => scratchFolders().filter((name) => name.includes(`-${killed.pid}-`));
    expect(killed.signal).toBe("SIGKILL");
    expect(itsFolders()).toHaveLength(1);

    await importFiles(mosaic({ dataTime: 1206 }));
    expect(await listedTimes()).toEqual(["12:00:00", "12:06:00"]);
    expect(itsFolders()).toEqual([]);
  });
});
