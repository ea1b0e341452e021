import { listFields } from "@fairlead/server/grib/listFields";
import { readFields } from "@fairlead/server/grib/readFields";
import { readFileSync } from "node:fs";
import { ecCodes, message, setUpGribFiles, wind, type Message } from "./gribFiles";

const { newPath, writeFile, writeGrib } = setUpGribFiles();

const visibilityFile = (keys: Message) => writeGrib([message("0.19.0", [1], keys)]);

async function valuesIn(file: string) {
  const fields = [];
  for await (const { values } of readFields(await listFields(file))) fields.push([...values]);
  return fields;
}

it("describes a field's parameter, times and grid", async () => {
  const [field] = await listFields(writeGrib(wind({ forecastTime: 15, second: 40 })));
  expect(field).toMatchObject({
    parameter: "0.2.2",
    levelType: 103,
    level: 10,
    issuedAtMs: Date.parse("2026-06-01T12:00:40Z"),
    validAtMs: Date.parse("2026-06-02T03:00:00Z"),
    grid: { northLat: 41.5, westLon: -71.25, latStepDeg: 0.25, lonStepDeg: 0.25 },
  });
});

it.each(["grid_simple", "grid_ccsds", "grid_jpeg", "grid_ieee,precision=2"])(
  "unpacks %s",
  async (packing) => {
    const values = [1, 2, 3, 4, 5, 6];
    const file = newPath();
    ecCodes("grib_set", ["-r", "-s", `packingType=${packing}`, visibilityFile({ values }), file]);
    expect(await valuesIn(file)).toEqual([values]);
  },
);

it("keeps the fraction of a field that is the same everywhere", async () => {
  expect(await valuesIn(visibilityFile({ values: 7.5 }))).toEqual([Array(6).fill(7.5)]);
});

it("gives the northern row first when the file starts in the south", async () => {
  const file = visibilityFile({
    jScansPositively: 1,
    latitudeOfFirstGridPointInDegrees: 41.25,
    latitudeOfLastGridPointInDegrees: 41.5,
    values: [1, 2, 3, 4, 5, 6],
  });
  expect(await valuesIn(file)).toEqual([[4, 5, 6, 1, 2, 3]]);
});

it("gives NaN for a cell that a bitmap leaves out", async () => {
  const file = visibilityFile({ bitmapPresent: 1, values: [1, 9999, 3, 4, 5, 6] });
  expect(await valuesIn(file)).toEqual([[1, NaN, 3, 4, 5, 6]]);
});

it("keeps a visibility of 9999 m", async () => {
  const values = [1, 9999, 3, 4, 5, 6];
  expect(await valuesIn(visibilityFile({ values }))).toEqual([values]);
});

it("reads each field of messages that hold two", async () => {
  function messageOfTwo(first: number, second: number) {
    const [head, tail] = [first, second].map((values) => visibilityFile({ values }));
    const productStart = Number(ecCodes("grib_get", ["-p", "offsetSection4", tail]));
    const parts = [readFileSync(head).subarray(0, -4), readFileSync(tail).subarray(productStart)];
    const joined = Buffer.concat(parts);
    joined.writeBigUInt64BE(BigInt(joined.length), 8);
    return joined;
  }
  const file = writeFile(Buffer.concat([messageOfTwo(1, 2), messageOfTwo(3, 4)]));
  expect((await valuesIn(file)).map(([value]) => value)).toEqual([1, 2, 3, 4]);
});

it("refuses rows that run east to west", async () => {
  const file = visibilityFile({ iScansNegatively: 1, values: 1 });
  await expect(listFields(file)).rejects.toThrow(`${file}: its scanning mode is 128`);
});

it("refuses a grid past the limit without unpacking it", async () => {
  const file = newPath();
  ecCodes("grib_set", ["-s", "Ni=60000,Nj=60000", visibilityFile({ values: 1 }), file]);
  await expect(listFields(file)).rejects.toThrow(`${file}: its grid is 60000 × 60000`);
});
