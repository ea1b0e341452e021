import { RADAR_COLORS, type RadarAnswer } from "@fairlead/core/api/radar";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { apiAddress } from "@/api/client";
import {
  BesideHelpPill,
  BottomControls,
  CenterButton,
  FloatingCard,
  TopControls,
} from "@/map/components/mapControls";
import { SafeMap } from "@/map/components/SafeMap";
import { useMapFocus } from "@/map/useMapFocus";
import { RadarPlayer } from "@/radar/components/RadarPlayer";
import { usePlayback } from "@/radar/usePlayback";
import { useServices } from "@/services";
import { GAP, useIsNarrow } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Fill, Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";

/** About a hundred miles across, or three hours of a squall line's travel. */
const ZOOM = 7;

/** By day the land shows through the rain. The night reds are too dim to thin. */
const DAY_OPACITY = 0.85;

export function RadarMap({ radar }: { radar: RadarAnswer }): ReactNode {
  const { frames, tileSize, maxZoom } = radar;
  const services = useServices();
  const isNight = usePalette().name === "night";
  const insets = useSafeAreaInsets();
  const { focus, moveToBoat } = useMapFocus(ZOOM);
  const playback = usePlayback(frames.length);
  const [controlsHeight, setControlsHeight] = useState(0);
  const tileUrls = frames.map((frame) =>
    apiAddress(services, isNight ? frame.nightTileUrl : frame.tileUrl),
  );

  return (
    <Fill>
      <SafeMap
        focus={focus}
        markers={[]}
        radar={{
          tileUrls,
          shownIndex: playback.index,
          opacity: isNight ? 1 : DAY_OPACITY,
          tileSize,
          maxZoom,
        }}
        coveredBottom={controlsHeight + GAP + insets.bottom}
      />
      <TopControls>
        <FloatingCard style={styles.hatching}>
          <Text variant="label" weight={600}>
            Hatched: no coverage
          </Text>
        </FloatingCard>
        <CenterButton onPress={moveToBoat} />
      </TopControls>
      <BottomControls
        style={{ marginBottom: insets.bottom }}
        onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
      >
        <RadarPlayer frames={frames} playback={playback} />
        <Legend />
      </BottomControls>
    </Fill>
  );
}

function Legend(): ReactNode {
  const { name: theme } = usePalette();
  const width = useIsNarrow() ? 11 : 22;
  const word = (text: string): ReactNode => (
    <Text variant="label" weight={600} maxFontSizeMultiplier={1.15}>
      {text}
    </Text>
  );
  return (
    <BesideHelpPill>
      {word("Light")}
      <Inline gap={2} style={styles.swatches}>
        {RADAR_COLORS[theme].map((backgroundColor, level) => (
          <View
            key={backgroundColor}
            style={[styles.swatch, { width, height: 6 + 4 * level, backgroundColor }]}
          />
        ))}
      </Inline>
      {word("Heavy")}
    </BesideHelpPill>
  );
}

const styles = StyleSheet.create({
  hatching: { flexShrink: 1, marginRight: "auto", paddingVertical: 4, paddingHorizontal: 10 },
  swatches: { alignItems: "flex-end" },
  swatch: { borderRadius: 2 },
});
