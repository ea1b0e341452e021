import { SEVERITIES } from "@fairlead/core/api/alerts";
import { z } from "zod";
import type { Outline } from "../outlines";

/** A field that may be missing, null or empty. */
function optional<T>(schema: z.ZodType<T, string>): z.ZodType<T | null> {
  return z
    .string()
    .trim()
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const requiredText = z.string("missing").trim().min(1, "missing");
export const optionalText = optional(z.string());

const timeMs = z.iso
  .datetime({ offset: true, error: "not a time like 2030-06-01T12:00:00-04:00" })
  .transform((iso) => Date.parse(iso));
export const optionalTimeMs = optional(timeMs);

export const messageTypeSchema = z.enum(["Alert", "Update", "Cancel", "Ack", "Error"]);

/** The fields of a message that XML and GeoJSON spell alike. */
export const messageFieldsSchema = z.object({
  sender: requiredText,
  sent: timeMs,
  status: z.enum(["Actual", "Exercise", "System", "Test", "Draft"]),
  scope: optional(z.enum(["Public", "Restricted", "Private"])),
});
type MessageFields = z.infer<typeof messageFieldsSchema>;

/** The fields of an info block that XML and GeoJSON spell alike. */
export const infoFieldsSchema = z.object({
  language: optionalText,
  event: requiredText,
  urgency: optionalText,
  // A misspelled severity is no reason to hide a hazard.
  severity: optionalText.transform(
    (text) =>
      SEVERITIES.find((severity) => severity.toLowerCase() === text?.toLowerCase()) ?? "Unknown",
  ),
  effective: optionalTimeMs,
  onset: optionalTimeMs,
  expires: optionalTimeMs,
  headline: optionalText,
  description: optionalText,
  instruction: optionalText,
});
type InfoFields = z.infer<typeof infoFieldsSchema>;

/** Each name with all of its values. */
export type NamedValues = Partial<Record<string, string[]>>;

export interface CapArea {
  areaDesc: string | null;
  /** Its polygons and circles, or what is wrong with each. */
  shapes: z.ZodSafeParseResult<Outline[]>[];
  geocodes: NamedValues;
}

export interface CapInfo extends InfoFields {
  ends: number | null;
  responseTypes: string[];
  parameters: NamedValues;
  areas: CapArea[];
}

/** A Common Alerting Protocol message from either format, with times in epoch milliseconds. */
export interface CapMessage extends MessageFields {
  identifier: string;
  msgType: z.infer<typeof messageTypeSchema>;
  /** The ids of earlier messages. */
  references: string[];
  infos: CapInfo[];
}

/** An identifier is unique only among one sender's messages. */
export function messageId(message: { sender: string; identifier: string }): string {
  return `${message.sender},${message.identifier}`;
}

/** The message ids in a list of "sender,identifier,sent". */
export function parseReferences(list: string): string[] {
  return list.split(/\s+/).flatMap((reference) => {
    const [sender, identifier] = reference.split(",");
    return sender && identifier ? [messageId({ sender, identifier })] : [];
  });
}
