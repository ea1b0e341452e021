import type { TimeZone } from "@fairlead/core/api/timeZone";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, useIsNarrow } from "@/theme/metrics";
import { TideDial } from "@/tides/components/TideDial";
import { EVENT_NAMES, type TideMoment } from "@/tides/tideAt";
import { durationText, useTimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { Fill, Inline } from "@/ui/layout";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

export function NextTideCard({ moment, zone }: { moment: TideMoment; zone: TimeZone }): ReactNode {
  const { previous, next, untilNextMs } = moment;
  const units = useUnits();
  const format = useTimeFormat(zone);
  const isNarrow = useIsNarrow();
  return (
    <Card accessible style={styles.card}>
      <View aria-hidden>
        <TideDial moment={moment} size="small" width={isNarrow ? 112 : 148} />
        <Inline spread style={styles.ends}>
          <Caption>{EVENT_NAMES[previous.type]}</Caption>
          <Caption>{EVENT_NAMES[next.type]}</Caption>
        </Inline>
      </View>
      <Fill>
        <Text weight={600} color="ink2">{`${EVENT_NAMES[next.type]} in`}</Text>
        <Text variant="title" scale={isNarrow ? 0.85 : 1}>
          {durationText(untilNextMs)}
        </Text>
        <Caption>{`${spell(units.tide(next.heightM))} at ${format.time(next.timeMs)}`}</Caption>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: GAP, padding: GAP },
  ends: { paddingHorizontal: 2, marginTop: -4 },
});
