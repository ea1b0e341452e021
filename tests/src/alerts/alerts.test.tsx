import { screen } from "expo-router/testing-library";
import { cannedWarning, fixedAdvisory } from "../../../dev/backend/fixedAlerts";
import { NOW, openApp, returnToApp, skipTo, wait } from "../support/app";
import { LAKE_WINNIPESAUKEE, NEWPORT_WEATHER } from "../support/places";

const ADVISORY = fixedAdvisory(Date.parse(NOW));
const WARNING = cannedWarning(Date.parse(NOW));
const QUIET = { alerts: [], checkedAt: "2024-07-09T19:45:00Z", covered: true };

const answering = (answer: object) => ({ answers: { "/alerts": () => ({ ...QUIET, ...answer }) } });
const banner = () => screen.getByRole("button", { name: /Advisory|Warning/ });

describe("the banner", () => {
  function openWith(atBoat: object[], atPlace: object[]) {
    const alerts = (query) => ({
      ...QUIET,
      alerts: query.get("lat") === "41.441" ? atBoat : atPlace,
    });
    return openApp("/", { locations: [NEWPORT_WEATHER], answers: { "/alerts": alerts } });
  }

  it("names the most severe for the boat and the chosen place, and counts the rest", async () => {
    await openWith([ADVISORY], [WARNING]);
    expect(banner()).toHaveTextContent(/Special Marine Warning.* · 1 more/);
  });

  it.each([
    ["your position", [WARNING], []],
    ["Newport", [], [WARNING]],
  ])("says when an alert is only at %s", async (name, atBoat, atPlace) => {
    await openWith(atBoat, atPlace);
    expect(screen.getByText(`Until 4:58 PM at ${name}`)).toBeOnTheScreen();
  });

  it("counts an alert that covers both places once", async () => {
    await openWith([ADVISORY], [ADVISORY]);
    expect(banner()).not.toHaveTextContent(/more/);
  });

  it("names an event that neighboring zones repeat once, until the last of them ends", async () => {
    await openWith(
      [ADVISORY, { ...ADVISORY, id: "next zone", expires: "2024-07-10T16:00:00Z" }],
      [],
    );
    expect(screen.getByText("6 PM to Wed 12 PM at your position")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  it.each(["Effective: Today 3:00 PM", "Starts: Today 6:00 PM", "Area: Rhode Island Sound"])(
    "gives %s",
    async (fact) => {
      await openApp("/alerts");
      expect(screen.getByLabelText(fact)).toBeOnTheScreen();
    },
  );

  it.each([
    ADVISORY.headline,
    "Small boats should stay in port.",
    "Alerts update only while Fairlead is open.",
  ])("says %s", async (text) => {
    await openApp("/alerts");
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("reflows the description for a phone", async () => {
    await openApp("/alerts");
    expect(screen.getByText(/^WHAT/).props.children).toBe(
      "WHAT: Southwest winds 15 to 20 kt with gusts up to 28 kt.",
    );
  });
});

describe("silence", () => {
  it.each([
    ["checked 13 minutes ago", answering({}), "No alerts as of 3:45 PM"],
    [
      "checked 30 minutes ago",
      answering({ checkedAt: "2024-07-09T19:28:00Z" }),
      "No alerts as of 3:28 PM",
    ],
    [
      "checked 31 minutes ago",
      answering({ checkedAt: "2024-07-09T19:27:00Z" }),
      "Couldn't check alerts",
    ],
    ["never checked", answering({ checkedAt: null }), "Couldn't check alerts"],
    ["offline", { phone: { isOnline: false } }, "Couldn't check alerts"],
    ["with no place to check", { phone: { seesSatellites: false } }, "Couldn't check alerts"],
    ["outside every zone", answering({ covered: false }), "Alerts aren't available here"],
  ])("when %s has its own words", async (_when, start, words) => {
    await openApp("/weather", start);
    expect(screen.getByRole("button", { name: words })).toBeOnTheScreen();
  });

  it("is not trusted once the GPS has been silent for long", async () => {
    const checkedNow = () => ({ ...QUIET, checkedAt: new Date().toISOString() });
    const { phone } = await openApp("/weather", { answers: { "/alerts": checkedNow } });
    phone.seesSatellites = false;
    await skipTo("2024-07-09T17:00:00-04:00");
    await returnToApp();
    expect(screen.getByText("Couldn't check alerts")).toBeOnTheScreen();
  });

  it("is not taken from the cache", async () => {
    const app = await openApp("/weather", answering({}));
    await app.restart("/weather", { phone: { isOnline: false } });
    expect(screen.getByText("Couldn't check alerts")).toBeOnTheScreen();
  });
});

describe("an alert that we hold", () => {
  it.each([{ covered: false }, { checkedAt: null }])("shows despite %j", async (doubt) => {
    await openApp("/weather", answering({ alerts: [ADVISORY], ...doubt }));
    expect(banner()).toBeOnTheScreen();
  });

  it("shows offline until it ends", async () => {
    const app = await openApp("/weather");
    await app.restart("/weather", { at: "2024-07-10T05:59:00-04:00", phone: { isOnline: false } });
    expect(banner()).toBeOnTheScreen();
  });

  it("is marked as from an earlier position once the boat is far away", async () => {
    const app = await openApp("/weather");
    await app.restart("/weather", { phone: { isOnline: false, position: LAKE_WINNIPESAUKEE } });
    expect(banner()).toHaveTextContent(/at an earlier position/);
  });

  it("goes when it ends", async () => {
    const app = await openApp("/weather");
    await app.restart("/weather", { at: "2024-07-10T05:59:59-04:00", phone: { isOnline: false } });
    await wait(1000);
    expect(screen.queryByText("Small Craft Advisory")).toBeNull();
  });
});

describe("a new alert", () => {
  async function issueWarning() {
    const app = await openApp("/", answering({}));
    Object.assign(app.answers, answering({ alerts: [WARNING] }).answers);
    return app;
  }

  it("shows within 5 minutes", async () => {
    await issueWarning();
    await wait(5 * 60_000);
    expect(banner()).toHaveTextContent(/Special Marine Warning/);
  });

  it("shows on return to the app", async () => {
    await issueWarning();
    await returnToApp();
    expect(banner()).toHaveTextContent(/Special Marine Warning/);
  });

  it("is fetched when a push notice comes", async () => {
    const { phone } = await issueWarning();
    phone.pushedAlert = ADVISORY;
    await wait(0);
    expect(banner()).toHaveTextContent(/Special Marine Warning/);
  });

  it("shows from the push notice alone when the refresh fails", async () => {
    const { phone } = await openApp("/", { phone: { isOnline: false } });
    phone.pushedAlert = WARNING;
    await wait(0);
    expect(banner()).toHaveTextContent(/Special Marine Warning/);
  });
});
