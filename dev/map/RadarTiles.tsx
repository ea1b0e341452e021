import { clamp } from "@fairlead/core/numbers";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import type { RadarOverlay } from "@/services";
import { stepsBetween } from "@/ui/chart/geometry";
import type { Projection } from "./projection";

/** The server's real tiles. Every frame is mounted, so that the loop does not flicker. */
export function RadarTiles({
  radar,
  projection,
}: {
  radar: RadarOverlay;
  projection: Projection;
}): ReactNode {
  const { worldSize, origin, width, height } = projection;
  const zoom = clamp(Math.round(Math.log2(worldSize / radar.tileSize)), 0, radar.maxZoom);
  const size = worldSize / 2 ** zoom;
  const tileAt = (offset: number): number => clamp(Math.floor(offset / size), 0, 2 ** zoom - 1);
  const columns = stepsBetween(tileAt(origin.x), tileAt(origin.x + width), 1);
  const rows = stepsBetween(tileAt(origin.y), tileAt(origin.y + height), 1);

  return radar.tileUrls.map((url, index) => (
    <View
      key={url}
      style={[StyleSheet.absoluteFill, { opacity: index === radar.shownIndex ? radar.opacity : 0 }]}
    >
      {columns.flatMap((x) =>
        rows.map((y) => {
          const uri = url.replace("{z}", `${zoom}`).replace("{x}", `${x}`).replace("{y}", `${y}`);
          const place = {
            left: Math.round(x * size - origin.x),
            top: Math.round(y * size - origin.y),
          };
          return (
            <Image
              key={uri}
              source={{ uri }}
              style={{ position: "absolute", width: size, height: size, ...place }}
            />
          );
        }),
      )}
    </View>
  ));
}
