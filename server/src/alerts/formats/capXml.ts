import { XMLParser, XMLValidator } from "fast-xml-parser";
import { z } from "zod";
import { capCircleSchema, capPolygonSchema } from "../outlines";
import {
  infoFieldsSchema,
  messageFieldsSchema,
  messageTypeSchema,
  optionalText,
  parseReferences,
  requiredText,
  type CapArea,
  type CapInfo,
  type CapMessage,
  type NamedValues,
} from "./cap";
import { firstProblem } from "./file";

const REPEATED_TAGS = ["info", "responseType", "parameter", "area", "polygon", "circle", "geocode"];

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  // Without this, character references such as &#176; stay undecoded.
  htmlEntities: true,
  isArray: (tag) => REPEATED_TAGS.includes(tag),
});

const textsSchema = z
  .array(z.string())
  .default([])
  .transform((texts) => texts.filter(Boolean));

const namedValuesSchema = z
  .array(z.object({ valueName: z.string(), value: optionalText }))
  .default([])
  .transform((pairs): NamedValues => {
    const valuesByName = new Map(pairs.map(({ valueName }): [string, string[]] => [valueName, []]));
    for (const { valueName, value } of pairs) if (value) valuesByName.get(valueName)?.push(value);
    return Object.fromEntries(valuesByName);
  });

const areaSchema = z
  .object({
    areaDesc: optionalText,
    polygon: textsSchema,
    circle: textsSchema,
    geocode: namedValuesSchema,
  })
  .transform(({ areaDesc, polygon, circle, geocode }): CapArea => ({
    areaDesc,
    shapes: [
      ...polygon.map((text) => capPolygonSchema.safeParse(text)),
      ...circle.map((text) => capCircleSchema.safeParse(text)),
    ],
    geocodes: geocode,
  }));

const infoSchema = infoFieldsSchema
  .extend({
    responseType: textsSchema,
    parameter: namedValuesSchema,
    area: z.array(areaSchema).default([]),
  })
  .transform(({ responseType, parameter, area, ...fields }): CapInfo => ({
    ...fields,
    ends: null,
    responseTypes: responseType,
    parameters: parameter,
    areas: area,
  }));

const alertSchema = messageFieldsSchema
  .extend({
    identifier: requiredText,
    msgType: messageTypeSchema,
    references: z.string().default("").transform(parseReferences),
    info: z.array(infoSchema).default([]),
  })
  .transform(({ info, ...fields }): CapMessage => ({ ...fields, infos: info }));

/** Reads one CAP 1.1 or 1.2 message, or throws the reason why the text is not one. */
export function parseCapXml(text: string): CapMessage {
  if (/<!ENTITY/i.test(text)) throw new Error("XML with entity declarations is not accepted.");
  if (/^<(!doctype\s+)?html/i.test(text)) throw new Error("it is an HTML page, not alerts.");

  const validity = XMLValidator.validate(text);
  if (validity !== true) {
    const { line, msg } = validity.err;
    throw new Error(`its XML is cut short or damaged (line ${line}: ${msg.replace(/\s+/g, " ")}).`);
  }

  const roots = z.record(z.string(), z.unknown()).parse(parser.parse(text));
  if ("feed" in roots || "rss" in roots) {
    throw new Error("it is an Atom or RSS index, which holds links to alerts and not the alerts.");
  }
  if (!("alert" in roots)) {
    throw new Error(`it is XML that starts with <${Object.keys(roots)[0]}>, not a CAP <alert>.`);
  }

  const result = alertSchema.safeParse(roots.alert);
  if (!result.success) throw new Error(`it is not valid CAP (${firstProblem(result.error)}).`);
  return result.data;
}
