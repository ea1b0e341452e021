import { FORECAST_DAYS } from "@fairlead/core/api/common";
import { clamp } from "@fairlead/core/numbers";
import { z } from "zod";
import { HttpError } from "./errors";

function degrees(limit: number): z.ZodType<number, string> {
  const error = `must be one number from -${limit} to ${limit}`;
  return z
    .string(error)
    .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, error)
    .transform(Number)
    .pipe(z.number(error).min(-limit, error).max(limit, error));
}

export function wholeNumber(lowest: number, highest: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${lowest} to ${highest}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(lowest, error).max(highest, error));
}

export const positionQuery = z.object({ lat: degrees(90), lon: degrees(180) });

export const daysParameter = z
  .string("must be one whole number")
  .regex(/^-?\d+$/, "must be one whole number")
  .transform((text) => clamp(Number(text), 1, FORECAST_DAYS))
  .default(FORECAST_DAYS);

/** Reads a query or a path's parameters, or throws a 400 that names the bad one. */
export function parseParameters<T>(schema: z.ZodType<T>, parameters: unknown): T {
  const result = schema.safeParse(parameters);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `${issue.path.join(".")} ${issue.message}`);
  throw new HttpError(400, "bad_request", `${causes.join("; ").trim()}.`);
}
