import { act, fireEvent, screen } from "expo-router/testing-library";
import { openApp, allowLoggedErrors, tap, typeInto, wait } from "../support/app";
import { recordingMap } from "../support/recordingMap";

describe("bases", () => {
  it("start with the nearest, with its distance and phone", async () => {
    await openApp("/map");
    expect(screen.getByText("4.2 nm NE (401) 555-0117")).toBeOnTheScreen();
  });

  it("give no distance from a stale fix", async () => {
    const { phone } = await openApp("/bases");
    phone.seesSatellites = false;
    await wait(31_000);
    expect(screen.queryByText(/ nm /)).toBeNull();
  });

  it("can be called from their marker", async () => {
    const map = recordingMap();
    const { phone } = await openApp("/map", { services: map.services });
    const marker = map.props().markers.find(({ name }) => name === "Block Island (sample)");
    act(() => map.props().onMarkerPress(marker.id));
    await tap("Call Block Island (sample)");
    expect(phone.opened).toEqual([{ kind: "link", url: "tel:+14015550118" }]);
  });

  it("are still listed as text when the map cannot be drawn", async () => {
    allowLoggedErrors();
    const MapView = () => {
      throw new Error("native code not available");
    };
    await openApp("/map", { services: { MapView } });
    await tap("List assistance bases");
    expect(screen.getAllByRole("button", { name: /^Call .*sample/ })).toHaveLength(2);
  });

  it("are kept for use offline, with their time", async () => {
    const app = await openApp("/map");
    await app.restart("/bases", { phone: { isOnline: false } });
    expect(screen.getByText("As of 3:58 PM")).toBeOnTheScreen();
    expect(screen.getByText("Newport Harbor (sample)")).toBeOnTheScreen();
  });
});

it("does not render the map again for a GPS tick", async () => {
  const map = recordingMap();
  await openApp("/map", { services: map.services, phone: { speedMps: 5, courseDeg: 90 } });
  const before = map.renders();
  await wait(3000);
  expect(map.renders()).toBe(before);
});

it("centers on the boat again when the tab comes back", async () => {
  const map = recordingMap();
  const { phone } = await openApp("/map", { services: map.services });
  await tap("Navigate", "tab");
  phone.position = { lat: 41.2, lon: -71.5 };
  await wait(1000);
  await tap("Map", "tab");
  expect(map.props().focus.center).toEqual({ lat: 41.2, lon: -71.5 });
});

describe("pins", () => {
  it("are dropped at the current position", async () => {
    const app = await openApp("/map");
    await tap("Drop pin");
    expect(await app.rows("pins")).toMatchObject([
      { lat: 41.441, lon: -71.3913, note: "", photoUri: null },
    ]);
  });

  it("are not dropped with no fix", async () => {
    const app = await openApp("/map", { phone: { seesSatellites: false } });
    await tap("Drop pin");
    expect(await app.rows("pins")).toEqual([]);
  });

  it("note a stale fix", async () => {
    const app = await openApp("/map");
    app.phone.seesSatellites = false;
    await wait(31_000);
    await tap("Drop pin");
    expect(await app.rows("pins")).toMatchObject([{ note: "Last fix 3:58 PM" }]);
  });

  it("keep a typed note", async () => {
    const app = await openApp("/map");
    await tap("Drop pin");
    await app.restart("/settings/pins");
    await typeInto(/^Note for the pin/, "Stripers on the ebb");
    await app.restart("/settings/pins");
    expect(screen.getByDisplayValue("Stripers on the ebb")).toBeOnTheScreen();
  });
});

describe("a photo", () => {
  async function takePhoto(start = {}) {
    const app = await openApp("/photo", start);
    await tap("Take photo");
    fireEvent(screen.getByLabelText("Your photo"), "loadEnd");
    return app;
  }

  it("keeps the position at the shutter as the boat moves on", async () => {
    const { phone } = await takePhoto();
    phone.position = { lat: 41.5, lon: -71.25 };
    await wait(1000);
    expect(screen.getByText("41° 26.460′ N, 071° 23.478′ W")).toBeOnTheScreen();
  });

  it("says on its stamp when there was no fix", async () => {
    await takePhoto({ phone: { seesSatellites: false } });
    expect(screen.getByText("Position unavailable")).toBeOnTheScreen();
  });

  it("is kept with a pin", async () => {
    const app = await takePhoto();
    expect(await app.rows("pins")).toMatchObject([
      { lat: 41.441, photoUri: expect.stringMatching(/\.jpg$/) },
    ]);
  });

  it("goes when its pin is deleted", async () => {
    const { phone } = await takePhoto();
    await tap("Settings");
    await tap(/Saved pins/);
    await tap(/^Delete the pin/);
    await tap("Delete");
    expect(phone.keptPhotos).toEqual([]);
  });

  it("is replaced by a retake", async () => {
    const app = await takePhoto();
    await tap("Retake");
    await tap("Take photo");
    expect(app.phone.keptPhotos).toHaveLength(1);
  });

  it("is shared plain when the stamp cannot be drawn", async () => {
    allowLoggedErrors();
    const photos = {
      keep: async () => "kept.jpg",
      snapshot: () => Promise.reject(new Error("no native module")),
    };
    const { phone } = await takePhoto({ services: { photos } });
    await tap("Share");
    expect(phone.opened).toMatchObject([{ imageUri: "file:///plain.jpg" }]);
  });

  it("gives way to text when the camera is denied", async () => {
    const { phone } = await openApp("/photo", { phone: { allowsCamera: false } });
    await tap("Share position as text");
    expect(phone.opened).toEqual([
      { kind: "share", imageUri: null, text: expect.stringContaining("?q=41.44100,-71.39130") },
    ]);
  });
});
