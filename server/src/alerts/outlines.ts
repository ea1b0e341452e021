import { circle } from "@turf/circle";
import type { Position } from "geojson";
import { z } from "zod";

/** One polygon as GeoJSON has it: its outer ring and then its holes, in lon,lat order. */
export type Outline = Position[][];

type Corner = [lon: number, lat: number];

/** CAP marks a single spot with a radius of 0, which no polygon can draw. */
const SMALLEST_RADIUS_KM = 0.01;

// Published zones run a little past ±180°, and some sources count longitude up to 360°.
const lonSchema = z.number().refine((lon) => Math.abs(lon) <= 360, "a longitude is out of range");
const latSchema = z.number().refine((lat) => Math.abs(lat) <= 90, "a latitude is out of range");

const cornerSchema = z
  .tuple([lonSchema, latSchema], z.number())
  .transform(([lon, lat]): Corner => [lon, lat]);

const ringSchema = z
  .array(cornerSchema)
  .transform(closeRing)
  .refine((ring) => ring.length >= 4, "a ring has fewer than three corners");

const outlineSchema = z.array(ringSchema).min(1).transform(joinAcrossDateLine);

function closeRing(ring: Corner[]): Corner[] {
  const [first, last] = [ring[0], ring.at(-1)];
  const isOpen = first && last && (first[0] !== last[0] || first[1] !== last[1]);
  return isOpen ? [...ring, first] : ring;
}

/** An edge from 179° to −179° goes the short way round, so it is redrawn to end at 181°. */
function joinAcrossDateLine(rings: Corner[][]): Outline {
  const crosses = rings.some((ring) =>
    ring.some(([lon], index) => Math.abs(lon - (ring[index + 1]?.[0] ?? lon)) > 180),
  );
  if (!crosses) return rings;
  return rings.map((ring) => ring.map(([lon, lat]) => [lon < 0 ? lon + 360 : lon, lat]));
}

/** Reads a GeoJSON geometry as the polygons that it holds. */
export const geometrySchema: z.ZodType<Outline[]> = z
  .discriminatedUnion(
    "type",
    [
      z.object({ type: z.literal("Polygon"), coordinates: outlineSchema }),
      z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(outlineSchema).min(1) }),
      z.object({
        type: z.literal("GeometryCollection"),
        geometries: z.array(z.lazy(() => geometrySchema)).min(1),
      }),
    ],
    "not a polygon",
  )
  .transform((geometry) => {
    if (geometry.type === "GeometryCollection") return geometry.geometries.flat();
    return geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
  });

const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?`;

/** CAP puts the latitude first. */
const capCornerSchema = z
  .string()
  .regex(new RegExp(`^${NUMBER},${NUMBER}$`, "i"), "a corner is not written as lat,lon")
  .transform((pair): unknown => pair.split(",").map(Number).reverse());

const capWordsSchema = z.string().transform((text) => text.replaceAll(", ", ",").split(/\s+/));

/** Reads CAP's "lat,lon lat,lon …". */
export const capPolygonSchema: z.ZodType<Outline[]> = capWordsSchema
  .pipe(z.array(capCornerSchema))
  .transform((ring): unknown => ({ type: "Polygon", coordinates: [ring] }))
  .pipe(geometrySchema);

/** Reads CAP's "lat,lon radius", whose radius is in kilometers. */
export const capCircleSchema: z.ZodType<Outline[]> = capWordsSchema
  .pipe(z.tuple([capCornerSchema.pipe(cornerSchema), z.coerce.number<string>().nonnegative()]))
  .transform(([center, radiusKm]) => [
    circle(center, Math.max(radiusKm, SMALLEST_RADIUS_KM)).geometry.coordinates,
  ]);
