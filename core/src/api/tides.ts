import { z } from "zod";
import { dateSchema, instantSchema, latLonSchema } from "./common";
import { timeZoneSchema } from "./timeZone";

/** How far a station may be from a point at sea. The phone uses it too, when it is offline. */
export const SEA_REACH_KM = 100;

export const stationSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  /** The water body or district that tells this station from its neighbors. */
  context: z.string().nullable(),
  datum: z.string(),
  timeZone: timeZoneSchema,
  attribution: z.string(),
  isEstimate: z.boolean(),
  /** A subordinate station carries its reference station's constituents and datum offset. */
  constituents: z.array(z.tuple([z.string(), z.number(), z.number()])),
  /** Mean sea level above the chart datum. */
  datumOffsetM: z.number(),
  offsets: z
    .object({
      highMinutes: z.number(),
      lowMinutes: z.number(),
      heightType: z.enum(["ratio", "fixed"]),
      highHeight: z.number(),
      lowHeight: z.number(),
    })
    .nullable(),
});
export type Station = z.infer<typeof stationSchema>;

const tideDaySchema = z.object({
  date: dateSchema,
  events: z.array(
    z.object({ time: instantSchema, type: z.enum(["high", "low"]), heightM: z.number() }),
  ),
  moonPhase: z.string(),
  moonIllumination: z.number().min(0).max(100),
  fetchedAt: instantSchema,
});
export type TideDay = z.infer<typeof tideDaySchema>;

export const tidesAnswerSchema = z.object({
  station: stationSchema.nullable(),
  distanceKm: z.number().nullable(),
  days: z.array(tideDaySchema),
});
export type TidesAnswer = z.infer<typeof tidesAnswerSchema>;

export const stationsAnswerSchema = z.object({
  stations: z.array(stationSchema),
  /** How far a station may be from this point: less on land or a lake than at sea. */
  reachKm: z.number(),
});
export type StationsAnswer = z.infer<typeof stationsAnswerSchema>;
