import type { ReactNode } from "react";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import type { ScreenPoint } from "@/ui/chart/geometry";

const SWING_MS = 600;

interface Props {
  center: ScreenPoint;
  radius: number;
  /** 0° points left, at the previous tide, and 180° right, at the next. */
  angleDeg: number;
  knobRadius: number;
  color: string;
  groundColor: string;
}

export function DialHand({
  center,
  radius,
  angleDeg,
  knobRadius,
  color,
  groundColor,
}: Props): ReactNode {
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${angleDeg}deg`, { duration: SWING_MS }) }],
  }));

  // A strip through the hub, so that it turns about its own middle.
  const half = { width: radius + 2 * knobRadius, height: 2 * knobRadius };
  const frame = {
    left: center.x - half.width,
    top: center.y - half.height,
    width: 2 * half.width,
    height: 2 * half.height,
  };
  return (
    <Animated.View testID="dial-hand" style={[{ position: "absolute" }, frame, turn]}>
      <Svg
        width={frame.width}
        height={frame.height}
        viewBox={`${-half.width} ${-half.height} ${frame.width} ${frame.height}`}
      >
        <Path
          d={`M0 ${knobRadius / 2}L${1.6 * knobRadius - radius} 1V-1L0 ${-knobRadius / 2}Z`}
          fill={color}
        />
        <Circle cx={-radius} r={knobRadius} fill={color} stroke={groundColor} strokeWidth={2.5} />
        <Circle
          r={knobRadius * 0.75}
          fill={groundColor}
          stroke={color}
          strokeWidth={knobRadius * 0.7}
        />
      </Svg>
    </Animated.View>
  );
}
