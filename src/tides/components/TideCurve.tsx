import type { Station } from "@fairlead/core/api/tides";
import { darkSpans } from "@fairlead/core/sky";
import type { Tide } from "@fairlead/core/tides/predict";
import { isWithin, type Span } from "@fairlead/core/time/durations";
import { heightIn, spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/storage/settings";
import { NowMark } from "@/tides/components/NowMark";
import { curvePoints, heightRangeM, labelBoxes, placeTurns } from "@/tides/curveLayout";
import { useTimeFormat } from "@/time/timeFormat";
import { gridValues, overlaps, type Scale } from "@/ui/chart/geometry";
import { Plot, TurnDot } from "@/ui/chart/Plot";
import { TimeAxis } from "@/ui/chart/TimeAxis";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

export const CURVE_HEIGHT = 212;

const TURN_LABEL = { width: 76, height: 40 };
const GRID_LABEL = { left: 8, width: 40, height: 16 };

interface Props {
  station: Station;
  tide: Tide;
  day: Span;
  nowMs: number;
  xOf: Scale;
  yOf: Scale;
}

export function TideCurve({ station, tide, day, nowMs, xOf, yOf }: Props): ReactNode {
  const { heightUnit } = useSettings();
  const units = useUnits();
  const format = useTimeFormat(station.timeZone);
  const width = xOf(day.endMs);

  const points = curvePoints(tide, day, xOf, yOf);
  const turns = placeTurns(tide, day, { xOf, yOf }, TURN_LABEL);
  const labels = labelBoxes(turns);
  const obstacles = [
    ...labels,
    ...points.map(({ x, y }) => ({ left: x, top: y, width: 1, height: 1 })),
  ];

  const unitsPerM = heightIn(heightUnit, 1);
  const [lowestM, highestM] = heightRangeM(tide);
  const grid = gridValues(lowestM * unitsPerM, highestM * unitsPerM, 3).map((value) => {
    const y = yOf(value / unitsPerM);
    return { value, y, box: { ...GRID_LABEL, top: y - GRID_LABEL.height } };
  });

  return (
    <View aria-hidden>
      <Plot
        width={width}
        height={CURVE_HEIGHT}
        xOf={xOf}
        darkSpans={darkSpans(station, day)}
        gridYs={grid.map(({ y }) => y)}
        labels={labels}
        pieces={[points]}
      >
        {turns.map(({ event, dot }) => (
          <TurnDot key={event.timeMs} at={dot} isHigh={event.type === "high"} />
        ))}
      </Plot>
      {grid
        .filter(({ box }) => !obstacles.some((obstacle) => overlaps(obstacle, box)))
        .map(({ value, box }) => (
          <Text
            key={value}
            variant="axis"
            color="ink2"
            allowFontScaling={false}
            style={[styles.placed, box]}
          >
            {`${value} ${heightUnit}`.replace("-", "−")}
          </Text>
        ))}
      {isWithin(day, nowMs) && (
        <NowMark
          dot={{ x: xOf(nowMs), y: yOf(tide.heightAt(nowMs)) }}
          chart={{ width, height: CURVE_HEIGHT }}
          labels={labels}
        />
      )}
      {turns.map(
        ({ event, label }) =>
          label && (
            <View key={event.timeMs} style={[styles.placed, styles.turn, label]}>
              <Text weight={700} allowFontScaling={false} style={styles.height}>
                {spell(units.tide(event.heightM))}
              </Text>
              <Caption allowFontScaling={false}>{format.time(event.timeMs)}</Caption>
            </View>
          ),
      )}
      <TimeAxis day={day} zone={station.timeZone} xOf={xOf} />
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: "absolute" },
  turn: { alignItems: "center" },
  height: { marginBottom: -3 },
});
