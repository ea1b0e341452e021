import { toKey, toWords } from "./keys";

/** One way to understand a search: the start of a place's key, and the start of its region's. */
interface Reading {
  nameKey: string;
  regionKey: string;
  /** A typed word was left out, so what remains must be a whole name. */
  isShortened: boolean;
}

/** As in "British Virgin Islands". */
const MAX_REGION_WORDS = 3;

/** Boaters add these to a name that the gazetteer may hold only without them. */
const DESCRIPTIONS =
  "harbor marina bay inlet pass bar island beach point river sound lake the".split(" ");

/** Nicknames, and cruising grounds that the gazetteer lacks, each with a harbor that it has. */
const NICKNAMES = new Map(
  Object.entries({
    nyc: "New York City NY",
    ptown: "Provincetown MA",
    marthasvineyard: "Vineyard Haven MA",
    lbi: "Beach Haven NJ",
    obx: "Nags Head NC",
    outerbanks: "Nags Head NC",
    jax: "Jacksonville FL",
    pcb: "Panama City Beach FL",
    floridakeys: "Marathon FL",
    nola: "New Orleans LA",
    porta: "Port Aransas TX",
    sf: "San Francisco CA",
    sfbay: "San Francisco Bay CA",
    doorcounty: "Sturgeon Bay WI",
    apostleislands: "La Pointe WI",
    maui: "Kahului HI",
    tortola: "Road Town BVI",
  }),
);

export function readSearch(text: string): Reading[] {
  const words = toWords(text.replace(/[\s,](usa|united states)$/i, ""));
  const zipAt = words.findIndex((word) => /^\d{5}(\d{4})?$/.test(word));
  const zipCode = words[zipAt]?.slice(0, 5);
  const nickname = NICKNAMES.get(words.join("")) ?? "";
  const searches = zipCode ? [[zipCode], words.slice(0, zipAt)] : [words, toWords(nickname)];
  return searches.flatMap(readNameAndRegion);
}

function readNameAndRegion(words: string[]): Reading[] {
  const readings: Reading[] = [];
  for (let cut = Math.max(1, words.length - MAX_REGION_WORDS); cut <= words.length; cut++) {
    const name = words.slice(0, cut);
    const regionKey = toKey(words.slice(cut));
    readings.push(
      ...spellings(name).map((nameKey) => ({ nameKey, regionKey, isShortened: false })),
      ...shortenings(name).map((nameKey) => ({ nameKey, regionKey, isShortened: true })),
    );
  }
  return readings;
}

function spellings(name: string[]): string[] {
  // A last word "st" may be Saint, or the start of Stuart.
  const halfTyped = toKey(name.slice(0, -1)) + name.slice(-1).join("");
  const withPort = toKey(name.map((word) => (word === "pt" ? "port" : word)));
  return [...new Set([toKey(name), halfTyped, withPort])];
}

function shortenings(name: string[]): string[] {
  return [0, name.length - 1]
    .filter((index) => DESCRIPTIONS.includes(toKey(name.slice(index, index + 1))))
    .map((index) => toKey(name.toSpliced(index, 1)));
}
