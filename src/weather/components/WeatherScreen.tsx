import { router } from "expo-router";
import type { ReactNode } from "react";
import { AlertBanner } from "@/alerts/components/AlertBanner";
import { LocationPicker } from "@/locations/components/LocationPicker";
import { NothingToShow } from "@/locations/components/NothingToShow";
import { HERE } from "@/storage/savedAnswers";
import { dotted } from "@/ui/phrases";
import { EmptyState } from "@/ui/EmptyState";
import { OfflineNotice } from "@/ui/OfflineNotice";
import { Page } from "@/ui/Page";
import { Row } from "@/ui/Row";
import { Scroll } from "@/ui/Scroll";
import { Conditions } from "@/weather/components/Conditions";
import { FarWavesNote, ForecastFooter, OldRunWarning } from "@/weather/components/forecastNotes";
import { WeekList } from "@/weather/components/WeekList";
import { WindHero } from "@/weather/components/WindHero";
import { useWeather } from "@/weather/useWeather";

export function WeatherScreen(): ReactNode {
  const { locationId, name, state, report } = useWeather();
  const followsBoat = locationId === HERE;
  return (
    <Page title="Weather">
      <Scroll>
        <LocationPicker
          kind="weather"
          name={name}
          detail={dotted(followsBoat && "Not saved", !state.failure && report?.asOf)}
          followsBoat={followsBoat}
        />
        <OfflineNotice state={state} zone={report?.snapshot.timeZone} />
        <AlertBanner />
        {!report && <NothingToShow kind="weather" state={state} />}
        {report && !report.current && (
          <EmptyState
            icon="clock"
            title="The saved forecast has run out"
            message="A new one loads when you have a signal. Tides, Navigate and Help work as usual."
          />
        )}
        {report?.current && (
          <>
            <OldRunWarning report={report} />
            <WindHero report={report} hour={report.current} />
            <Conditions report={report} current={report.current} />
            <FarWavesNote report={report} />
          </>
        )}
        <Row
          tone="tint"
          icon="radar"
          title="Radar"
          aside="Last hour"
          onPress={() => router.navigate("/radar")}
        />
        {report?.current && (
          <>
            <WeekList report={report} />
            <ForecastFooter name={name} report={report} />
          </>
        )}
      </Scroll>
    </Page>
  );
}
