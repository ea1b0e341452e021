import { formatPhone } from "@fairlead/core/phone";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MARGIN, useAppWidth } from "@/theme/metrics";
import { TYPE } from "@/theme/type";
import { Caption, Text } from "@/ui/Text";

/** The average width of a phone number's characters in Inter Bold. */
const CHARACTER_EMS = 0.58;

/** A number to dial on another phone or to read over the radio. */
export function LargeNumber({ lead, phone }: { lead: string; phone: string }): ReactNode {
  const number = formatPhone(phone);
  const room = useAppWidth() - 3 * MARGIN;
  const scale = Math.min(1, room / (number.length * CHARACTER_EMS * TYPE.position.size));
  return (
    <View accessible role="alert">
      <Caption weight={600} align="center">
        {lead}
      </Caption>
      <Text variant="position" scale={scale} align="center">
        {number}
      </Text>
    </View>
  );
}
