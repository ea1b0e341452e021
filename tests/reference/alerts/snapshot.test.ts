import { importAlerts } from "@fairlead/server/alerts/importAlerts";
import { importZones } from "@fairlead/server/alerts/importZones";
import { bbox } from "@turf/bbox";
import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import { readFileSync } from "node:fs";
import { setUpAlerts } from "../../server/alerts/support";
import { describeWithReferenceData, referencePath } from "../support/referenceData";

const MARINE_ZONES = referencePath("zones", "nws-marine-zones.geojson");
const SNAPSHOT = referencePath("alerts", "23-nws-active-2024-12-08.geojson");

const readZones = () => JSON.parse(readFileSync(MARINE_ZONES, "utf8")).features;
const zoneCalled = (code: string) => readZones().find(({ properties }) => properties.ID === code);

describeWithReferenceData("the national snapshot of alerts", () => {
  const { importContext, answerAt, alertsAt, eventsAt } = setUpAlerts("2024-12-08T22:50:00Z", {
    keepData: true,
  });
  let summary: string;

  beforeAll(async () => {
    summary = await importAlerts([SNAPSHOT], importContext);
    await importZones([MARINE_ZONES], importContext);
  });

  it("keeps all 444 but its one test and its one upgraded watch", () => {
    expect(summary).toContain("Messages read: 444. Alerts in force stored: 442.");
  });

  it("has an advisory off Long Island and nothing in Albany", async () => {
    expect(await eventsAt({ lat: 40.755, lon: -72.184 })).toEqual(["Small Craft Advisory"]);
    expect(await eventsAt({ lat: 42.65, lon: -73.75 })).toEqual([]);
  });

  it("gives the town of Fort Bragg the advisory for the water beside it, with its real end", async () => {
    const town = { lat: 39.446, lon: -123.805 };
    expect(pointToPolygonDistance([town.lon, town.lat], zoneCalled("PZZ455"))).toBeGreaterThan(0);
    expect(await alertsAt(town)).toMatchObject([
      { event: "Small Craft Advisory", expires: "2024-12-09T23:00:00.000Z" },
    ]);
  });

  it("drops an Alaskan gale from five days ago for the two sent today", async () => {
    const { LAT, LON } = zoneCalled("PKZ816").properties;
    const alerts = await alertsAt({ lat: LAT, lon: LON });
    expect(alerts.filter(({ event }) => event === "Gale Warning")).toMatchObject([
      { effective: "2024-12-08T22:23:00.000Z" },
      { effective: "2024-12-08T12:26:00.000Z" },
    ]);
  });

  it.each([179.999, 180, -180, -179.999])("covers the Bering Sea at %d°", async (lon) => {
    expect(await answerAt({ lat: 55, lon })).toMatchObject({ covered: true });
  });

  it("covers the points around the Chesapeake that Turf puts within 5 km of a whole zone", async () => {
    const zones = readZones().map((zone) => ({ zone, box: bbox(zone) }));
    const points = Array.from({ length: 300 }, (_, index) => ({
      lat: 37 + Math.floor(index / 15) * 0.13,
      lon: -77.2 + (index % 15) * 0.13,
    }));
    for (const { lat, lon } of points) {
      const distancesKm = zones
        .filter(({ box }) => lon > box[0] - 0.1 && lon < box[2] + 0.1)
        .filter(({ box }) => lat > box[1] - 0.1 && lat < box[3] + 0.1)
        .map(({ zone }) => pointToPolygonDistance([lon, lat], zone));
      const nearestKm = Math.min(...distancesKm);
      // Outlines are kept to about 100 m, so a point that close to the limit may fall either way.
      if (Math.abs(nearestKm - 5) < 0.1) continue;
      const { covered } = await answerAt({ lat, lon });
      expect({ lat, lon, covered }).toEqual({ lat, lon, covered: nearestKm < 5 });
    }
  });
});
