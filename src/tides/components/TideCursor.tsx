import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { Tide } from "@fairlead/core/tides/predict";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/theme/metrics";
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

interface Props {
  cursor: Cursor;
  tide: Tide;
}

export function TideCursorMark(
  props: Props & { xOf: Scale; yOf: Scale; height: number },
): ReactNode {
  const { cursor, tide, xOf, yOf, height } = props;
  const timeMs = useCursorTime(cursor);
  if (timeMs === null) return null;
  return (
    <CursorMark
      x={xOf(timeMs)}
      height={height}
      dots={[{ y: yOf(tide.heightAt(timeMs)), color: "ink" }]}
    />
  );
}

/** It sits above the plot, where the finger does not hide it. */
export function TideCursorReadout({ cursor, tide, zone }: Props & { zone: TimeZone }): ReactNode {
  const timeMs = useCursorTime(cursor);
  const units = useUnits();
  const format = useTimeFormat(zone);
  if (timeMs === null) return null;

  const { heightM, isRising } = tideAt(tide, timeMs);
  const height = spell(units.tide(heightM));
  const time = format.time(timeMs);
  return (
    <Card accessible aria-label={`${height} at ${time}`} tone="outlined" style={styles.readout}>
      <Inline gap={2}>
        <Text variant="heading" allowFontScaling={false}>
          {height}
        </Text>
        <Icon name={isRising ? "up" : "down"} size={18} color="ink" />
      </Inline>
      <Caption allowFontScaling={false}>{time}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: {
    minWidth: 100,
    paddingVertical: 4,
    paddingHorizontal: 6,
    alignItems: "center",
    borderRadius: RADIUS.control,
  },
});
