import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** How much of the screen's foot the keyboard covers. Neither platform resizes the window for it. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    // Android reports only once the keyboard has moved.
    const isEarly = Platform.OS === "ios";
    const subscriptions = [
      Keyboard.addListener(isEarly ? "keyboardWillShow" : "keyboardDidShow", (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isEarly ? "keyboardWillHide" : "keyboardDidHide", () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android leaves its navigation bar out of the keyboard's height.
  return height > 0 && Platform.OS === "android" ? height + insets.bottom : height;
}
