import {
  positionText,
  spokenPosition,
  writeAngles,
  type CoordinateFormat,
} from "@fairlead/core/coordinates/format";
import type { LatLon } from "@fairlead/core/geo";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TYPE, type Variant } from "@/theme/type";
import { Text } from "@/ui/Text";

// Widths in ems of Inter Bold. Its figures are all one width, so the longest line is known.
// `adjustsFontSizeToFit` is no help: with a set line height, iOS can shrink the text to 4 pt.
const DIGIT_EMS = 0.646;
const LONGITUDE_EMS: Record<CoordinateFormat, number> = { ddm: 7.7, dd: 7.4, dms: 9.1 };
const FULL_HEMISPHERE_EMS = 2;

interface Props {
  position: LatLon;
  format: CoordinateFormat;
  variant: Variant;
  /** The lines shrink to fit this width. They never wrap. */
  width: number;
  isStale?: boolean;
  /** "North" for "N", where it is to be read out. */
  spellsHemisphere?: boolean;
}

/** Latitude over longitude, aligned on the degree sign. */
export function PositionLines(props: Props): ReactNode {
  const { position, format, variant, width, isStale, spellsHemisphere } = props;
  const { size, tracking } = TYPE[variant];
  const ems = LONGITUDE_EMS[format] + (spellsHemisphere ? FULL_HEMISPHERE_EMS : 0);
  const scale = Math.min(1, width / (ems * size));
  const latitudeIndent = (DIGIT_EMS + tracking) * size * scale;
  const spoken = format === "ddm" ? spokenPosition(position) : positionText(position, format);

  return (
    <View accessible aria-label={spoken}>
      {writeAngles(position, format).map(({ figures, hemisphere }, index) => (
        <Text
          key={index}
          variant={variant}
          scale={scale}
          weight={isStale ? 500 : 700}
          color={isStale ? "ink2" : "ink"}
          allowFontScaling={false}
          numberOfLines={1}
          style={index === 0 && { marginLeft: latitudeIndent }}
        >
          {`${figures} ${spellsHemisphere ? hemisphere : hemisphere[0]}`}
        </Text>
      ))}
    </View>
  );
}
