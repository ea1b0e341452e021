import { createContext } from "react";
import { Gesture, type PanGesture, type TouchData } from "react-native-gesture-handler";

const START_DISTANCE = 20;
const SWITCH_DISTANCE = 80;
const SIDEWAYS_LIMIT = 40;

/** Fingers that part or close by more than this are pinching the map. */
const PINCH_DISTANCE = 40;

/** Scroll views run alongside this gesture, or they would take the touches from it. */
export const ThemeSwipeContext = createContext<PanGesture | null>(null);

/** Two fingers, up or down, anywhere. */
export function themeSwipe(onSwipe: () => void): PanGesture {
  let startSpacing = 0;
  let hasPinched = false;

  return Gesture.Pan()
    .withTestId("theme-swipe")
    .runOnJS(true)
    .minPointers(2)
    .maxPointers(2)
    .averageTouches(true)
    .activeOffsetY([-START_DISTANCE, START_DISTANCE])
    .failOffsetX([-SIDEWAYS_LIMIT, SIDEWAYS_LIMIT])
    .onTouchesDown(({ allTouches }) => {
      startSpacing = spacing(allTouches) ?? 0;
      hasPinched = false;
    })
    .onTouchesMove(({ allTouches }) => {
      const change = (spacing(allTouches) ?? startSpacing) - startSpacing;
      if (Math.abs(change) > PINCH_DISTANCE) hasPinched = true;
    })
    .onEnd(({ translationY }) => {
      if (!hasPinched && Math.abs(translationY) >= SWITCH_DISTANCE) onSwipe();
    });
}

function spacing([first, second]: TouchData[]): number | null {
  if (!first || !second) return null;
  return Math.hypot(first.absoluteX - second.absoluteX, first.absoluteY - second.absoluteY);
}
