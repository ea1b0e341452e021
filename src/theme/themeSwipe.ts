import { createContext, useMemo } from "react";
import { Gesture, State, type PanGesture, type TouchData } from "react-native-gesture-handler";
import { makeMutable } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { logFailure } from "@/log";
import { useServices } from "@/services";
import { flipTheme } from "@/theme/dayNight";

const START_DISTANCE = 20;
const SWITCH_DISTANCE = 80;
const SIDEWAYS_LIMIT = 40;

/** Fingers that part or close by more than this are pinching the map, which keeps its touches. */
const PINCH_DISTANCE = 24;

/** Scroll views run alongside this gesture, or they would take the touches from it. */
export const ThemeSwipeContext = createContext<PanGesture | null>(null);

/** Two fingers, up or down, anywhere. */
export function useThemeSwipe(): PanGesture {
  const { handset } = useServices();
  return useMemo(
    () =>
      twoFingerSwipe(() => {
        flipTheme();
        handset.buzz().catch(logFailure("Haptics"));
      }),
    [handset],
  );
}

/** The callbacks run on the UI thread, since only there can a gesture give up its touches. */
function twoFingerSwipe(onSwipe: () => void): PanGesture {
  const startSpacing = makeMutable(0);
  return Gesture.Pan()
    .withTestId("theme-swipe")
    .minPointers(2)
    .maxPointers(2)
    .averageTouches(true)
    .activeOffsetY([-START_DISTANCE, START_DISTANCE])
    .failOffsetX([-SIDEWAYS_LIMIT, SIDEWAYS_LIMIT])
    .onTouchesDown(({ allTouches }) => {
      startSpacing.value = spacing(allTouches);
    })
    .onTouchesMove(({ allTouches, state }, gesture) => {
      const isPinch = Math.abs(spacing(allTouches) - startSpacing.value) > PINCH_DISTANCE;
      if (isPinch && state !== State.ACTIVE) gesture.fail();
    })
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) >= SWITCH_DISTANCE) scheduleOnRN(onSwipe);
    });
}

function spacing([first, second]: TouchData[]): number {
  "worklet";
  if (!first || !second) return 0;
  return Math.hypot(first.absoluteX - second.absoluteX, first.absoluteY - second.absoluteY);
}
