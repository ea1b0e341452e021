import type { Palette } from "@/theme/palettes";

export const LABEL_FONT = ["DIN Pro Medium", "Arial Unicode MS Regular"];

/** Radar goes under this layer, so that the coast and its names show through the rain. */
export const COAST_LAYER = "coast";

/**
 * The map's style, made on the phone. A style from the network that fails to load would take the
 * boat and the markers with it; with this one only the tiles go missing.
 */
export function baseStyle({ colors }: Palette): string {
  const label = (id: string, sourceLayer: string, filter: unknown[]): object => ({
    id,
    type: "symbol",
    source: "streets",
    "source-layer": sourceLayer,
    filter,
    layout: {
      "text-field": ["coalesce", ["get", "name_en"], ["get", "name"]],
      "text-font": LABEL_FONT,
      "text-size": 15,
    },
    paint: { "text-color": colors.ink2, "text-halo-color": colors.land, "text-halo-width": 1 },
  });
  const water = { source: "streets", "source-layer": "water" };

  return JSON.stringify({
    version: 8,
    glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
    sources: { streets: { type: "vector", url: "mapbox://mapbox.mapbox-streets-v8" } },
    layers: [
      { id: "land", type: "background", paint: { "background-color": colors.land } },
      { id: "water", type: "fill", ...water, paint: { "fill-color": colors.water } },
      { id: COAST_LAYER, type: "line", ...water, paint: { "line-color": colors.coast } },
      label("natural-names", "natural_label", ["==", ["geometry-type"], "Point"]),
      label("town-names", "place_label", ["==", ["get", "class"], "settlement"]),
    ],
  });
}
