import { MINUTE_MS, toIso } from "@fairlead/core/time/durations";
import { newestFrameAt } from "@fairlead/server/radar/frames";
import { storeFrames } from "@fairlead/server/radar/store";
import { setUpRadar } from "./support";

const NOON_MS = Date.parse("2030-06-01T12:00:00Z");
const { database, get, listFrames, setTime } = setUpRadar(toIso(NOON_MS));

/** Times in these tests are minutes from noon. */
const at = (minute: number) => NOON_MS + minute * MINUTE_MS;
const every = (step: number, first: number, last: number) =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

const addFrames = (minutes: number[]) =>
  database.radarFrames.bulkCreate(
    minutes.map((minute) => ({ time: new Date(at(minute)), source: "Test" })),
  );
const listedMinutes = async () =>
  (await listFrames()).map(({ time }) => (Date.parse(time) - NOON_MS) / MINUTE_MS);

const mosaic = (minute: number, readDbz = async () => Float32Array.of(20, 30, 40, 50)) => ({
  timeMs: at(minute),
  source: "Test",
  grid: { northLat: 41.5, westLon: -71, rows: 2, columns: 2, latStepDeg: 0.01, lonStepDeg: 0.01 },
  readDbz,
});
const failToRead = () => Promise.reject(new Error("unreadable"));

/** That mosaic falls in one tile at each of the zooms from 0 to 8. */
const TILES_PER_FRAME = 9;

describe("/radar/frames", () => {
  it("is empty before any import", async () => {
    expect((await get("/radar/frames")).body).toEqual({ frames: [], tileSize: 256, maxZoom: 8 });
    expect(await newestFrameAt(database)).toBeNull();
  });

  it("lists the last hour, oldest first", async () => {
    await addFrames([-2, -61, -59, -4]);
    expect(await listedMinutes()).toEqual([-59, -4, -2]);
    expect(await newestFrameAt(database)).toBe(at(-2));
  });

  it("lists all twelve frames of a source that sends one every 5 minutes", async () => {
    await addFrames(every(5, -80, 0));
    expect(await listedMinutes()).toEqual(every(5, -55, 0));
  });

  it("thins frames 2 minutes apart evenly, and ends on the newest", async () => {
    await addFrames(every(2, -80, -2));
    expect(await listedMinutes()).toEqual([...every(6, -54, -6), -2]);
  });

  it("asks a phone for no frame but the newest as each arrives, and never lists over 12", async () => {
    await addFrames(every(1, -80, 0));
    let before = await listedMinutes();
    for (const minute of every(1, 1, 13)) {
      await addFrames([minute]);
      setTime(toIso(at(minute)));
      const listed = await listedMinutes();
      expect(listed.filter((frame) => !before.includes(frame))).toEqual([minute]);
      expect(listed.length).toBeLessThanOrEqual(12);
      before = listed;
    }
  });
});

describe("storing frames", () => {
  it("does not even unpack a frame that is stored already", async () => {
    await storeFrames([mosaic(0)], database);
    expect(await storeFrames([mosaic(0, failToRead)], database)).toEqual([]);
    expect(await database.radarTiles.count()).toBe(TILES_PER_FRAME);
  });

  it("stores a frame once when two imports bring it at once", async () => {
    const stored = await Promise.all([0, 1].map(() => storeFrames([mosaic(0)], database)));
    expect(stored.flat()).toEqual([at(0)]);
  });

  it("stores none when one fails", async () => {
    await addFrames([-10]);
    const mosaics = [mosaic(-2), mosaic(0, failToRead)];
    await expect(storeFrames(mosaics, database)).rejects.toThrow("unreadable");
    expect(await listedMinutes()).toEqual([-10]);
    expect(await database.radarTiles.count()).toBe(0);
  });

  it("drops frames over 90 minutes behind the newest, with their tiles", async () => {
    await storeFrames([mosaic(-91), mosaic(-90)], database);
    await storeFrames([mosaic(0)], database);
    expect(await database.radarFrames.count()).toBe(2);
    expect(await database.radarTiles.count()).toBe(2 * TILES_PER_FRAME);
  });
});
