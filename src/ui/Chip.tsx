import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { INK_ON } from "@/theme/palettes";
import { Icon, type IconName } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";

interface Props {
  tone: "ok" | "warn" | "fill";
  icon: IconName;
  label: string;
}

/** A status in an icon and words. It cannot be tapped. */
export function Chip({ tone, icon, label }: Props): ReactNode {
  const { grounds } = usePalette();
  return (
    <Inline gap={4} style={[grounds[tone], styles.chip]}>
      <Icon name={icon} size={18} color={INK_ON[tone]} />
      <Text variant="label" weight={600} color={INK_ON[tone]} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    maxWidth: "100%",
    paddingLeft: 7,
    paddingRight: 9,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
