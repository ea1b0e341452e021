import { readFile, stat } from "node:fs/promises";
import { z } from "zod";
import { ImportRefusal } from "../../imports";

const BYTES_PER_MB = 1024 * 1024;

/** Tells the operator of something that was left out of a file whose rest is imported. */
export type Warn = (problem: string) => void;

/** Hands a file's text to `parse`. A failure to read or parse it is a refusal that names it. */
export async function parseFile<T>(
  file: string,
  limitMb: number,
  parse: (text: string) => T,
): Promise<T> {
  try {
    const { size } = await stat(file);
    if (size > limitMb * BYTES_PER_MB) throw new Error(`it is over the limit of ${limitMb} MB.`);
    const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(file)).trim();
    if (text === "") throw new Error("it is empty.");
    return parse(text);
  } catch (cause) {
    throw new ImportRefusal(`${file}: ${messageOf(cause)}`, { cause });
  }
}

function messageOf(error: unknown): string {
  return z.object({ message: z.string() }).parse(error).message;
}

/** The first thing that a schema found wrong, with the field that it is in. */
export function firstProblem({ issues: [issue] }: z.ZodError): string {
  const field = issue?.path.findLast((step) => typeof step === "string");
  return [field, issue?.message].filter(Boolean).join(": ");
}

const geoJsonSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("FeatureCollection"), features: z.array(z.unknown()) }),
  z.looseObject({ type: z.literal("Feature") }),
]);

interface Features<T> {
  items: T[];
  isCollection: boolean;
}

/** Reads GeoJSON. A bad feature is left out with a warning, unless every one is bad. */
export function parseFeatures<T>(
  text: string,
  kind: "alerts" | "zones",
  featureSchema: z.ZodType<T>,
  warn: Warn,
): Features<T> {
  const { data: geoJson } = geoJsonSchema.safeParse(parseJson(text));
  if (!geoJson) throw new Error(`it is JSON, but not GeoJSON ${kind}.`);

  const isCollection = geoJson.type === "FeatureCollection";
  const features = isCollection ? geoJson.features : [geoJson];
  const results = features.map((feature) => featureSchema.safeParse(feature));
  const items = results.flatMap((result) => (result.success ? [result.data] : []));
  const problems = results.flatMap(({ error }, index) =>
    error ? [`feature ${index + 1} (${firstProblem(error)})`] : [],
  );
  if (items.length === 0 && problems.length > 0) {
    throw new Error(`its features cannot be read as ${kind}: see ${problems[0]}.`);
  }
  for (const problem of problems) warn(`left out ${problem}.`);
  return { items, isCollection };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`it is not valid JSON (${messageOf(cause)}).`, { cause });
  }
}
