import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { startOf } from "@/alerts/alertRules";
import { explainCheck } from "@/alerts/checkWords";
import { useAlerts } from "@/alerts/useAlerts";
import { useTimeFormat } from "@/time/timeFormat";
import { dotted } from "@/ui/phrases";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

function openAlerts(): void {
  router.navigate("/alerts");
}

/** The most severe alert, or else one quiet line on why there is none. */
export function AlertBanner(): ReactNode {
  const { alerts, check, onlyAt, zone, nowMs } = useAlerts();
  const format = useTimeFormat(zone);
  const [worst] = alerts;

  if (!worst) {
    const { icon, title } = explainCheck(check, format);
    const color = check.status === "failed" ? "ink" : "ink2";
    return (
      <Tap onPress={openAlerts} style={styles.quiet}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" weight={600} color={color} style={styles.words}>
          {title}
        </Text>
        <Icon name="forward" size={18} />
      </Tap>
    );
  }

  // Neighboring zones repeat an event. It is named once, with the period that covers them all.
  const sameEvent = alerts.filter(({ event }) => event === worst.event);
  const startMs = Math.min(...sameEvent.map(startOf));
  const endMs = Math.max(...sameEvent.map(({ expires }) => Date.parse(expires)));
  const end = format.near(endMs, nowMs) + format.zoneIfForeign(endMs);
  const period = startMs > nowMs ? `${format.near(startMs, nowMs)} to ${end}` : `Until ${end}`;
  const place = onlyAt(worst.event);
  const otherEvents = new Set(alerts.map(({ event }) => event)).size - 1;

  return (
    <Row
      tone="warn"
      icon="alert"
      title={worst.event}
      detail={dotted(
        place ? `${period} at ${place}` : period,
        otherEvents > 0 && `${otherEvents} more`,
        check.status === "failed" && "couldn't check for newer",
      )}
      onPress={openAlerts}
    />
  );
}

const styles = StyleSheet.create({
  quiet: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginVertical: -10,
    paddingHorizontal: 16,
  },
  words: { flex: 1 },
});
