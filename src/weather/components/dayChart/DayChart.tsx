import type { WeatherDay, WeatherHour } from "@fairlead/core/api/weather";
import { darkSpans } from "@fairlead/core/sky";
import { HOUR_MS, hourStartMs, isWithin } from "@fairlead/core/time/durations";
import { daySpan } from "@fairlead/core/time/zone";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSettings } from "@/storage/settings";
import { MARGIN, useAppWidth } from "@/theme/metrics";
import { useTimeFormat } from "@/time/timeFormat";
import { ChartBand } from "@/ui/chart/ChartBand";
import { moveCursor, useNewCursor } from "@/ui/chart/cursor";
import { linearScale } from "@/ui/chart/geometry";
import { Scrubber } from "@/ui/chart/Scrubber";
import { TimeAxis } from "@/ui/chart/TimeAxis";
import { useUnits } from "@/ui/useUnits";
import { TidePanel } from "@/weather/components/dayChart/TidePanel";
import { AXIS_WIDTH, type Timeline } from "@/weather/components/dayChart/timeline";
import { WavePanel } from "@/weather/components/dayChart/WavePanel";
import { WindPanel } from "@/weather/components/dayChart/WindPanel";
import { useLocalTideStation } from "@/weather/useLocalTideStation";
import type { Report } from "@/weather/useWeather";
import { spokenHour } from "@/weather/weatherWords";
import { windScaleTop } from "@/weather/windScale";

/** On a day to come the cursor starts here, about when boats go out. */
const MORNING_MS = 9 * HOUR_MS;

interface Props {
  locationId: string;
  report: Report;
  day: WeatherDay;
}

/** Wind, waves and tide on one time axis, with one cursor. */
export function DayChart({ locationId, report, day }: Props): ReactNode {
  const { snapshot, position, days, nowMs } = report;
  const zone = snapshot.timeZone;
  const { speedUnit } = useSettings();
  const units = useUnits();
  const format = useTimeFormat(zone);
  const station = useLocalTideStation({ id: locationId, position });
  const width = useAppWidth() - AXIS_WIDTH - MARGIN;

  const span = daySpan(zone, day.date);
  const startMs = isWithin(span, nowMs) ? hourStartMs(nowMs) : span.startMs + MORNING_MS;
  const cursor = useNewCursor(Date.parse(nearestHour(day, startMs).time));
  const xOf = linearScale([span.startMs, span.endMs], [0, width]);
  const timeOf = linearScale([AXIS_WIDTH, AXIS_WIDTH + width], [span.startMs, span.endMs]);

  const nextMidnight = days
    .flatMap(({ hours }) => hours)
    .filter(({ time }) => Date.parse(time) === span.endMs);
  const hours = [...day.hours, ...nextMidnight];
  const timeline: Timeline = {
    span,
    zone,
    hours,
    darkSpans: darkSpans(position, span),
    width,
    xOf,
    cursor,
  };

  function moveTo(timeMs: number): WeatherHour {
    const hour = nearestHour(day, timeMs);
    moveCursor(cursor, Date.parse(hour.time));
    return hour;
  }

  return (
    <ChartBand>
      <Scrubber
        label="Wind, waves and tide"
        onScrub={(x) => moveTo(timeOf(x))}
        onStep={(direction) =>
          spokenHour(moveTo((cursor.timeMs ?? startMs) + direction * HOUR_MS), units, format)
        }
      >
        <WindPanel timeline={timeline} scaleTop={windScaleTop(days, speedUnit)} />
        {day.maxWaveHeightM !== null && (
          <WavePanel
            timeline={timeline}
            highestM={Math.max(...days.map((each) => each.maxWaveHeightM ?? 0))}
          />
        )}
        {station && <TidePanel timeline={timeline} station={station} />}
        <View style={{ marginLeft: AXIS_WIDTH, marginBottom: 4 }}>
          <TimeAxis day={span} zone={zone} xOf={xOf} />
        </View>
      </Scrubber>
    </ChartBand>
  );
}

function nearestHour(day: WeatherDay, timeMs: number): WeatherHour {
  const awayMs = (hour: WeatherHour): number => Math.abs(Date.parse(hour.time) - timeMs);
  return day.hours.reduce((nearest, hour) => (awayMs(hour) < awayMs(nearest) ? hour : nearest));
}
