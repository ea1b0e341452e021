import { screen } from "expo-router/testing-library";
import { turnedShortWay } from "@/navigate/compassWatch";
import { openApp, returnToApp, tap, wait } from "../support/app";
import { textsRenderedBy } from "../support/gestures";

const CALIBRATE = "Calibrate – move phone in a figure 8";
const UNDER_WAY = { speedMps: 5, courseDeg: 90 };

describe("the heading", () => {
  it("is magnetic at first", async () => {
    await openApp("/navigate");
    expect(screen.getByLabelText("Heading 059°, ENE magnetic")).toBeOnTheScreen();
  });

  it("wraps a true heading that comes out below zero", async () => {
    // With 14° of west variation the phone reports −9°.
    await openApp("/navigate", { phone: { headingDeg: 5 } });
    await tap("True", "radio");
    expect(screen.getByLabelText("Heading 351°, N true")).toBeOnTheScreen();
  });

  it("is a dash with no compass", async () => {
    await openApp("/navigate", { phone: { hasCompass: false } });
    expect(screen.getByLabelText("Heading —, No compass")).toBeOnTheScreen();
  });

  it.each([{ compassAccuracy: 1 }, { fieldMicrotesla: 66 }, { fieldMicrotesla: 24 }])(
    "asks for calibration at %j",
    async (phone) => {
      await openApp("/navigate", { phone });
      expect(screen.getByText(CALIBRATE)).toBeOnTheScreen();
    },
  );

  it("does not ask for calibration of a fair compass", async () => {
    await openApp("/navigate", { phone: { compassAccuracy: 2 } });
    expect(screen.queryByText(CALIBRATE)).toBeNull();
  });

  it.each([
    [350, 10, 370],
    [10, 350, -10],
    [725, 0, 720],
  ])("turns the rose the short way from %i° to %i°", (fromDeg, headingDeg, expected) => {
    expect(turnedShortWay(fromDeg, headingDeg)).toBe(expected);
  });
});

describe("speed and course", () => {
  it.each([
    ["mph", "SOG 11.2 mph"],
    ["km/h", "SOG 18.0 km/h"],
  ])("can be read in %s", async (unit, expected) => {
    await openApp("/navigate", { phone: UNDER_WAY });
    await tap(unit, "radio");
    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it("read 0 and a dash at anchor", async () => {
    await openApp("/navigate");
    await wait(6000);
    expect(screen.getByLabelText("SOG 0.0 kn")).toBeOnTheScreen();
    expect(screen.getByLabelText("COG —")).toBeOnTheScreen();
  });

  it("read a dash, not 0, with no fix", async () => {
    await openApp("/navigate", { phone: { seesSatellites: false } });
    expect(screen.getByLabelText("SOG —")).toBeOnTheScreen();
  });
});

describe("the GPS pill", () => {
  it.each([
    ["GPS good", {}],
    ["GPS weak", { accuracyM: 120 }],
    ["Searching", { seesSatellites: false }],
    ["GPS off", { isLocationOn: false }],
    ["Approximate position", { locationPermission: "approximate" }],
  ])("says %s", async (words, phone) => {
    await openApp("/navigate", { phone });
    expect(screen.getByText(words)).toBeOnTheScreen();
  });
});

it("grays a stale fix and gives its time", async () => {
  const { phone } = await openApp("/navigate");
  phone.seesSatellites = false;
  await wait(31_000);
  expect(screen.getByText("Last fix 3:58 PM")).toBeOnTheScreen();
  expect(screen.getByText("41° 26.460′ N")).toHaveStyle({ color: "#465B6E" });
});

it("has the accuracy disclaimer", async () => {
  await openApp("/navigate");
  expect(screen.getByText(/Only as accurate as this phone's GPS/)).toBeOnTheScreen();
});

describe("the screen", () => {
  it("stays on while Navigate is in front", async () => {
    const { phone } = await openApp("/navigate");
    expect(phone.isKeptAwake).toBe(true);
  });

  it("may sleep once another tab is", async () => {
    const { phone } = await openApp("/navigate");
    await tap("Tides", "tab");
    expect(phone.isKeptAwake).toBe(false);
  });
});

describe.each(["/navigate", "/map"])("%s with location denied", (url) => {
  const denied = { phone: { locationPermission: "denied" } } as const;

  it("links to the phone's settings", async () => {
    const { phone } = await openApp(url, denied);
    await tap("Open phone settings");
    expect(phone.opened).toEqual([{ kind: "settings" }]);
  });

  it("recovers when the boater returns with it granted", async () => {
    const { phone } = await openApp(url, denied);
    phone.locationPermission = "precise";
    await returnToApp();
    expect(screen.getByText(/41° 26.460′ N/)).toBeOnTheScreen();
  });
});

describe("a tick renders again", () => {
  it("from the GPS on Home, only the speed card", async () => {
    await openApp("/", { phone: UNDER_WAY });
    expect(await textsRenderedBy(() => wait(1000))).toEqual([
      "SOG",
      "9.7",
      "kn",
      "COG",
      "090°",
      "T",
    ]);
  });

  it("from the GPS on Navigate, only the pill and the fix's card", async () => {
    await openApp("/navigate", { phone: UNDER_WAY });
    const rendered = await textsRenderedBy(() => wait(1000));
    expect(rendered.join(" ")).toMatch(
      /^GPS good SOG 9.7 kn COG 090° T 41° \S+ N 071° \S+ W Accuracy ±5 m$/,
    );
  });

  it("from the compass, only the heading", async () => {
    const { phone } = await openApp("/navigate", { phone: { seesSatellites: false } });
    phone.headingDeg = 90;
    expect(await textsRenderedBy(() => wait(1000))).toEqual(["Heading", "090°", "E magnetic"]);
  });
});
