import { stationsAnswerSchema, tidesAnswerSchema } from "@fairlead/core/api/tides";
import { distanceM } from "@fairlead/core/geo";
import { tideDays } from "@fairlead/core/tides/days";
import { loadStations } from "@fairlead/server/tides/load";
import { timeZoneAt } from "@fairlead/server/tides/timeZoneAt";
import { setUpServer } from "../support/testServer";

const NOW = "2026-10-23T12:00:00.000Z";
const HULL = "/tides?station=noaa/8444351";
const WINNIPESAUKEE = "lat=43.6&lon=-71.33";

const server = setUpServer(NOW, { keepData: true });
const bodyOf = async (path) => (await server.get(path).expect(200)).body;

beforeAll(() => loadStations(server.database));

describe("/tides", () => {
  it("gives a week at the nearest station", async () => {
    const answer = tidesAnswerSchema.parse(await bodyOf("/tides?lat=41.495&lon=-71.326"));
    expect(answer.station).toMatchObject({ id: "noaa/8452660", name: "Newport", datum: "MLLW" });
    expect(answer.distanceKm).toBeCloseTo(1.04, 1);
    expect(answer.days).toHaveLength(7);
  });

  it("gives NOAA's table for a subordinate station asked for by id", async () => {
    const { days } = await bodyOf(HULL);
    expect(days[0]).toMatchObject({ date: "2026-10-23", fetchedAt: NOW });
    expect(days[0].events.slice(0, 2)).toEqual([
      { time: "2026-10-23T07:28:00.000Z", type: "low", heightM: expect.closeTo(0.272, 2) },
      { time: "2026-10-23T13:41:00.000Z", type: "high", heightM: expect.closeTo(2.847, 2) },
    ]);
  });

  it("sends all that the phone needs to work out the same days", async () => {
    const { station, days } = tidesAnswerSchema.parse(await bodyOf(HULL));
    expect(tideDays(station, Date.parse(NOW), 7)).toEqual(days);
  });

  it.each([
    [0, 1],
    [3, 3],
    [30, 7],
  ])("answers days=%d with %d", async (asked, given) => {
    expect((await bodyOf(`${HULL}&days=${asked}`)).days).toHaveLength(given);
  });

  it("has no tide for a lake 70 km from the sea", async () => {
    expect(await bodyOf(`/tides?${WINNIPESAUKEE}`)).toEqual({
      station: null,
      distanceKm: null,
      days: [],
    });
  });

  it("has a tide for a boat 70 km out at sea", async () => {
    expect((await bodyOf("/tides?lat=40.5&lon=-71.4")).distanceKm).toBeGreaterThan(70);
  });

  it("has no tide in mid-ocean", async () => {
    expect((await bodyOf("/tides?lat=40&lon=-50")).station).toBeNull();
  });

  it("finds Funafuti from the other side of 180°", async () => {
    expect((await bodyOf("/tides?lat=-8.5&lon=-179.99")).station.lon).toBeCloseTo(179.2, 1);
  });

  it("answers 404 for an unknown station", async () => {
    const { body } = await server.get("/tides?station=noaa/1").expect(404);
    expect(body.error.code).toBe("not_found");
  });

  it("turns the day at a local midnight that falls inside an hour", async () => {
    const adelaide = "/tides?lat=-34.78&lon=138.48";
    server.setTime("2026-10-23T23:59+10:30");
    await bodyOf(adelaide);
    server.setTime("2026-10-24T00:00+10:30");
    expect((await bodyOf(adelaide)).days[0].date).toBe("2026-10-24");
  });
});

describe("/stations", () => {
  it("lists the nearest 25, nearest first", async () => {
    const { stations } = stationsAnswerSchema.parse(await bodyOf("/stations?lat=39.87&lon=-74.07"));
    const distances = stations.map((station) => distanceM({ lat: 39.87, lon: -74.07 }, station));
    expect(distances).toHaveLength(25);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
  });

  it("reaches 25 km from a lake", async () => {
    expect(await bodyOf(`/stations?${WINNIPESAUKEE}`)).toEqual({ stations: [], reachKm: 25 });
  });

  it("reaches 100 km at sea", async () => {
    expect((await bodyOf("/stations?lat=40.5&lon=-71.4")).reachKm).toBe(100);
  });
});

describe("timeZoneAt", () => {
  it.each([
    ["Eastport, beside Canada", "America/New_York", 44.905, -66.985],
    ["Wrangell, beside Canada", "America/Sitka", 56.47, -132.39],
    ["a boat off New Jersey", "America/New_York", 39.5, -73.5],
    ["Lake of the Ozarks, far from any station", "America/Chicago", 38.15, -92.7],
  ])("puts %s in %s", async (_place, zone, lat, lon) => {
    expect((await timeZoneAt(server.database, { lat, lon }, Date.parse(NOW))).name).toBe(zone);
  });
});

describe("loadStations", () => {
  it("writes nothing when the stations are up to date", async () => {
    expect(await loadStations(server.database)).toBe(0);
  });

  it("replaces an older list", async () => {
    const older = { name: "Old Hull", edition: "older" };
    await server.database.stations.update(older, { where: { name: "Hull" } });
    await loadStations(server.database);
    expect((await bodyOf(HULL)).station.name).toBe("Hull");
  });
});
