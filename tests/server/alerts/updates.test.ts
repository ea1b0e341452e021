import {
  alertFeature,
  cap,
  collection,
  info,
  named,
  rectangle,
  referenceTo,
  setUpAlerts,
} from "./support";

const { importAlerts, alertsAt, eventsAt } = setUpAlerts();

const update = (changes = {}) =>
  cap({
    identifier: "second",
    msgType: "Update",
    references: referenceTo("first"),
    info: info({ event: "Storm Warning" }),
    ...changes,
  });

describe.each([
  ["after", (alert: string, later: string) => [alert, later]],
  ["before", (alert: string, later: string) => [later, alert]],
])("a message imported %s the alert that it references", (_, inOrder) => {
  async function importWithAlert(later: string) {
    for (const message of inOrder(cap(), later)) await importAlerts(message);
  }

  it("replaces it, as an Update", async () => {
    await importWithAlert(update());
    expect(await eventsAt()).toEqual(["Storm Warning"]);
  });

  it("replaces it through expiredReferences", async () => {
    const parameter = named("expiredReferences", `${referenceTo("zero")} ${referenceTo("first")}`);
    await importWithAlert(
      update({ references: undefined, info: info({ event: "Storm Warning", parameter }) }),
    );
    expect(await eventsAt()).toEqual(["Storm Warning"]);
  });

  it.each([
    ["a Cancel", { msgType: "Cancel" }],
    ["a Cancel with no info", { msgType: "Cancel", info: undefined }],
    ["urgency Past", { info: info({ urgency: "Past" }) }],
    ["response AllClear", { info: info({ responseType: ["Monitor", "AllClear"] }) }],
    ["VTEC CAN", { info: info({ parameter: vtec("CAN") }) }],
    ["VTEC UPG", { info: info({ parameter: vtec("UPG") }) }],
  ])("ends it with %s", async (_, changes) => {
    await importWithAlert(update(changes));
    expect(await eventsAt()).toEqual([]);
  });

  it("leaves it alone, as an exercise", async () => {
    await importWithAlert(update({ msgType: "Cancel", status: "Exercise" }));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });
});

function vtec(...actions: string[]) {
  const lines = actions.map((action) => `/O.${action}.KBOX.GL.W.0001.300601T1000Z-300601T1800Z/`);
  return named("VTEC", lines.join("\n"));
}

describe("an update", () => {
  it("ends one info block and keeps another", async () => {
    await importAlerts(update({ info: [info({ urgency: "Past" }), info({ event: "Fog" })] }));
    expect(await eventsAt()).toEqual(["Fog"]);
  });

  it("shows the new hazard when one block both upgrades and raises", async () => {
    await importAlerts(update({ info: info({ parameter: vtec("UPG", "NEW") }) }));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });

  it("does not end another sender's alert of the same identifier", async () => {
    await importAlerts(cap({ sender: "other@example.org" }), update({ msgType: "Cancel" }));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });

  it("in GeoJSON replaces an alert that came as XML", async () => {
    const references = [{ sender: "office@example.org", identifier: "first" }];
    await importAlerts(cap());
    await importAlerts(
      collection(alertFeature({ id: "second", messageType: "Update", references, event: "Fog" })),
    );
    expect(await eventsAt()).toEqual(["Fog"]);
  });
});

describe("an alert sent again with no reference", () => {
  const stale = {
    id: "old",
    headline: "old",
    expires: "2030-06-01T11:00:00Z",
    ends: "2030-06-02T00:00:00Z",
  };
  const newer = { id: "new", headline: "new", sent: "2030-06-01T11:30:00Z" };
  const headlines = async () => (await alertsAt()).map(({ headline }) => headline);

  it("replaces the stale message", async () => {
    await importAlerts(collection(alertFeature(stale), alertFeature(newer)));
    expect(await headlines()).toEqual(["new"]);
  });

  it("leaves a message that is not yet stale", async () => {
    const fresh = { ...stale, expires: "2030-06-01T13:00:00Z" };
    await importAlerts(collection(alertFeature(fresh), alertFeature(newer)));
    expect(await headlines()).toEqual(["new", "old"]);
  });

  it("leaves a stale message of another event", async () => {
    await importAlerts(collection(alertFeature({ ...stale, event: "Fog" }), alertFeature(newer)));
    expect(await headlines()).toEqual(["new", "old"]);
  });

  it("for the water 2 km away leaves the one for where the boat is", async () => {
    const nextDoor = rectangle(-71, 41.518, -70, 42);
    await importAlerts(collection(alertFeature(stale), alertFeature(newer, nextDoor)));
    expect(await headlines()).toEqual(["old", "new"]);
  });
});

describe("a FeatureCollection", () => {
  const fog = alertFeature({ id: "second", event: "Fog" });

  it("replaces the one before", async () => {
    await importAlerts(collection(alertFeature()));
    await importAlerts(collection(fog));
    expect(await eventsAt()).toEqual(["Fog"]);
  });

  it("joins the others in the same import", async () => {
    await importAlerts(collection(alertFeature()), collection(alertFeature(), fog));
    expect(await eventsAt()).toEqual(["Gale Warning", "Fog"]);
  });

  it("leaves alerts that were imported one by one", async () => {
    await importAlerts(cap(), JSON.stringify(fog));
    await importAlerts(collection());
    expect(await eventsAt()).toEqual(["Gale Warning", "Fog"]);
  });

  it("that is out of date brings back the earlier alert, rather than none", async () => {
    const references = [{ sender: "office@example.org", identifier: "first" }];
    await importAlerts(
      collection(alertFeature({ id: "second", messageType: "Update", references })),
    );
    await importAlerts(collection(alertFeature()));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });
});
