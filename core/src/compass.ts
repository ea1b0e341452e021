import { wrapDeg } from "./geo";
import { UNKNOWN } from "./units";

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const WORDS: Record<string, string> = { N: "north", E: "east", S: "south", W: "west" };

/** The nearest of the sixteen points: "WNW". */
export function compassPoint(degrees: number): string {
  const index = Math.round((wrapDeg(degrees) / 360) * POINTS.length);
  // Past NNW the circle closes.
  return POINTS[index] ?? "N";
}

/** The same point as it is said: "west-northwest". */
export function spokenCompassPoint(degrees: number): string {
  const words = [...compassPoint(degrees)].map((letter) => WORDS[letter]);
  return words.length === 3 ? `${words[0]}-${words[1]}${words[2]}` : words.join("");
}

/** Three digits, as bearings are read out: "048°". */
export function threeDigitBearing(degrees: number | null): string {
  if (degrees === null) return UNKNOWN;
  return `${String(wrapDeg(Math.round(degrees))).padStart(3, "0")}°`;
}
