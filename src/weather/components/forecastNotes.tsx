import { spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { agoText, useTimeFormat, zoneText } from "@/time/timeFormat";
import { Row } from "@/ui/Row";
import { Footnotes } from "@/ui/sections";
import { useUnits } from "@/ui/useUnits";
import type { Report } from "@/weather/useWeather";

/** Waves from farther away than this may be open water's, and not the harbor's. */
const FAR_WAVES_KM = 10;

export function OldRunWarning({ report }: { report: Report }): ReactNode {
  if (!report.isRunOld || !report.current) return null;
  const ageMs = report.nowMs - Date.parse(report.snapshot.issuedAt);
  return (
    <Row
      tone="warn"
      icon="clock"
      title="This forecast is old"
      detail={`Issued ${agoText(ageMs)}`}
    />
  );
}

export function FarWavesNote({ report }: { report: Report }): ReactNode {
  const units = useUnits();
  const { wavesDistanceKm } = report.snapshot;
  if (wavesDistanceKm === null || wavesDistanceKm <= FAR_WAVES_KM) return null;
  return (
    <Footnotes
      lines={[`Waves are for open water ${spell(units.distance(wavesDistanceKm * 1000))} away.`]}
    />
  );
}

export function ForecastFooter({ name, report }: { name: string; report: Report }): ReactNode {
  const { snapshot, days, asOf, nowMs } = report;
  const format = useTimeFormat(snapshot.timeZone);
  const lastHour = days.at(-1)?.hours.at(-1);
  const zoneName = zoneText(snapshot.timeZone, nowMs, lastHour ? Date.parse(lastHour.time) : nowMs);
  return (
    <Footnotes
      lines={[
        `Source: ${snapshot.source}, issued ${format.past(Date.parse(snapshot.issuedAt), nowMs)}.`,
        `${name}. ${asOf}. Times in ${zoneName}.`,
        "Arrows point the way the wind blows.",
      ]}
    />
  );
}
