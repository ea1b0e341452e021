import { setUpWeatherServer } from "./weatherServer";

const server = setUpWeatherServer("2026-06-01T15:20:00Z");

// Rows are 27.8 km apart. The coast runs between those at 41.5° N and 41.25° N.
const byCoast =
  (land: number, water: number) =>
  ({ lat }: { lat: number }) =>
    lat >= 41.5 ? land : water;
const COAST = { landFraction: byCoast(1, 0), windEastKph: byCoast(8, 30), surfaceTempC: 15 };
const HARBOR = "lat=41.5&lon=-71.25";
const INLAND = "lat=41.55&lon=-71.25";
const AT_SEA = "lat=41&lon=-71.25";

describe("the wind", () => {
  it("is the nearest cell's, with no blending", async () => {
    const windEastKph = ({ lat, lon }) => (lat === 40.25 && lon === -70 ? 40 : 5);
    await server.store({ values: { windEastKph } });
    expect((await server.current("lat=40.37&lon=-70.12")).windKph).toBe(40);
    expect((await server.current("lat=40.38&lon=-70.12")).windKph).toBe(5);
    expect((await server.current("lat=40.37&lon=-70.13")).windKph).toBe(5);
  });

  it("in a land cell is that of water within 30 km", async () => {
    await server.store({ values: COAST });
    expect((await server.current(HARBOR)).windKph).toBe(30);
  });

  it("further inland is the land's own", async () => {
    await server.store({ values: COAST });
    expect((await server.current(INLAND)).windKph).toBe(8);
  });
});

it.each([
  ["of the water beside a harbor", HARBOR, { ...COAST, surfaceTempC: byCoast(31, 15) }, 15],
  ["of open sea water below zero", AT_SEA, { ...COAST, surfaceTempC: -1, iceFraction: 0 }, -1],
  ["as unknown inland", INLAND, COAST, null],
  ["as unknown without a land mask", AT_SEA, { surfaceTempC: 15 }, null],
  ["as unknown under ice", AT_SEA, { ...COAST, surfaceTempC: 0.5, iceFraction: 0.2 }, null],
  ["as unknown below zero without an ice field", AT_SEA, { ...COAST, surfaceTempC: -9 }, null],
])("gives the water temperature %s", async (_, place, values, expected) => {
  await server.store({ values });
  expect((await server.current(place)).waterTempC).toBe(expected);
});

describe("waves", () => {
  beforeEach(async () => {
    await server.store();
    await server.store({ kind: "waves", values: { waveHeightM: byCoast(NaN, 1.5) } });
  });

  it("come from the nearest cell that has them, with its distance", async () => {
    const answer = await server.weather(HARBOR);
    expect(answer).toMatchObject({ wavesDistanceKm: 27.8, current: { waveHeightM: 1.5 } });
  });

  it("are unknown more than 30 km from any", async () => {
    const answer = await server.weather(INLAND);
    expect(answer).toMatchObject({ wavesDistanceKm: null, current: { waveHeightM: null } });
  });
});

describe.each([0, -180])("a global grid that starts at %i°", (westLon) => {
  const grid = { northLat: 90, westLon, rows: 7, columns: 12, latStepDeg: 30, lonStepDeg: 30 };
  const eastOfGreenwich = ({ lon }) => (lon + 360) % 360;

  it.each([
    { query: "lat=90&lon=0", lat: 90, east: 0 },
    { query: "lat=-90&lon=180", lat: -90, east: 180 },
    { query: "lat=0&lon=180", lat: 0, east: 180 },
    { query: "lat=0&lon=-180", lat: 0, east: 180 },
    { query: "lat=30&lon=179.9", lat: 30, east: 180 },
    { query: "lat=-30&lon=-0.1", lat: -30, east: 0 },
  ])("answers at $query", async ({ query, lat, east }) => {
    await server.store({ grid, values: { tempC: (at) => at.lat, windEastKph: eastOfGreenwich } });
    const waveHeightM = (at) => eastOfGreenwich(at) / 100;
    await server.store({ grid, kind: "waves", values: { waveHeightM } });
    const expected = { tempC: lat, windKph: east, waveHeightM: east / 100 };
    expect(await server.current(query)).toMatchObject(expected);
  });
});
