import { spell, windIn } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useSettings } from "@/storage/settings";
import { useIsNarrow } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { useTimeFormat } from "@/time/timeFormat";
import { CursorMark } from "@/ui/chart/CursorMark";
import { gridValues, linearScale, linePath, type Scale } from "@/ui/chart/geometry";
import { Placed } from "@/ui/chart/Placed";
import { Inline } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { Panel } from "@/weather/components/dayChart/Panel";
import {
  AXIS_WIDTH,
  hourlyPieces,
  useCursorHour,
  type Timeline,
} from "@/weather/components/dayChart/timeline";
import { WindArrow } from "@/weather/components/WindArrow";
import { windPoint } from "@/weather/weatherWords";

const HEIGHT = 136;
const ARROWS_HEIGHT = 30;
const GUST_LINE = { fill: "none", strokeWidth: 2, strokeDasharray: "5 4" };

export function WindPanel({
  timeline,
  scaleTop,
}: {
  timeline: Timeline;
  scaleTop: number;
}): ReactNode {
  const { colors } = usePalette();
  const { speedUnit } = useSettings();
  const yOf = linearScale([0, scaleTop], [HEIGHT, 8]);
  const yOfKph: Scale = (speedKph) => yOf(windIn(speedUnit, speedKph));
  const gusts = hourlyPieces(timeline, ({ gustKph }) =>
    gustKph === null ? null : yOfKph(gustKph),
  );

  return (
    <>
      <Panel
        timeline={timeline}
        height={HEIGHT}
        heading={<WindReadout timeline={timeline} />}
        grid={gridValues(0, scaleTop, 6)}
        yOf={yOf}
        pieces={hourlyPieces(timeline, ({ windKph }) => yOfKph(windKph))}
        overlay={<WindCursor timeline={timeline} yOfKph={yOfKph} />}
      >
        <Path d={gusts.map(linePath).join("")} stroke={colors.gust} {...GUST_LINE} />
      </Panel>
      <View style={styles.arrows}>
        {timeline.hours
          .filter((_, index) => index % 2 === 1)
          .map(({ time, windDeg }) => (
            <Placed key={time} at={{ x: timeline.xOf(Date.parse(time)), y: ARROWS_HEIGHT / 2 + 3 }}>
              <WindArrow windDeg={windDeg} size={17} color="icon" />
            </Placed>
          ))}
      </View>
    </>
  );
}

function WindReadout({ timeline }: { timeline: Timeline }): ReactNode {
  const { colors } = usePalette();
  const units = useUnits();
  const format = useTimeFormat(timeline.zone);
  const isNarrow = useIsNarrow();
  const hour = useCursorHour(timeline);
  if (!hour) return null;
  return (
    <View style={styles.readout}>
      <Inline spread wrap>
        <Text weight={600} color="ink2">{`Wind at ${format.hour(Date.parse(hour.time))}`}</Text>
        <Inline gap={5}>
          <Svg width={23} height={2}>
            <Path d="M0 1H23" stroke={colors.gust} {...GUST_LINE} />
          </Svg>
          <Text variant={isNarrow ? "body" : "heading"} weight={700} color="gust">
            {`Gusts ${spell(units.wind(hour.gustKph))}`}
          </Text>
        </Inline>
      </Inline>
      <Inline style={styles.speed}>
        <Reading variant="reading" measure={units.wind(hour.windKph)} />
        <Text variant="title">{windPoint(hour.windDeg)}</Text>
      </Inline>
    </View>
  );
}

function WindCursor({ timeline, yOfKph }: { timeline: Timeline; yOfKph: Scale }): ReactNode {
  const hour = useCursorHour(timeline);
  if (!hour) return null;
  return (
    <CursorMark
      x={timeline.xOf(Date.parse(hour.time))}
      height={HEIGHT}
      dots={[
        ...(hour.gustKph === null ? [] : [{ y: yOfKph(hour.gustKph), color: "gust" } as const]),
        { y: yOfKph(hour.windKph), color: "ink" },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
  speed: { alignItems: "baseline" },
  arrows: { height: ARROWS_HEIGHT, marginLeft: AXIS_WIDTH, marginBottom: -6 },
});
