import { UNKNOWN, type Measure } from "@fairlead/core/units";
import type { ReactNode } from "react";
import type { Variant } from "@/theme/type";
import { Text } from "@/ui/Text";

const UNIT_VARIANTS: Partial<Record<Variant, Variant>> = {
  hero: "title",
  instrument: "heading",
  reading: "heading",
};

interface Props {
  measure: Measure;
  variant: Variant;
  isOnHero?: boolean;
  /** Drawn quieter, for a value from an old fix. */
  isStale?: boolean;
  scale?: number;
}

/** A value with its smaller unit on the same baseline. */
export function Reading({ measure, variant, isOnHero, isStale, scale }: Props): ReactNode {
  // "18.0 km/h" has to fit where "6.2 kn" does.
  const isLong = measure.unit === "km/h" && variant !== "hero";
  const isQuiet = isStale || measure.value === UNKNOWN;
  const ink = isOnHero ? "heroInk" : "ink";
  const quietInk = isOnHero ? "heroInk2" : "ink2";
  return (
    <Text
      variant={variant}
      scale={scale}
      weight={isQuiet ? 500 : 700}
      color={isQuiet ? quietInk : ink}
    >
      {measure.value}
      {measure.unit !== "" && (
        <Text
          variant={isLong ? "label" : (UNIT_VARIANTS[variant] ?? "label")}
          weight={600}
          color={quietInk}
          isNested
        >
          {` ${measure.unit}`}
        </Text>
      )}
    </Text>
  );
}
