import { useRef, useState, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { logFailure } from "@/log";
import { showFailure } from "@/notice";
import type { Stamp } from "@/photo/stamp";
import { useServices, type Picture } from "@/services";
import { GAP } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { ActionButton } from "@/ui/buttons";
import { Inline } from "@/ui/layout";
import { Scroll } from "@/ui/Scroll";
import { Footnotes } from "@/ui/sections";
import { Caption, Text } from "@/ui/Text";

interface Props {
  picture: Picture;
  stamp: Stamp;
  isKept: boolean;
  onRetake: () => void;
}

export function PhotoPreview({ picture, stamp, isKept, onRetake }: Props): ReactNode {
  const { photos, share } = useServices();
  const { colors } = usePalette();
  const stamped = useRef<View>(null);
  const [isDrawn, setIsDrawn] = useState(false);

  /** If the stamp cannot be drawn onto the photo, the plain one goes. The text has the position. */
  async function sharePhoto(): Promise<void> {
    const stampedUri =
      stamped.current && (await photos.snapshot(stamped.current).catch(logFailure("Stamping")));
    await share.photo(stampedUri || picture.uri, stamp.text);
  }

  return (
    <Scroll>
      <Inline gap={GAP}>
        <ActionButton
          kind="outlined"
          icon="camera"
          label="Retake"
          onPress={onRetake}
          style={styles.button}
        />
        <ActionButton
          icon="share"
          label="Share"
          disabled={!isDrawn}
          onPress={() => void sharePhoto().catch(showFailure("open the share sheet"))}
          style={styles.button}
        />
      </Inline>
      <View ref={stamped} collapsable={false} style={{ backgroundColor: colors.hero }}>
        <Image
          testID="camera-picture"
          accessible
          role="img"
          aria-label="Your photo"
          source={{ uri: picture.uri }}
          fadeDuration={0}
          onLoadEnd={() => setIsDrawn(true)}
          style={{ width: "100%", aspectRatio: picture.width / picture.height }}
        />
        <View accessible style={[styles.stamp, { backgroundColor: colors.hero }]}>
          <Text weight={700} color="heroInk" allowFontScaling={false}>
            {stamp.position}
          </Text>
          <Caption color="heroInk2" allowFontScaling={false}>
            {stamp.details}
          </Caption>
        </View>
      </View>
      <Footnotes
        lines={[
          isKept
            ? "Kept with a pin. Find it in Settings, under Saved pins."
            : "Not kept, since no pin could be saved for it. Share it to keep it.",
        ]}
      />
    </Scroll>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  stamp: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
});
