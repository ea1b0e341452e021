import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GAP, RADIUS, useIsNarrow } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { ActionButton } from "@/ui/buttons";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

/** What happened, what still works, and one thing to do. */
export interface Explanation {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

interface Props extends Explanation {
  /** Fills the circle in place of the icon. */
  drawing?: ReactNode;
}

export function EmptyState({ icon, drawing, title, message, action }: Props): ReactNode {
  const { grounds } = usePalette();
  const isNarrow = useIsNarrow();
  const size = isNarrow ? 72 : 128;
  return (
    <View style={styles.state}>
      <View style={[grounds.surface, styles.circle, { width: size, height: size }]}>
        {drawing ?? <Icon name={icon} size={size * 0.4} color="title" />}
      </View>
      <Text role="heading" variant={isNarrow ? "heading" : "title"} align="center">
        {title}
      </Text>
      <Text color="ink2" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <ActionButton {...action} />}
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactNode {
  const { colors } = usePalette();
  return (
    <View style={[styles.state, styles.loading]}>
      <ActivityIndicator aria-hidden size="large" color={colors.line} />
      <Text color="ink2" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: GAP, paddingTop: GAP },
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.pill,
  },
  message: { marginTop: -6, marginBottom: 8, paddingHorizontal: 8 },
  loading: { paddingVertical: 48 },
});
