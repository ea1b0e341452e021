import { CircleLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import type { ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { LABEL_FONT } from "@/device/mapbox/baseStyle";
import { markerLook } from "@/map/markerLook";
import type { MapViewProps } from "@/services";
import { TOUCH } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";

/** Circle layers, because Mapbox's marker views are invisible on edge-to-edge Android. */
export function MarkerLayers({
  markers,
  onMarkerPress,
}: Pick<MapViewProps, "markers" | "onMarkerPress">): ReactNode {
  const palette = usePalette();
  // This version of the library measures the hit box in physical pixels on Android.
  const hitSize = Platform.OS === "android" ? TOUCH * PixelRatio.get() : TOUCH;
  const shape: GeoJSON.FeatureCollection = {
    type: "FeatureCollection",
    features: markers.map((marker) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [marker.lon, marker.lat] },
      properties: {
        id: marker.id,
        label: String(marker.number ?? ""),
        ...markerLook(marker, palette),
      },
    })),
  };

  return (
    <>
      <ShapeSource
        id="markers"
        shape={shape}
        hitbox={{ width: hitSize, height: hitSize }}
        onPress={({ features: [tapped] }) => onMarkerPress?.(String(tapped?.properties?.id))}
      >
        <CircleLayer
          id="marker-discs"
          style={{
            circleRadius: ["get", "radius"],
            circleColor: ["get", "fill"],
            circleStrokeColor: ["get", "edge"],
            circleStrokeWidth: 2,
          }}
        />
        <CircleLayer
          id="marker-rings"
          filter={[">", ["get", "ringRadius"], 0]}
          style={{
            circleRadius: ["get", "ringRadius"],
            circleColor: ["get", "fill"],
            circleStrokeColor: ["get", "edge"],
            circleStrokeWidth: ["get", "ringRadius"],
          }}
        />
      </ShapeSource>
      {/* Its own source, so that the discs still draw when the font cannot be fetched. */}
      <ShapeSource id="marker-numbers" shape={shape}>
        <SymbolLayer
          id="marker-numbers"
          style={{
            textField: ["get", "label"],
            textFont: LABEL_FONT,
            textSize: 15,
            textColor: ["get", "edge"],
          }}
        />
      </ShapeSource>
    </>
  );
}
