import type { ReactNode } from "react";
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const SIDEWAYS_START = 6;

/** A finger that goes this far up or down first is scrolling the page. */
const SCROLL_START = 10;

interface Props {
  label: string;
  /** Called with the finger's distance from the left edge. */
  onScrub: (x: number) => void;
  /** A screen reader's way to move along. It returns what to say. */
  onStep: (direction: 1 | -1) => string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Reads a sideways drag or a tap, and leaves an upright drag to the scroll view. */
export function Scrubber({ label, onScrub, onStep, style, children }: Props): ReactNode {
  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SIDEWAYS_START, SIDEWAYS_START])
    .failOffsetY([-SCROLL_START, SCROLL_START])
    .onUpdate(({ x }) => onScrub(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_START)
    .onEnd(({ x }) => onScrub(x));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        accessible
        // VoiceOver does not treat `role="slider"` as adjustable.
        accessibilityRole="adjustable"
        aria-label={label}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          AccessibilityInfo.announceForAccessibility(
            onStep(nativeEvent.actionName === "increment" ? 1 : -1),
          )
        }
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
