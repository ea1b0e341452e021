import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "@/theme/PaletteProvider";
import { onCircle, stepsBetween, ticksPath } from "@/ui/chart/geometry";
import { Placed } from "@/ui/chart/Placed";
import { Caption } from "@/ui/Text";
import { WindArrow } from "@/weather/components/WindArrow";

const TICK_ANGLES = stepsBetween(0, 350, 10).filter((degrees) => degrees % 90 !== 0);

export function WindRose({ windDeg, size }: { windDeg: number | null; size: number }): ReactNode {
  const { colors } = usePalette();
  const radius = size / 2;
  const center = { x: radius, y: radius };
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Circle cx={radius} cy={radius} r={radius * 0.64} fill={colors.heroInner} />
        <Path
          d={ticksPath(center, radius - 2, 7, TICK_ANGLES)}
          stroke={colors.heroTick}
          strokeWidth={1.2}
        />
      </Svg>
      {["N", "E", "S", "W"].map((letter, quarter) => (
        <Placed key={letter} at={onCircle(center, radius - 7, quarter * 90)}>
          <Caption weight={700} color="heroInk2" allowFontScaling={false}>
            {letter}
          </Caption>
        </Placed>
      ))}
      <View style={[StyleSheet.absoluteFill, styles.arrow]}>
        <WindArrow windDeg={windDeg} size={size * 0.54} color="heroLine" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { alignItems: "center", justifyContent: "center" },
});
