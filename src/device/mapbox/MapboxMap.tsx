import { wrapSignedDeg } from "@fairlead/core/geo";
import {
  Camera,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  type CameraStop,
} from "@rnmapbox/maps";
import { use, useEffect, useRef, useState, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { buildSettings } from "@/device/buildSettings";
import { baseStyle } from "@/device/mapbox/baseStyle";
import { BoatLayers } from "@/device/mapbox/BoatLayers";
import { MarkerLayers } from "@/device/mapbox/MarkerLayers";
import { RadarLayers } from "@/device/mapbox/RadarLayers";
import type { MapFocus, MapViewProps } from "@/services";
import { usePalette } from "@/theme/PaletteProvider";

/** Android can drop the event that says a style has loaded. */
const STYLE_PATIENCE_MS = 1500;

/** From the left edge: the logo, then the attribution button. */
const ORNAMENT_LEFT = { logo: 16, attribution: 104 };

let settingUp: Promise<void> | undefined;

/** Turning telemetry off makes a hidden map on Android, so it is done once, after the token. */
function setUp(token: string): Promise<void> {
  settingUp ??= setAccessToken(token).then(() => setTelemetryEnabled(false));
  return settingUp;
}

/** With no token nothing is drawn, since Android would crash on making the map. */
export default function MapboxMap(props: MapViewProps): ReactNode {
  const token = buildSettings.mapboxToken;
  if (!token) return null;
  use(setUp(token));
  return <StyledMap {...props} />;
}

function StyledMap(props: MapViewProps): ReactNode {
  const { focus, markers, radar, coveredBottom = 0, onMarkerPress, onLongPress } = props;
  const palette = usePalette();
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const [loadedTheme, setLoadedTheme] = useState<string | null>(null);
  const bottom = coveredBottom + 8;

  useEffect(() => camera.current?.setCamera(cameraStop(focus)), [focus]);

  useEffect(() => {
    const timer = setTimeout(() => setLoadedTheme(palette.name), STYLE_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [palette.name]);

  function pick([lon, lat]: number[]): void {
    if (lon !== undefined && lat !== undefined) onLongPress?.({ lat, lon: wrapSignedDeg(lon) });
  }

  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleJSON={baseStyle(palette)}
        // A surface view can hide the Help pill that floats over it.
        surfaceView={false}
        // These two would take the two-finger swipe.
        pitchEnabled={false}
        rotateEnabled={false}
        scaleBarEnabled={false}
        // The map for picking a spot is inside a scroll view, which would take its drags.
        requestDisallowInterceptTouchEvent={onLongPress !== undefined}
        tintColor={palette.colors.line}
        logoPosition={{ bottom, left: ORNAMENT_LEFT.logo }}
        attributionPosition={{ bottom, left: ORNAMENT_LEFT.attribution }}
        onDidFinishLoadingStyle={() => setLoadedTheme(palette.name)}
        onLongPress={({ geometry }) => pick(geometry.coordinates)}
      >
        <Camera ref={camera} defaultSettings={cameraStop(focus)} />
        {radar && <RadarLayers {...radar} />}
        <MarkerLayers markers={markers} onMarkerPress={onMarkerPress} />
        <BoatLayers />
      </MapView>
      {loadedTheme !== palette.name && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.colors.water }]} />
      )}
    </>
  );
}

/** A jump, because iOS drops an animation that starts while the map is off screen. */
function cameraStop({ center, zoom }: MapFocus): CameraStop {
  return {
    centerCoordinate: [center.lon, center.lat],
    zoomLevel: zoom,
    animationMode: "none",
    animationDuration: 0,
  };
}
