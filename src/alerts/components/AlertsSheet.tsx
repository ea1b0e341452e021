import type { ReactNode } from "react";
import { explainCheck } from "@/alerts/checkWords";
import { AlertDetail } from "@/alerts/components/AlertDetail";
import { useAlerts } from "@/alerts/useAlerts";
import { refreshAnswers } from "@/api/useAnswer";
import { TEXT_MARGIN } from "@/theme/metrics";
import { useTimeFormat, zoneText } from "@/time/timeFormat";
import { ActionButton } from "@/ui/buttons";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { Sheet } from "@/ui/Sheet";
import { Caption } from "@/ui/Text";

export function AlertsSheet(): ReactNode {
  const { alerts, check, scope, zone, nowMs } = useAlerts();
  const format = useTimeFormat(zone);
  const explanation = explainCheck(check, format);
  const hasAlerts = alerts.length > 0;
  const lastEndMs = Math.max(nowMs, ...alerts.map(({ expires }) => Date.parse(expires)));

  const count = hasAlerts
    ? `${alerts.length} active for ${scope || "your last position"}`
    : `For ${scope}`;
  const asOf = check.status === "checked" ? `As of ${format.time(check.atMs)}. ` : "";
  const zoneName = zone ? zoneText(zone, nowMs, lastEndMs) : "this phone's time zone";

  return (
    <Sheet title="Alerts">
      <Scroll contentStyle={{ paddingHorizontal: TEXT_MARGIN }}>
        <Caption>
          {scope || hasAlerts ? count : "Alerts need your position or a weather location."}
        </Caption>
        {!hasAlerts && <EmptyState {...explanation} />}
        {hasAlerts && (check.status === "failed" || check.status === "uncovered") && (
          <Row
            tone="fill"
            icon={explanation.icon}
            title={explanation.title}
            detail="There may be others, or these may have changed."
          />
        )}
        {!hasAlerts && check.status === "failed" && scope !== "" && (
          <ActionButton label="Retry" onPress={() => refreshAnswers("/alerts")} />
        )}
        {alerts.map((alert) => (
          <AlertDetail key={alert.id} alert={alert} format={format} nowMs={nowMs} />
        ))}
        {hasAlerts && <Caption>{`${asOf}Times in ${zoneName}.`}</Caption>}
        <Caption>Alerts update only while Fairlead is open.</Caption>
      </Scroll>
    </Sheet>
  );
}
