import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { Tide } from "@fairlead/core/tides/predict";
import { isWithin, type Span } from "@fairlead/core/time/durations";
import { localDate } from "@fairlead/core/time/zone";
import type { ReactNode } from "react";
import { useIsNarrow } from "@/theme/metrics";
import { TideTrend } from "@/tides/components/TideTrend";
import { tideAt } from "@/tides/tideAt";
import { dateText, useTimeFormat } from "@/time/timeFormat";
import { Fill, Inline } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

/** A longer figure at full size would leave no room for the cursor's readout. */
const LONGEST_LARGE_HEIGHT = "10.2";

interface Props {
  tide: Tide;
  day: Span;
  zone: TimeZone;
  nowMs: number;
}

/** The height now, over today's curve. Over another day's it could be misread, so that has its date. */
export function TideHeadline({ tide, day, zone, nowMs }: Props): ReactNode {
  const units = useUnits();
  const format = useTimeFormat(zone);
  const isNarrow = useIsNarrow();

  if (!isWithin(day, nowMs)) {
    return (
      <Fill>
        <Text variant="heading">{dateText(localDate(zone, day.startMs), "EEEE, MMM d")}</Text>
        <Caption>Drag to read any time</Caption>
      </Fill>
    );
  }
  const { heightM, isRising } = tideAt(tide, nowMs);
  const height = units.tide(heightM);
  const trend = <TideTrend isRising={isRising} variant="body" color="accent" />;
  const time = <Caption>{`Now, ${format.time(nowMs)}${format.zoneIfForeign(nowMs)}`}</Caption>;

  if (isNarrow || height.value.length > LONGEST_LARGE_HEIGHT.length) {
    return (
      <Fill accessible>
        <Inline wrap>
          <Reading variant="title" measure={height} />
          {trend}
        </Inline>
        {time}
      </Fill>
    );
  }
  return (
    <Inline accessible gap={12} style={{ flex: 1 }}>
      <Reading variant="reading" measure={height} />
      <Fill>
        {trend}
        {time}
      </Fill>
    </Inline>
  );
}
