import { Suspense, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { useServices, type MapViewProps } from "@/services";
import { usePalette } from "@/theme/PaletteProvider";

/** The map, filling its parent. If it cannot be drawn there is a blank canvas, and the rest works. */
export function SafeMap(props: MapViewProps): ReactNode {
  const { MapView } = useServices();
  const { colors } = usePalette();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.water, overflow: "hidden" }]}>
      <ErrorBoundary fallback={null}>
        <Suspense>
          <MapView {...props} />
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}
