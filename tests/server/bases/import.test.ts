import { basesAnswerSchema } from "@fairlead/core/api/bases";
import { importBases } from "@fairlead/server/bases/import";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { loadSampleBases } from "../../../dev/samples/bases";
import { setUpServer } from "../support/testServer";

const server = setUpServer("2027-01-07T12:00:00Z");
const folder = mkdtempSync(join(tmpdir(), "fairlead-test-"));
afterAll(() => rmSync(folder, { recursive: true }));

const HEADINGS = "name,lat,lon,phone,region";
const ROW = "Dock One,41.5,-71.25,(401) 555-0101,East Bay";
const DOCK_ONE = {
  id: expect.any(String),
  name: "Dock One",
  lat: 41.5,
  lon: -71.25,
  phone: "+14015550101",
  region: "East Bay",
};
const OTHER_ROW = "Anchor Two,41.2,-71.6,401-555-0102,Sound";

function importFile(content) {
  const file = join(folder, "bases.csv");
  writeFileSync(file, content);
  return importBases([file], server.importContext);
}
const importRows = (...rows) => importFile([HEADINGS, ...rows].join("\n"));

async function served() {
  const { body } = await server.get("/bases").expect(200);
  return basesAnswerSchema.parse(body).bases;
}
const servedNames = async () => (await served()).map(({ name }) => name);

describe("/bases", () => {
  it("is empty before any import", async () => {
    expect(await served()).toEqual([]);
  });

  it("lists the bases by name", async () => {
    await importRows(ROW, OTHER_ROW);
    expect(await servedNames()).toEqual(["Anchor Two", "Dock One"]);
  });

  it("shows a new list in place of the old within 30 s", async () => {
    await importRows(ROW);
    await served();
    await importRows(OTHER_ROW);
    server.setTime("2027-01-07T12:00:30Z");
    expect(await servedNames()).toEqual(["Anchor Two"]);
  });

  it("keeps a base's id when others are added", async () => {
    await importRows(ROW);
    const [before] = await served();
    await importRows(OTHER_ROW, ROW);
    server.setTime("2027-01-07T12:00:30Z");
    expect((await served())[1]).toEqual(before);
  });
});

describe("importBases", () => {
  it.each([
    ["a clean file", `${HEADINGS}\n${ROW}\n`],
    ["Excel's mark and line ends", `\ufeff${HEADINGS}\r\n${ROW}\r\n`],
    ["a title and empty rows", `"Bases; 2027"\n\n${HEADINGS}\n,,,,\n${ROW}\n\n`],
    ["headings repeated for a page", `${HEADINGS}\n${ROW}\n${HEADINGS}`],
    ["tabs and an empty first column", `,${HEADINGS}\n,${ROW}`.replaceAll(",", "\t")],
    ["tabs and an empty cell", `Notes,${HEADINGS}\n,${ROW}`.replaceAll(",", "\t")],
    ["decimal commas", "name;lat;lon;phone;region\nDock One;41,5;-71,25;4015550101;East Bay"],
    ["padding", `${HEADINGS}\n Dock\u00a0One , 41.5, −71.25, "+1 401 555 0101", East Bay`],
    ["degrees and minutes", `${HEADINGS}\nDock One,41°30'00"N,71 15.0 W,401.555.0101,East Bay`],
    [
      "other headings, in another order",
      "Region,Phone Number,Owner,Longitude (deg),Latitude,Base Name\nEast Bay,14015550101,Al,-71.25,41.5,Dock One",
    ],
  ])("reads %s", async (_, content) => {
    await importFile(content);
    expect(await served()).toEqual([DOCK_ONE]);
  });

  it.each([
    [",41.5,-71.25,4015550101,Bay", "it has no name"],
    ["Dock,,-71.25,4015550101,Bay", "it has no lat"],
    ["Dock,n/a,-71.25,4015550101,Bay", 'lat "n/a", lon "-71.25" is not a position'],
    ["Dock,-122.4,37.8,4015550101,Bay", "cannot be over 90°"],
    ["Dock,41.5,71.25,4015550101,Bay", "far from North America"],
    ["Dock,41.5,(71.25),4015550101,Bay", "has brackets"],
    ["Dock,41.5,-71.25,555-0101,Bay", 'phone "555-0101" cannot be dialed'],
    ["Dock,41.5,-71.25,4.01555E+09,Bay", "cannot be dialed"],
    ["Dock,41,5,-71,25,4015550101,Bay", "more cells than headings"],
    [`${"a".repeat(101)},41.5,-71.25,4015550101,Bay`, "over 100 characters"],
    [ROW, "repeats the base in row 2"],
  ])("names the row and cause for %s", async (row, cause) => {
    await expect(importRows(ROW, "", row)).rejects.toThrow(new RegExp(`csv: row 4: .*${cause}`));
  });

  it("lists every bad row at once", async () => {
    await expect(importRows("One", ROW, "Two")).rejects.toThrow(/row 2: .*\nrow 4: /);
  });

  it("takes a North American number in the east when the letter says so", async () => {
    await importRows("Dock,35.3 N,139.7 E,4015550101,Japan");
    expect(await served()).toMatchObject([{ lon: 139.7 }]);
  });

  it.each([
    ["no headings", ROW, "no row has the headings"],
    ["no bases", HEADINGS, "headings but no bases"],
    ["a missing column", "name,lat,lon,region", "no column is headed phone"],
    ["two phone columns", `${HEADINGS},tel`, "two columns are headed phone"],
    ["an open quote", `${HEADINGS}\n"${ROW}\n${OTHER_ROW}`, "bases.csv: Quote Not Closed"],
    ["another encoding", Buffer.from(`${HEADINGS}\nCataño`, "latin1"), '"CSV UTF-8"'],
    ["too many bytes", " ".repeat(2 ** 20 + 1), "over 1 MB"],
  ])("refuses a file with %s", async (_, content, cause) => {
    await expect(importFile(content)).rejects.toThrow(cause);
  });

  it("refuses two files, since either would replace the other", async () => {
    await expect(importBases(["a.csv", "b.csv"], server.importContext)).rejects.toThrow("one file");
  });

  it("keeps the old list when a row is bad", async () => {
    await importRows(ROW);
    await expect(importRows(OTHER_ROW, "Total")).rejects.toThrow("row 3");
    expect(await served()).toEqual([DOCK_ONE]);
  });
});

describe("the sample bases", () => {
  it("say that they are samples", async () => {
    await loadSampleBases(server.importContext);
    expect(await servedNames()).toEqual(Array(5).fill(expect.stringContaining("(sample)")));
  });

  it("do not replace an imported list", async () => {
    await importRows(ROW);
    await loadSampleBases(server.importContext);
    expect(await served()).toEqual([DOCK_ONE]);
  });
});
