import { importAlone } from "@fairlead/server/imports";
import { issuedAtInService } from "@fairlead/server/weather/runs";
import { storeRun } from "@fairlead/server/weather/store";
import { everyThreeHours, ISSUED, offerOf, type TestRun } from "./runs";
import { setUpWeatherServer } from "./weatherServer";

const server = setUpWeatherServer("2026-06-01T18:20:00Z");
const { forecastRuns, forecastTiles, sequelize } = server.database;

const OLD = { hours: everyThreeHours(48), values: { windEastKph: 10, pressureMb: 1015 } };
const NEW = {
  issuedAt: "2026-06-01T18:00:00.000Z",
  hours: [0, 3],
  values: { windEastKph: 40, tempC: 20, pressureMb: 1012 },
};

/** Starts storing a run, and holds it among its fields until `finish` is called. */
async function startStoring(run: TestRun) {
  const offer = offerOf(run);
  let release!: () => void;
  let outcome!: ReturnType<typeof storeRun>;
  await new Promise<void>((onHeld) => {
    async function* fields() {
      await new Promise<void>((resolve) => {
        release = resolve;
        onHeld();
      });
      yield* offer.fields;
    }
    outcome = storeRun({ ...offer, fields: fields() }, server.importContext);
  });
  return {
    finish: () => {
      release();
      return outcome;
    },
  };
}

it("tells when the run in service of each kind was issued", async () => {
  await server.store();
  expect(await issuedAtInService(server.database, "forecast")).toBe(Date.parse(ISSUED));
  expect(await issuedAtInService(server.database, "waves")).toBeNull();
});

describe("a new run", () => {
  beforeEach(() => server.store(OLD));

  it("keeps today's earlier hours from the run before", async () => {
    await server.store(NEW);
    const winds = (await server.hours()).map((hour) => hour.windKph);
    expect(winds).toEqual([10, 10, 10, 10, 20, 30, 40, 40, 40, 40]);
  });

  it("has a pressure trend in its first hour", async () => {
    await server.store(NEW);
    expect((await server.current()).pressureTrend).toBe("falling");
  });

  it("leaves unknown in the earlier hours what the run before lacked", async () => {
    await server.store(NEW);
    expect((await server.hours())[0]).toMatchObject({ pressureMb: 1015, tempC: null });
  });

  it("keeps no more than 24 earlier hours", async () => {
    const { inService } = await server.store({ ...NEW, issuedAt: "2026-06-03T00:00:00Z" });
    expect(inService.layout.timesMs[0]).toBe(Date.parse("2026-06-02T00:00:00Z"));
  });

  it("does not bridge a gap after the run before", async () => {
    const issuedAt = "2026-06-03T21:00:00.000Z";
    server.setTime(issuedAt);
    await server.store({ ...NEW, issuedAt });
    expect((await server.hours())[0].time).toBe(issuedAt);
  });

  it("takes no hours from another source", async () => {
    await server.store({ ...NEW, source: "Another model" });
    expect((await server.hours())[0].time).toBe(NEW.issuedAt);
  });

  it("takes no hours from another grid", async () => {
    const grid = {
      northLat: 45,
      westLon: -75,
      rows: 10,
      columns: 11,
      latStepDeg: 1,
      lonStepDeg: 1,
    };
    await server.store({ ...NEW, grid });
    expect((await server.hours())[0].time).toBe(NEW.issuedAt);
  });

  it("leaves no row of the run before", async () => {
    const tiles = await forecastTiles.count();
    await server.store(NEW);
    expect([await forecastRuns.count(), await forecastTiles.count()]).toEqual([1, tiles]);
  });

  it("that fails with some tiles written leaves the old one whole", async () => {
    const before = await server.weather();
    const report = () => {
      throw new Error("The terminal closed");
    };
    await expect(storeRun(offerOf(NEW), { ...server.importContext, report })).rejects.toThrow();
    expect(await server.weather()).toEqual(before);
    expect(await forecastRuns.count()).toBe(1);
  });

  it("is not seen until it is complete", async () => {
    const before = await server.weather();
    const storing = await startStoring(NEW);
    const during = await server.weather();
    await storing.finish();
    expect(during).toEqual(before);
  });

  it("is read whole by a request that began on the old one", async () => {
    forecastTiles.addHook("beforeFind", "switchRuns", async () => {
      forecastTiles.removeHook("beforeFind", "switchRuns");
      await server.store(NEW);
    });
    const expected = { issuedAt: NEW.issuedAt, current: { windKph: 40 } };
    expect(await server.weather()).toMatchObject(expected);
  });
});

describe("during an import", () => {
  it("a second one waits, and then sees the first one's run", async () => {
    const first = await startStoring(NEW);
    const second = storeRun({ ...offerOf(OLD), replaces: () => false }, server.importContext);
    await first.finish();
    const { isStored, inService } = await second;
    expect([isStored, inService.issuedAt.toISOString()]).toEqual([false, NEW.issuedAt]);
  });

  it("other kinds of import go ahead", async () => {
    const forecast = await startStoring(NEW);
    const waves = await server.store({ kind: "waves", values: { waveHeightM: 1 } });
    const alerts = await importAlone(sequelize, "alerts", async () => "imported");
    await forecast.finish();
    expect([waves.isStored, alerts]).toEqual([true, "imported"]);
  });
});
