import { formatPhone } from "@fairlead/core/phone";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { LargeNumber } from "@/help/components/LargeNumber";
import { deviceKind } from "@/help/deviceKind";
import { useHelpLink } from "@/help/hooks/useHelpLink";
import { telLink } from "@/help/phoneLinks";
import { useServices } from "@/services";
import { GAP, RADIUS, useIsNarrow } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

/** Never disabled, and never waits for a fix or the database. */
export function CallDispatch(): ReactNode {
  const { dispatchPhone } = useServices().config;
  const { canCall } = useSnapshot(deviceKind);
  const dialer = useHelpLink("call");
  const isNarrow = useIsNarrow();
  const number = formatPhone(dispatchPhone);

  return (
    <>
      {(dialer.didNotOpen || !canCall) && (
        <LargeNumber lead="Dial this number, or read it over VHF" phone={dispatchPhone} />
      )}
      <Tap
        tone="help"
        aria-label={`Call dispatch, ${number}`}
        onPress={() => dialer.open(telLink(dispatchPhone))}
        style={styles.button}
      >
        <Icon name="callSolid" size={isNarrow ? 28 : 34} color="heroInk" />
        <View style={styles.words}>
          <Text variant="title" color="heroInk">
            Call dispatch
          </Text>
          <Text
            variant={isNarrow ? "label" : "body"}
            weight={600}
            color="heroInk"
            maxFontSizeMultiplier={1.15}
          >
            {`${number} · 24 hours`}
          </Text>
        </View>
      </Tap>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
  },
  words: { flexShrink: 1 },
});
