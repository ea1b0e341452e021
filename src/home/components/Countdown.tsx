import type { ReactNode } from "react";
import { useIsNarrow } from "@/theme/metrics";
import { EVENT_NAMES, type TideMoment } from "@/tides/tideAt";
import { hoursAndMinutes } from "@/time/timeFormat";
import { Text } from "@/ui/Text";

/** "High in 2 h 14 min", with the figures larger than the words. */
export function Countdown({ moment }: { moment: TideMoment }): ReactNode {
  const scale = useIsNarrow() ? 0.8 : 1;
  const words = (text: string): ReactNode => (
    <Text key={text} variant="title" weight={600} color="heroInk" scale={scale} isNested>
      {text}
    </Text>
  );
  return (
    <Text variant="reading" color="heroInk" scale={scale}>
      {words(`${EVENT_NAMES[moment.next.type]} in`)}
      {hoursAndMinutes(moment.untilNextMs).flatMap(({ value, unit }) => [
        ` ${value}`,
        words(` ${unit}`),
      ])}
    </Text>
  );
}
