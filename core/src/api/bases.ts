import { z } from "zod";
import { latLonSchema } from "./common";

const providerBaseSchema = latLonSchema.extend({
  id: z.string(),
  name: z.string(),
  /** In international form: a plus, then digits only. */
  phone: z.string(),
  region: z.string(),
});
export type ProviderBase = z.infer<typeof providerBaseSchema>;

export const basesAnswerSchema = z.object({ bases: z.array(providerBaseSchema) });
export type BasesAnswer = z.infer<typeof basesAnswerSchema>;
