import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** ecCodes keys to set, in order. `values` is one for all six cells, or one for each. */
export type Message = Record<string, string | number | number[]>;

/** NOAA's GFS run of 2026-06-01 12 UTC, on 3 × 2 cells whose first is at Newport. */
const DEFAULTS: Message = {
  centre: 7,
  generatingProcessIdentifier: 96,
  dataDate: 20260601,
  dataTime: 1200,
  Ni: 3,
  Nj: 2,
  latitudeOfFirstGridPointInDegrees: 41.5,
  latitudeOfLastGridPointInDegrees: 41.25,
  longitudeOfFirstGridPointInDegrees: 288.75,
  longitudeOfLastGridPointInDegrees: 289.25,
  iDirectionIncrementInDegrees: 0.25,
  jDirectionIncrementInDegrees: 0.25,
  bitsPerValue: 24,
};

export function message(parameter: string, [levelType, level]: number[], keys: Message): Message {
  const [discipline, parameterCategory, parameterNumber] = parameter.split(".").map(Number);
  const height = level && {
    scaleFactorOfFirstFixedSurface: 0,
    scaledValueOfFirstFixedSurface: level,
  };
  const identity = { discipline, parameterCategory, parameterNumber };
  return { ...identity, typeOfFirstFixedSurface: levelType, ...height, ...keys };
}

/** 18 km/h from 217°, unless `keys` gives other values. */
export function wind(keys: Message = {}): Message[] {
  return [
    message("0.2.2", [103, 10], { values: 3, ...keys }),
    message("0.2.3", [103, 10], { values: 4, ...keys }),
  ];
}

export function ecCodes(tool: string, args: string[], input?: string) {
  return execFileSync(tool, args, { input, encoding: "utf8", stdio: "pipe" }).trim();
}

/** Gives a test file a folder in which to make small files. */
export function setUpGribFiles() {
  let folder: string;
  let count = 0;
  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), "grib-test-"));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  const newPath = () => join(folder, `file-${count++}`);

  function writeFile(content: string | Buffer) {
    const path = newPath();
    writeFileSync(path, content);
    return path;
  }

  function writeGrib(messages: Message[]) {
    const path = newPath();
    const template = join(ecCodes("codes_info", ["-s"]), "GRIB2.tmpl");
    const parts = messages.map((keys) => {
      const part = newPath();
      ecCodes("grib_filter", ["-o", part, "-", template], rulesFor(keys));
      return part;
    });
    ecCodes("grib_copy", [...parts, path]);
    return path;
  }

  return { newPath, writeFile, writeGrib };
}

function rulesFor({ values, ...keys }: Message) {
  const cells = Array.isArray(values) ? values : Array(6).fill(values);
  const settings = Object.entries({ ...DEFAULTS, ...keys }).map(
    ([key, value]) => `set ${key} = ${JSON.stringify(value)};`,
  );
  return `${settings.join("\n")} set values = {${cells.join(",")}}; write;`;
}
