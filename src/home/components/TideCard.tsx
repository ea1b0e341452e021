import type { Station } from "@fairlead/core/api/tides";
import type { TideEvent } from "@fairlead/core/tides/predict";
import { localDate } from "@fairlead/core/time/zone";
import { spell } from "@fairlead/core/units";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Countdown } from "@/home/components/Countdown";
import { whyMissing } from "@/home/missingWords";
import { MARGIN, RADIUS, useAppWidth, useIsNarrow } from "@/theme/metrics";
import { TideDial } from "@/tides/components/TideDial";
import { TideTrend } from "@/tides/components/TideTrend";
import { useTideDays } from "@/tides/hooks/useTideDays";
import type { TidePlace } from "@/tides/hooks/useTidePlace";
import { EVENT_NAMES, tideAt } from "@/tides/tideAt";
import { useMinute } from "@/time/clock";
import { useTimeFormat } from "@/time/timeFormat";
import { dotted } from "@/ui/phrases";
import { Icon } from "@/ui/Icon";
import { Fill, Inline } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Row } from "@/ui/Row";
import { Tap } from "@/ui/Tap";
import { Caption, Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";

const PADDING = 18;

function openTides(): void {
  router.navigate("/tides");
}

export function TideCard({ place, station }: { place: TidePlace; station: Station }): ReactNode {
  const nowMs = useMinute();
  const units = useUnits();
  const format = useTimeFormat(station.timeZone);
  const isNarrow = useIsNarrow();
  const dialWidth = useAppWidth() - 2 * MARGIN - PADDING - 8;
  const moment = tideAt(useTideDays(station, localDate(station.timeZone, nowMs), 1), nowMs);
  const height = units.tide(moment.heightM);
  const title = dotted(
    station.name,
    station.isEstimate && "estimate",
    place.farAwayM !== null && `${spell(units.distance(place.farAwayM))} away`,
    format.zoneIfForeign(nowMs).trim(),
  );

  const end = (event: TideEvent, align?: "right"): ReactNode => (
    <Fill style={styles.end}>
      <Text weight={700} color="heroInk" align={align}>
        {format.time(event.timeMs)}
      </Text>
      <Caption color="heroInk2" align={align}>
        {`${EVENT_NAMES[event.type]} ${spell(units.tide(event.heightM))}`}
      </Caption>
    </Fill>
  );

  return (
    <Tap
      tone="hero"
      accessibilityHint="Opens Tides"
      onPress={openTides}
      style={[styles.card, isNarrow && styles.narrow]}
    >
      <Inline>
        <Icon name={place.source === "saved" ? "pin" : "locate"} size={18} color="heroLine" />
        <Text weight={600} color="heroInk2" style={styles.title}>
          {title}
        </Text>
        <Icon name="forward" size={20} color="heroInk2" />
      </Inline>
      <Countdown moment={moment} />
      <View style={styles.dial}>
        <TideDial moment={moment} size="large" width={dialWidth} />
      </View>
      <Inline gap={0} style={styles.ends}>
        {end(moment.previous)}
        <View style={styles.now}>
          <Reading
            variant={isNarrow ? "heading" : "title"}
            isOnHero
            measure={isNarrow ? height : { ...height, unit: `${height.unit} now` }}
          />
          <TideTrend isRising={moment.isRising} variant="label" color="heroAccent" />
        </View>
        {end(moment.next, "right")}
      </Inline>
    </Tap>
  );
}

export function TidesMissing({ place }: { place: TidePlace }): ReactNode {
  const detail = place.hasNoTides ? "No tides here" : whyMissing(place.state);
  return <Row tone="surface" icon="waves" title="Tides" detail={detail} onPress={openTides} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: PADDING, paddingVertical: MARGIN - 2, borderRadius: RADIUS.hero },
  narrow: { paddingHorizontal: 12 },
  title: { flex: 1 },
  dial: { alignItems: "center", marginTop: 4 },
  ends: { alignItems: "flex-end", marginTop: 2 },
  end: { gap: 3 },
  now: { alignItems: "center" },
});
