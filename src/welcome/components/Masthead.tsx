import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { useAppWidth, useIsNarrow } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { ThemeToggle } from "@/ui/Header";
import { Fill, Inline } from "@/ui/layout";
import { LightStatusBar } from "@/ui/SystemBars";
import { Text } from "@/ui/Text";

export function Masthead(): ReactNode {
  const { colors } = usePalette();
  const insets = useSafeAreaInsets();
  const width = useAppWidth();
  const isNarrow = useIsNarrow();
  return (
    <View style={{ backgroundColor: colors.hero, paddingTop: insets.top + (isNarrow ? 8 : 32) }}>
      <LightStatusBar />
      <Inline gap={14} style={styles.name}>
        <Emblem size={isNarrow ? 44 : 64} />
        <Fill>
          <Text role="heading" variant={isNarrow ? "title" : "reading"} color="heroInk">
            Fairlead
          </Text>
        </Fill>
        <ThemeToggle color="heroInk" />
      </Inline>
      {!isNarrow && (
        <Text color="heroInk2" style={styles.motto}>
          {"Help, tides and weather on the water.\nFree for every boater."}
        </Text>
      )}
      <Svg
        width={width}
        height={isNarrow ? 28 : 64}
        viewBox="0 0 390 64"
        preserveAspectRatio="none"
        style={styles.waves}
      >
        <Path d="M0 28C60 4 130 2 200 24S330 44 390 16V64H0Z" fill={colors.heroInner} />
        <Path d="M0 42C60 66 130 66 200 46S330 32 390 50V64H0Z" fill={colors.bg} />
      </Svg>
    </View>
  );
}

/** The app's icon, drawn so that it can turn red. */
function Emblem({ size }: { size: number }): ReactNode {
  const { colors } = usePalette();
  const tide = "M0 36C6 38 10 36 14.5 32.5S26 27 32 32 43 36.5 49.5 31.5 60 27 64 28";
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Rect width={64} height={64} rx={14} fill={colors.heroInner} />
      <Circle cx={32} cy={32} r={17.5} stroke={colors.heroInk} strokeWidth={8} />
      <Circle
        cx={32}
        cy={32}
        r={17.5}
        stroke={colors.buoy}
        strokeWidth={8}
        strokeDasharray="8.5 19"
        strokeDashoffset={18}
      />
      <Path d={tide} stroke={colors.heroInner} strokeWidth={7} />
      <Path d={tide} stroke={colors.heroLine} strokeWidth={4} />
      <Path d="M47.2 23.3A17.5 17.5 0 0 1 47.2 40.7" stroke={colors.heroInk} strokeWidth={8} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  name: { paddingLeft: 24, paddingRight: 8 },
  motto: { paddingHorizontal: 24, paddingVertical: 10 },
  // Covers the hairline that rounding can leave under the waves.
  waves: { marginBottom: -1 },
});
