import { useIsFocused } from "expo-router";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { showFailure } from "@/notice";
import { useServices, type Shutter } from "@/services";
import { BESIDE_HELP_PILL, GAP, MARGIN, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { ActionButton } from "@/ui/buttons";

interface Props {
  onShutter: (shutter: Shutter) => Promise<void>;
  onError: (reason: string) => void;
}

export function CameraPane(props: Props): ReactNode {
  // Only one camera may be open, and it should not run underneath Help.
  return useIsFocused() && <OpenCamera {...props} />;
}

function OpenCamera({ onShutter, onError }: Props): ReactNode {
  const { Viewfinder } = useServices().camera;
  const { colors } = usePalette();
  const insets = useSafeAreaInsets();
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);

  async function takePhoto(): Promise<void> {
    if (!shutter.current) return;
    setIsReady(false);
    await onShutter(shutter.current).catch(showFailure("take the photo"));
    setIsReady(true);
  }

  return (
    <>
      <View testID="camera-picture" style={[styles.viewfinder, { backgroundColor: colors.hero }]}>
        <Viewfinder ref={shutter} onReady={() => setIsReady(true)} onError={onError} />
      </View>
      <ActionButton
        icon="camera"
        label="Take photo"
        disabled={!isReady}
        onPress={() => void takePhoto()}
        style={[styles.shutter, { marginBottom: insets.bottom + GAP - 2 }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, marginHorizontal: MARGIN, borderRadius: RADIUS.card, overflow: "hidden" },
  shutter: { marginTop: GAP, marginLeft: MARGIN, marginRight: BESIDE_HELP_PILL },
});
