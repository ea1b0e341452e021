import type { Station } from "@fairlead/core/api/tides";
import { clamp } from "@fairlead/core/numbers";
import type { Tide } from "@fairlead/core/tides/predict";
import { HOUR_MS, MINUTE_MS, type Span } from "@fairlead/core/time/durations";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MARGIN, TEXT_MARGIN, useAppWidth } from "@/theme/metrics";
import { TideCursorMark, TideCursorReadout } from "@/tides/components/TideCursor";
import { CURVE_HEIGHT, TideCurve } from "@/tides/components/TideCurve";
import { TideHeadline } from "@/tides/components/TideHeadline";
import { heightRangeM } from "@/tides/curveLayout";
import { useTimeFormat } from "@/time/timeFormat";
import { ChartBand } from "@/ui/chart/ChartBand";
import { moveCursor, useNewCursor } from "@/ui/chart/cursor";
import { linearScale } from "@/ui/chart/geometry";
import { Scrubber } from "@/ui/chart/Scrubber";
import { Inline } from "@/ui/layout";
import { useUnits } from "@/ui/useUnits";

const CURSOR_STEP_MS = 5 * MINUTE_MS;

// Room for the labels of the highest high and the lowest low.
const ROOM_ABOVE = 52;
const ROOM_BELOW = 56;

interface Props {
  station: Station;
  tide: Tide;
  day: Span;
  nowMs: number;
}

/** A day's curve from edge to edge, under its headline. Drag along it to read any time. */
export function TideChart({ station, tide, day, nowMs }: Props): ReactNode {
  const zone = station.timeZone;
  const width = useAppWidth();
  const units = useUnits();
  const format = useTimeFormat(zone);
  const cursor = useNewCursor(null);

  const xOf = linearScale([day.startMs, day.endMs], [0, width]);
  const timeOf = linearScale([0, width], [day.startMs, day.endMs]);
  const yOf = linearScale(heightRangeM(tide), [CURVE_HEIGHT - ROOM_BELOW, ROOM_ABOVE]);

  function moveTo(roughMs: number): number {
    const steppedMs = Math.round(roughMs / CURSOR_STEP_MS) * CURSOR_STEP_MS;
    const timeMs = clamp(steppedMs, day.startMs, day.endMs - CURSOR_STEP_MS);
    moveCursor(cursor, timeMs);
    return timeMs;
  }

  function stepAnHour(direction: number): string {
    const timeMs = moveTo((cursor.timeMs ?? day.startMs) + direction * HOUR_MS);
    return `${spell(units.tide(tide.heightAt(timeMs)))} at ${format.time(timeMs)}`;
  }

  return (
    <ChartBand>
      <Inline gap={4} style={styles.headline}>
        <TideHeadline tide={tide} day={day} zone={zone} nowMs={nowMs} />
        <TideCursorReadout cursor={cursor} tide={tide} zone={zone} />
      </Inline>
      <Scrubber label="Tide curve" onScrub={(x) => moveTo(timeOf(x))} onStep={stepAnHour}>
        <TideCurve station={station} tide={tide} day={day} nowMs={nowMs} xOf={xOf} yOf={yOf} />
        <TideCursorMark cursor={cursor} tide={tide} xOf={xOf} yOf={yOf} height={CURVE_HEIGHT} />
      </Scrubber>
    </ChartBand>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 76, paddingLeft: TEXT_MARGIN, paddingRight: MARGIN },
});
