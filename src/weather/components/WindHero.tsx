import type { WeatherHour } from "@fairlead/core/api/weather";
import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useIsNarrow } from "@/theme/metrics";
import { useTimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { dotted } from "@/ui/phrases";
import { Fill, Inline } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { WindRose } from "@/weather/components/WindRose";
import type { Report } from "@/weather/useWeather";
import { CONDITIONS, windFromText } from "@/weather/weatherWords";

export function WindHero({ report, hour }: { report: Report; hour: WeatherHour }): ReactNode {
  const units = useUnits();
  const format = useTimeFormat(report.snapshot.timeZone);
  const isNarrow = useIsNarrow();
  const air = dotted(
    hour.tempC !== null && spell(units.temp(hour.tempC)),
    hour.condition && CONDITIONS[hour.condition].name,
  );
  return (
    <Card accessible testID="wind-hero" tone="hero" style={styles.card}>
      {report.isSaved && (
        <Caption weight={600} color="heroInk2">
          {`Saved forecast for ${format.hour(Date.parse(hour.time))}`}
        </Caption>
      )}
      <Inline gap={4}>
        <Fill>
          <Text variant={isNarrow ? "body" : "heading"} weight={700} color="heroInk">
            {windFromText(hour.windDeg)}
          </Text>
          <Reading
            variant="hero"
            isOnHero
            scale={isNarrow ? 0.8 : 1}
            measure={units.wind(hour.windKph)}
          />
          <Text
            variant="heading"
            color="heroAccent"
          >{`Gusts ${spell(units.wind(hour.gustKph))}`}</Text>
          {air !== "" && (
            <Caption color="heroInk2" style={styles.air}>
              {air}
            </Caption>
          )}
        </Fill>
        <WindRose windDeg={hour.windDeg} size={isNarrow ? 96 : 140} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingLeft: 20, paddingVertical: 14 },
  air: { marginTop: 3 },
});
