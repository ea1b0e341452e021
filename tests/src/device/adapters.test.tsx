// The libraries are mocked, so these show what we ask of them, and not what a phone then does.
import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { renderAsync, screen } from "@testing-library/react-native";
import { Suspense } from "react";
import { captureRef } from "react-native-view-shot";
import { buildSettings } from "@/device/buildSettings";
import MapboxMap from "@/device/mapbox/MapboxMap";
import { photos } from "@/device/photos";
import { boat } from "@/position/boat";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@rnmapbox/maps", () => {
  const parts = "MapView ShapeSource RasterSource CircleLayer FillLayer RasterLayer SymbolLayer";
  return {
    ...Object.fromEntries(parts.split(" ").map((name) => [name, name])),
    Camera: () => null,
    setAccessToken: jest.fn(async () => {}),
    setTelemetryEnabled: jest.fn(),
  };
});
jest.mock("expo-file-system", () => {
  function entry(...parts) {
    const uri = parts.join("/");
    return { uri, name: uri.split("/").at(-1), create: () => {}, copy: async () => {} };
  }
  return {
    File: entry,
    Directory: entry,
    Paths: { cache: "file:///cache", document: "file:///documents" },
  };
});

describe("the Mapbox view", () => {
  const FOCUS = { center: { lat: 41, lon: -71 }, zoom: 10 };
  const propsOf = (type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props);

  async function drawMap(props = {}, mapboxToken = "pk.test") {
    buildSettings.mapboxToken = mapboxToken;
    await renderAsync(
      <Suspense>
        <MapboxMap focus={FOCUS} markers={[]} {...props} />
      </Suspense>,
    );
  }

  beforeEach(() => jest.useFakeTimers());

  it("makes no map without a token", async () => {
    await drawMap({}, "");
    expect(screen.toJSON()).toBeNull();
  });

  it("turns telemetry off once, after setting the token", async () => {
    await drawMap();
    await drawMap();
    expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
    expect(setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
      setTelemetryEnabled.mock.invocationCallOrder[0],
    );
  });

  it("has only black and red in its night style", async () => {
    await drawMap();
    const colors = propsOf("MapView")[0].styleJSON.match(/#\w{6}/g);
    expect(new Set(colors.map((color) => color.slice(3)))).toEqual(new Set(["0000"]));
  });

  it("gives a long press as a latitude and a wrapped longitude", async () => {
    const onLongPress = jest.fn();
    await drawMap({ onLongPress });
    propsOf("MapView")[0].onLongPress({ geometry: { coordinates: [289, 41] } });
    expect(onLongPress).toHaveBeenCalledWith({ lat: 41, lon: -71 });
  });

  it("mounts every radar frame and shows one", async () => {
    await drawMap({
      radar: { tileUrls: ["a", "b", "c"], shownIndex: 1, opacity: 1, tileSize: 256, maxZoom: 8 },
    });
    expect(propsOf("RasterLayer").map(({ style }) => style.rasterOpacity)).toEqual([0, 1, 0]);
  });

  it("draws the accuracy circle in meters around our own fix", async () => {
    boat.fix = { lat: 41, lon: -71, accuracyM: 1852, timeMs: Date.now() };
    await drawMap();
    const [ring] = propsOf("ShapeSource").find(({ id }) => id === "accuracy").shape.geometry
      .coordinates;
    expect(Math.max(...ring.map(([, lat]) => lat))).toBeCloseTo(41 + 1 / 60, 4);
  });
});

describe("photos", () => {
  it.each(["/tmp/shot.jpg", "file:///tmp/shot.jpg"])(
    "give the snapshot %s as a URI",
    async (path) => {
      captureRef.mockResolvedValue(path);
      expect(await photos.snapshot(null)).toBe("file:///tmp/shot.jpg");
    },
  );

  it("are kept outside the cache", async () => {
    const name = await photos.keep("file:///cache/Camera/1.jpg");
    expect(photos.uriOf(name)).toBe("file:///documents/photos/1.jpg");
  });
});
