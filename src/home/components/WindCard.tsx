import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { AnswerState } from "@/api/useAnswer";
import { SmallCard } from "@/home/components/SmallCard";
import { whyMissing } from "@/home/missingWords";
import { RADIUS } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { useUnits } from "@/ui/useUnits";
import { WindArrow } from "@/weather/components/WindArrow";
import type { Report } from "@/weather/useWeather";
import { windFromText } from "@/weather/weatherWords";

interface Props {
  state: AnswerState<unknown>;
  report: Report | null;
}

export function WindCard({ state, report }: Props): ReactNode {
  const units = useUnits();
  const { windKph = null, gustKph = null, windDeg = null } = report?.current ?? {};
  const arrow = windDeg !== null && (
    <Card tone="tint" style={styles.arrow}>
      <WindArrow windDeg={windDeg} size={24} />
    </Card>
  );
  return (
    <SmallCard
      title={windFromText(windDeg)}
      opens="/weather"
      main={units.wind(windKph)}
      beside={arrow}
      second={{ label: "Gusts", measure: units.wind(gustKph) }}
      caveat={report ? forecastCaveat(report) : whyMissing(state)}
    />
  );
}

function forecastCaveat({ current, isSaved }: Report): string | null {
  if (!current) return "Forecast has run out";
  return isSaved ? "Saved forecast" : null;
}

const styles = StyleSheet.create({
  arrow: {
    width: 40,
    height: 40,
    padding: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
