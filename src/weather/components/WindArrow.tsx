import type { ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "@/theme/palettes";
import { Icon } from "@/ui/Icon";

interface Props {
  /** Where the wind comes from. The arrow points the other way, downwind. */
  windDeg: number | null;
  size: number;
  color?: ColorName;
}

export function WindArrow({ windDeg, size, color = "line" }: Props): ReactNode {
  if (windDeg === null) return null;
  return (
    <View testID="wind-arrow" style={{ transform: [{ rotate: `${(windDeg + 180) % 360}deg` }] }}>
      <Icon name="wind" size={size} color={color} />
    </View>
  );
}
