import { keepSampleAlertsCurrent } from "../../../dev/samples/alerts";
import { alertFeature, collection, NOON, setUpAlerts, zone } from "./support";

const server = setUpAlerts();
const keepCurrent = () => keepSampleAlertsCurrent(server.importContext);

const THE_BOAT = { lat: 41.441, lon: -71.3913 };
const NEWPORT = { lat: 41.49, lon: -71.313 };
const BOSTON = { lat: 42.355, lon: -71.04 };

describe("the sample alerts", () => {
  it.each([THE_BOAT, NEWPORT])("are one advisory at %j that says it is a sample", async (point) => {
    await keepCurrent();
    const saysSo = expect.stringMatching(/sample data/i);
    expect(await server.alertsAt(point)).toMatchObject([
      { event: "Small Craft Advisory", headline: saysSo, description: saysSo },
    ]);
  });

  it("cover Boston with no alert", async () => {
    await keepCurrent();
    expect(await server.answerAt(BOSTON)).toEqual({ alerts: [], covered: true, checkedAt: NOON });
  });

  it("are still one advisory a week later", async () => {
    await keepCurrent();
    server.setTime("2030-06-08T12:00:00Z");
    await keepCurrent();
    expect(await server.eventsAt(THE_BOAT)).toEqual(["Small Craft Advisory"]);
  });

  it("leave imported zones and alerts alone", async () => {
    await server.importZones(collection(zone("ANZ001")));
    await server.importAlerts(collection(alertFeature({ geocode: { UGC: ["ANZ001"] } }, null)));
    await keepCurrent();
    expect(await server.eventsAt()).toEqual(["Gale Warning"]);
  });
});
