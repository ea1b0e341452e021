import { z } from "zod";

export const FORECAST_DAYS = 7;

export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const errorAnswerSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
