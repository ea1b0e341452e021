import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { TABLET_TRAITS } from "../../../dev/phone/phone";
import { openApp, skipTo, tap, wait } from "../support/app";

const SPOKEN_POSITION =
  "41 degrees, 26 point 4 6 0 minutes north. 71 degrees, 23 point 4 7 8 minutes west.";
const PETREL = { memberNumber: "48201937", boatName: "Petrel", boatDescription: "32 ft sloop" };
const LARGE_NUMBER = /Dial this number, or read it over VHF\(800\) 555-0142/;

describe("the position", () => {
  it("is in degrees and decimal minutes, whatever format is chosen", async () => {
    await openApp("/help", { settings: { coordFormat: "dd" } });
    expect(screen.getByText("41° 26.460′ N")).toBeOnTheScreen();
    expect(screen.getByText("071° 23.478′ W")).toBeOnTheScreen();
  });

  it("has its accuracy in meters", async () => {
    await openApp("/help");
    expect(screen.getByText("Accuracy ±5 m")).toBeOnTheScreen();
  });

  it("follows the boat while the sheet is open", async () => {
    const { phone } = await openApp("/help");
    phone.position = { lat: 41.5, lon: -71.25 };
    await wait(1000);
    expect(screen.getByText("41° 30.000′ N")).toBeOnTheScreen();
  });

  it("is copied by a tap", async () => {
    const { phone } = await openApp("/help");
    await tap(SPOKEN_POSITION);
    expect(phone.clipboard).toBe("41° 26.460′ N, 071° 23.478′ W");
  });

  it("says when it is approximate, and links to settings", async () => {
    const { phone } = await openApp("/help", { phone: { locationPermission: "approximate" } });
    await tap(/Allow precise location/);
    expect(phone.opened).toEqual([{ kind: "settings" }]);
  });
});

describe("when the GPS goes silent", () => {
  async function loseGps() {
    const app = await openApp("/help");
    app.phone.seesSatellites = false;
    return app;
  }

  it("counts the fix's age up to 30 s", async () => {
    await loseGps();
    await wait(29_000);
    expect(screen.getByText("Fix 29 s ago")).toBeOnTheScreen();
  });

  it("gives the time of the last fix after 30 s", async () => {
    await loseGps();
    await wait(31_000);
    expect(screen.getByText("Last fix 3:58 PM")).toBeOnTheScreen();
  });

  it("gives the day too when it is not today", async () => {
    await loseGps();
    await skipTo("2024-07-10T00:10:00-04:00");
    expect(screen.getByText("Last fix Jul 9, 3:58 PM")).toBeOnTheScreen();
  });

  it("copies the warning along with the position", async () => {
    const { phone } = await loseGps();
    await wait(31_000);
    await tap(/^41 degrees/);
    expect(phone.clipboard).toBe("41° 26.460′ N, 071° 23.478′ W (Last fix 3:58 PM)");
  });
});

describe("the facts", () => {
  it("give the drift in knots, whatever unit is chosen", async () => {
    await openApp("/help", {
      phone: { speedMps: 0.4, courseDeg: 40 },
      settings: { speedUnit: "km/h" },
    });
    expect(screen.getByText("0.8 kn toward NE (040° T)")).toBeOnTheScreen();
  });

  it.each(["4820 1937", "Petrel", "32 ft sloop"])("give %s from settings", async (fact) => {
    await openApp("/help", { settings: PETREL });
    expect(screen.getByText(fact)).toBeOnTheScreen();
  });

  it("leave out what is unknown", async () => {
    await openApp("/help", { phone: { seesSatellites: false } });
    expect(screen.queryByText(/^(Landmark|Drift|Membership number|Boat)$/)).toBeNull();
  });

  it("give a landmark from the stored stations", async () => {
    // Two minutes of latitude, or two miles, due south of the station.
    const position = { lat: 41.1733 - 2 / 60, lon: -71.5567 };
    const app = await openApp("/", { phone: { position } });
    await app.restart("/help", { phone: { position, isOnline: false } });
    expect(screen.getByText("2.0 nm S of Block Island (Old Harbor)")).toBeOnTheScreen();
  });

  it("give no landmark beyond 15 nm", async () => {
    const app = await openApp("/", { phone: { position: { lat: 41.1733, lon: -71.5567 } } });
    await app.restart("/help", {
      phone: { position: { lat: 41.1733 - 15.2 / 60, lon: -71.5567 } },
    });
    expect(screen.queryByText("Landmark")).toBeNull();
  });
});

describe("calling", () => {
  it("touches no network", async () => {
    const { requests } = await openApp("/help");
    await tap(/^Call dispatch/);
    expect(requests).toEqual([]);
  });

  it("is recorded with no position when there is none", async () => {
    const app = await openApp("/help", { phone: { seesSatellites: false } });
    await tap(/^Call dispatch/);
    expect(await app.rows("helpRequests")).toMatchObject([
      { lat: null, lon: null, accuracyM: null },
    ]);
  });

  it("is recorded even if the dialer does not open", async () => {
    const app = await openApp("/help", { phone: { opensLinks: false } });
    await tap(/^Call dispatch/);
    expect(await app.rows("helpRequests")).toHaveLength(1);
  });

  it("shows the number large if the dialer does not open", async () => {
    await openApp("/help", { phone: { opensLinks: false } });
    await tap(/^Call dispatch/);
    expect(screen.getByRole("alert")).toHaveTextContent(LARGE_NUMBER);
  });

  it("shows the number large from the start on a device that cannot call", async () => {
    await openApp("/help", { phone: { traits: TABLET_TRAITS } });
    expect(screen.getByRole("alert")).toHaveTextContent(LARGE_NUMBER);
  });
});

describe("texting", () => {
  it("opens the composer with this platform's kind of link", async () => {
    const { phone } = await openApp("/help", { settings: PETREL });
    await tap("Text my position");
    const body =
      "41 26.460N 071 23.478W +/-5m at 15:58. Need assistance. " +
      "https://maps.google.com/?q=41.44100,-71.39130 Member 48201937 Boat Petrel";
    const start = Platform.select({
      ios: "sms:+18005550143&body=",
      android: "sms:+18005550143?body=",
    });
    expect(phone.opened).toEqual([{ kind: "link", url: start + encodeURIComponent(body) }]);
  });

  it("is recorded with the position", async () => {
    const app = await openApp("/help");
    await tap("Text my position");
    expect(await app.rows("helpRequests")).toMatchObject([
      { method: "sms", lat: 41.441, lon: -71.3913 },
    ]);
  });
});

describe("the Mayday script", () => {
  it.each(["This is Petrel, Petrel, Petrel.", "41° 26.460′ North", "32 ft sloop. Over."])(
    "is filled in with %s",
    async (line) => {
      await openApp("/help", { settings: PETREL });
      await tap(/Life in danger\? Mayday on VHF 16/);
      expect(screen.getByText(line)).toBeOnTheScreen();
    },
  );

  it("offers 911 to a boater with no radio", async () => {
    const { phone } = await openApp("/mayday");
    await tap("No radio? Call 911");
    expect(phone.opened).toEqual([{ kind: "link", url: "tel:911" }]);
  });

  it("closes back to the screen that Help was opened from", async () => {
    const app = await openApp("/tides");
    await tap("Help");
    await tap(/Mayday on VHF 16/);
    await tap("Close");
    expect(app.pathname()).toBe("/tides");
  });
});
