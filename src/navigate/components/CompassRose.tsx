import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { subscribe } from "valtio";
import { compassState, turnedShortWay } from "@/navigate/compassWatch";
import { useSettings } from "@/storage/settings";
import { usePalette } from "@/theme/PaletteProvider";
import { onCircle, stepsBetween, ticksPath } from "@/ui/chart/geometry";
import { Placed } from "@/ui/chart/Placed";
import { Caption, Text } from "@/ui/Text";

/** Long enough to smooth Android's raw readings, and short enough to keep up with a turn. */
const TURN_MS = 300;

const CARDINALS: Record<number, string> = { 0: "N", 90: "E", 180: "S", 270: "W" };

/** The card turns under a fixed mark, on the UI thread. A compass reading renders nothing here. */
export function CompassRose({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const { colors, grounds } = usePalette();
  const turnedDeg = useTurnedDeg();
  const card = useAnimatedStyle(() => ({ transform: [{ rotate: `${-turnedDeg.get()}deg` }] }));
  const radius = size / 2;
  const center = { x: radius, y: radius };

  return (
    <View style={[styles.rose, { width: size, height: size }]}>
      <Animated.View aria-hidden testID="compass-card" style={[StyleSheet.absoluteFill, card]}>
        <Svg width={size} height={size} strokeLinecap="round">
          <Circle
            cx={radius}
            cy={radius}
            r={radius - 1}
            fill={colors.hero}
            stroke={grounds.hero.borderColor}
          />
          <Circle cx={radius} cy={radius} r={radius * 0.57} fill={colors.heroInner} />
          <Path
            d={ticksPath(center, radius - 8, 6, stepsBetween(5, 355, 5))}
            stroke={colors.heroTick}
          />
          <Path
            d={ticksPath(center, radius - 8, radius * 0.09, stepsBetween(30, 330, 30))}
            stroke={colors.heroInk}
            strokeWidth={2.5}
          />
          <Path d={`M${radius} 6l10 ${radius * 0.13}h-20Z`} fill={colors.heroAccent} />
        </Svg>
        {stepsBetween(0, 330, 30).map((degrees) => (
          <Placed key={degrees} at={onCircle(center, radius * 0.7, degrees)}>
            <CardLabel degrees={degrees} turnedDeg={turnedDeg} scale={Math.min(1, size / 310)} />
          </Placed>
        ))}
      </Animated.View>
      <View style={styles.mark}>
        <Svg width={32} height={34}>
          <Path
            d="M3 2H29L16 30Z"
            fill={colors.ink}
            stroke={colors.bg}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface LabelProps {
  degrees: number;
  turnedDeg: SharedValue<number>;
  scale: number;
}

/** It turns against the card, so that it stays upright. */
function CardLabel({ degrees, turnedDeg, scale }: LabelProps): ReactNode {
  const upright = useAnimatedStyle(() => ({ transform: [{ rotate: `${turnedDeg.get()}deg` }] }));
  const cardinal = CARDINALS[degrees];
  return (
    <Animated.View style={upright}>
      {cardinal ? (
        <Text
          variant="title"
          scale={scale}
          color={degrees === 0 ? "heroAccent" : "heroInk"}
          allowFontScaling={false}
        >
          {cardinal}
        </Text>
      ) : (
        <Caption
          variant={scale < 0.9 ? "axis" : "label"}
          weight={600}
          color="heroInk2"
          allowFontScaling={false}
        >
          {degrees}
        </Caption>
      )}
    </Animated.View>
  );
}

function useTurnedDeg(): SharedValue<number> {
  const { north } = useSettings();
  const turnedDeg = useSharedValue(0);
  useEffect(() => {
    function follow(): void {
      const headingDeg = compassState.headingDeg[north];
      if (headingDeg === null) return;
      turnedDeg.set(
        withTiming(turnedShortWay(turnedDeg.get(), headingDeg), {
          duration: TURN_MS,
          easing: Easing.out(Easing.quad),
        }),
      );
    }
    follow();
    return subscribe(compassState, follow);
  }, [north, turnedDeg]);
  return turnedDeg;
}

const styles = StyleSheet.create({
  // The turning card's corners reach past the rose, and must not take taps from its neighbors.
  rose: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginTop: 10,
    pointerEvents: "none",
  },
  mark: { position: "absolute", top: -13 },
});
