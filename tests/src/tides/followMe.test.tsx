import { screen } from "expo-router/testing-library";
import { computeDestinationPoint } from "geolib";
import { OFF_NEWPORT } from "../../../dev/phone/phone";
import { openApp, returnToApp, skipTo, tap, wait } from "../support/app";
import { LAKE_WINNIPESAUKEE, station, tideLocations, tidesAt } from "../support/places";

/** The boat starts 1.5 km from Beavertail Point. This way lies Narragansett Pier, 5.7 km off. */
const towardThePier = (meters: number) => {
  const { latitude, longitude } = computeDestinationPoint(OFF_NEWPORT, meters, 248);
  return { lat: latitude, lon: longitude };
};

const follow = (start = {}) => openApp("/tides", { settings: { followMeEnabled: true }, ...start });
const picker = () => screen.getByHintText("Opens your tide locations");

async function moveTo({ phone }, position) {
  phone.position = position;
  await wait(1000);
}

it("keeps its station after 4.9 km", async () => {
  await moveTo(await follow(), towardThePier(4900));
  expect(picker()).toHaveTextContent(/Beavertail Point/);
});

it("finds the nearest again after 5.1 km", async () => {
  await moveTo(await follow(), towardThePier(5100));
  expect(picker()).toHaveTextContent(/Narragansett Pier/);
});

it("keeps its station for 14 minutes", async () => {
  await moveTo(await follow(), towardThePier(4900));
  await skipTo("2024-07-09T16:12:50-04:00");
  expect(picker()).toHaveTextContent(/Beavertail Point/);
});

it("finds the nearest again after 15 minutes", async () => {
  await moveTo(await follow(), towardThePier(4900));
  await skipTo("2024-07-09T16:13:00-04:00");
  expect(picker()).toHaveTextContent(/Narragansett Pier/);
});

describe("offline", () => {
  it("chooses among the stored stations", async () => {
    const app = await follow();
    await app.restart("/tides", { phone: { isOnline: false, position: towardThePier(5100) } });
    expect(picker()).toHaveTextContent(/Narragansett Pier/);
  });

  it("still has the home waters after a day inland", async () => {
    const app = await follow();
    await moveTo(app, LAKE_WINNIPESAUKEE);
    await app.restart("/tides", { phone: { isOnline: false } });
    expect(picker()).toHaveTextContent(/Beavertail Point/);
  });

  it("does not claim that unknown waters have no tides", async () => {
    const app = await follow();
    await app.restart("/tides", {
      phone: { isOnline: false, position: { lat: 30.4, lon: -87.2 } },
    });
    expect(screen.getByText("Couldn't load tides")).toBeOnTheScreen();
  });
});

it("says that a station beyond 25 km is far", async () => {
  const offshore = { lat: 41.1733 - 20 / 60, lon: -71.5567 };
  const atSea = () => ({ stations: [station("Block Island")], reachKm: 100 });
  await follow({ phone: { position: offshore }, answers: { "/stations": atSea } });
  expect(screen.getByText("This station is far: 20 nm")).toBeOnTheScreen();
});

it("says that an inland lake has no tides", async () => {
  await moveTo(await follow(), LAKE_WINNIPESAUKEE);
  expect(screen.getByText("No tides here")).toBeOnTheScreen();
});

describe("with permission withdrawn", () => {
  async function withdraw(url: string) {
    const { phone } = await openApp(url, {
      settings: { followMeEnabled: true },
      locations: [tidesAt("Sakonnet")],
    });
    phone.locationPermission = "denied";
    await returnToApp();
    return phone;
  }

  it("is switched off and disabled", async () => {
    await withdraw("/tide-locations");
    expect(screen.getByRole("switch", { name: "Follow Me", checked: false })).toBeDisabled();
  });

  it("gives way to the first saved location", async () => {
    await withdraw("/tides");
    expect(picker()).toHaveTextContent(/Sakonnet/);
  });

  it("comes back with the permission", async () => {
    const phone = await withdraw("/tides");
    phone.locationPermission = "precise";
    await returnToApp();
    expect(picker()).toHaveTextContent(/Beavertail Point.*Follow Me/);
  });
});

describe("its slot", () => {
  it("is refused with the limit message when eight are saved", async () => {
    await openApp("/tide-locations", { locations: tideLocations(8) });
    await tap("Follow Me", "switch");
    expect(screen.getByRole("alert")).toHaveTextContent("Limit reached – remove a location first");
  });

  it("leaves no room for an eighth saved location", async () => {
    const app = await openApp("/add-location?kind=tide", {
      settings: { followMeEnabled: true },
      locations: tideLocations(7),
    });
    await tap(/^Add Quonset Point/);
    expect(await app.rows("savedLocations")).toHaveLength(7);
  });
});

it("when off with nothing saved, shows the nearest station as not saved", async () => {
  await openApp("/tides");
  expect(picker()).toHaveTextContent(/Beavertail Point.*Not saved · 0\.8 nm away/);
});
