const FULL_WORDS = new Map(
  Object.entries({
    st: "saint",
    ste: "saint",
    sainte: "saint",
    ft: "fort",
    mt: "mount",
    mtn: "mountain",
    pt: "point",
    lk: "lake",
    is: "island",
    isl: "island",
    islands: "island",
    bch: "beach",
    hbr: "harbor",
    harbour: "harbor",
    n: "north",
    s: "south",
    e: "east",
    w: "west",
    fla: "florida",
    va: "virginia",
  }),
);

/** Letters that Unicode does not split into a plain one and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ø: "o", æ: "ae", œ: "oe", ß: "ss", ł: "l", ı: "i" };

/** The words of a name, without case, accents or punctuation. */
export function toWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\p{M}'’‘ʻʼ`´]/gu, "")
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, "$1")
    .split(/[\s\p{Pd}.,;:!?/()"“”·]+/u)
    .filter((word) => word !== "");
}

/** Words spelled out and run together, so that "St. Marys" and "Saint Mary's" have one key. */
export function toKey(words: string[]): string {
  return words.map((word) => FULL_WORDS.get(word) ?? word).join("");
}
