import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";
import { usePalette } from "@/theme/PaletteProvider";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import type { Phone } from "../phone/phone";
import { DevMenu, Key } from "./DevMenu";
import { OpenedPanel } from "./OpenedPanel";

/** The developer's strip. It sits above the app, where it covers none of the app's controls. */
export function DevStrip({ phone }: { phone: Phone }): ReactNode {
  const { colors } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const paddingTop = initialWindowMetrics?.insets.top;
  return (
    <View
      testID="dev-strip"
      style={{ backgroundColor: colors.fill, paddingHorizontal: 8, paddingTop }}
    >
      <Inline spread style={{ height: 28 }}>
        <Text variant="axis">Preview · simulated phone</Text>
        <Key label="Dev menu" isOn={isOpen} onPress={() => setIsOpen(!isOpen)} />
      </Inline>
      <DevMenu phone={phone} isOpen={isOpen} />
      <OpenedPanel phone={phone} />
    </View>
  );
}
