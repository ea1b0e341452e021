import { z } from "zod";
import { instantSchema } from "./common";

/** Light to heavy. The server paints the tiles with these and the app draws its legend from them. */
export const RADAR_COLORS = {
  day: ["#8FD3A8", "#2FA36B", "#F2C230", "#B8321A"],
  night: ["#380000", "#580000", "#800000", "#B00000"],
} as const;

const radarFrameSchema = z.object({
  time: instantSchema,
  /** Where the picture came from, in words for the screen. */
  source: z.string(),
  /** A path on the server that holds {z}, {x} and {y}. */
  tileUrl: z.string(),
  nightTileUrl: z.string(),
});
export type RadarFrame = z.infer<typeof radarFrameSchema>;

export const radarAnswerSchema = z.object({
  frames: z.array(radarFrameSchema),
  tileSize: z.number(),
  maxZoom: z.number(),
});
export type RadarAnswer = z.infer<typeof radarAnswerSchema>;
