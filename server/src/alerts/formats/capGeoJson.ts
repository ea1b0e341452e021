import { z } from "zod";
import { geometrySchema } from "../outlines";
import {
  infoFieldsSchema,
  messageFieldsSchema,
  messageId,
  messageTypeSchema,
  optionalText,
  optionalTimeMs,
  requiredText,
  type CapInfo,
  type CapMessage,
} from "./cap";

const namedValuesSchema = z.record(z.string(), z.array(z.coerce.string())).nullish();

const propertiesSchema = z.object({
  id: requiredText,
  ...messageFieldsSchema.shape,
  ...infoFieldsSchema.shape,
  messageType: messageTypeSchema,
  references: z.array(z.object({ sender: z.string(), identifier: z.string() })).nullish(),
  ends: optionalTimeMs,
  response: optionalText,
  parameters: namedValuesSchema,
  areaDesc: optionalText,
  geocode: namedValuesSchema,
});

/** A CAP message with one info block and one area, flattened into a GeoJSON feature. */
export const alertFeatureSchema = z
  .object({ properties: propertiesSchema, geometry: z.unknown().optional() })
  .transform(({ properties, geometry }): CapMessage => {
    const { id, sender, sent, status, scope, messageType, references, ...infoAndArea } = properties;
    const { response, parameters, areaDesc, geocode, ...fields } = infoAndArea;
    const shapes = geometry ? [geometrySchema.safeParse(geometry)] : [];
    const info: CapInfo = {
      ...fields,
      responseTypes: response ? [response] : [],
      parameters: parameters ?? {},
      areas: [{ areaDesc, shapes, geocodes: geocode ?? {} }],
    };
    return {
      identifier: id,
      sender,
      sent,
      status,
      scope,
      msgType: messageType,
      references: (references ?? []).map(messageId),
      infos: [info],
    };
  });
