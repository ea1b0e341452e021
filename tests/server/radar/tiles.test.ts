import { storeFrames } from "@fairlead/server/radar/store";
import { CLEAR, setUpRadar } from "./support";

const NOON = "2030-06-01T12:00:00Z";
const TILES = `/radar/tiles/${Date.parse(NOON)}`;

const GRID = { northLat: 42.2, rows: 150, columns: 320, latStepDeg: 0.01, lonStepDeg: 0.01 };

function setUpMosaic(westLon: number, dbzAt: (row: number, column: number) => number) {
  const radar = setUpRadar(NOON, { keepData: true });
  const dbz = new Float32Array(GRID.rows * GRID.columns).map((_, cell) =>
    dbzAt(Math.floor(cell / GRID.columns), cell % GRID.columns),
  );
  const frame = { timeMs: Date.parse(NOON), source: "Test", grid: { ...GRID, westLon } };
  beforeAll(() => storeFrames([{ ...frame, readDbz: async () => dbz }], radar.database));
  const cell = (row: number, column: number) => ({
    lat: GRID.northLat - row / 100,
    lon: westLon + column / 100,
  });
  return { ...radar, cell };
}

describe("a mosaic with lone echoes along its fifth row", () => {
  const ECHOES = [
    { column: 10, dbz: -31, day: CLEAR, night: CLEAR },
    { column: 30, dbz: 9.5, day: CLEAR, night: CLEAR },
    { column: 50, dbz: 10, day: "#8FD3A8FF", night: "#380000FF" },
    { column: 70, dbz: 30, day: "#2FA36BFF", night: "#580000FF" },
    { column: 90, dbz: 40, day: "#F2C230FF", night: "#800000FF" },
    { column: 110, dbz: 50, day: "#B8321AFF", night: "#B00000FF" },
  ];
  const { get, cell, colorAt, colorsOfTileAt } = setUpMosaic(
    -73.2,
    (row, column) => ECHOES.find((echo) => row === 5 && echo.column === column)?.dbz ?? -99,
  );

  it.each(ECHOES)(
    "paints $dbz dBZ $day by day and $night at night",
    async ({ column, day, night }) => {
      expect(await colorAt(cell(5, column), 8, "day")).toBe(day);
      expect(await colorAt(cell(5, column), 8, "night")).toBe(night);
    },
  );

  it("leaves the cells beside an echo clear", async () => {
    for (const beside of [cell(4, 110), cell(6, 110), cell(5, 109), cell(5, 111)]) {
      expect(await colorAt(beside, 8)).toBe(CLEAR);
    }
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7])("still shows the strongest cell at zoom %i", async (zoom) => {
    expect(await colorAt(cell(5, 110), zoom)).toBe("#B8321AFF");
  });

  it("has a clear tile where it saw no rain", async () => {
    expect(await colorsOfTileAt({ lat: 41.5, lon: -71 }, 8)).toEqual([CLEAR]);
  });

  it("has a tile that does not look dry far outside it", async () => {
    expect(await colorsOfTileAt({ lat: 30, lon: -40 }, 8)).not.toEqual([CLEAR]);
  });

  it.each([
    ["with rain and an edge", cell(5, 110)],
    ["outside it", { lat: -30, lon: 40 }],
  ])("has no green or blue at night in a tile %s", async (_, point) => {
    const colors = await colorsOfTileAt(point, 5, "night");
    expect(colors.length).toBeGreaterThan(1);
    expect(colors.filter((color) => !/^#..0000..$/.test(color))).toEqual([]);
  });

  it("lets a stored tile be cached for an hour", async () => {
    const { headers } = await get(`${TILES}/day/0/0/0.png`).expect(200);
    expect(headers["cache-control"]).toBe("public, max-age=3600, immutable");
    await get(`${TILES}/day/0/0/0.png`).set("If-None-Match", headers.etag).expect(304);
  });

  it("answers for a frame that it lacks with no coverage, cached briefly", async () => {
    const outside = await get(`${TILES}/day/8/0/0.png`);
    const { body, headers } = await get("/radar/tiles/1/day/0/0/0.png").expect(200);
    expect(body).toEqual(outside.body);
    expect(headers["cache-control"]).toBe("public, max-age=30");
  });

  it.each([
    ["1/day/9/0/0", "z must be a whole number from 0 to 8"],
    ["1/day/3/8/0", "x must be below 8 at zoom 3"],
    ["1/day/0/0/1", "y must be below 1 at zoom 0"],
    ["1/day/3/-1/0", "x must be a whole number"],
    ["1/day/3/0/1.5", "y must be a whole number"],
    ["1/day/NaN/0/0", "z must be a whole number"],
    ["1/day/3/%00/0", "x must be a whole number"],
    ["1/dusk/3/0/0", "palette must be day or night"],
    ["99999999999999999999/day/0/0/0", "time must be a whole number"],
  ])("refuses the tile %s: %s", async (path, cause) => {
    const { body } = await get(`/radar/tiles/${path}.png`).expect(400);
    expect(body.error.message).toContain(cause);
  });
});

describe("a mosaic that crosses 180°, with rain along its top and no coverage below", () => {
  const { colorAt, colorsOfTileAt } = setUpMosaic(178.4, (row, column) => {
    if (row < 10) return column === 200 ? 55 : 15;
    return column < 160 ? -999 : NaN;
  });

  it("draws its eastern part at the west edge of the map", async () => {
    expect(await colorAt({ lat: 42.15, lon: -179.6 }, 8)).toBe("#B8321AFF");
    expect(await colorAt({ lat: 42.15, lon: 179.6 }, 8)).toBe("#8FD3A8FF");
  });

  it.each([
    ["−999", 179.5],
    ["a missing value", -179.5],
  ])("draws %s like the sea beyond it", async (_, lon) => {
    const beyond = await colorsOfTileAt({ lat: 0, lon: 0 }, 8);
    expect(await colorsOfTileAt({ lat: 41.5, lon }, 8)).toEqual(beyond);
  });
});
