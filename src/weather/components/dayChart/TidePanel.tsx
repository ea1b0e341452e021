import type { Station } from "@fairlead/core/api/tides";
import { predictTide, type Tide } from "@fairlead/core/tides/predict";
import { heightIn } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "@/storage/settings";
import { TideCursorMark } from "@/tides/components/TideCursor";
import { curvePoints, heightRangeM, labelBoxes, placeTurns } from "@/tides/curveLayout";
import { tideAt } from "@/tides/tideAt";
import { useTimeFormat } from "@/time/timeFormat";
import { useCursorTime } from "@/ui/chart/cursor";
import { gridValues, linearScale } from "@/ui/chart/geometry";
import { TurnDot } from "@/ui/chart/Plot";
import { Reading } from "@/ui/Reading";
import { Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { Panel } from "@/weather/components/dayChart/Panel";
import type { Timeline } from "@/weather/components/dayChart/timeline";

const HEIGHT = 108;
const LABEL = { width: 76, height: 20 };
const ROOM_FOR_LABELS = 30;

export function TidePanel({
  timeline,
  station,
}: {
  timeline: Timeline;
  station: Station;
}): ReactNode {
  const { span, zone, xOf } = timeline;
  const format = useTimeFormat(zone);
  const unitsPerM = heightIn(useSettings().heightUnit, 1);

  const tide = predictTide(station, span);
  const [lowestM, highestM] = heightRangeM(tide);
  const yOf = linearScale([lowestM, highestM], [HEIGHT - ROOM_FOR_LABELS, ROOM_FOR_LABELS]);
  const turns = placeTurns(tide, span, { xOf, yOf }, LABEL);

  const heading = (
    <>
      <Text weight={700} numberOfLines={2} style={styles.name}>
        {`${station.isEstimate ? "Estimated tide" : "Tide"} at ${station.name}`}
      </Text>
      <TideReadout timeline={timeline} tide={tide} />
    </>
  );
  const overlay = (
    <>
      <TideCursorMark cursor={timeline.cursor} tide={tide} xOf={xOf} yOf={yOf} height={HEIGHT} />
      {turns.map(
        ({ event, label }) =>
          label && (
            <Text
              key={event.timeMs}
              variant="label"
              weight={600}
              align="center"
              allowFontScaling={false}
              style={[styles.label, label]}
            >
              {format.time(event.timeMs)}
            </Text>
          ),
      )}
    </>
  );

  return (
    <Panel
      timeline={timeline}
      height={HEIGHT}
      heading={heading}
      grid={gridValues(lowestM * unitsPerM, highestM * unitsPerM, 3)}
      yOf={(height) => yOf(height / unitsPerM)}
      labels={labelBoxes(turns)}
      pieces={[curvePoints(tide, span, xOf, yOf)]}
      overlay={overlay}
    >
      {turns.map(({ event, dot }) => (
        <TurnDot key={event.timeMs} at={dot} isHigh={event.type === "high"} />
      ))}
    </Panel>
  );
}

function TideReadout({ timeline, tide }: { timeline: Timeline; tide: Tide }): ReactNode {
  const timeMs = useCursorTime(timeline.cursor) ?? timeline.span.startMs;
  const { heightM, isRising } = tideAt(tide, timeMs);
  const { value, unit } = useUnits().tide(heightM);
  return (
    <View style={styles.readout}>
      <Reading
        variant="heading"
        measure={{ value, unit: `${unit}, ${isRising ? "rising" : "falling"}` }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  // Wide enough for any value, so that the name does not wrap and unwrap during a drag.
  readout: { minWidth: 130, alignItems: "flex-end" },
  label: { position: "absolute" },
});
