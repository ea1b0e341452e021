import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { usePalette } from "@/theme/PaletteProvider";
import type { ColorName } from "@/theme/palettes";

const HALF_WIDTH = 10;

interface Props {
  x: number;
  height: number;
  dots: { y: number; color: ColorName }[];
}

/** A dashed line with a hollow dot on each curve that it crosses. */
export function CursorMark({ x, height, dots }: Props): ReactNode {
  const { colors } = usePalette();
  return (
    <View style={[styles.mark, { transform: [{ translateX: x - HALF_WIDTH }] }]}>
      <Svg width={2 * HALF_WIDTH} height={height + HALF_WIDTH}>
        <Line
          x1={HALF_WIDTH}
          x2={HALF_WIDTH}
          y2={height}
          stroke={colors.ink}
          strokeWidth={1.5}
          strokeDasharray="3 4"
        />
        {dots.map(({ y, color }) => (
          <Circle
            key={color}
            cx={HALF_WIDTH}
            cy={y}
            r={6.5}
            fill={colors.surface}
            stroke={colors[color]}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
