import type { RadarFrame } from "@fairlead/core/api/radar";
import { clamp } from "@fairlead/core/numbers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FloatingCard } from "@/map/components/mapControls";
import type { Playback } from "@/radar/usePlayback";
import { GAP, MARGIN, RADIUS, TOUCH, useAppWidth } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { useMinute } from "@/time/clock";
import { agoText, useTimeFormat } from "@/time/timeFormat";
import { IconButton } from "@/ui/buttons";
import { Scrubber } from "@/ui/chart/Scrubber";
import { dotted } from "@/ui/phrases";
import { Fill, Inline } from "@/ui/layout";
import { Caption, Text } from "@/ui/Text";

const THUMB = 26;

export function RadarPlayer({
  frames,
  playback,
}: {
  frames: RadarFrame[];
  playback: Playback;
}): ReactNode {
  const { index, isPlaying, toggle, pauseAt } = playback;
  const { colors } = usePalette();
  const nowMs = useMinute();
  const format = useTimeFormat();
  const travel = useAppWidth() - 4 * MARGIN - THUMB;

  const newest = frames.length - 1;
  const timesMs = frames.map(({ time }) => Date.parse(time));
  const times = timesMs.map(format.time);
  const thumbLeft = newest === 0 ? travel : (index / newest) * travel;

  function goTo(roughIndex: number): string {
    const chosen = clamp(Math.round(roughIndex), 0, newest);
    pauseAt(chosen);
    return times[chosen] ?? "";
  }

  return (
    <FloatingCard style={styles.card}>
      <Inline gap={14}>
        <IconButton
          tone="selected"
          icon={isPlaying ? "pause" : "play"}
          label={isPlaying ? "Pause" : "Play"}
          onPress={toggle}
          style={styles.play}
        />
        <Fill accessible>
          <Text variant="title">{times[index]}</Text>
          <Caption>
            {dotted(agoText(nowMs - (timesMs[index] ?? nowMs)), frames[index]?.source)}
          </Caption>
        </Fill>
      </Inline>
      <Scrubber
        label="Radar time"
        onScrub={(x) => goTo(((x - THUMB / 2) / travel) * newest)}
        onStep={(direction) => goTo(index + direction)}
        style={styles.slider}
      >
        <View style={[styles.track, { backgroundColor: colors.rule }]}>
          <View
            style={[styles.played, { width: thumbLeft + THUMB / 2, backgroundColor: colors.line }]}
          />
          <View
            style={[
              styles.thumb,
              { left: thumbLeft, backgroundColor: colors.surface, borderColor: colors.ink },
            ]}
          />
        </View>
        <Inline aria-hidden spread>
          <Text variant="axis" color="ink2">
            {times[0]}
          </Text>
          <Text variant="axis" color="ink2">
            {times[newest]}
          </Text>
        </Inline>
      </Scrubber>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GAP, paddingBottom: 8 },
  play: { width: 56, height: 56 },
  slider: { minHeight: TOUCH, gap: GAP, paddingTop: 18 },
  track: { height: 6, borderRadius: RADIUS.pill },
  played: { height: 6, borderRadius: RADIUS.pill },
  thumb: {
    position: "absolute",
    top: -10,
    width: THUMB,
    height: THUMB,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
  },
});
