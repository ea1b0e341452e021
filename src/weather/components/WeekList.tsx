import { localDate } from "@fairlead/core/time/zone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/storage/settings";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { useTimeFormat } from "@/time/timeFormat";
import { RowsCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { SectionTitle } from "@/ui/sections";
import { Caption } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { DayRow } from "@/weather/components/DayRow";
import type { Report } from "@/weather/useWeather";
import { STRONG_GUST_KPH, windScaleTop } from "@/weather/windScale";

export function WeekList({ report: { days, snapshot, nowMs } }: { report: Report }): ReactNode {
  const format = useTimeFormat(snapshot.timeZone);
  const scaleTop = windScaleTop(days, useSettings().speedUnit);
  const today = localDate(snapshot.timeZone, nowMs);
  return (
    <>
      <SectionTitle>{days.length === 1 ? "Today" : `Next ${days.length} days`}</SectionTitle>
      <RowsCard>
        <Legend />
        {days.map((day) => (
          <DayRow
            key={day.date}
            day={day}
            isToday={day.date === today}
            scaleTop={scaleTop}
            format={format}
          />
        ))}
      </RowsCard>
    </>
  );
}

function Legend(): ReactNode {
  const { colors } = usePalette();
  const strong = useUnits().wind(STRONG_GUST_KPH);
  return (
    <Inline aria-hidden spread wrap style={styles.legend}>
      <Inline gap={5}>
        <View style={[styles.swatch, { borderColor: colors.line, backgroundColor: colors.line }]} />
        <Caption>{`Wind, ${strong.unit}`}</Caption>
      </Inline>
      <Inline gap={5}>
        <View style={[styles.swatch, { borderColor: colors.line }]} />
        <Caption>Gusts</Caption>
      </Inline>
      <Inline gap={2}>
        <Icon name="pennant" size={16} color="gust" />
        <Caption>{`${strong.value} or more`}</Caption>
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: 10 },
  swatch: { width: 20, height: 10, borderWidth: 1.5, borderRadius: RADIUS.pill },
});
