import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { MARGIN, RADIUS } from "@/theme/metrics";
import { INK_ON, type ColorName, type Tone } from "@/theme/palettes";
import { Icon, type IconName } from "@/ui/Icon";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

interface ButtonProps {
  label: string;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  icon?: IconName;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ActionButtonProps extends ButtonProps {
  kind?: "primary" | "outlined" | "text";
}

const TONES = { primary: "selected", outlined: "outlined", text: undefined } as const;

export function ActionButton({
  kind = "primary",
  label,
  spokenLabel,
  icon,
  style,
  ...rest
}: ActionButtonProps): ReactNode {
  const tone = TONES[kind];
  const color = tone ? INK_ON[tone] : "accent";
  return (
    <Tap
      tone={tone}
      aria-label={spokenLabel ?? label}
      style={[styles.button, tone && styles.solid, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <Text weight={600} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<ButtonProps, "spokenLabel"> {
  icon: IconName;
  tone?: Tone;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  tone,
  color,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Tap tone={tone} aria-label={label} style={[styles.round, style]} {...rest}>
      <Icon name={icon} color={color ?? INK_ON[tone ?? "surface"]} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: 8 },
  solid: { minHeight: 56, paddingHorizontal: MARGIN, paddingVertical: 8 },
  label: { flexShrink: 1 },
  round: { alignItems: "center", borderRadius: RADIUS.pill },
});
