import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Caption, Text } from "@/ui/Text";

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="heading" style={[styles.bare, styles.title]}>
      {children}
    </Text>
  );
}

/** A quieter title, over a group of settings. */
export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <Caption role="heading" weight={600} style={[styles.bare, styles.group]}>
      {children}
    </Caption>
  );
}

/** Small print, a line for each entry. Empty entries are left out. */
export function Footnotes({ lines }: { lines: (string | false | null | undefined)[] }): ReactNode {
  return (
    <View style={styles.bare}>
      {lines.map((line) => (line ? <Caption key={line}>{line}</Caption> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  bare: { paddingHorizontal: 4 },
  title: { marginTop: 8, marginBottom: -4 },
  group: { marginBottom: -6 },
});
