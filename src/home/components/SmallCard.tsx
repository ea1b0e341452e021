import type { Measure } from "@fairlead/core/units";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAP, RADIUS, useIsNarrow } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Reading } from "@/ui/Reading";
import { Tap } from "@/ui/Tap";
import { Caption } from "@/ui/Text";

interface Props {
  title: string;
  opens: "/weather" | "/navigate";
  main: Measure;
  beside?: ReactNode;
  second: { label: string; measure: Measure };
  /** Why the readings are missing or not current. */
  caveat: string | null;
  isStale?: boolean;
}

export function SmallCard({
  title,
  opens,
  main,
  beside,
  second,
  caveat,
  isStale,
}: Props): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Tap
      tone="surface"
      onPress={() => router.navigate(opens)}
      style={[styles.card, isNarrow && styles.narrow]}
    >
      <Inline spread gap={0}>
        <Caption weight={600} style={styles.title}>
          {title}
        </Caption>
        {!isNarrow && <Icon name="forward" size={18} />}
      </Inline>
      <Inline spread gap={0}>
        <Reading variant="reading" scale={isNarrow ? 0.75 : 1} measure={main} isStale={isStale} />
        {!isNarrow && beside}
      </Inline>
      <Inline wrap gap={5} style={styles.second}>
        <Caption weight={600}>{second.label}</Caption>
        <Reading
          variant={isNarrow ? "heading" : "title"}
          measure={second.measure}
          isStale={isStale}
        />
      </Inline>
      {caveat !== null && <Caption>{caveat}</Caption>}
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: "flex-start",
    padding: GAP,
    paddingLeft: 15,
    borderRadius: RADIUS.card,
  },
  narrow: { paddingLeft: GAP, paddingRight: 4 },
  title: { flexShrink: 1 },
  second: { alignItems: "baseline" },
});
