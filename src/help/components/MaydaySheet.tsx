import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LargeNumber } from "@/help/components/LargeNumber";
import { MaydayScript } from "@/help/components/MaydayScript";
import { useHelpLink } from "@/help/hooks/useHelpLink";
import { telLink } from "@/help/phoneLinks";
import { BESIDE_HELP_PILL, GAP, RADIUS, TEXT_MARGIN, useIsNarrow } from "@/theme/metrics";
import { ActionButton } from "@/ui/buttons";
import { Card } from "@/ui/Card";
import { goBack } from "@/ui/Header";
import { Fill } from "@/ui/layout";
import { unbroken } from "@/ui/phrases";
import { Scroll } from "@/ui/Scroll";
import { Sheet } from "@/ui/Sheet";
import { Caption, Text } from "@/ui/Text";

const EMERGENCY_NUMBER = "911";

/** Closes the Help sheet underneath as well. */
function close(): void {
  if (router.canDismiss()) router.dismiss(2);
  else goBack();
}

export function MaydaySheet(): ReactNode {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const dialer = useHelpLink("call");

  return (
    <Sheet title="Mayday on VHF 16" hasBack onClose={close}>
      <Scroll contentStyle={styles.content}>
        <Card tone="hero" style={styles.channel}>
          <View accessible>
            <Caption color="heroInk2">Channel</Caption>
            <Text variant="reading" color="heroInk" align="center">
              16
            </Text>
          </View>
          <Fill>
            <Text variant={isNarrow ? "label" : "body"} color="heroInk">
              If the radio has a red Distress button, hold it for 5 s. Then press to talk and read
              slowly.
            </Text>
          </Fill>
        </Card>
        <MaydayScript />
        <Caption align="center">No answer in 10 seconds? Say it again.</Caption>
      </Scroll>
      {dialer.didNotOpen && <LargeNumber lead="Dial this on any phone" phone={EMERGENCY_NUMBER} />}
      <ActionButton
        kind="outlined"
        icon={isNarrow ? undefined : "call"}
        label={`No radio? ${unbroken("Call 911")}`}
        onPress={() => dialer.open(telLink(EMERGENCY_NUMBER))}
        style={[styles.emergency, { marginBottom: insets.bottom + GAP - 2 }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingHorizontal: TEXT_MARGIN, paddingBottom: 8 },
  channel: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    paddingVertical: GAP,
    paddingRight: GAP,
    borderRadius: RADIUS.card,
  },
  emergency: {
    marginTop: 8,
    marginLeft: TEXT_MARGIN,
    marginRight: BESIDE_HELP_PILL,
    paddingHorizontal: 4,
    paddingVertical: 4,
  },
});
