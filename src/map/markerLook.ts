import type { MapMarker } from "@/services";
import type { Palette } from "@/theme/palettes";

interface MarkerLook {
  radius: number;
  fill: string;
  edge: string;
  /** The hole in a base's life ring, which is as thick as this. Other markers have 0. */
  ringRadius: number;
}

export function markerLook(
  { kind, isSelected }: MapMarker,
  { colors, grounds }: Palette,
): MarkerLook {
  const solid = { fill: grounds.selected.backgroundColor, edge: colors.heroInk };
  // Hollow, because at night a solid dot would pass for the boat.
  if (kind === "pin") return { radius: 7, fill: colors.surface, edge: colors.gust, ringRadius: 0 };
  if (kind === "station") return { radius: 13, ...solid, ringRadius: 0 };
  if (isSelected) return { radius: 20, ...solid, ringRadius: 6 };
  return { radius: 15, fill: colors.surface, edge: colors.title, ringRadius: 4.5 };
}
