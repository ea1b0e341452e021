import { toDialable } from "@fairlead/core/phone";
import { z } from "zod";

/** North American numbers 555-0100 to 555-0199 are reserved for fiction, and reach nobody. */
const FICTIONAL_NUMBER = /^\+1\d{3}55501\d{2}$/;

const dispatchNumber = z
  .string("is missing")
  .min(1, { error: "is missing", abort: true })
  .transform(toDialable)
  .refine((number) => number !== null, "is not a phone number")
  .refine((number) => !FICTIONAL_NUMBER.test(number ?? ""), "is a fictional 555-01xx number");

const productionSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: "must be an https:// address" }),
  EXPO_PUBLIC_DISPATCH_PHONE: dispatchNumber,
  EXPO_PUBLIC_DISPATCH_SMS: dispatchNumber,
  EXPO_PUBLIC_MAPBOX_TOKEN: z
    .string()
    .regex(/^(pk\..+)?$/, "must be a public token, which starts with pk.")
    .optional(),
});

/** Stops a production build that would ship a call button which reaches nobody. */
export function checkProductionSettings(env: Record<string, string | undefined>): void {
  const { error } = productionSchema.safeParse(env);
  if (!error) return;
  const causes = error.issues.map(({ path, message }) => `  ${path.join(".")} ${message}`);
  throw new Error(
    [
      "This production build cannot go on:",
      ...causes,
      "For a development build, use `npm run ios` or `npm run android`.",
    ].join("\n"),
  );
}
