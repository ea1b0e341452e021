import type { WeatherAlert } from "@fairlead/core/api/alerts";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { startOf } from "@/alerts/alertRules";
import { reflow } from "@/alerts/reflow";
import { MARGIN, TOUCH } from "@/theme/metrics";
import { durationText, type TimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Inline, Rule } from "@/ui/layout";
import { Text } from "@/ui/Text";

interface Props {
  alert: WeatherAlert;
  format: TimeFormat;
  nowMs: number;
}

export function AlertDetail({ alert, format, nowMs }: Props): ReactNode {
  const effectiveMs = Date.parse(alert.effective);
  const startMs = startOf(alert);
  return (
    <>
      <Card tone="warn" style={styles.card}>
        <Icon name="alert" size={30} color="warnInk" />
        <Text role="heading" variant="title" color="warnInk">
          {alert.event}
        </Text>
        <Text weight={600} color="warnInk">
          {startMs > nowMs ? `Starts in ${durationText(startMs - nowMs)}` : "In effect now"}
        </Text>
      </Card>
      {alert.headline !== alert.event && <Text weight={600}>{alert.headline}</Text>}
      <View>
        <Fact label="Severity" value={alert.severity} />
        <Fact label="Effective" value={format.dayAndTime(effectiveMs, nowMs)} />
        {startMs > effectiveMs && <Fact label="Starts" value={format.dayAndTime(startMs, nowMs)} />}
        <Fact label="Expires" value={format.dayAndTime(Date.parse(alert.expires), nowMs)} />
        {alert.area ? <Fact label="Area" value={alert.area} /> : null}
      </View>
      {reflow(alert.description ?? "").map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
      {reflow(alert.instruction ?? "").map((paragraph, index) => (
        <Text key={index} weight={700}>
          {paragraph}
        </Text>
      ))}
    </>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <>
      <Inline accessible aria-label={`${label}: ${value}`} gap={MARGIN} style={styles.fact}>
        <Text color="ink2">{label}</Text>
        <Text weight={700} align="right" style={styles.value}>
          {value}
        </Text>
      </Inline>
      <Rule />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 20 },
  fact: { minHeight: TOUCH, paddingVertical: 8 },
  value: { flex: 1 },
});
