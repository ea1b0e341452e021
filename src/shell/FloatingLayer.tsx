import { useSegments } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";
import { HelpPill } from "@/help/components/HelpPill";
import { notice } from "@/notice";
import { useStage } from "@/shell/ScreenFrame";
import { GAP, MARGIN, RADIUS, TAB_BAR_HEIGHT } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useKeyboardHeight } from "@/ui/useKeyboardHeight";

/** What floats over every screen: the Help pill and the notice. */
export function FloatingLayer(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const stage = useStage();
  const [group] = useSegments();
  const tabBarHeight = stage === "open" && group === "(tabs)" ? TAB_BAR_HEIGHT : 0;
  const bottom = Math.max(keyboardHeight, insets.bottom + tabBarHeight) + GAP;
  return (
    <>
      {/* It is drawn before the fonts have loaded, and the key has it measured again after. */}
      <HelpPill key={stage} bottom={bottom} />
      <Notice top={insets.top + 6} />
    </>
  );
}

function Notice({ top }: { top: number }): ReactNode {
  const { floating } = usePalette();
  const { text } = useSnapshot(notice);
  if (text === null) return null;
  return (
    <Card accessible role="alert" tone="selected" style={[styles.notice, floating, { top }]}>
      <Text weight={600} color="heroInk" align="center">
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: "absolute",
    left: MARGIN,
    right: MARGIN,
    paddingVertical: GAP,
    borderRadius: RADIUS.control,
    pointerEvents: "none",
  },
});
