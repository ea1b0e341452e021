import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MARGIN } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";

/** The ground for a chart: a card that runs out to both edges of the screen. */
export function ChartBand({ children }: { children: ReactNode }): ReactNode {
  const { grounds } = usePalette();
  return <View style={[grounds.surface, styles.band]}>{children}</View>;
}

const styles = StyleSheet.create({
  band: { marginHorizontal: -MARGIN, borderLeftWidth: 0, borderRightWidth: 0, overflow: "hidden" },
});
