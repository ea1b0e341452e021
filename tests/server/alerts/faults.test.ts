import { alertsCheckedAt } from "@fairlead/server/alerts/checkedAt";
import { importAlerts as importFiles } from "@fairlead/server/alerts/importAlerts";
import { ImportRefusal } from "@fairlead/server/imports";
import {
  alertFeature,
  cap,
  capWith,
  collection,
  NOON,
  rectangle,
  setUpAlerts,
  zone,
} from "./support";

const server = setUpAlerts();
const { database, importAlerts, importZones, answerAt, eventsAt, setTime } = server;

const fog = alertFeature({ id: "second", event: "Fog" });

describe("the time of the last check", () => {
  it("is null before any import", async () => {
    expect(await answerAt()).toEqual({ alerts: [], checkedAt: null, covered: false });
    expect(await alertsCheckedAt(database)).toBeNull();
  });

  it("is set by an empty collection", async () => {
    await importAlerts(collection());
    setTime("2030-06-01T12:20:00Z");
    expect(await answerAt()).toMatchObject({ checkedAt: NOON });
    expect(await alertsCheckedAt(database)).toBe(Date.parse(NOON));
  });
});

describe("a refused import", () => {
  const withEntity = cap().replace("<alert", '<!DOCTYPE alert [<!ENTITY wind "Gale">]><alert');

  it.each([
    ["entity declarations", withEntity],
    ["over the limit of 20 MB", cap().padEnd(20 * 1024 * 1024 + 1)],
    ["an HTML page", "<!DOCTYPE html><html><body>Bad gateway<hr></body></html>"],
    ["Atom or RSS index", "<feed><entry><id>1</id></entry></feed>"],
    ["Atom or RSS index", "<rss><channel></channel></rss>"],
    ["not a CAP <alert>", "<Error><Code>NoSuchKey</Code></Error>"],
    ["cut short", cap().replace("</alert>", "")],
    ["expires: not a time", capWith({ expires: "2030-06-01T14:00:00" })],
    ["identifier: missing", cap({ identifier: undefined })],
    ["not GeoJSON alerts", '{"title":"Service Unavailable","status":503}'],
    ["not GeoJSON alerts", '{"type":"FeatureCollection"}'],
    ["cannot be read as alerts", collection(zone("ANZ001"))],
    ["not valid JSON", collection(fog).slice(0, -20)],
    ["empty", ""],
    ["utf-8", Buffer.from(capWith({ headline: "Måløy" }), "latin1")],
  ])("names the file and says: %s", async (cause, content) => {
    const refusal = await importAlerts(content).catch((error) => error);
    expect(refusal).toBeInstanceOf(ImportRefusal);
    expect(refusal.message).toMatch(new RegExp(`download-\\d+: .*${cause}`));
    expect(await alertsCheckedAt(database)).toBeNull();
  });

  it("names a file that is not there", async () => {
    await expect(importFiles(["absent.xml"], server.importContext)).rejects.toThrow(
      /^absent\.xml: .*no such file/,
    );
  });

  it("stores none of its good files, and leaves the earlier alerts and check", async () => {
    await importAlerts(collection(alertFeature()));
    setTime("2030-06-01T12:05:00Z");
    await expect(importAlerts(collection(fog), "<html></html>")).rejects.toThrow(ImportRefusal);
    expect(await answerAt()).toMatchObject({
      checkedAt: NOON,
      alerts: [{ event: "Gale Warning" }],
    });
  });

  it.each([
    ["holds no zones", collection()],
    ["no code", collection(zone(""))],
    ["this is an alert", collection({ ...alertFeature(), id: "first" })],
    ["longitude is out of range", collection(zone("A", rectangle(5e5, 4e6, 6e5, 5e6)))],
  ])("of zones stores none of them and says: %s", async (cause, content) => {
    await expect(importZones(collection(zone("ANZ001")), content)).rejects.toThrow(cause);
    expect(await answerAt()).toMatchObject({ covered: false });
  });
});

describe("an import", () => {
  afterEach(() => database.alertChecks.removeHook("beforeUpsert", "lastStep"));

  it("reports one bad alert and keeps the rest", async () => {
    await importAlerts(collection(alertFeature({ sent: "yesterday" }), fog));
    expect(server.reported).toEqual([expect.stringContaining("feature 1 (sent: not a time")]);
    expect(await eventsAt()).toEqual(["Fog"]);
  });

  it("reads a file that Windows saved with a byte order mark", async () => {
    await importAlerts(`\uFEFF${cap().replaceAll("\n", "\r\n")}`);
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });

  it("is safe to repeat", async () => {
    await importAlerts(cap());
    await importAlerts(cap(), cap());
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });

  it("does not mix with another that runs at once", async () => {
    const setOf = (event: string) =>
      collection(...["shared", event].map((id) => alertFeature({ id, event })));
    await Promise.all([importAlerts(setOf("Fog")), importAlerts(setOf("Gale"))]);
    expect(["Fog,Fog", "Gale,Gale"]).toContain((await eventsAt()).join());
  });

  it("leaves readers the earlier alerts until it is done", async () => {
    await importAlerts(collection(alertFeature()));
    let seenMeanwhile;
    database.alertChecks.addHook("beforeUpsert", "lastStep", async () => {
      seenMeanwhile = await eventsAt();
    });
    await importAlerts(collection(fog));
    expect(seenMeanwhile).toEqual(["Gale Warning"]);
  });

  it("leaves the earlier alerts whole if it fails at its last step", async () => {
    await importAlerts(collection(alertFeature()));
    database.alertChecks.addHook("beforeUpsert", "lastStep", () =>
      Promise.reject(new Error("cut")),
    );
    await expect(importAlerts(collection(fog))).rejects.toThrow("cut");
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });

  it("prunes alerts that have ended, with their outlines", async () => {
    await importAlerts(cap());
    setTime("2030-06-01T18:00:00Z");
    await importAlerts(collection());
    expect([await database.alerts.count(), await database.alertPatches.count()]).toEqual([0, 0]);
  });

  it("forgets a message after 30 days", async () => {
    await importAlerts(cap());
    setTime("2030-07-01T12:00:00Z");
    await importAlerts(collection());
    expect(await database.alertMessages.count()).toBe(0);
  });

  it("keeps a hazard that lasts longer than that", async () => {
    await importAlerts(capWith({ expires: "2030-09-01T00:00:00+00:00" }));
    setTime("2030-08-01T12:00:00Z");
    await importAlerts(collection());
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });
});
