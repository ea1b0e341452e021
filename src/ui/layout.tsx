import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { usePalette } from "@/theme/PaletteProvider";

interface LineProps extends ViewProps {
  gap?: number;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

/** Children side by side, centered on one line. */
export function Inline({ gap = 8, spread, wrap, style, ...rest }: LineProps): ReactNode {
  return (
    <View
      style={[
        {
          flexDirection: "row",
          alignItems: "center",
          columnGap: gap,
          justifyContent: spread ? "space-between" : undefined,
          flexWrap: wrap ? "wrap" : undefined,
        },
        style,
      ]}
      {...rest}
    />
  );
}

/** Takes the room that its siblings leave. */
export function Fill({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[{ flex: 1 }, style]} {...rest} />;
}

export function Rule(): ReactNode {
  const { colors } = usePalette();
  return <View style={{ height: 1, backgroundColor: colors.rule }} />;
}
