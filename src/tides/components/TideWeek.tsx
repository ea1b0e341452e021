import { FORECAST_DAYS } from "@fairlead/core/api/common";
import type { Station } from "@fairlead/core/api/tides";
import { isWithin } from "@fairlead/core/time/durations";
import { daySpan, localDate, localDates } from "@fairlead/core/time/zone";
import { useState, type ReactNode } from "react";
import { DayStrip } from "@/tides/components/DayStrip";
import { MoonAndSun } from "@/tides/components/MoonAndSun";
import { NextTideCard } from "@/tides/components/NextTideCard";
import { TideChart } from "@/tides/components/TideChart";
import { TideTable } from "@/tides/components/TideTable";
import { useTideDays } from "@/tides/hooks/useTideDays";
import { tideAt } from "@/tides/tideAt";
import { useMinute } from "@/time/clock";
import { useTimeFormat, zoneText } from "@/time/timeFormat";
import { Footnotes, SectionTitle } from "@/ui/sections";

const DATUM_NAMES: Record<string, string> = {
  MLLW: "mean lower low water",
  MLW: "mean low water",
  LAT: "lowest astronomical tide",
  MSL: "mean sea level",
};

interface Props {
  station: Station;
  fetchedAtMs: number;
}

export function TideWeek({ station, fetchedAtMs }: Props): ReactNode {
  const zone = station.timeZone;
  const nowMs = useMinute();
  const format = useTimeFormat(zone);
  const today = localDate(zone, nowMs);
  const tide = useTideDays(station, today, FORECAST_DAYS);
  const now = tideAt(tide, nowMs);

  const dates = localDates(zone, nowMs, FORECAST_DAYS);
  const [tappedDate, setTappedDate] = useState(today);
  const date = dates.includes(tappedDate) ? tappedDate : today;
  const day = daySpan(zone, date);

  return (
    <>
      <DayStrip dates={dates} chosen={date} onChoose={setTappedDate} />
      <TideChart
        key={`${station.id} ${date}`}
        station={station}
        tide={tide}
        day={day}
        nowMs={nowMs}
      />
      <NextTideCard moment={now} zone={zone} />
      <SectionTitle>Highs and lows</SectionTitle>
      <TideTable
        events={tide.events.filter((event) => isWithin(day, event.timeMs))}
        next={now.next}
        zone={zone}
      />
      <SectionTitle>Moon and sun</SectionTitle>
      <MoonAndSun station={station} day={day} />
      <Footnotes
        lines={[
          "High and low water are not slack water.",
          `Heights above ${DATUM_NAMES[station.datum] ?? "chart datum"} (${station.datum}).`,
          `Times in ${zoneText(zone, day.startMs, day.endMs - 1)}, the station's time zone.`,
          `As of ${format.past(fetchedAtMs, nowMs)}. Data: ${station.attribution}`,
        ]}
      />
    </>
  );
}
