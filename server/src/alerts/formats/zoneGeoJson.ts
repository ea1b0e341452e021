import { z } from "zod";
import { geometrySchema } from "../outlines";
import type { Zone } from "../store";

/** Converters write "004" as text or as the number 4. */
const codePart = z
  .union([z.string(), z.number()])
  .transform((part) => String(part).trim())
  .nullish();

const propertiesSchema = z.object({
  ID: codePart,
  STATE: codePart,
  ZONE: codePart,
  FIPS: codePart,
  messageType: z.never("this is an alert").optional(),
});

const featureSchema = z.object({
  id: codePart,
  properties: propertiesSchema.nullish(),
  geometry: geometrySchema,
});

function codeOf({ id, properties }: z.infer<typeof featureSchema>): string {
  const { ID, STATE, ZONE, FIPS } = properties ?? {};
  if (ID) return ID;
  if (STATE && ZONE) return `${STATE}Z${ZONE.padStart(3, "0")}`;
  if (STATE && FIPS) return `${STATE}C${FIPS.padStart(3, "0").slice(-3)}`;
  // An id may be an address that ends in the code.
  return id?.split("/").at(-1) ?? "";
}

export const zoneFeatureSchema = featureSchema
  .transform((feature): Zone => ({ code: codeOf(feature), outlines: feature.geometry }))
  .refine(({ code }) => code !== "", "no code: it needs ID, STATE with ZONE or FIPS, or an id");
