import { dateSchema } from "@fairlead/core/api/common";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NothingToShow } from "@/locations/components/NothingToShow";
import { useIsNarrow } from "@/theme/metrics";
import { dateText } from "@/time/timeFormat";
import { EmptyState } from "@/ui/EmptyState";
import { goBack } from "@/ui/Header";
import { OfflineNotice } from "@/ui/OfflineNotice";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";
import { SectionTitle } from "@/ui/sections";
import { DayChart } from "@/weather/components/dayChart/DayChart";
import { FarWavesNote, ForecastFooter, OldRunWarning } from "@/weather/components/forecastNotes";
import { HourTable } from "@/weather/components/HourTable";
import { useWeather } from "@/weather/useWeather";

/** One day of the chosen place's forecast, hour by hour. With no date, today. */
export function DayScreen(): ReactNode {
  const { locationId, name, state, report } = useWeather();
  const datePattern = useIsNarrow() ? "EEE, MMM d" : "EEEE, MMM d";
  const date = dateSchema.safeParse(useLocalSearchParams().date).data ?? report?.days[0]?.date;
  const day = report?.days.find((each) => each.date === date);

  return (
    <Page title={date ? dateText(date, datePattern) : "Forecast"} hasBack>
      <Scroll>
        <OfflineNotice state={state} zone={report?.snapshot.timeZone} />
        {!report && <NothingToShow kind="weather" state={state} />}
        {report && !day && (
          <EmptyState
            icon="clock"
            title="No forecast for this day"
            message="It has passed, or the forecast doesn't reach it."
            action={{ label: "Go back", onPress: goBack }}
          />
        )}
        {report && day && (
          <>
            <OldRunWarning report={report} />
            <DayChart key={day.date} locationId={locationId} report={report} day={day} />
            <FarWavesNote report={report} />
            <SectionTitle>Hour by hour</SectionTitle>
            <HourTable
              hours={day.hours}
              zone={report.snapshot.timeZone}
              position={report.position}
            />
            <ForecastFooter name={name} report={report} />
          </>
        )}
      </Scroll>
    </Page>
  );
}
