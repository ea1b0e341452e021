import type { Moon } from "@fairlead/core/sky";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { usePalette } from "@/theme/PaletteProvider";

const RADIUS = 31;

/** The moon as it looks from a latitude: it waxes from the right in the north, the left in the south. */
export function MoonDisc({ moon, lat }: { moon: Moon; lat: number }): ReactNode {
  const { colors } = usePalette();
  const isLitOnRight = lat >= 0 ? moon.isWaxing : !moon.isWaxing;

  // The lit part is the right half of the disc, less or plus half an ellipse for the terminator.
  const bulge = (moon.illumination / 50 - 1) * RADIUS;
  const limb = `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}`;
  const terminator = `A${Math.abs(bulge)} ${RADIUS} 0 0 ${bulge > 0 ? 1 : 0} 0 ${-RADIUS}Z`;

  return (
    <Svg width={64} height={64} viewBox="-32 -32 64 64">
      <Circle r={RADIUS} fill={colors.hero} />
      <Path
        d={limb + terminator}
        fill={colors.moon}
        transform={`rotate(${isLitOnRight ? 0 : 180})`}
      />
      <Circle r={RADIUS} fill="none" stroke={colors.title} strokeWidth={1.5} />
    </Svg>
  );
}
