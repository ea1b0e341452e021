import { z } from "zod";
import { latLonSchema } from "./common";

export const MAX_SEARCH_LENGTH = 100;

const placeSchema = latLonSchema.extend({ name: z.string(), region: z.string() });
export type Place = z.infer<typeof placeSchema>;

export const placesAnswerSchema = z.object({ places: z.array(placeSchema) });
export type PlacesAnswer = z.infer<typeof placesAnswerSchema>;
