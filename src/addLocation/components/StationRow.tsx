import type { Station } from "@fairlead/core/api/tides";
import type { LatLon } from "@fairlead/core/geo";
import { predictTide } from "@fairlead/core/tides/predict";
import { DAY_MS } from "@fairlead/core/time/durations";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { heightRangeM } from "@/tides/curveLayout";
import { useTimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { dotted, unbroken } from "@/ui/phrases";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

interface Props {
  station: Station;
  number: number;
  from: LatLon;
  isSaved: boolean;
  nowMs: number;
  onAdd: () => void;
}

/** With its range and next high, which tell the ocean from the bay behind it. */
export function StationRow({ station, number, from, isSaved, nowMs, onAdd }: Props): ReactNode {
  const units = useUnits();
  const format = useTimeFormat(station.timeZone);

  const tide = predictTide(station, { startMs: nowMs, endMs: nowMs + DAY_MS });
  const [lowestM, highestM] = heightRangeM(tide);
  const high = tide.events.find(({ type, timeMs }) => type === "high" && timeMs > nowMs);
  const where = dotted(station.context, units.way(from, station));
  const what = dotted(
    `Range ${spell(units.tide(highestM - lowestM))}`,
    high && unbroken(`high ${format.time(high.timeMs)}${format.zoneIfForeign(high.timeMs)}`),
  );

  return (
    <Row
      leading={
        <Card tone="selected" style={styles.badge}>
          <Text variant="label" weight={700} color="heroInk" allowFontScaling={false}>
            {number}
          </Text>
        </Card>
      }
      title={station.name}
      detail={`${where}\n${what}`}
      spokenLabel={`${isSaved ? "Show" : "Add"} ${station.name}. ${where}. ${what}`}
      trailing={
        isSaved ? <Caption weight={600}>Saved</Caption> : <Icon name="addRound" color="accent" />
      }
      onPress={onAdd}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 28,
    height: 28,
    padding: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
