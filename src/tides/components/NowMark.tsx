import { clamp } from "@fairlead/core/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { overlaps, type Box, type ScreenPoint } from "@/ui/chart/geometry";
import { Text } from "@/ui/Text";

const TAG = { width: 52, height: 26 };
const TAG_MARGIN = 6;
const NUDGE = 15;
const DOT_SIZE = 19;

interface Props {
  dot: ScreenPoint;
  chart: { width: number; height: number };
  labels: Box[];
}

/** A dot on the curve, with a line to its tag. */
export function NowMark(props: Props): ReactNode {
  const { colors, grounds } = usePalette();
  const { tag, line } = clearPlace(props);
  const spot = { left: props.dot.x - DOT_SIZE / 2, top: props.dot.y - DOT_SIZE / 2 };
  return (
    <>
      <View style={[styles.line, line, { backgroundColor: colors.ink }]} />
      <View
        style={[styles.dot, spot, { backgroundColor: colors.ink, borderColor: colors.surface }]}
      />
      <View style={[styles.tag, grounds.selected, tag]}>
        <Text variant="label" weight={700} color="heroInk" allowFontScaling={false}>
          Now
        </Text>
      </View>
    </>
  );
}

/** Below the dot if that is clear of the labels, or else nudged aside, or else above. */
function clearPlace({ dot, chart, labels }: Props): { tag: Box; line: Box } {
  const placeAt = (top: number, nudge: number): { tag: Box; line: Box } => ({
    tag: { ...TAG, top, left: clamp(dot.x - TAG.width / 2 + nudge, 0, chart.width - TAG.width) },
    line: {
      left: dot.x - 1,
      width: 2,
      top: Math.min(dot.y, top),
      height: Math.abs(top - dot.y) + 2,
    },
  });
  const bottom = chart.height - TAG.height - TAG_MARGIN;
  const clear = [bottom, TAG_MARGIN]
    .flatMap((top) => [0, NUDGE, -NUDGE].map((nudge) => placeAt(top, nudge)))
    .find(
      ({ tag, line }) => !labels.some((label) => overlaps(label, tag) || overlaps(label, line)),
    );
  return clear ?? placeAt(bottom, 0);
}

const styles = StyleSheet.create({
  line: { position: "absolute" },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
  },
  tag: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
