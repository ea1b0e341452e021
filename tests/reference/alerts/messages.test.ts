import { readdirSync, readFileSync } from "node:fs";
import { cap, info, setUpAlerts } from "../../server/alerts/support";
import { describeWithReferenceData, referencePath } from "../support/referenceData";

const at = (lat: number, lon: number) => ({ lat, lon });

function published(number: string) {
  const name = readdirSync(referencePath("alerts")).find((file) => file.startsWith(number));
  return readFileSync(referencePath("alerts", name!));
}

describeWithReferenceData("published alerts", () => {
  const server = setUpAlerts();
  const { importAlerts, alertsAt, eventsAt, setTime } = server;
  const importZones = (name: string) =>
    server.importZones(readFileSync(referencePath("zones", `nws-${name}.geojson`), "utf8"));

  async function importInTurn(numbers: string[]) {
    for (const number of numbers) await importAlerts(published(number));
  }

  it.each([
    {
      file: "01",
      zones: "marine-zones",
      now: "2026-11-16T20:10:00Z",
      inside: at(37.67, -122.27),
      outside: at(37.55, -122.18),
      alert: { event: "Special Marine Warning", severity: "Severe" },
    },
    {
      file: "02",
      zones: "land-zones-for-samples",
      now: "2026-11-18T12:00:00Z",
      inside: at(42.289, -106.859),
      outside: at(41.489, -106.859),
      alert: { event: "High Wind Watch", expires: "2026-11-19T03:00:00.000Z" },
    },
    {
      file: "04",
      now: "2026-11-08T20:00:00Z",
      inside: at(29.939, -100.565),
      outside: at(29.239, -100.565),
      alert: { event: "Flash Flood Warning", expires: "2026-11-09T02:00:00.000Z" },
    },
    {
      file: "06",
      zones: "land-zones-for-samples",
      now: "2021-12-27T17:00:00Z",
      inside: at(47.856, -90.253),
      outside: at(47.506, -90.253),
      alert: { event: "Blizzard Warning", expires: "2021-12-28T00:00:00.000Z" },
    },
    {
      file: "10",
      now: "2026-08-22T20:30:00Z",
      inside: at(43.568, -81.563),
      outside: at(42.568, -80.813),
      alert: { event: "thunderstorm" },
    },
    {
      file: "15",
      now: "2026-11-29T20:00:00Z",
      inside: at(62.276, 5.26),
      outside: at(61.826, 5.26),
      alert: {
        event: "Storm",
        headline: "Storm, yellow level, Maaloey - Svinoey",
        effective: "2026-11-29T19:05:30.000Z",
      },
    },
    {
      file: "17",
      now: "2026-10-23T01:00:00Z",
      inside: at(-19.049, -169.862),
      outside: at(-19.449, -169.862),
      alert: { event: "Strong Winds" },
    },
    {
      file: "21",
      zones: "marine-zones",
      now: "2026-11-16T12:00:00Z",
      inside: at(36.828, -121.909),
      outside: at(36.328, -121.909),
      alert: { event: "Small Craft Advisory", expires: "2026-11-16T23:00:00.000Z" },
    },
  ])("$file shows its $alert.event inside its area only", async (sample) => {
    setTime(sample.now);
    if (sample.zones) await importZones(sample.zones);
    await importAlerts(published(sample.file));
    expect(await alertsAt(sample.inside)).toMatchObject([sample.alert]);
    expect(await alertsAt(sample.outside)).toEqual([]);
  });

  it("03, a test, never shows in the county that it names", async () => {
    setTime("2026-11-16T20:10:00Z");
    await importZones("land-zones-for-samples");
    await importAlerts(published("03"));
    expect(await server.answerAt(at(39.14, -77.176))).toMatchObject({ covered: true, alerts: [] });
  });

  it.each(["04 05", "05 04"])("%s leave only the update", async (order) => {
    setTime("2026-11-09T01:50:00Z");
    await importInTurn(order.split(" "));
    expect(await alertsAt(at(29.939, -100.565))).toMatchObject([
      { expires: "2026-11-09T06:00:00.000Z" },
    ]);
  });

  it.each(["10 11", "11 10"])("%s end the storm in one county only", async (order) => {
    setTime("2026-08-22T20:45:00Z");
    await importInTurn(order.split(" "));
    expect(await eventsAt(at(43.168, -80.813))).toEqual(["thunderstorm"]);
    expect(await eventsAt(at(43.568, -81.563))).toEqual([]);
    expect(await eventsAt(at(42.568, -80.813))).toEqual([]);
  });

  it.each(["10 11 12", "12 11 10", "11 12 10"])("%s end it everywhere", async (order) => {
    setTime("2026-08-22T21:36:00Z");
    await importInTurn(order.split(" "));
    expect(await eventsAt(at(43.168, -80.813))).toEqual([]);
    expect(await eventsAt(at(43.568, -81.563))).toEqual([]);
  });

  it("19, with no info, cancels the alert that it references", async () => {
    setTime("2016-02-25T20:50:00Z");
    const identifier = "1017033100951096-517189320160225203219800";
    const sent = "2016-02-25T12:32:19-08:00";
    await importAlerts(
      cap({ sender: "AtHoc", identifier, sent, info: info({ event: "Fire" }) }),
      cap({ sent }),
    );
    await importAlerts(published("19"));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });

  it("20 is reported for its invalid polygon", async () => {
    setTime("2022-08-26T20:10:00Z");
    expect(await importAlerts(published("20"))).toContain("Unplaced: 1.");
    expect(server.reported).toContainEqual(expect.stringContaining("fewer than three corners"));
  });

  it("24 is refused as an index", async () => {
    await expect(importAlerts(published("24"))).rejects.toThrow("Atom or RSS index");
  });
});
