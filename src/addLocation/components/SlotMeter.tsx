import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LIMIT_MESSAGE, type LocationKind } from "@/locations/savedLocations";
import { useSlots } from "@/locations/useSlots";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Inline } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { Caption } from "@/ui/Text";

export function SlotMeter({ kind }: { kind: LocationKind }): ReactNode {
  const { colors } = usePalette();
  const { used, limit } = useSlots(kind);
  const taken = { backgroundColor: colors.line, borderColor: colors.line };
  return (
    <>
      <Inline spread wrap style={styles.meter}>
        <Caption>{`${used} of ${limit} saved`}</Caption>
        <Inline gap={4}>
          {Array.from({ length: limit }, (_, slot) => (
            <View
              key={slot}
              style={[styles.slot, slot < used ? taken : { borderColor: colors.outline }]}
            />
          ))}
        </Inline>
      </Inline>
      {used >= limit && <Row tone="warn" icon="alert" title={LIMIT_MESSAGE} />}
    </>
  );
}

const styles = StyleSheet.create({
  meter: { paddingHorizontal: 4 },
  slot: { width: 18, height: 8, borderWidth: 1, borderRadius: RADIUS.pill },
});
