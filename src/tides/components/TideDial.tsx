import { HOUR_MS } from "@fairlead/core/time/durations";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/theme/PaletteProvider";
import { DialHand } from "@/tides/components/DialHand";
import type { TideMoment } from "@/tides/tideAt";
import { onCircle, stepsBetween, ticksPath } from "@/ui/chart/geometry";
import { Placed } from "@/ui/chart/Placed";
import { Caption } from "@/ui/Text";

/** The large dial sits on the hero card, with quarter ticks and numerals outside its arc. */
const LOOKS = {
  large: {
    edge: 30,
    arcWidth: 8,
    tick: 12,
    colors: {
      ground: "hero",
      sweep: "heroInner",
      track: "heroTrack",
      arc: "heroLine",
      ticks: "heroTick",
      hand: "heroInk",
    },
  },
  small: {
    edge: 8,
    arcWidth: 6,
    tick: 7,
    colors: {
      ground: "surface",
      sweep: "tint",
      track: "rule",
      arc: "line",
      ticks: "icon",
      hand: "ink",
    },
  },
} as const;

/** With more hours than this between tides, quarter ticks and odd numerals would crowd. */
const CROWDED_HOURS = 9;

interface Props {
  moment: TideMoment;
  size: keyof typeof LOOKS;
  width: number;
}

/** The previous tide on the left and the next on the right. Ticks count hours back from the next. */
export function TideDial({ moment, size, width }: Props): ReactNode {
  const { colors } = usePalette();
  const look = LOOKS[size];
  const radius = width / 2 - look.edge;
  const center = { x: width / 2, y: radius + look.edge };
  const height = center.y + look.arcWidth + 4;

  const hours = (moment.next.timeMs - moment.previous.timeMs) / HOUR_MS;
  const bearingAt = (hoursToGo: number): number => 90 - (hoursToGo / hours) * 180;
  const marks = (stepHours: number): number[] => stepsBetween(stepHours, hours - 0.1, stepHours);
  const isRoomy = hours <= CROWDED_HOURS;
  const tickRadius = radius - look.arcWidth - 2;

  const arcTo = (dialDeg: number): string => {
    const end = onCircle(center, radius, dialDeg - 90);
    return `M${look.edge} ${center.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
  };

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} fill="none" strokeLinecap="round">
        <Path
          d={`${arcTo(moment.dialDeg)}L${center.x} ${center.y}Z`}
          fill={colors[look.colors.sweep]}
        />
        <Path d={`M${look.edge} ${center.y}h${2 * radius}`} stroke={colors[look.colors.track]} />
        <Path d={arcTo(180)} stroke={colors[look.colors.track]} strokeWidth={look.arcWidth} />
        <Path
          d={arcTo(moment.dialDeg)}
          stroke={colors[look.colors.arc]}
          strokeWidth={look.arcWidth}
        />
        <Path
          d={ticksPath(center, tickRadius, look.tick, marks(1).map(bearingAt))}
          stroke={colors[look.colors.ticks]}
          strokeWidth={2}
        />
        {size === "large" && isRoomy && (
          <Path
            d={ticksPath(center, tickRadius, look.tick / 2, marks(0.25).map(bearingAt))}
            stroke={colors[look.colors.ticks]}
          />
        )}
      </Svg>
      {size === "large" &&
        marks(isRoomy ? 1 : 2).map((hour, index) => (
          <Placed
            key={hour}
            at={onCircle(center, radius + (index === 0 ? 24 : 19), bearingAt(hour))}
          >
            <Caption color="heroInk2" weight={600} allowFontScaling={false}>
              {index === 0 ? `${hour} h` : hour}
            </Caption>
          </Placed>
        ))}
      <DialHand
        center={center}
        radius={radius}
        angleDeg={moment.dialDeg}
        knobRadius={look.arcWidth}
        color={colors[look.colors.hand]}
        groundColor={colors[look.colors.ground]}
      />
    </View>
  );
}
