import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { flipTheme } from "@/theme/dayNight";
import { useIsNarrow } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import type { ColorName } from "@/theme/palettes";
import { IconButton } from "@/ui/buttons";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

interface Props {
  title: string;
  hasBack?: boolean;
  /** The last button: settings, or close. */
  action?: ReactNode;
}

export function Header({ title, hasBack, action }: Props): ReactNode {
  const isNarrow = useIsNarrow();
  const narrowScale = hasBack ? 0.88 : 0.78;
  return (
    <Inline gap={0} style={[styles.header, { paddingLeft: hasBack ? 4 : 20 }]}>
      {hasBack && <IconButton icon="back" label="Back" onPress={goBack} />}
      <Text
        role="heading"
        variant={hasBack ? "heading" : "title"}
        color={hasBack ? "ink" : "title"}
        scale={isNarrow ? narrowScale : 1}
        style={styles.title}
      >
        {title}
      </Text>
      <ThemeToggle />
      {action}
    </Inline>
  );
}

/** Shows the theme that it switches to. A screen reader takes the two-finger swipe for itself. */
export function ThemeToggle({ color }: { color?: ColorName }): ReactNode {
  const other = usePalette().name === "day" ? "night" : "day";
  return (
    <IconButton
      icon={other}
      label={`Switch to ${other} display`}
      color={color}
      onPress={flipTheme}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingRight: 8 },
  title: { flex: 1 },
});
