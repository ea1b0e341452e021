import { z } from "zod";
import { instantSchema } from "./common";

const zoneOffsetSchema = z.object({
  from: instantSchema,
  /** East of Greenwich is positive: −300 for EST. */
  offsetMinutes: z.number(),
  abbreviation: z.string(),
});
export type ZoneOffset = z.infer<typeof zoneOffsetSchema>;

export const timeZoneSchema = z.object({
  name: z.string(),
  /** Oldest first, from two days ago to 400 days on. */
  offsets: z.tuple([zoneOffsetSchema], zoneOffsetSchema),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;
