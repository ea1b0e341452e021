import type { LatLon } from "@fairlead/core/geo";
import type { MapFocus } from "@/services";
import type { ScreenPoint } from "@/ui/chart/geometry";

/** Mapbox's world is this many points wide at zoom 0. */
const WORLD_SIZE = 512;

export interface Size {
  width: number;
  height: number;
}

export interface Projection extends Size {
  worldSize: number;
  /** The view's top left corner, in points from the world's. */
  origin: ScreenPoint;
  toPoint(position: LatLon): ScreenPoint;
  toPosition(point: ScreenPoint): LatLon;
}

/** Web Mercator, for a view of a given size. */
export function project({ center, zoom }: MapFocus, size: Size): Projection {
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const inWorld = ({ lat, lon }: LatLon): ScreenPoint => ({
    x: (0.5 + lon / 360) * worldSize,
    y: (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * worldSize,
  });
  const origin = { x: inWorld(center).x - size.width / 2, y: inWorld(center).y - size.height / 2 };
  return {
    ...size,
    worldSize,
    origin,
    toPoint: (position) => {
      const { x, y } = inWorld(position);
      return { x: x - origin.x, y: y - origin.y };
    },
    toPosition: ({ x, y }) => ({
      lon: ((x + origin.x) / worldSize - 0.5) * 360,
      lat: (Math.atan(Math.sinh((0.5 - (y + origin.y) / worldSize) * 2 * Math.PI)) * 180) / Math.PI,
    }),
  };
}
