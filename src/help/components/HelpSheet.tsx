import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CallDispatch } from "@/help/components/CallDispatch";
import { HelpFacts } from "@/help/components/HelpFacts";
import { HelpPosition } from "@/help/components/HelpPosition";
import { NoPosition } from "@/help/components/NoPosition";
import { TextDispatch } from "@/help/components/TextDispatch";
import { useFix } from "@/position/boat";
import { TEXT_MARGIN, useAppWidth, useIsNarrow } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Scroll } from "@/ui/Scroll";
import { Sheet } from "@/ui/Sheet";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

export function HelpSheet(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Sheet title="Get help">
      <Scroll contentStyle={styles.content}>
        <Whereabouts />
      </Scroll>
      <View style={[styles.actions, { paddingBottom: insets.bottom }]}>
        <CallDispatch />
        <TextDispatch />
        <MaydayLink />
      </View>
    </Sheet>
  );
}

function Whereabouts(): ReactNode {
  const fix = useFix();
  const width = useAppWidth() - 2 * TEXT_MARGIN;
  return (
    <>
      {fix ? <HelpPosition fix={fix} width={width} /> : <NoPosition />}
      <HelpFacts fix={fix} />
    </>
  );
}

function MaydayLink(): ReactNode {
  const isNarrow = useIsNarrow();
  const variant = isNarrow ? "label" : "body";
  return (
    <Tap onPress={() => router.navigate("/mayday")} style={styles.mayday}>
      {!isNarrow && <Icon name="radio" size={22} />}
      <Text variant={variant} color="ink2" style={styles.maydayWords}>
        {"Life in danger? "}
        <Text variant={variant} weight={700} isNested>
          Mayday on VHF 16
        </Text>
      </Text>
      <Icon name="forward" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: TEXT_MARGIN, paddingBottom: 0 },
  actions: { gap: 10, paddingTop: 8, paddingHorizontal: TEXT_MARGIN },
  mayday: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: -6, marginBottom: 4 },
  maydayWords: { flexShrink: 1 },
});
