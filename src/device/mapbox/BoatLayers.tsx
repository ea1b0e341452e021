import { CircleLayer, FillLayer, ShapeSource } from "@rnmapbox/maps";
import { circle } from "@turf/circle";
import type { ReactNode } from "react";
import { useFix, useIsStale } from "@/position/boat";
import { usePalette } from "@/theme/PaletteProvider";

/** Drawn from the app's own fix and not Mapbox's, so that the map and Help always agree. */
export function BoatLayers(): ReactNode {
  const { colors } = usePalette();
  const fix = useFix();
  const color = useIsStale(fix) ? colors.outline : colors.accent;
  if (!fix) return null;

  const coordinates = [fix.lon, fix.lat];
  return (
    <>
      <ShapeSource
        id="accuracy"
        shape={circle(coordinates, fix.accuracyM ?? 0, { units: "meters" })}
      >
        <FillLayer id="accuracy" style={{ fillColor: color, fillOpacity: 0.18 }} />
      </ShapeSource>
      <ShapeSource id="boat" shape={{ type: "Point", coordinates }}>
        <CircleLayer
          id="boat"
          style={{
            circleColor: color,
            circleRadius: 7,
            circleStrokeColor: colors.surface,
            circleStrokeWidth: 3,
          }}
        />
      </ShapeSource>
    </>
  );
}
