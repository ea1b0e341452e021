import type { WeatherSnapshot } from "@fairlead/core/api/weather";
import { measure, spell, type Measure } from "@fairlead/core/units";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, useIsNarrow } from "@/theme/metrics";
import { durationText, useTimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { stepsBetween } from "@/ui/chart/geometry";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill, Inline, Rule } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Caption } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import type { Report } from "@/weather/useWeather";
import { visibilityWord } from "@/weather/weatherWords";

const TREND_WORDS = { rising: "Rising", steady: "Steady", falling: "Falling" };

interface Cell {
  icon: IconName;
  label: string;
  value: Measure;
  note: string | false | null;
  noteIcon?: IconName | null;
  isLarge?: boolean;
}

interface Props {
  report: Report;
  current: WeatherSnapshot["current"];
}

export function Conditions({ report, current }: Props): ReactNode {
  const cells = useCells(report, current);
  const perRow = useIsNarrow() ? 2 : 3;
  return (
    <Card style={styles.card}>
      {stepsBetween(0, cells.length - 1, perRow).map((first) => (
        <Fragment key={first}>
          {first > 0 && <Rule />}
          <View style={styles.row}>
            {cells.slice(first, first + perRow).map((cell) => (
              <ConditionCell key={cell.label} {...cell} />
            ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

function useCells({ snapshot, days: [today], nowMs }: Report, current: Props["current"]): Cell[] {
  const units = useUnits();
  const format = useTimeFormat(snapshot.timeZone);
  const { waveHeightM, wavePeriodS, waterTempC, visKm, pressureMb, pressureTrend } = current;

  const nextSunEvent = [today?.sunrise, today?.sunset].find(
    (iso) => iso && Date.parse(iso) > nowMs,
  );
  const sun = (iso: string | null | undefined): Pick<Cell, "value" | "note"> => ({
    value: iso ? format.measure(Date.parse(iso)) : measure(null, 0, ""),
    note: iso && iso === nextSunEvent ? `In ${durationText(Date.parse(iso) - nowMs)}` : null,
  });

  return [
    {
      icon: "waves",
      label: "Waves",
      value: units.waves(waveHeightM),
      note: wavePeriodS !== null && `Every ${Math.round(wavePeriodS)} s`,
      isLarge: true,
    },
    {
      icon: "temperature",
      label: "Water",
      value: units.temp(waterTempC),
      note: waterTempC !== null && "Surface",
      isLarge: true,
    },
    {
      icon: "visibility",
      label: "Visibility",
      value: units.distance(visKm === null ? null : visKm * 1000),
      note: visKm !== null && visibilityWord(visKm),
      isLarge: true,
    },
    {
      icon: "speed",
      label: "Pressure",
      value: measure(pressureMb, 0, "mb"),
      note: pressureTrend && TREND_WORDS[pressureTrend],
      noteIcon: pressureTrend,
    },
    { icon: "sunrise", label: "Sunrise", ...sun(today?.sunrise) },
    { icon: "sunset", label: "Sunset", ...sun(today?.sunset) },
  ];
}

function ConditionCell({ icon, label, value, note, noteIcon, isLarge }: Cell): ReactNode {
  return (
    <Fill accessible aria-label={`${label} ${spell(value)}${note ? `, ${note}` : ""}`}>
      <Inline gap={5}>
        <Icon name={icon} size={17} />
        <Caption>{label}</Caption>
      </Inline>
      <Reading variant={isLarge ? "title" : "heading"} measure={value} />
      {note ? (
        <Inline gap={2}>
          {noteIcon && <Icon name={noteIcon} size={17} color="ink" />}
          <Caption weight={noteIcon ? 700 : 500} color={noteIcon ? "ink" : "ink2"}>
            {note}
          </Caption>
        </Inline>
      ) : null}
    </Fill>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, paddingVertical: GAP },
  row: { flexDirection: "row" },
});
