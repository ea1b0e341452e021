import type { WeatherDay } from "@fairlead/core/api/weather";
import { spell, UNKNOWN, windIn } from "@fairlead/core/units";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useSettings } from "@/storage/settings";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { dateText, type TimeFormat } from "@/time/timeFormat";
import { Icon } from "@/ui/Icon";
import { Fill, Inline } from "@/ui/layout";
import { Tap } from "@/ui/Tap";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { Gust } from "@/weather/components/Gust";
import { WindArrow } from "@/weather/components/WindArrow";
import { CONDITIONS, windFromText, windPoint } from "@/weather/weatherWords";

interface Props {
  day: WeatherDay;
  isToday: boolean;
  scaleTop: number;
  format: TimeFormat;
}

export function DayRow({ day, isToday, scaleTop, format }: Props): ReactNode {
  const units = useUnits();
  const sky = day.condition && CONDITIONS[day.condition];
  const least = units.wind(day.minWindKph).value;
  const most = units.wind(day.maxWindKph);
  const [sunrise, sunset] = [day.sunrise, day.sunset].map((iso) =>
    iso ? format.time(Date.parse(iso)) : UNKNOWN,
  );
  const spoken = [
    dateText(day.date, isToday ? "'Today', MMMM d" : "EEEE, MMMM d"),
    sky?.name,
    `${windFromText(day.windDeg)}, ${least} to ${spell(most)}, gusts ${spell(units.wind(day.maxGustKph))}`,
    `Sunrise ${sunrise}, sunset ${sunset}`,
  ];

  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(". ")}
      onPress={() => router.navigate({ pathname: "/forecast", params: { date: day.date } })}
      style={styles.row}
    >
      <View style={styles.date}>
        <Text weight={700}>{isToday ? "Today" : dateText(day.date, "EEE")}</Text>
        <Caption>{dateText(day.date, "MMM d")}</Caption>
      </View>
      {sky && <Icon name={sky.icon} size={26} color="title" />}
      <Fill style={styles.lines}>
        <Inline gap={6}>
          <Text weight={700} style={styles.range}>
            {least === most.value ? least : `${least}–${most.value}`}
          </Text>
          <WindBar day={day} scaleTop={scaleTop} />
          <Gust gustKph={day.maxGustKph} />
        </Inline>
        <Inline spread wrap gap={4}>
          <Inline gap={3}>
            <WindArrow windDeg={day.windDeg} size={15} />
            <Caption weight={600} color="ink">
              {windPoint(day.windDeg)}
            </Caption>
          </Inline>
          <Inline gap={3}>
            <Icon name="sunrise" size={14} />
            <Caption style={styles.sun}>{`${sunrise}–${sunset}`}</Caption>
          </Inline>
        </Inline>
      </Fill>
    </Tap>
  );
}

/** The wind's range, solid, inside a hollow bar that reaches to the strongest gust. */
function WindBar({ day, scaleTop }: Pick<Props, "day" | "scaleTop">): ReactNode {
  const { colors } = usePalette();
  const { speedUnit } = useSettings();
  const percent = (speedKph: number): number => (windIn(speedUnit, speedKph) / scaleTop) * 100;
  const reaching = (speedKph: number): ViewStyle => ({
    left: `${percent(day.minWindKph)}%`,
    width: `${percent(speedKph - day.minWindKph)}%`,
    borderColor: colors.line,
  });
  return (
    <View style={[styles.track, { backgroundColor: colors.rule }]}>
      {day.maxGustKph !== null && (
        <View style={[styles.bar, reaching(day.maxGustKph), { backgroundColor: colors.surface }]} />
      )}
      <View style={[styles.bar, reaching(day.maxWindKph), { backgroundColor: colors.line }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, flexDirection: "row", alignItems: "center", gap: 8, paddingVertical: 8 },
  date: { minWidth: 54, gap: 3 },
  lines: { gap: 3, marginLeft: 4 },
  range: { minWidth: 54 },
  sun: { flexShrink: 1 },
  track: { flex: 1, height: 2 },
  bar: {
    position: "absolute",
    top: -4,
    height: 10,
    minWidth: 10,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
