import type { TimeZone } from "@fairlead/core/api/timeZone";
import type { WeatherHour } from "@fairlead/core/api/weather";
import type { LatLon } from "@fairlead/core/geo";
import { isDark } from "@fairlead/core/sky";
import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/storage/settings";
import { useIsNarrow } from "@/theme/metrics";
import { useTimeFormat } from "@/time/timeFormat";
import { RowsCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { Gust } from "@/weather/components/Gust";
import { WindArrow } from "@/weather/components/WindArrow";
import { CONDITIONS, spokenHour, windPoint } from "@/weather/weatherWords";

/** About this many rows fit under the charts. The rest are drawn just after the screen opens. */
const FIRST_ROWS = 6;

interface Props {
  hours: WeatherHour[];
  zone: TimeZone;
  position: LatLon;
}

export function HourTable({ hours, zone, position }: Props): ReactNode {
  const { speedUnit, heightUnit } = useSettings();
  const units = useUnits();
  const format = useTimeFormat(zone);
  const isNarrow = useIsNarrow();
  const shownHours = useDeferredValue(hours, hours.slice(0, FIRST_ROWS));

  return (
    <RowsCard style={isNarrow && styles.narrow}>
      <Inline aria-hidden gap={0} style={styles.heads}>
        <Caption style={styles.time}>Time</Caption>
        <Caption style={styles.sky}>Sky</Caption>
        <Caption style={styles.wind}>{`Wind\n${speedUnit}`}</Caption>
        <Caption align="right" style={styles.gust}>{`Gust\n${speedUnit}`}</Caption>
        <Caption align="right" style={styles.waves}>{`Waves\n${heightUnit}`}</Caption>
      </Inline>
      {shownHours.map((hour) => {
        const timeMs = Date.parse(hour.time);
        const sky = hour.condition && CONDITIONS[hour.condition];
        const skyIcon = sky?.nightIcon && isDark(position, timeMs) ? sky.nightIcon : sky?.icon;
        return (
          <Inline
            key={hour.time}
            accessible
            aria-label={spokenHour(hour, units, format)}
            gap={0}
            style={styles.row}
          >
            <Caption weight={600} color="ink" style={styles.time}>
              {format.hour(timeMs)}
            </Caption>
            <Inline wrap gap={3} style={styles.sky}>
              {skyIcon && <Icon name={skyIcon} size={19} color="title" />}
              <Caption>{units.temp(hour.tempC).value + (hour.tempC === null ? "" : "°")}</Caption>
            </Inline>
            <Inline wrap gap={3} style={styles.wind}>
              {!isNarrow && <WindArrow windDeg={hour.windDeg} size={15} />}
              <Text weight={700}>{units.wind(hour.windKph).value}</Text>
              <Caption>{windPoint(hour.windDeg)}</Caption>
            </Inline>
            <View style={styles.gust}>
              <Gust gustKph={hour.gustKph} />
            </View>
            <Text weight={600} align="right" style={styles.waves}>
              {units.waves(hour.waveHeightM).value}
            </Text>
          </Inline>
        );
      })}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  narrow: { paddingHorizontal: 8 },
  heads: { alignItems: "flex-start", paddingVertical: 8 },
  row: { minHeight: 40 },
  time: { flex: 52 },
  sky: { flex: 56 },
  wind: { flex: 74 },
  gust: { flex: 40 },
  waves: { flex: 54 },
});
