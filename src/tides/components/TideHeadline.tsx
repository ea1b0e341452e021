import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { Tide } from "@fairlead/core/tides/predict";
import { isWithin, type Span } from "@fairlead/core/time/durations";
import { localDate } from "@fairlead/core/time/zone";
import type { ReactNode } from "react";
import { TideTrend } from "@/tides/components/TideTrend";
import { tideAt } from "@/tides/tideAt";
import { dateText, useTimeFormat } from "@/time/timeFormat";
import { Fill } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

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

  if (!isWithin(day, nowMs)) {
    return (
      <Fill>
        <Text variant="heading">{dateText(localDate(zone, day.startMs), "EEEE, MMM d")}</Text>
        <Caption>Drag along the curve to read any time</Caption>
      </Fill>
    );
  }
  const { heightM, isRising } = tideAt(tide, nowMs);
  return (
    <>
      <Reading variant="reading" measure={units.tide(heightM)} />
      <Fill>
        <TideTrend isRising={isRising} variant="body" color="accent" />
        <Caption>{`Now, ${format.time(nowMs)}${format.zoneIfForeign(nowMs)}`}</Caption>
      </Fill>
    </>
  );
}
