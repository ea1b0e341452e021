import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { TideEvent } from "@fairlead/core/tides/predict";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TOUCH, useIsNarrow } from "@/theme/metrics";
import { EVENT_NAMES } from "@/tides/tideAt";
import { useTimeFormat } from "@/time/timeFormat";
import { Card, RowsCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

interface Props {
  events: TideEvent[];
  next: TideEvent;
  zone: TimeZone;
}

export function TideTable({ events, next, zone }: Props): ReactNode {
  const units = useUnits();
  const format = useTimeFormat(zone);
  const isNarrow = useIsNarrow();
  return (
    <RowsCard>
      {events.length === 0 && <Row title="No high or low on this day" />}
      {events.map(({ timeMs, type, heightM }) => {
        const isNext = timeMs === next.timeMs;
        const height = units.tide(heightM);
        const time = format.time(timeMs);
        const spoken = `${EVENT_NAMES[type]} at ${time}, ${spell(height)}${isNext ? ", next" : ""}`;
        return (
          <Inline key={timeMs} accessible aria-label={spoken} gap={4} style={styles.row}>
            <Inline wrap style={styles.name}>
              {!isNarrow && <Icon name={type} size={18} color={isNext ? "ink" : "icon"} />}
              <Text weight={isNext ? 700 : 500}>{EVENT_NAMES[type]}</Text>
              {isNext && (
                <Card tone="tint" style={styles.tag}>
                  <Text variant="label" weight={600}>
                    Next
                  </Text>
                </Card>
              )}
            </Inline>
            <Text weight={isNext ? 700 : 500}>{time}</Text>
            <View style={styles.height}>
              <Reading variant="heading" measure={height} />
            </View>
          </Inline>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH + 4 },
  name: { flex: 1, columnGap: 6 },
  tag: { paddingVertical: 1, paddingHorizontal: 6, borderRadius: RADIUS.pill },
  height: { minWidth: 76, alignItems: "flex-end" },
});
