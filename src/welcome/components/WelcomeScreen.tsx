import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { showFailure } from "@/notice";
import { askForLocation } from "@/position/gpsWatch";
import { useServices } from "@/services";
import { changeSettings } from "@/storage/settings";
import { GAP, useIsNarrow } from "@/theme/metrics";
import { ActionButton } from "@/ui/buttons";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill } from "@/ui/layout";
import { Scroll } from "@/ui/Scroll";
import { Text } from "@/ui/Text";
import { Masthead } from "@/welcome/components/Masthead";

function finish(): void {
  changeSettings({ hasSeenWelcome: true });
}

/** Shown once, on the first run. */
export function WelcomeScreen(): ReactNode {
  const { gps } = useServices();

  function allow(): void {
    void askForLocation(gps).catch(showFailure("ask for location")).then(finish);
  }

  return (
    <Fill>
      <Masthead />
      <Scroll>
        <Point icon="locate" title="Why we ask for location">
          To show your exact position when you call for help, and to find nearby tides and weather.
          Dispatch gets it only when you read it out or text it.
        </Point>
        <Point icon="accuracy" title="Only as good as your GPS">
          Fairlead repeats what this phone’s GPS reports, and it can be wrong. Keep a lookout, and
          carry charts and a VHF radio.
        </Point>
        <Fill />
        <View style={styles.actions}>
          <ActionButton label="Allow location" onPress={allow} />
          <ActionButton kind="outlined" label="Continue without location" onPress={finish} />
        </View>
      </Scroll>
    </Fill>
  );
}

interface PointProps {
  icon: IconName;
  title: string;
  children: string;
}

function Point({ icon, title, children }: PointProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.point, !isNarrow && styles.roomy]}>
      {!isNarrow && <Icon name={icon} size={28} color="accent" />}
      <Fill>
        <Text role="heading" variant={isNarrow ? "body" : "heading"} weight={700}>
          {title}
        </Text>
        <Text variant={isNarrow ? "label" : "body"} color="ink2">
          {children}
        </Text>
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: 14, paddingHorizontal: 4, paddingTop: 6 },
  roomy: { paddingHorizontal: 8, paddingTop: GAP },
  actions: { gap: 10 },
});
