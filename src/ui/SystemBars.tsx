import { NavigationBar } from "expo-navigation-bar";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { usePalette } from "@/theme/PaletteProvider";

/** The status bar cannot be made red, so night hides it. */
export function SystemBars(): ReactNode {
  const isNight = usePalette().name === "night";
  const style = isNight ? "light" : "dark";
  return (
    <>
      <StatusBar style={style} hidden={isNight} />
      <NavigationBar style={style} />
    </>
  );
}

/** For a screen whose top is dark by day. */
export function LightStatusBar(): ReactNode {
  const isDay = usePalette().name === "day";
  const isFocused = useIsFocused();
  return isDay && isFocused && <StatusBar style="light" />;
}
