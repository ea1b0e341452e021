import { saveLocation, savedLocations } from "@/locations/savedLocations";
import { upgradeSchema } from "@/storage/migrations";
import { HERE, readAnswer, writeAnswer } from "@/storage/savedAnswers";
import { changeSettings, loadSettings, settings } from "@/storage/settings";
import { openStorage, runSql } from "@/storage/sql";
import { memorySql } from "../support/memorySql";
import { NEWPORT_WEATHER, tideLocations, tidesAt } from "../support/places";

let sql: ReturnType<typeof memorySql>;

beforeEach(() => {
  sql = memorySql();
  openStorage(async () => sql);
});

describe("migrations", () => {
  it("keep what is stored when they run again", async () => {
    await saveLocation(NEWPORT_WEATHER, 7, 0);
    await upgradeSchema(sql);
    expect(await sql.getAllAsync("SELECT name FROM savedLocations", [])).toEqual([
      { name: "Newport" },
    ]);
  });

  it("leave nothing half made when one fails", async () => {
    const blocked = memorySql();
    await blocked.execAsync("CREATE TABLE pins (id)");
    await expect(upgradeSchema(blocked)).rejects.toThrow("pins");
    expect(await blocked.getAllAsync("SELECT name FROM sqlite_master", [])).toEqual([
      { name: "pins" },
    ]);
  });
});

describe("saved answers", () => {
  async function lookAtManyPlaces() {
    for (let spot = 0; spot < 100; spot++)
      await writeAnswer({ route: "/stations", locationId: `spot ${spot}` }, spot);
  }

  it("are bounded", async () => {
    await lookAtManyPlaces();
    expect(await sql.getAllAsync("SELECT * FROM answers", [])).toHaveLength(30);
  });

  it("keep the latest", async () => {
    await lookAtManyPlaces();
    expect(await readAnswer({ route: "/stations", locationId: "spot 99" })).toBe(99);
  });

  it.each([NEWPORT_WEATHER.id, HERE])("never drop the data of %s", async (locationId) => {
    await saveLocation(NEWPORT_WEATHER, 7, 0);
    await writeAnswer({ route: "/weather", locationId }, "kept");
    await lookAtManyPlaces();
    expect(await readAnswer({ route: "/weather", locationId })).toBe("kept");
  });
});

describe("saved locations", () => {
  it("hold the limit against saves that come at once", async () => {
    await Promise.all(tideLocations(10).map((location) => saveLocation(location, 8, 0)));
    expect(savedLocations.state.rows).toHaveLength(8);
  });

  it("count tide and weather locations apart", async () => {
    for (const location of tideLocations(8)) await saveLocation(location, 8, 0);
    expect(await saveLocation(NEWPORT_WEATHER, 7, 0)).toBe("saved");
  });

  it("hold a station once", async () => {
    await saveLocation(tidesAt("Newport"), 8, 0);
    await saveLocation(tidesAt("Newport"), 8, 0);
    expect(savedLocations.state.rows).toHaveLength(1);
  });

  it("stay in the order saved", async () => {
    const names = ["Sakonnet", "Bristol", "Newport"];
    for (const name of names) await saveLocation(tidesAt(name), 8, 0);
    expect(savedLocations.state.rows.map(({ name }) => name)).toEqual(names);
  });

  it("keep a name that looks like SQL as text", async () => {
    const name = "O'Brien\"); DROP TABLE pins; --";
    await saveLocation({ ...NEWPORT_WEATHER, name }, 7, 0);
    expect(savedLocations.state.rows).toMatchObject([{ name }]);
  });
});

describe("settings", () => {
  it("fall back one at a time when a stored value is unknown", async () => {
    await runSql(
      `INSERT INTO settings VALUES ('speedUnit', '"furlongs"'), ('heightUnit', '"m"')`,
      [],
    );
    await loadSettings();
    expect(settings).toMatchObject({ speedUnit: "kn", heightUnit: "m" });
  });

  it("keep a change made while they were still loading", async () => {
    await runSql(`INSERT INTO settings VALUES ('theme', '"day"')`, []);
    const loading = loadSettings();
    changeSettings({ theme: "night" });
    await loading;
    expect(settings.theme).toBe("night");
  });
});
