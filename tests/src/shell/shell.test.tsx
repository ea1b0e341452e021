import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { TABLET_TRAITS } from "../../../dev/phone/phone";
import { openApp, skipTo, tap, typeInto, wait } from "../support/app";
import { perform } from "../support/gestures";

const never = () => new Promise<never>(() => {});

/** The header's toggle names the theme that is not showing. */
const theme = () =>
  screen.queryByRole("button", { name: "Switch to day display" }) ? "night" : "day";

describe("the first run", () => {
  const FRESH = {
    settings: { hasSeenWelcome: false },
    phone: { locationPermission: "undetermined" },
  } as const;

  it.each(["Why we ask for location", "Only as good as your GPS"])("explains: %s", async (name) => {
    await openApp("/", FRESH);
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  });

  it("shows the nearest tide as soon as location is allowed", async () => {
    await openApp("/", FRESH);
    await tap("Allow location");
    expect(screen.getByText("Beavertail Point")).toBeOnTheScreen();
  });

  it("does not ask for location when the boater goes on without", async () => {
    const { phone } = await openApp("/", FRESH);
    await tap("Continue without location");
    expect(phone.locationPermission).toBe("undetermined");
  });

  it("comes only once", async () => {
    const app = await openApp("/", FRESH);
    await tap("Continue without location");
    await app.restart("/");
    expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  });
});

describe("tablets", () => {
  it("get a notice with the dispatch number", async () => {
    await openApp("/", { phone: { traits: TABLET_TRAITS } });
    expect(screen.getByText("Fairlead is for phones")).toBeOnTheScreen();
    expect(screen.getByText("(800) 555-0142")).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    it("do not include an unfolded phone", async () => {
      await openApp("/", {
        phone: { traits: { isTabletSized: true, modelId: null, hasTelephonyFeature: true } },
      });
      expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
    });
  } else {
    it("include an iPad that runs the app as an iPhone", async () => {
      await openApp("/", { phone: { traits: { ...TABLET_TRAITS, isTabletSized: false } } });
      expect(screen.getByText("Fairlead is for phones")).toBeOnTheScreen();
    });
  }
});

describe("day and night", () => {
  // In early July the sun is up in Newport from about 5:20 AM to 8:20 PM.
  it.each([
    ["2024-07-09T20:15:00-04:00", "day"],
    ["2024-07-09T20:25:00-04:00", "night"],
    ["2024-07-10T05:15:00-04:00", "night"],
    ["2024-07-10T05:25:00-04:00", "day"],
  ])("follows the sun by itself: at %s it is %s", async (time, expected) => {
    await openApp("/settings");
    await skipTo(time);
    expect(theme()).toBe(expected);
  });

  it("follows the sun of the last known place before there is a fix", async () => {
    const app = await openApp("/settings");
    await app.restart("/settings", {
      at: "2024-12-21T17:00:00-05:00",
      phone: { seesSatellites: false },
    });
    expect(theme()).toBe("night");
  });

  it("keeps the toggle's choice over the sun, after a restart too", async () => {
    const at = "2024-07-09T23:00:00-04:00";
    const app = await openApp("/settings", { at });
    await tap("Switch to day display");
    await app.restart("/settings", { at });
    expect(theme()).toBe("day");
  });

  it("goes back to the sun when Auto is chosen", async () => {
    await openApp("/settings", { settings: { theme: "night" } });
    await tap("Auto", "radio");
    expect(theme()).toBe("day");
  });

  it("switches on a swipe up as well", async () => {
    await openApp("/settings");
    await perform("theme-swipe", { translationY: -120 });
    expect(theme()).toBe("night");
  });

  it("ignores a short swipe", async () => {
    await openApp("/settings");
    await perform("theme-swipe", { translationY: 40 });
    expect(theme()).toBe("day");
  });

  it("stays dark until the saved choice has been read", async () => {
    await openApp("/help", { services: { openDatabase: never } });
    expect(theme()).toBe("night");
  });
});

it("goes on without storage that never opens", async () => {
  await openApp("/", { services: { openDatabase: never } });
  await wait(3000);
  await tap("Allow location");
  expect(screen.getByText("Beavertail Point")).toBeOnTheScreen();
});

describe("Settings", () => {
  it("keeps the membership number as it is typed", async () => {
    const app = await openApp("/settings");
    await tap(/Membership/);
    await typeInto("Membership number", "AB-1234");
    await app.restart("/help");
    expect(screen.getByText("AB-1234")).toBeOnTheScreen();
  });

  it("applies the coordinate format on Navigate", async () => {
    const app = await openApp("/settings/units");
    await tap("Decimal", "radio");
    await app.restart("/navigate");
    expect(screen.getByText("41.44100° N")).toBeOnTheScreen();
  });

  async function callThenOpenRequests() {
    const app = await openApp("/settings/help-requests");
    await tap("Help");
    await tap(/^Call dispatch/);
    await tap("Close");
    return app;
  }

  it("lists a help request with its position", async () => {
    await callThenOpenRequests();
    expect(
      screen.getByText(/Jul 9, 2024, 3:58 PM 41° 26.460′ N, 071° 23.478′ W/),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Delete", 0],
    ["Keep", 1],
  ])("asks before deleting a help request: %s leaves %i", async (answer, count) => {
    const app = await callThenOpenRequests();
    await tap(/^Delete the call/);
    await tap(answer);
    expect(await app.rows("helpRequests")).toHaveLength(count);
  });
});
