import type { Span } from "@fairlead/core/time/durations";
import { useId, type ReactNode } from "react";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { usePalette } from "@/theme/PaletteProvider";
import {
  areaPath,
  brokenRulePath,
  linePath,
  type Box,
  type ScreenPoint,
  type Scale,
} from "@/ui/chart/geometry";

interface Props {
  width: number;
  height: number;
  xOf: Scale;
  /** From sunset to sunrise. */
  darkSpans: Span[];
  gridYs: number[];
  /** The grid breaks around these. */
  labels?: Box[];
  /** The line, in one piece for each stretch that has values. */
  pieces: ScreenPoint[][];
  /** SVG drawn over the line. */
  children?: ReactNode;
}

/** A day of something: night bands, a grid, and a line over a fading fill. */
export function Plot(props: Props): ReactNode {
  const { width, height, xOf, darkSpans, gridYs, labels = [], pieces, children } = props;
  const { colors } = usePalette();
  const fillId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.lineFill} stopOpacity={0.6} />
          <Stop offset="1" stopColor={colors.lineFill} stopOpacity={0.08} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={colors.daylight} />
      {darkSpans.map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={xOf(startMs)}
          width={xOf(endMs) - xOf(startMs)}
          height={height}
          fill={colors.dark}
        />
      ))}
      <Path
        d={[...gridYs, height - 0.5].map((y) => brokenRulePath(y, width, labels)).join("")}
        stroke={colors.rule}
      />
      <Path d={pieces.map((piece) => areaPath(piece, height)).join("")} fill={`url(#${fillId})`} />
      <Path
        d={pieces.map(linePath).join("")}
        fill="none"
        stroke={colors.line}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {children}
    </Svg>
  );
}

/** A high is solid and a low is hollow. */
export function TurnDot({ at, isHigh }: { at: ScreenPoint; isHigh: boolean }): ReactNode {
  const { colors } = usePalette();
  const fill = isHigh ? colors.line : colors.surface;
  return <Circle cx={at.x} cy={at.y} r={4} fill={fill} stroke={colors.line} strokeWidth={2.5} />;
}
