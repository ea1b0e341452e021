import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, TOUCH } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import type { Tone } from "@/theme/palettes";

interface Props extends PressableProps {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** Everything tappable: big enough for a wet thumb, and dimmed while pressed. */
export function Tap({ tone, style, ...rest }: Props): ReactNode {
  const { grounds } = usePalette();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minWidth: TOUCH, minHeight: TOUCH, justifyContent: "center" },
        tone && [grounds[tone], { borderRadius: RADIUS.control }],
        style,
        (pressed || rest.disabled) && { opacity: 0.6 },
      ]}
      {...rest}
    />
  );
}
