import { router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { HELP_PILL, MARGIN, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Icon } from "@/ui/Icon";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

/** Floats over every screen but the Help sheet itself. */
export function HelpPill({ bottom }: { bottom: number }): ReactNode {
  const { floating } = usePalette();
  const pathname = usePathname();
  if (pathname === "/help") return null;

  function open(): void {
    // The keyboard would cover Call dispatch.
    Keyboard.dismiss();
    if (pathname === "/mayday") router.dismissTo("/help");
    else router.navigate("/help");
  }

  return (
    <Tap tone="help" aria-label="Help" onPress={open} style={[styles.pill, floating, { bottom }]}>
      <Icon name="callSolid" color="heroInk" />
      <Text variant="heading" color="heroInk" maxFontSizeMultiplier={1.15}>
        Help
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...HELP_PILL,
    position: "absolute",
    right: MARGIN,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderRadius: RADIUS.pill,
  },
});
