import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { BesideHelpPill } from "@/map/components/mapControls";
import { showFailure, showNotice } from "@/notice";
import { addPin } from "@/pins/pins";
import { boat } from "@/position/boat";
import { fixCaveat } from "@/position/fixWords";
import { useIsNarrow } from "@/theme/metrics";
import { useTimeFormat } from "@/time/timeFormat";
import { Icon, type IconName } from "@/ui/Icon";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

export function MapActions(): ReactNode {
  const format = useTimeFormat();

  function dropPin(): void {
    if (!boat.fix) return showNotice("No position yet, so no pin was dropped");
    const nowMs = Date.now();
    const note = fixCaveat(boat.fix, nowMs, format);
    addPin({ ...boat.fix, note, photoUri: null }, nowMs).then(
      () => showNotice(note ? `Pin dropped. ${note}.` : "Pin dropped. Find it in Settings."),
      showFailure("save the pin"),
    );
  }

  return (
    <BesideHelpPill>
      <Action icon="dropPin" label="Drop pin" onPress={dropPin} />
      <Action icon="camera" label="Photo & share" onPress={() => router.navigate("/photo")} />
    </BesideHelpPill>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function Action({ icon, label, onPress }: ActionProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Tap aria-label={label} onPress={onPress} style={isNarrow ? styles.narrow : styles.action}>
      {!isNarrow && <Icon name={icon} size={20} color="accent" />}
      <Text variant="label" weight={600} align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, alignItems: "center" },
  narrow: { flex: 1, paddingHorizontal: 6 },
});
