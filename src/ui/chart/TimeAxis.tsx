import type { TimeZone } from "@fairlead/core/api/timeZone";
import { clamp } from "@fairlead/core/numbers";
import { HOUR_MS, type Span } from "@fairlead/core/time/durations";
import { wallClockMs } from "@fairlead/core/time/zone";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTimeFormat } from "@/time/timeFormat";
import { stepsBetween, type Scale } from "@/ui/chart/geometry";
import { Placed } from "@/ui/chart/Placed";
import { Text } from "@/ui/Text";

const HEIGHT = 26;

/** Half the widest label, so that those at the ends stay on the chart. */
const EDGE = 24;

interface Props {
  day: Span;
  zone: TimeZone;
  xOf: Scale;
}

/** Every sixth hour of the clock. They are unevenly spaced on the day that the clocks change. */
export function TimeAxis({ day, zone, xOf }: Props): ReactNode {
  const format = useTimeFormat(zone);
  const ticks = stepsBetween(day.startMs, day.endMs, HOUR_MS).filter(
    (timeMs) => wallClockMs(zone, timeMs) % (6 * HOUR_MS) === 0,
  );
  return (
    <View aria-hidden style={{ height: HEIGHT }}>
      {ticks.map((timeMs) => (
        <Placed
          key={timeMs}
          at={{ x: clamp(xOf(timeMs), EDGE, xOf(day.endMs) - EDGE), y: HEIGHT / 2 }}
        >
          <Text variant="axis" color="ink2">
            {format.hour(timeMs).replace("12 PM", "Noon")}
          </Text>
        </Placed>
      ))}
    </View>
  );
}
