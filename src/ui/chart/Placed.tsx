import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenPoint } from "@/ui/chart/geometry";

/** Roomy enough for any label, so that its content can be centered without measuring it. */
const SIZE = { width: 80, height: 48 };

/** Centers a label on a point of a drawing. Labels are real text, so that they get the app's font. */
export function Placed({ at, children }: { at: ScreenPoint; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.placed, { left: at.x - SIZE.width / 2, top: at.y - SIZE.height / 2 }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: {
    ...SIZE,
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
