import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { BESIDE_HELP_PILL, GAP, HELP_PILL, MARGIN, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { IconButton } from "@/ui/buttons";
import { Card } from "@/ui/Card";

/** Controls along the top of a map. The map still takes touches between them. */
export function TopControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.overlay, styles.top]}>{children}</View>;
}

/** Controls stacked at the foot of a map. The last shares its row with the Help pill. */
export function BottomControls({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[styles.overlay, styles.bottom, style]} {...rest} />;
}

export function FloatingCard({ style, ...rest }: ViewProps): ReactNode {
  const { floating } = usePalette();
  return <Card style={[floating, style]} {...rest} />;
}

export function BesideHelpPill({ children }: { children: ReactNode }): ReactNode {
  return <FloatingCard style={styles.besidePill}>{children}</FloatingCard>;
}

export function CenterButton({ onPress }: { onPress: () => void }): ReactNode {
  const { floating } = usePalette();
  return (
    <IconButton
      tone="surface"
      icon="locate"
      label="Center on my position"
      onPress={onPress}
      style={floating}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: MARGIN, right: MARGIN, pointerEvents: "box-none" },
  top: {
    top: GAP,
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "flex-end",
    gap: 8,
  },
  bottom: { bottom: GAP, gap: 10 },
  besidePill: {
    minHeight: HELP_PILL.height,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    marginRight: BESIDE_HELP_PILL - MARGIN,
    padding: 0,
    borderRadius: RADIUS.card,
  },
});
