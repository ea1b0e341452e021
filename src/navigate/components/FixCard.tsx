import { spell, UNKNOWN, type Measure } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { courseMeasure } from "@/navigate/courseMeasure";
import { useFix, useIsStale } from "@/position/boat";
import { accuracyText } from "@/position/fixWords";
import { useSettings } from "@/storage/settings";
import { MARGIN, useAppWidth } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Card } from "@/ui/Card";
import { Fill, Inline, Rule } from "@/ui/layout";
import { PositionLines } from "@/ui/PositionLines";
import { Reading } from "@/ui/Reading";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

const ACCURACY_WIDTH = 84;

/** The screen width at which "48.5 km/h" fits half the card at full size. */
const FULL_SIZE_WIDTH = 400;

export function FixCard(): ReactNode {
  const { colors } = usePalette();
  const { coordFormat } = useSettings();
  const units = useUnits();
  const fix = useFix();
  const isStale = useIsStale(fix);
  const positionWidth = useAppWidth() - 4 * MARGIN - ACCURACY_WIDTH;

  return (
    <Card style={styles.card}>
      <View style={styles.instruments}>
        <Instrument label="SOG" measure={units.speed(fix?.speedMps ?? null)} isStale={isStale} />
        <View style={{ width: 1, backgroundColor: colors.rule }} />
        <Instrument label="COG" measure={courseMeasure(fix)} isStale={isStale} />
      </View>
      <Rule />
      <Inline spread gap={0} style={styles.position}>
        {fix ? (
          <PositionLines
            position={fix}
            format={coordFormat}
            variant="title"
            width={positionWidth}
            isStale={isStale}
          />
        ) : (
          <View>
            <Caption>Position</Caption>
            <Text variant="heading">{UNKNOWN}</Text>
          </View>
        )}
        <View accessible>
          <Caption align="right" maxFontSizeMultiplier={1.15}>
            Accuracy
          </Caption>
          <Text
            variant="heading"
            align="right"
            color={isStale ? "ink2" : "ink"}
            maxFontSizeMultiplier={1}
          >
            {accuracyText(fix?.accuracyM ?? null)}
          </Text>
        </View>
      </Inline>
    </Card>
  );
}

interface InstrumentProps {
  label: string;
  measure: Measure;
  isStale: boolean;
}

function Instrument({ label, measure, isStale }: InstrumentProps): ReactNode {
  // The unit and the padding keep their size, so the figures shrink faster than the screen does.
  const scale = Math.min(1, (useAppWidth() / FULL_SIZE_WIDTH) ** 1.5);
  return (
    <Fill accessible aria-label={`${label} ${spell(measure)}`} style={styles.instrument}>
      <Caption weight={600}>{label}</Caption>
      <Reading variant="instrument" scale={scale} measure={measure} isStale={isStale} />
    </Fill>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  instruments: { flexDirection: "row" },
  instrument: { paddingLeft: MARGIN, paddingTop: 10, paddingBottom: 6 },
  position: { paddingHorizontal: MARGIN, paddingVertical: 8 },
});
