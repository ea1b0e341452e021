import { threeDigitBearing } from "@fairlead/core/compass";
import type { Measure } from "@fairlead/core/units";
import type { NavFix } from "@/position/fix";

/** A GPS course is always from true north. */
export function courseMeasure(fix: NavFix | null): Measure {
  const courseDeg = fix?.courseDeg ?? null;
  return { value: threeDigitBearing(courseDeg), unit: courseDeg === null ? "" : "T" };
}
