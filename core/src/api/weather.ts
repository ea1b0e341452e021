import { z } from "zod";
import { dateSchema, instantSchema } from "./common";
import { timeZoneSchema } from "./timeZone";

const conditionSchema = z.enum([
  "thunderstorms",
  "snow",
  "rain",
  "fog",
  "cloudy",
  "partly-cloudy",
  "clear",
]);
export type Condition = z.infer<typeof conditionSchema>;

const pressureTrendSchema = z.enum(["rising", "steady", "falling"]);
export type PressureTrend = z.infer<typeof pressureTrendSchema>;

const reading = z.number().nullable();

const hourSchema = z.object({
  time: instantSchema,
  windKph: z.number(),
  gustKph: reading,
  /** Where the wind comes from. A dead calm has no direction. */
  windDeg: reading,
  tempC: reading,
  waterTempC: reading,
  waveHeightM: reading,
  wavePeriodS: reading,
  visKm: reading,
  pressureMb: reading,
  rainMmPerHour: reading,
  condition: conditionSchema.nullable(),
});
export type WeatherHour = z.infer<typeof hourSchema>;

const daySchema = z.object({
  date: dateSchema,
  sunrise: instantSchema.nullable(),
  sunset: instantSchema.nullable(),
  minWindKph: z.number(),
  maxWindKph: z.number(),
  maxGustKph: reading,
  windDeg: reading,
  maxWaveHeightM: reading,
  condition: conditionSchema.nullable(),
  hours: z.array(hourSchema),
});
export type WeatherDay = z.infer<typeof daySchema>;

export const weatherSnapshotSchema = z.object({
  fetchedAt: instantSchema,
  issuedAt: instantSchema,
  source: z.string(),
  timeZone: timeZoneSchema,
  wavesDistanceKm: reading,
  current: hourSchema.extend({ pressureTrend: pressureTrendSchema.nullable() }),
  days: z.array(daySchema),
});
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
