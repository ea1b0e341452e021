// The promise: from any screen in any state, two taps open the dialer.
import { act, screen } from "expo-router/testing-library";
import { DeviceEventEmitter, Keyboard, Platform } from "react-native";
import { FIXED_ANSWERS } from "../../../dev/backend/fixedBackend";
import { TABLET_TRAITS } from "../../../dev/phone/phone";
import { APP_ROUTES } from "../../e2e/support/appRoutes";
import { openApp, allowLoggedErrors, tap } from "../support/app";
import { memorySql } from "../support/memorySql";
import { station, tidesAt } from "../support/places";

const DIALER = [{ kind: "link", url: "tel:+18005550142" }];
const never = () => new Promise<never>(() => {});

async function openedAfterTwoTaps({ phone }) {
  await tap("Help");
  await tap(/^Call dispatch/);
  return phone.opened;
}

function showKeyboard(height: number) {
  const event = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { height } }));
}

it.each(APP_ROUTES.filter((route) => route !== "/help"))("holds on %s", async (route) => {
  expect(await openedAfterTwoTaps(await openApp(route))).toEqual(DIALER);
});

it("holds on the first run", async () => {
  const app = await openApp("/", {
    settings: { hasSeenWelcome: false },
    phone: { locationPermission: "undetermined" },
  });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds on the tablet notice", async () => {
  const app = await openApp("/", { phone: { traits: TABLET_TRAITS } });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds with no network", async () => {
  const app = await openApp("/", { phone: { isOnline: false } });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds with no permission", async () => {
  const app = await openApp("/", { phone: { locationPermission: "denied" } });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds with no fix", async () => {
  const app = await openApp("/", { phone: { seesSatellites: false } });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds when SQLite refuses to open", async () => {
  allowLoggedErrors();
  const app = await openApp("/", {
    services: { openDatabase: () => Promise.reject(new Error("disk I/O error")) },
  });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds while SQLite is still opening", async () => {
  const app = await openApp("/", { services: { openDatabase: never } });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

it("holds when a write hangs", async () => {
  const app = await openApp("/", { sql: { ...memorySql(), runAsync: never } });
  expect(await openedAfterTwoTaps(app)).toEqual(DIALER);
});

describe("with the keyboard up", () => {
  it("lifts the pill above the keyboard", async () => {
    await openApp("/settings/boat");
    showKeyboard(300);
    expect(screen.getByRole("button", { name: "Help" })).toHaveStyle({ bottom: 312 });
  });

  it("puts the keyboard away, so that it cannot cover the call", async () => {
    const dismiss = jest.spyOn(Keyboard, "dismiss");
    await openApp("/settings/boat");
    showKeyboard(300);
    await tap("Help");
    expect(dismiss).toHaveBeenCalled();
  });
});

describe("when a screen has thrown", () => {
  /** A station with no harmonics has no highs and lows, which the Tides tab cannot draw. */
  function openBrokenTides() {
    allowLoggedErrors();
    const tideless = { ...station("Newport"), constituents: [] };
    return openApp("/tides", {
      locations: [tidesAt("Newport")],
      answers: { "/tides": (query) => ({ ...FIXED_ANSWERS["/tides"](query), station: tideless }) },
    });
  }

  it("says that the screen stopped working", async () => {
    await openBrokenTides();
    expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  });

  it("holds", async () => {
    expect(await openedAfterTwoTaps(await openBrokenTides())).toEqual(DIALER);
  });

  it("leaves the other tabs working", async () => {
    await openBrokenTides();
    await tap("Weather", "tab");
    expect(screen.getByText("Wind from SW")).toBeOnTheScreen();
  });
});
