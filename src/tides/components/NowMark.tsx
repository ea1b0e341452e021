import { clamp } from "@fairlead/core/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { overlaps, type Box, type Point } from "@/ui/chart/geometry";
import { Text } from "@/ui/Text";

const TAG = { width: 52, height: 26 };
const TAG_MARGIN = 6;
const DOT_SIZE = 19;

interface Props {
  dot: Point;
  chart: { width: number; height: number };
  labels: Box[];
}

/** A dot on the curve with a line to its tag, which hangs below unless a low's label is there. */
export function NowMark({ dot, chart, labels }: Props): ReactNode {
  const { colors, grounds } = usePalette();
  const left = clamp(dot.x - TAG.width / 2, 0, chart.width - TAG.width);
  const below = { left, top: dot.y, width: TAG.width, height: chart.height };
  const isBelowFree = !labels.some((label) => label.top > dot.y && overlaps(label, below));
  const top = isBelowFree ? chart.height - TAG.height - TAG_MARGIN : TAG_MARGIN;

  const line = { left: dot.x - 1, top: Math.min(dot.y, top), height: Math.abs(top - dot.y) + 2 };
  const spot = { left: dot.x - DOT_SIZE / 2, top: dot.y - DOT_SIZE / 2 };
  return (
    <>
      <View style={[styles.line, line, { backgroundColor: colors.ink }]} />
      <View
        style={[styles.dot, spot, { backgroundColor: colors.ink, borderColor: colors.surface }]}
      />
      <View style={[styles.tag, grounds.selected, { left, top }]}>
        <Text variant="label" weight={700} color="heroInk" allowFontScaling={false}>
          Now
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: "absolute", width: 2 },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
  },
  tag: {
    ...TAG,
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
