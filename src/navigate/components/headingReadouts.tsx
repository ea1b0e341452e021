import { compassPoint, threeDigitBearing } from "@fairlead/core/compass";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSnapshot } from "valtio";
import { compassState } from "@/navigate/compassWatch";
import { useSettings } from "@/storage/settings";
import { Row } from "@/ui/Row";
import { Caption, Text } from "@/ui/Text";

export function HeadingReadout({ scale }: { scale: number }): ReactNode {
  const { north } = useSettings();
  const compass = useSnapshot(compassState);
  const headingDeg = compass.headingDeg[north];
  const bearing = threeDigitBearing(headingDeg);
  const whyUnknown = compass.isPresent ? "No reading" : "No compass";
  const words = headingDeg === null ? whyUnknown : `${compassPoint(headingDeg)} ${north}`;
  return (
    <View accessible aria-label={`Heading ${bearing}, ${words}`} style={{ alignItems: "center" }}>
      <Caption weight={600} color="heroInk2">
        Heading
      </Caption>
      <Text variant="instrument" scale={scale} color="heroInk">
        {bearing}
      </Text>
      <Caption weight={600} color="heroInk2" allowFontScaling={false}>
        {words}
      </Caption>
    </View>
  );
}

export function CalibrationWarning(): ReactNode {
  const { isInaccurate, isFieldDisturbed } = useSnapshot(compassState);
  if (!isInaccurate && !isFieldDisturbed) return null;
  return (
    <Row
      tone="warn"
      icon="compass"
      title="Calibrate – move phone in a figure 8"
      detail="Then hold it flat, away from steel and magnets."
    />
  );
}
