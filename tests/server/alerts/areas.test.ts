import {
  cap,
  capWith,
  collection,
  inZones,
  named,
  rectangle,
  setUpAlerts,
  THE_BAY,
  zone,
} from "./support";

const { importAlerts, importZones, answerAt, eventsAt, reported } = setUpAlerts();

const GALE = ["Gale Warning"];
const KM_PER_DEG_LAT = 111.2;
const galeInZone = (code = "ANZ001") => capWith({ area: inZones(code) });
const northOfTheBay = (km: number) => ({ lat: 42 + km / KM_PER_DEG_LAT, lon: -70.5 });

describe("an alert's own shape", () => {
  it("is read latitude first", async () => {
    await importAlerts(capWith({ area: { polygon: "10,50 10,51 11,51 11,50 10,50" } }));
    expect(await eventsAt({ lat: 10.5, lon: 50.5 })).toEqual(GALE);
    expect(await eventsAt({ lat: 50.5, lon: 10.5 })).toEqual([]);
  });

  it("may be a circle, with its radius in kilometers", async () => {
    await importAlerts(capWith({ area: { circle: "42,-70.5 20" } }));
    expect(await eventsAt(northOfTheBay(24))).toEqual(GALE);
    expect(await eventsAt(northOfTheBay(26))).toEqual([]);
  });

  it("may be a single spot", async () => {
    await importAlerts(capWith({ area: { circle: "42,-70.5 0" } }));
    expect(await eventsAt(northOfTheBay(4))).toEqual(GALE);
  });

  it("is closed if its issuer left it open", async () => {
    await importAlerts(capWith({ area: { polygon: "41,-71 41,-70 42,-70 42,-71" } }));
    expect(await eventsAt()).toEqual(GALE);
  });

  it("may repeat a corner", async () => {
    const polygon = "41,-71 41,-70 42,-70.5 42,-70.5 41,-71";
    await importAlerts(capWith({ area: { polygon } }));
    expect(await eventsAt(northOfTheBay(3))).toEqual(GALE);
  });

  it("crosses 180° the short way", async () => {
    await importAlerts(capWith({ area: { polygon: "-17,179 -17,-179 -16,-179 -16,179 -17,179" } }));
    expect(await eventsAt({ lat: -16.5, lon: 179.5 })).toEqual(GALE);
    expect(await eventsAt({ lat: -16.5, lon: -179.5 })).toEqual(GALE);
    expect(await eventsAt({ lat: -16.5, lon: 0 })).toEqual([]);
  });

  it("may reach the pole", async () => {
    await importAlerts(capWith({ area: { polygon: "89,-10 89,10 90,10 90,-10 89,-10" } }));
    expect(await eventsAt({ lat: 90, lon: 0 })).toEqual(GALE);
    expect(await eventsAt({ lat: -90, lon: 180 })).toEqual([]);
  });

  it("counts instead of its zones", async () => {
    const polygon = "41,-71 41,-70.9 41.1,-70.9 41,-71";
    await importZones(collection(zone("ANZ001")));
    await importAlerts(capWith({ area: { polygon, ...inZones("ANZ001") } }));
    expect(await eventsAt({ lat: 41.02, lon: -70.92 })).toEqual(GALE);
    expect(await eventsAt()).toEqual([]);
  });

  it.each([
    ["41,-71 42,-70 41,-71", "fewer than three corners"],
    ["141,-71 41,-70 42,-70 141,-71", "latitude is out of range"],
    ["41,-71 41, 42,-70 41,-71", "not written as lat,lon"],
  ])("gives way to its zones, with a warning, when it is %s", async (polygon, cause) => {
    await importZones(collection(zone("ANZ001")));
    await importAlerts(capWith({ area: { polygon, ...inZones("ANZ001") } }));
    expect(await eventsAt()).toEqual(GALE);
    expect(reported).toContainEqual(expect.stringContaining(cause));
  });

  it("shows where no zone covers the point", async () => {
    await importAlerts(cap());
    expect(await answerAt()).toMatchObject({ covered: false, alerts: [{ event: "Gale Warning" }] });
  });
});

describe("an alert's zone", () => {
  async function importGaleIn(geometry: object) {
    await importZones(collection(zone("ANZ001", geometry)));
    await importAlerts(galeInZone());
  }

  it("reaches a harbor 4.9 km away", async () => {
    await importGaleIn(THE_BAY);
    expect(await answerAt(northOfTheBay(4.9))).toMatchObject({ covered: true, alerts: [{}] });
  });

  it("does not reach a town 5.1 km away", async () => {
    await importGaleIn(THE_BAY);
    expect(await answerAt(northOfTheBay(5.1))).toMatchObject({ covered: false, alerts: [] });
  });

  it("reaches 5 km east at 60° N, where that is 0.09°", async () => {
    await importGaleIn(rectangle(9, 59, 10, 61));
    expect(await eventsAt({ lat: 60, lon: 10.088 })).toEqual(GALE);
    expect(await eventsAt({ lat: 60, lon: 10.092 })).toEqual([]);
  });

  it("reaches across 180°", async () => {
    await importGaleIn(rectangle(179, 51, 180.01, 52));
    expect(await eventsAt({ lat: 51.5, lon: -179.95 })).toEqual(GALE);
  });

  it("leaves out the middle of an island", async () => {
    const island = rectangle(-70.7, 41.3, -70.3, 41.7);
    await importGaleIn({
      ...THE_BAY,
      coordinates: [...THE_BAY.coordinates, ...island.coordinates],
    });
    expect(await eventsAt({ lat: 41.32, lon: -70.5 })).toEqual(GALE);
    expect(await eventsAt({ lat: 41.5, lon: -70.5 })).toEqual([]);
  });

  it("may be imported after the alert", async () => {
    await importAlerts(galeInZone());
    await importZones(collection(zone("ANZ001")));
    expect(await eventsAt()).toEqual(GALE);
  });

  it("may be named by a geocode other than UGC", async () => {
    await importZones(collection(zone("NL801")));
    await importAlerts(capWith({ area: { geocode: named("EMMA_ID", "NL801") } }));
    expect(await eventsAt()).toEqual(GALE);
  });

  it("is reported when unknown, and the alert shows in its other zones", async () => {
    await importZones(collection(zone("ANZ001")));
    await importAlerts(capWith({ area: inZones("ANZ001", "ANZ999") }));
    expect(reported).toContainEqual(expect.stringMatching(/imported: ANZ999\.$/));
    expect(await eventsAt()).toEqual(GALE);
  });

  it("leaves the alert counted as unplaced when none is known", async () => {
    expect(await importAlerts(galeInZone())).toContain("Unplaced: 1.");
  });
});

describe("importing zones", () => {
  const farBay = rectangle(-61, 41, -60, 42);
  const isCovered = async (lon: number) => (await answerAt({ lat: 41.5, lon })).covered;

  it.each([
    ["RIZ007", { properties: { STATE: "RI", ZONE: "007" } }],
    ["RIZ007", { properties: { STATE: "RI", ZONE: 7 } }],
    ["RIC005", { properties: { STATE: "RI", FIPS: "44005" } }],
    ["CTC011", { properties: { STATE: "CT", FIPS: 9011 } }],
    ["ANZ236", { id: "ANZ236", properties: null }],
    ["ANZ236", { id: "https://example.org/zones/forecast/ANZ236" }],
  ])("reads the code %s from %j", async (code, fields) => {
    await importZones(collection({ type: "Feature", geometry: THE_BAY, ...fields }));
    await importAlerts(galeInZone(code));
    expect(await eventsAt()).toEqual(GALE);
  });

  it.each([
    ["two features", [zone("A"), zone("A", farBay)]],
    [
      "a MultiPolygon",
      [zone("A", { type: "MultiPolygon", coordinates: [THE_BAY.coordinates, farBay.coordinates] })],
    ],
    [
      "a GeometryCollection",
      [zone("A", { type: "GeometryCollection", geometries: [THE_BAY, farBay] })],
    ],
  ])("makes one zone of %s", async (_, features) => {
    expect(await importZones(collection(...features))).toBe("Zones stored: 1.");
    expect([await isCovered(-70.5), await isCovered(-60.5)]).toEqual([true, true]);
  });

  it("redraws a zone that is imported again", async () => {
    await importZones(collection(zone("A")));
    await importZones(collection(zone("A", farBay)));
    expect([await isCovered(-70.5), await isCovered(-60.5)]).toEqual([false, true]);
  });

  it("keeps the zones of earlier imports", async () => {
    await importZones(collection(zone("A")));
    await importZones(collection(zone("B", farBay)));
    expect(await isCovered(-70.5)).toBe(true);
  });

  it("reports a feature with no outline and keeps the rest", async () => {
    expect(await importZones(collection(zone("A"), zone("B", null)))).toBe("Zones stored: 1.");
    expect(reported).toContainEqual(expect.stringContaining("feature 2 (geometry: not a polygon)"));
  });
});
