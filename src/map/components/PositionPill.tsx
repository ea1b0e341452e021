import { positionText } from "@fairlead/core/coordinates/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FloatingCard } from "@/map/components/mapControls";
import { useFix } from "@/position/boat";
import { useFixCaveat } from "@/position/fixWords";
import { useSettings } from "@/storage/settings";
import { RADIUS, TOUCH, useIsNarrow } from "@/theme/metrics";
import { Text } from "@/ui/Text";

export function PositionPill(): ReactNode {
  const { coordFormat } = useSettings();
  const fix = useFix();
  const caveat = useFixCaveat(fix);
  const separator = useIsNarrow() ? "\n" : "  ";
  return (
    <FloatingCard accessible style={styles.pill}>
      <Text weight={caveat ? 500 : 700} color={caveat ? "ink2" : "ink"} align="center">
        {fix ? positionText(fix, coordFormat).replace(", ", separator) : "Looking for GPS"}
      </Text>
      {caveat !== "" && (
        <Text variant="label" weight={700} align="center">
          {caveat}
        </Text>
      )}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: TOUCH,
    justifyContent: "center",
    padding: 2,
    borderRadius: RADIUS.hero,
  },
});
