import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use, useMemo, type ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, HELP_CLEARANCE, MARGIN } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { ThemeSwipeContext } from "@/theme/themeSwipe";
import { useKeyboardHeight } from "@/ui/useKeyboardHeight";

interface Props {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The app's one scroll view. It lets the theme swipe through, and ends clear of the Help pill. */
export function Scroll({ children, contentStyle }: Props): ReactNode {
  const themeSwipe = use(ThemeSwipeContext);
  const scrolling = useMemo(() => {
    // By default Android would end the scroll when the finger crosses the header.
    const native = Gesture.Native().shouldCancelWhenOutside(false);
    return themeSwipe ? native.simultaneousWithExternalGesture(themeSwipe) : native;
  }, [themeSwipe]);

  const isDay = usePalette().name === "day";
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = HELP_CLEARANCE + (isAboveTabBar ? 0 : insets.bottom);

  return (
    <GestureDetector gesture={scrolling} touchAction="pan-y">
      <ScrollView
        // Each in its own way brings the focused field above the keyboard.
        automaticallyAdjustKeyboardInsets
        style={Platform.OS === "android" && { marginBottom: keyboardHeight }}
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
        keyboardShouldPersistTaps="handled"
        // The system draws these in white or gray, which night cannot have.
        showsVerticalScrollIndicator={isDay}
        overScrollMode={isDay ? "auto" : "never"}
      >
        {children}
      </ScrollView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: MARGIN },
});
