import { z } from "zod";
import { instantSchema } from "./common";

/** The Common Alerting Protocol's scale, most severe first. */
export const SEVERITIES = ["Extreme", "Severe", "Moderate", "Minor", "Unknown"] as const;

const weatherAlertSchema = z.object({
  id: z.string(),
  event: z.string(),
  headline: z.string(),
  severity: z.enum(SEVERITIES),
  effective: instantSchema,
  onset: instantSchema.nullable(),
  /** When the hazard ends, which is often after the message itself goes stale. */
  expires: instantSchema,
  area: z.string().nullable(),
  description: z.string().nullable(),
  instruction: z.string().nullable(),
});
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

export const alertsAnswerSchema = z.object({
  alerts: z.array(weatherAlertSchema),
  checkedAt: instantSchema.nullable(),
  covered: z.boolean(),
});
export type AlertsAnswer = z.infer<typeof alertsAnswerSchema>;

export function mostSevereFirst(a: WeatherAlert, b: WeatherAlert): number {
  return SEVERITIES.indexOf(a.severity) - SEVERITIES.indexOf(b.severity);
}
