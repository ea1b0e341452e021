import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Icon } from "@/ui/Icon";
import { Fill } from "@/ui/layout";
import { Tap } from "@/ui/Tap";
import { Caption, Text } from "@/ui/Text";

interface Props {
  label: string;
  detail: string;
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that switches. It is drawn here because the system's switch has a white thumb at night. */
export function Toggle({ label, detail, isOn, disabled, onChange }: Props): ReactNode {
  const { colors } = usePalette();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Fill>
        <Text weight={600}>{label}</Text>
        <Caption>{detail}</Caption>
      </Fill>
      <View style={[styles.track, { backgroundColor: isOn ? colors.line : colors.outline }]}>
        <View style={[styles.thumb, isOn && styles.thumbOn, { backgroundColor: colors.surface }]}>
          {isOn && <Icon name="check" size={16} color="accent" />}
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP, paddingVertical: GAP },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
  thumb: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  thumbOn: { alignSelf: "flex-end" },
});
