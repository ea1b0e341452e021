import { DarkTheme, Stack, ThemeProvider, type Theme } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { FloatingLayer } from "@/shell/FloatingLayer";
import { ScreenFrame } from "@/shell/ScreenFrame";
import { MAX_APP_WIDTH } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import type { Palette } from "@/theme/palettes";
import { ThemeSwipeContext, useThemeSwipe } from "@/theme/themeSwipe";
import { SystemBars } from "@/ui/SystemBars";

/** They are pushed like any screen, and only slide in from below. */
const SHEET_ROUTES = ["help", "alerts", "tide-locations", "weather-locations"];
const SHEET_OPTIONS = { animation: "slide_from_bottom", animationDuration: 180 } as const;

export function AppFrame(): ReactNode {
  const palette = usePalette();
  const swipe = useThemeSwipe();

  return (
    <ThemeProvider value={navigatorTheme(palette)}>
      <ThemeSwipeContext value={swipe}>
        <SystemBars />
        <GestureDetector gesture={swipe} touchAction="pan-y">
          <View collapsable={false} style={[styles.ground, { backgroundColor: palette.colors.bg }]}>
            <View style={styles.column}>
              <Stack
                screenOptions={({ route }) => ({
                  headerShown: false,
                  // Or on iOS a drag along a chart or a map would close the screen.
                  fullScreenGestureEnabled: false,
                  ...(SHEET_ROUTES.includes(route.name) && SHEET_OPTIONS),
                })}
                screenLayout={({ route, children }) => (
                  <ScreenFrame routeName={route.name}>{children}</ScreenFrame>
                )}
              />
              <FloatingLayer />
            </View>
          </View>
        </GestureDetector>
      </ThemeSwipeContext>
    </ThemeProvider>
  );
}

/** The navigator paints these behind and between screens, where its own would flash white. */
function navigatorTheme({ name, colors }: Palette): Theme {
  return {
    dark: name === "night",
    fonts: DarkTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.bg,
      card: colors.surface,
      text: colors.ink,
      border: colors.rule,
      notification: colors.accent,
    },
  };
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_APP_WIDTH },
});
