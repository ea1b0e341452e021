import type { TimeZone } from "@fairlead/core/api/timeZone";
import { clamp } from "@fairlead/core/numbers";
import type { Tide } from "@fairlead/core/tides/predict";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { MARGIN, RADIUS, useAppWidth } from "@/theme/metrics";
import { CURVE_HEIGHT } from "@/tides/components/TideCurve";
import { tideAt } from "@/tides/tideAt";
import { useTimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { useCursorTime, type Cursor } from "@/ui/chart/cursor";
import { CursorMark } from "@/ui/chart/CursorMark";
import type { Scale } from "@/ui/chart/geometry";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

const READOUT = { width: 112, height: 56 };

/** The readout slides with the finger, but keeps to the right of the headline. */
const HEADLINE_WIDTH = 262;

interface Props {
  cursor: Cursor;
  tide: Tide;
  zone: TimeZone;
  xOf: Scale;
  yOf: Scale;
}

/** The line under the finger, and its readout above the plot, where the finger does not hide it. */
export function TideCursor({ cursor, tide, zone, xOf, yOf }: Props): ReactNode {
  const timeMs = useCursorTime(cursor);
  const width = useAppWidth();
  const units = useUnits();
  const format = useTimeFormat(zone);
  if (timeMs === null) return null;

  const { heightM, isRising } = tideAt(tide, timeMs);
  const x = xOf(timeMs);
  const left = clamp(x - READOUT.width / 2, HEADLINE_WIDTH, width - READOUT.width - MARGIN);
  return (
    <>
      <CursorMark x={x} height={CURVE_HEIGHT} dots={[{ y: yOf(heightM), color: "ink" }]} />
      <Card tone="outlined" style={[styles.readout, { left }]}>
        <Inline gap={2}>
          <Text variant="heading" allowFontScaling={false}>
            {spell(units.tide(heightM))}
          </Text>
          <Icon name={isRising ? "up" : "down"} size={18} color="ink" />
        </Inline>
        <Caption allowFontScaling={false}>{format.time(timeMs)}</Caption>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  readout: {
    ...READOUT,
    position: "absolute",
    top: -READOUT.height - 10,
    padding: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    pointerEvents: "none",
  },
});
