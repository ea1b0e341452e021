import { act, screen } from "expo-router/testing-library";
import { openApp, settle, tap, typeInto } from "../support/app";
import { recordingMap } from "../support/recordingMap";
import { NEWPORT_WEATHER, tidesAt } from "../support/places";

const search = (text: string) => typeInto("Place name or coordinates", text);
const picker = (kind: string) => screen.getByHintText(`Opens your ${kind} locations`);

describe("the picker", () => {
  const locations = [tidesAt("Newport"), tidesAt("Sakonnet")];

  it("remembers the choice after a restart", async () => {
    const app = await openApp("/tide-locations", { locations });
    await tap(/^Sakonnet/);
    await app.restart("/tides");
    expect(picker("tide")).toHaveTextContent(/Sakonnet/);
  });

  it("moves on to the next location when the shown one is removed", async () => {
    await openApp("/tides", { locations });
    await tap(/^Newport/);
    await tap("Remove Newport");
    await tap("Remove");
    await tap("Close");
    expect(picker("tide")).toHaveTextContent(/Sakonnet/);
  });

  it("can go back to the boat's own weather", async () => {
    await openApp("/weather", { locations: [NEWPORT_WEATHER] });
    await tap(/^Newport/);
    await tap(/Current position/);
    expect(picker("weather")).toHaveTextContent(/Current position/);
  });
});

describe("adding a tide location", () => {
  it("lists a station with its water, distance, range and next high", async () => {
    await openApp("/add-location?kind=tide");
    // NOAA: a low of 0.4 ft at 4:17 PM, then a high of 3.5 ft at 11:23 PM.
    expect(
      screen.getByRole("button", {
        name: "Add Newport. RI · 4.8 nm NE. Range 3.1 ft · high 11:23 PM",
      }),
    ).toBeOnTheScreen();
  });

  it("finds a station through a place name, and shows it", async () => {
    await openApp("/add-location?kind=tide");
    await search("pensa");
    await tap(/Pensacola/);
    await tap(/^Add Pensacola/);
    expect(picker("tide")).toHaveTextContent(/Pensacola/);
  });

  it("lists the stations around a long press on the map", async () => {
    const map = recordingMap();
    await openApp("/add-location?kind=tide", { services: map.services });
    act(() => map.props().onLongPress({ lat: 37.8, lon: -122.45 }));
    await settle();
    expect(screen.getByRole("button", { name: /^Add San Francisco/ })).toBeOnTheScreen();
  });

  it("works offline from the stored stations, tides and all", async () => {
    const app = await openApp("/tides");
    await app.restart("/add-location?kind=tide", { phone: { isOnline: false } });
    await tap(/^Add Newport/);
    expect(screen.getByLabelText("High at 11:23 PM, 3.5 ft")).toBeOnTheScreen();
  });

  it("says so when the spot has no tides", async () => {
    await openApp("/add-location?kind=tide");
    await search("43.61, -71.34");
    await tap(/Use this position/);
    expect(screen.getByText("No tides here")).toBeOnTheScreen();
  });
});

describe("adding a weather location", () => {
  it("saves the current position under a typed name", async () => {
    const app = await openApp("/add-location?kind=weather");
    await tap("Use current position");
    await typeInto("Name", "Our mooring");
    await tap("Save location");
    expect(await app.rows("savedLocations")).toMatchObject([
      { kind: "weather", name: "Our mooring", lat: 41.441, lon: -71.3913 },
    ]);
  });

  it("reads coordinates with no network", async () => {
    const app = await openApp("/add-location?kind=weather", { phone: { isOnline: false } });
    await search("41-30.0N 071-15.0W");
    await tap(/Use this position/);
    await tap("Save location");
    expect(await app.rows("savedLocations")).toMatchObject([{ lat: 41.5, lon: -71.25 }]);
  });
});

describe("the search box", () => {
  it("refuses coordinates that are wrong", async () => {
    await openApp("/add-location?kind=weather");
    await search("41° 75.5' N 71° 02.3' W");
    expect(screen.getByText("Can't read those coordinates")).toBeOnTheScreen();
  });

  it("says that names need a connection", async () => {
    await openApp("/add-location?kind=weather", { phone: { isOnline: false } });
    await search("Newport");
    expect(screen.getByText("Search needs a connection")).toBeOnTheScreen();
  });

  it("says when nothing is found", async () => {
    await openApp("/add-location?kind=weather");
    await search("Atlantis");
    expect(screen.getByText("No places found")).toBeOnTheScreen();
  });

  it("sends what was typed as text", async () => {
    const { requests } = await openApp("/add-location?kind=weather");
    await search("Bar & Grill #");
    expect(new URLSearchParams(requests.at(-1)?.split("?")[1]).get("q")).toBe("Bar & Grill #");
  });

  it("refuses a name past the limit without asking the server", async () => {
    const { requests } = await openApp("/add-location?kind=weather");
    await search("a".repeat(101));
    expect(requests).toEqual([]);
  });
});
