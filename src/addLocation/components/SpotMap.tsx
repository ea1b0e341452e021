import type { LatLon } from "@fairlead/core/geo";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FloatingCard } from "@/map/components/mapControls";
import { SafeMap } from "@/map/components/SafeMap";
import type { MapMarker, MapViewProps } from "@/services";
import { RADIUS } from "@/theme/metrics";
import { Text } from "@/ui/Text";

export interface SpotMapProps extends Pick<MapViewProps, "focus" | "onLongPress"> {
  chosen: LatLon | null;
}

export function SpotMap({
  chosen,
  markers,
  ...map
}: SpotMapProps & { markers: MapMarker[] }): ReactNode {
  const pin: MapMarker[] = chosen
    ? [{ id: "chosen", kind: "pin", name: "Chosen spot", lat: chosen.lat, lon: chosen.lon }]
    : [];
  return (
    <View style={styles.frame}>
      <SafeMap {...map} markers={[...markers, ...pin]} />
      <FloatingCard style={styles.hint}>
        <Text variant="label" weight={600}>
          Hold to pick a spot
        </Text>
      </FloatingCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 200, borderRadius: RADIUS.card, overflow: "hidden" },
  hint: {
    position: "absolute",
    bottom: 8,
    right: 8,
    paddingVertical: 4,
    paddingHorizontal: 10,
    pointerEvents: "none",
  },
});
