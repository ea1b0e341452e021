import { keepSampleForecastCurrent } from "../../../dev/samples/forecast";
import { everyThreeHours } from "./runs";
import { setUpWeatherServer } from "./weatherServer";

const NOW = "2026-06-02T03:20:00Z";

describe("the sample forecast", () => {
  const server = setUpWeatherServer(NOW, { keepData: true });
  beforeAll(() => keepSampleForecastCurrent(server.importContext));

  it("says that it is a sample, issued 12 hours ago", async () => {
    const expected = { source: "Sample data", issuedAt: "2026-06-01T15:00:00.000Z" };
    expect(await server.weather()).toMatchObject(expected);
  });

  it("has every reading off Newport", async () => {
    expect(Object.values(await server.current())).not.toContain(null);
  });

  it("has days of sun, fog and rain", async () => {
    const conditions = (await server.weather()).days.map((day) => day.condition);
    expect(conditions).toEqual(expect.arrayContaining(["clear", "fog", "rain"]));
  });

  it("has no waves or water temperature in Kansas", async () => {
    const current = await server.current("lat=38&lon=-98");
    expect(current).toMatchObject({ waveHeightM: null, waterTempC: null });
  });

  it.each(["lat=41.5&lon=-71.3", "lat=90&lon=0", "lat=-90&lon=0", "lat=-17&lon=180"])(
    "has seven whole days at %s",
    async (query) => {
      expect(await server.hours(query)).toHaveLength(7 * 24);
    },
  );
});

describe("keeping the sample current", () => {
  const server = setUpWeatherServer(NOW);

  // Real waves keep out the sample's, which are the slow part to load.
  beforeEach(() =>
    server.store({ kind: "waves", hours: everyThreeHours(48), values: { waveHeightM: NaN } }),
  );

  async function weatherAfterKeepingAt(time: string) {
    server.setTime(time);
    await keepSampleForecastCurrent(server.importContext);
    return server.weather();
  }

  it("leaves a recent sample alone", async () => {
    const { issuedAt } = await weatherAfterKeepingAt(NOW);
    expect(await weatherAfterKeepingAt("2026-06-02T07:20:00Z")).toMatchObject({ issuedAt });
  });

  it("renews a sample before it is 18 hours old", async () => {
    await weatherAfterKeepingAt(NOW);
    const { issuedAt } = await weatherAfterKeepingAt("2026-06-02T08:20:00Z");
    expect(issuedAt).toBe("2026-06-01T20:00:00.000Z");
  });

  it("leaves a real run that covers now", async () => {
    await server.store({ hours: everyThreeHours(15) });
    expect((await weatherAfterKeepingAt(NOW)).source).toBe("Test model");
  });

  it("replaces a real run that has run out", async () => {
    await server.store({ hours: everyThreeHours(12) });
    expect((await weatherAfterKeepingAt(NOW)).source).toBe("Sample data");
  });
});
