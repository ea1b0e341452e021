import { RasterLayer, RasterSource } from "@rnmapbox/maps";
import type { ReactNode } from "react";
import { COAST_LAYER } from "@/device/mapbox/baseStyle";
import type { RadarOverlay } from "@/services";

/** A source's address cannot change, so each frame has its own, and only one is opaque. */
export function RadarLayers({
  tileUrls,
  shownIndex,
  opacity,
  tileSize,
  maxZoom,
}: RadarOverlay): ReactNode {
  return tileUrls.map((url, index) => (
    <RasterSource
      key={url}
      id={url}
      tileUrlTemplates={[url]}
      tileSize={tileSize}
      maxZoomLevel={maxZoom}
    >
      <RasterLayer
        id={url}
        belowLayerID={COAST_LAYER}
        style={{
          rasterOpacity: index === shownIndex ? opacity : 0,
          rasterOpacityTransition: { duration: 0, delay: 0 },
          rasterFadeDuration: 0,
        }}
      />
    </RasterSource>
  ));
}
