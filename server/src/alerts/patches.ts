import type { LatLon } from "@fairlead/core/geo";
import { roundTo } from "@fairlead/core/numbers";
import { bbox } from "@turf/bbox";
import { bboxClip } from "@turf/bbox-clip";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { pointToPolygonDistance } from "@turf/point-to-polygon-distance";
import type { Polygon, Position } from "geojson";
import type { Outline } from "./outlines";

/** Most harbors lie just outside the marine zone that their boats use. */
const REACH_KM = 5;

/** Cutting a polygon adds edges along the cut, so every cut is made out of reach. */
const CUT_MARGIN_KM = REACH_KM + 0.25;

/** About 100 m. Surveyed coasts have a corner every few meters, which a 5 km reach cannot use. */
const FINEST_DETAIL_DEG = 0.001;

const KM_PER_DEGREE = 111.2;
const MOST_CORNERS_PER_PATCH = 200;

/** A smaller patch than this would be mostly margin. */
const SMALLEST_PATCH_DEG = 0.05;

interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A box, with as much of an outline as any point in that box can reach. */
export interface Patch extends Box {
  rings: Outline;
}

/** Cuts an outline up so that a look-up reads a few miles of its coast and not all of it. */
export function cutIntoPatches(outline: Outline): Patch[] {
  const [west, south, east, north] = bbox(toPolygon(outline));
  return patchesIn(withMargin({ west, south, east, north }), outline.map(thinRing));
}

function thinRing(ring: Position[]): Position[] {
  const kept: Position[] = [];
  for (const [index, [lon = 0, lat = 0]] of ring.entries()) {
    const [lastLon = Infinity, lastLat = Infinity] = kept.at(-1) ?? [];
    const hasMoved = Math.hypot(lon - lastLon, lat - lastLat) >= FINEST_DETAIL_DEG;
    if (hasMoved || index === ring.length - 1) kept.push([roundTo(lon, 4), roundTo(lat, 4)]);
  }
  return kept.length >= 4 ? kept : ring;
}

function patchesIn(box: Box, outline: Outline): Patch[] {
  const rings = partNear(box, outline);
  if (rings.length === 0) return [];

  const [widthDeg, heightDeg] = [box.east - box.west, box.north - box.south];
  const corners = rings.reduce((sum, ring) => sum + ring.length, 0);
  const canHalve = Math.max(widthDeg, heightDeg) / 2 >= SMALLEST_PATCH_DEG;
  if (corners <= MOST_CORNERS_PER_PATCH || !canHalve) return [{ ...box, rings }];

  const [lon, lat] = [box.west + widthDeg / 2, box.south + heightDeg / 2];
  const isWide = widthDeg > heightDeg;
  return [
    ...patchesIn(isWide ? { ...box, east: lon } : { ...box, north: lat }, rings),
    ...patchesIn(isWide ? { ...box, west: lon } : { ...box, south: lat }, rings),
  ];
}

/** How far a point is from an outline: 0 inside it, and `null` when it is out of reach. */
export function distanceInReachKm({ lat, lon }: LatLon, outline: Outline): number | null {
  const rings = partNear({ west: lon, south: lat, east: lon, north: lat }, outline);
  if (rings.length === 0) return null;
  if (booleanPointInPolygon([lon, lat], toPolygon(rings))) return 0;
  const distanceKm = pointToPolygonDistance([lon, lat], toPolygon(rings));
  return distanceKm <= REACH_KM ? distanceKm : null;
}

function partNear(box: Box, outline: Outline): Outline {
  const { west, south, east, north } = withMargin(box);
  const { geometry } = bboxClip(toPolygon(outline), [west, south, east, north]);
  return geometry.type === "Polygon" ? geometry.coordinates : [];
}

function withMargin({ west, south, east, north }: Box): Box {
  const latMarginDeg = CUT_MARGIN_KM / KM_PER_DEGREE;
  const polewardLat = Math.min(Math.max(-south, north), 90);
  const lonMarginDeg = Math.min(latMarginDeg / Math.cos((polewardLat * Math.PI) / 180), 180);
  return {
    west: west - lonMarginDeg,
    south: south - latMarginDeg,
    east: east + lonMarginDeg,
    north: north + latMarginDeg,
  };
}

function toPolygon(coordinates: Outline): Polygon {
  return { type: "Polygon", coordinates };
}
