// The twelve acceptance checks of the product's specification, in its order.
import { fireEvent, screen, within } from "expo-router/testing-library";
import { openApp, tap, typeInto } from "./support/app";
import { perform } from "./support/gestures";
import { NEWPORT_WEATHER, tideLocations, weatherLocations } from "./support/places";

const LIMIT_MESSAGE = "Limit reached – remove a location first";

describe("1. Follow Me takes a slot", () => {
  it("puts the nearest station first", async () => {
    await openApp("/tide-locations");
    await tap("Follow Me", "switch");
    expect(
      screen.getByRole("button", { name: /Beavertail Point/, selected: true }),
    ).toBeOnTheScreen();
  });

  it("leaves seven slots", async () => {
    await openApp("/tide-locations");
    await tap("Follow Me", "switch");
    expect(screen.getByText("1 of 8 saved")).toBeOnTheScreen();
  });
});

it("2. Tide limit: a ninth location is refused with the message", async () => {
  const app = await openApp("/add-location?kind=tide", { locations: tideLocations(8) });
  const before = await app.rows("savedLocations");
  await tap(/^Add Quonset Point/);
  expect(screen.getByRole("alert")).toHaveTextContent(LIMIT_MESSAGE);
  expect(await app.rows("savedLocations")).toEqual(before);
});

it("3. Weather limit: an eighth location is refused with the message", async () => {
  const app = await openApp("/add-location?kind=weather", { locations: weatherLocations(7) });
  await typeInto("Place name or coordinates", "Newport");
  await tap(/Newport/);
  await tap("Save location");
  expect(screen.getByRole("alert")).toHaveTextContent(LIMIT_MESSAGE);
  expect(await app.rows("savedLocations")).toHaveLength(7);
});

describe("4. Forecast range", () => {
  const days = () => screen.getAllByRole("button", { name: /July \d+\./ });

  it("lists exactly seven days", async () => {
    await openApp("/weather", { locations: [NEWPORT_WEATHER] });
    expect(days()).toHaveLength(7);
  });

  it("shows each day's wind, gust, direction, sunrise and sunset", async () => {
    await openApp("/weather", { locations: [NEWPORT_WEATHER] });
    [16, 20, 8, 10, 12, 19, 14].forEach((windKn, index) => {
      for (const text of [`${windKn}`, `${windKn + 7}`, "SW", /^5:2\d AM–8:[12]\d PM$/]) {
        expect(within(days()[index]).getByText(text)).toBeOnTheScreen();
      }
    });
  });
});

describe("5. Help from any screen", () => {
  async function callFromRadar() {
    const app = await openApp("/radar");
    await tap("Help");
    await tap(/^Call dispatch/);
    return app;
  }

  it("opens the dialer with the dispatch number", async () => {
    const { phone } = await callFromRadar();
    expect(phone.opened).toEqual([{ kind: "link", url: "tel:+18005550142" }]);
  });

  it("stores a help request with the coordinates", async () => {
    const app = await callFromRadar();
    expect(await app.rows("helpRequests")).toMatchObject([
      { method: "call", lat: 41.441, lon: -71.3913, accuracyM: 5 },
    ]);
  });
});

describe("6. Help without permission", () => {
  const denied = { phone: { locationPermission: "denied" } } as const;

  it("says that the position is unavailable", async () => {
    await openApp("/", denied);
    await tap("Help");
    expect(
      screen.getByText("Position unavailable – describe your location by landmark"),
    ).toBeOnTheScreen();
  });

  it("still calls", async () => {
    const { phone } = await openApp("/help", denied);
    await tap(/^Call dispatch/);
    expect(phone.opened).toEqual([{ kind: "link", url: "tel:+18005550142" }]);
  });
});

it("7. Speed readout: 5 m/s on 090° reads 9.7 kn and 090°", async () => {
  await openApp("/navigate", { phone: { speedMps: 5, courseDeg: 90 } });
  expect(screen.getByLabelText("SOG 9.7 kn")).toHaveTextContent(/9\.7 kn/);
  expect(screen.getByLabelText("COG 090° T")).toHaveTextContent(/090°/);
});

describe("8. Day/night swipe", () => {
  const NIGHT_TITLE = { color: "#B00000" };

  it("applies the night palette on all screens", async () => {
    await openApp("/tides");
    await perform("theme-swipe", { translationY: 120 });
    for (const name of ["Home", "Tides", "Weather", "Navigate", "Map"]) {
      await tap(name, "tab");
      expect(screen.getByRole("heading", { name })).toHaveStyle(NIGHT_TITLE);
    }
  });

  it("persists after a restart", async () => {
    const app = await openApp("/tides");
    await perform("theme-swipe", { translationY: 120 });
    await app.restart("/tides");
    expect(screen.getByRole("heading", { name: "Tides" })).toHaveStyle(NIGHT_TITLE);
  });
});

describe("9. Photo sharing", () => {
  async function takePhoto() {
    const app = await openApp("/map");
    await tap("Photo & share");
    await tap("Take photo");
    fireEvent(screen.getByLabelText("Your photo"), "loadEnd");
    return app;
  }

  it("stamps the coordinates on the photo", async () => {
    await takePhoto();
    expect(screen.getByText("41° 26.460′ N, 071° 23.478′ W")).toBeOnTheScreen();
  });

  it("shares the stamped image with a text that has a map link", async () => {
    const { phone } = await takePhoto();
    await tap("Share");
    expect(phone.opened).toEqual([
      {
        kind: "share",
        imageUri: "file:///stamped.jpg",
        text: expect.stringContaining("https://maps.google.com/?q=41.44100,-71.39130"),
      },
    ]);
  });
});

it("10. Offline cache: Weather shows the saved data with its time", async () => {
  const app = await openApp("/weather");
  await app.restart("/weather", { at: "2024-07-09T18:00:00-04:00", phone: { isOnline: false } });
  expect(screen.getByText("As of 3:58 PM")).toBeOnTheScreen();
  expect(screen.getByText("16 kn")).toBeOnTheScreen();
});

it("11. Pressure trend: 1012 mb after 1015 mb is falling", async () => {
  await openApp("/weather");
  expect(screen.getByLabelText("Pressure 1012 mb, Falling")).toHaveTextContent(/Falling/);
});

describe("12. Alerts", () => {
  it("shows the alert in the banner", async () => {
    await openApp("/weather", { locations: [NEWPORT_WEATHER] });
    expect(screen.getByRole("button", { name: /Small Craft Advisory/ })).toHaveTextContent(
      /6 PM to Wed 6 AM/,
    );
  });

  it("lists its severity and expiry", async () => {
    await openApp("/weather", { locations: [NEWPORT_WEATHER] });
    await tap(/Small Craft Advisory/);
    expect(screen.getByLabelText("Severity: Minor")).toBeOnTheScreen();
    expect(screen.getByLabelText("Expires: Wed 6:00 AM")).toBeOnTheScreen();
  });
});
