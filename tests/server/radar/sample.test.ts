import { keepSampleRadarCurrent } from "../../../dev/samples/radar";
import { setUpRadar } from "./support";

const radar = setUpRadar("2030-06-01T12:02:00Z", { keepData: true });
const NEWPORT = { lat: 41.49, lon: -71.313 };

beforeAll(() => keepSampleRadarCurrent(radar.importContext));

describe("the sample radar", () => {
  it("is an hour of frames that say they are a sample", async () => {
    const sources = (await radar.listFrames()).map(({ source }) => source);
    expect(sources).toEqual(Array(12).fill("Sample data"));
  });

  it("has light and heavy rain around Newport", async () => {
    const colors = await radar.colorsOfTileAt(NEWPORT, 8);
    expect(colors).toEqual(expect.arrayContaining(["#8FD3A8FF", "#F2C230FF"]));
  });

  it("differs in every frame", async () => {
    const tiles = await radar.database.radarTiles.findAll({ where: { z: 8, x: 77, y: 95 } });
    expect(new Set(tiles.map(({ day }) => day.toString("hex"))).size).toBeGreaterThanOrEqual(12);
  });

  it("gains a frame five minutes later", async () => {
    radar.setTime("2030-06-01T12:07:00Z");
    await keepSampleRadarCurrent(radar.importContext);
    expect((await radar.listFrames()).at(-1)?.time).toBe("2030-06-01T12:05:00.000Z");
  });
});
