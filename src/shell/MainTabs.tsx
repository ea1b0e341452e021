import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScreenFrame } from "@/shell/ScreenFrame";
import { RADIUS, TAB_BAR_HEIGHT } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { useNearbyStations } from "@/tides/hooks/useNearbyStations";
import { Icon, type IconName } from "@/ui/Icon";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: "index", label: "Home", icon: "home" },
  { name: "tides", label: "Tides", icon: "waves" },
  { name: "weather", label: "Weather", icon: "partlyCloudy" },
  { name: "navigate", label: "Navigate", icon: "compass" },
  { name: "map", label: "Map", icon: "map" },
];

export function MainTabs(): ReactNode {
  return (
    <>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenFrame routeName={route.name}>{children}</ScreenFrame>
        )}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <StationKeeper />
    </>
  );
}

/** Stores the stations along the way on every tab, for Follow Me offline and Help's landmark. */
function StationKeeper(): ReactNode {
  useNearbyStations();
  return null;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, grounds } = usePalette();
  const ground = { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <View role="tablist" style={[styles.bar, ground, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, label, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.capsule, isActive && grounds.tint]}>
              <Icon name={icon} color={isActive ? "ink" : "icon"} />
            </View>
            <Text variant="axis" weight={isActive ? 700 : 500} color={isActive ? "ink" : "ink2"}>
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: 6, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, height: TAB_BAR_HEIGHT },
  capsule: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
