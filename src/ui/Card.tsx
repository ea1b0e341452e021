import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { MARGIN, RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import type { Tone } from "@/theme/palettes";
import { Rule } from "@/ui/layout";

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone = "surface", style, ...rest }: CardProps): ReactNode {
  const { grounds } = usePalette();
  return (
    <View style={[grounds[tone], styles.card, tone === "hero" && styles.hero, style]} {...rest} />
  );
}

/** A card of rows with a rule between each. */
export function RowsCard({ children, style }: ViewProps): ReactNode {
  return (
    <Card style={[{ paddingVertical: 0 }, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: MARGIN, borderRadius: RADIUS.card },
  hero: { borderRadius: RADIUS.hero },
});
