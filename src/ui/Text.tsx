import type { ReactNode } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";
import { usePalette } from "@/theme/PaletteProvider";
import type { ColorName } from "@/theme/palettes";
import { useTextScale } from "@/theme/TextScaleProvider";
import { FONT_FAMILIES, TYPE, type Variant, type Weight } from "@/theme/type";

interface Props extends TextProps {
  variant?: Variant;
  weight?: Weight;
  color?: ColorName;
  align?: "center" | "right";
  /** Below 1, shrinks a large reading to fit its space. */
  scale?: number;
  /** Inside another text, whose line height it must not shrink on Android. */
  isNested?: boolean;
}

export function Text({
  variant = "body",
  weight,
  color = "ink",
  align,
  scale = 1,
  isNested,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = usePalette();
  const type = TYPE[variant];
  // Scaled here, because Android would enlarge line height and letter spacing past the limit.
  const enlarged = Math.min(useTextScale(), maxFontSizeMultiplier ?? type.maxScale);
  const factor = allowFontScaling ? scale * enlarged : scale;
  const typeStyle: TextStyle = {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? type.weight],
    fontSize: type.size * factor,
    lineHeight: isNested ? undefined : type.line * factor,
    letterSpacing: type.size * factor * type.tracking,
    fontVariant: ["tabular-nums"],
    textAlign: align,
  };
  return <NativeText allowFontScaling={false} style={[typeStyle, style]} {...rest} />;
}

/** Small, quiet text: labels, details and footers. */
export function Caption(props: Props): ReactNode {
  return <Text variant="label" color="ink2" {...props} />;
}
