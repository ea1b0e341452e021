import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MARGIN, TEXT_MARGIN } from "@/theme/metrics";
import type { Scale } from "@/ui/chart/geometry";
import { Plot } from "@/ui/chart/Plot";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { AXIS_WIDTH, type Timeline } from "@/weather/components/dayChart/timeline";

interface Props extends Pick<
  ComponentProps<typeof Plot>,
  "height" | "pieces" | "labels" | "children"
> {
  timeline: Timeline;
  heading: ReactNode;
  /** The values to rule, in the boater's unit, and where each lies. */
  grid: number[];
  yOf: Scale;
  /** Views laid over the plot. */
  overlay: ReactNode;
}

export function Panel({ timeline, heading, grid, yOf, overlay, ...plot }: Props): ReactNode {
  const { width, xOf, darkSpans } = timeline;
  return (
    <>
      <Inline spread wrap style={styles.heading}>
        {heading}
      </Inline>
      <View style={styles.plot}>
        <Plot width={width} xOf={xOf} darkSpans={darkSpans} gridYs={grid.map(yOf)} {...plot} />
        {grid.map((value) => (
          <Text
            key={value}
            variant="axis"
            color="ink2"
            align="right"
            style={[styles.value, { top: yOf(value) - 8 }]}
          >
            {String(value).replace("-", "−")}
          </Text>
        ))}
        {overlay}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: "baseline",
    paddingLeft: TEXT_MARGIN,
    paddingRight: MARGIN,
    paddingTop: 10,
    paddingBottom: 6,
  },
  plot: { marginLeft: AXIS_WIDTH },
  value: { position: "absolute", left: -AXIS_WIDTH, width: AXIS_WIDTH - 8 },
});
