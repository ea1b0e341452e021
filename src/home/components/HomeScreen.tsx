import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AlertBanner } from "@/alerts/components/AlertBanner";
import { SpeedCard } from "@/home/components/SpeedCard";
import { TideCard, TidesMissing } from "@/home/components/TideCard";
import { WindCard } from "@/home/components/WindCard";
import { BESIDE_HELP_PILL, GAP, MARGIN } from "@/theme/metrics";
import { useTidePlace } from "@/tides/hooks/useTidePlace";
import { dotted } from "@/ui/phrases";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";
import { Footnotes } from "@/ui/sections";
import { Tap } from "@/ui/Tap";
import { OldRunWarning } from "@/weather/components/forecastNotes";
import { WindHero } from "@/weather/components/WindHero";
import { useWeather } from "@/weather/useWeather";

export function HomeScreen(): ReactNode {
  const tidePlace = useTidePlace();
  const { name, state, report } = useWeather();
  const { station } = tidePlace;
  const leadingWind = !station && !tidePlace.state.isLoading && report?.current;

  return (
    <Page title="Home">
      <Scroll>
        <AlertBanner />
        {station && <TideCard place={tidePlace} station={station} />}
        {leadingWind && (
          <Tap accessibilityHint="Opens Weather" onPress={() => router.navigate("/weather")}>
            <WindHero report={report} hour={leadingWind} />
          </Tap>
        )}
        {!station && <TidesMissing place={tidePlace} />}
        <View style={styles.pair}>
          {!leadingWind && <WindCard state={state} report={report} />}
          <SpeedCard />
        </View>
        {report && <OldRunWarning report={report} />}
        {report && (
          <View style={styles.footer}>
            <Footnotes
              lines={[
                `Weather: ${name}`,
                dotted(report.asOf, state.failure === "offline" && "offline"),
                report.snapshot.source,
              ]}
            />
          </View>
        )}
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: GAP },
  footer: { marginRight: BESIDE_HELP_PILL - MARGIN },
});
