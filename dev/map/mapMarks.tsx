import { distanceM } from "@fairlead/core/geo";
import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { markerLook } from "@/map/markerLook";
import { useFix, useIsStale } from "@/position/boat";
import type { MapMarker } from "@/services";
import { usePalette } from "@/theme/PaletteProvider";
import type { ScreenPoint } from "@/ui/chart/geometry";
import { Text } from "@/ui/Text";
import type { Projection } from "./projection";

function disc({ x, y }: ScreenPoint, radius: number): ViewStyle {
  return {
    position: "absolute",
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    alignItems: "center",
    justifyContent: "center",
  };
}

export function MarkerMark({ marker, at }: { marker: MapMarker; at: ScreenPoint }): ReactNode {
  const { radius, fill, edge, ringRadius } = markerLook(marker, usePalette());
  return (
    <>
      <View
        style={[disc(at, radius + 2), { backgroundColor: fill, borderColor: edge, borderWidth: 2 }]}
      >
        <Text variant="label" weight={700} color="heroInk">
          {marker.number}
        </Text>
      </View>
      <View style={[disc(at, 2 * ringRadius), { borderColor: edge, borderWidth: ringRadius }]} />
    </>
  );
}

export function BoatMark({ projection }: { projection: Projection }): ReactNode {
  const { colors } = usePalette();
  const fix = useFix();
  const backgroundColor = useIsStale(fix) ? colors.outline : colors.accent;
  if (!fix) return null;

  const at = projection.toPoint(fix);
  const metersPerPoint = distanceM(fix, projection.toPosition({ x: at.x + 1, y: at.y }));
  return (
    <>
      <View
        style={[
          disc(at, (fix.accuracyM ?? 0) / metersPerPoint),
          { backgroundColor, opacity: 0.18 },
        ]}
      />
      <View
        style={[disc(at, 10), { backgroundColor, borderColor: colors.surface, borderWidth: 3 }]}
      />
    </>
  );
}
