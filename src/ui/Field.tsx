import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { GAP, RADIUS, TOUCH } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { FONT_FAMILIES, TYPE } from "@/theme/type";
import { Icon, type IconName } from "@/ui/Icon";
import { Inline } from "@/ui/layout";

interface Props extends TextInputProps {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function Field({ label, icon, trailing, ...rest }: Props): ReactNode {
  const { name: theme, colors, grounds } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Inline style={[grounds.outlined, styles.box, isFocused && { borderColor: colors.accent }]}>
      {icon && <Icon name={icon} size={22} />}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        returnKeyType="done"
        keyboardAppearance={theme === "night" ? "dark" : "light"}
        placeholderTextColor={colors.icon}
        cursorColor={colors.accent}
        selectionColor={colors.lineFill}
        selectionHandleColor={colors.accent}
        maxFontSizeMultiplier={TYPE.body.maxScale}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.ink }]}
        {...rest}
      />
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.control, paddingLeft: GAP },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingRight: GAP,
    fontFamily: FONT_FAMILIES[500],
    fontSize: TYPE.body.size,
    // The box shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
