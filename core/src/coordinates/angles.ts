/** A latitude or a longitude as it was written, before any check of its meaning. */
export interface Angle {
  /** "lat" or "lon". */
  label: string | undefined;
  /** "n", "s", "e" or "w". */
  letter: string | undefined;
  sign: string | undefined;
  /** Degrees, then minutes and seconds where given. */
  parts: number[];
}

const SPELLINGS: [RegExp, string][] = [
  [/[\s()[\]\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/g, " "],
  [/[−‐‑‒–—]/g, "-"],
  [/ ?(?:[°º˚*]|deg(?:rees?)?)/g, "°"],
  [/ ?(?:['′’‘´`ʹ]|min(?:utes?|s)?)/g, "'"],
  [/ ?(?:["″”“ʺ]|''|sec(?:onds?|s)?)/g, '"'],
  [/(\d)d ?([\d.]+)m ?([\d.]+)s/g, "$1°$2'$3\""],
  [/(\d)d ?([\d.]+)m/g, "$1°$2'"],
  // Charts print 23.5 minutes as 23'.5.
  [/'(\.\d+)/g, "$1'"],
  [/(n)orth|(s)outh|(e)ast|(w)est/g, "$1$2$3$4"],
  [/([nsew])\.(?!\d)/g, "$1"],
  [/\blat(?:itude)?(?:\.(?!\d))? ?[:=]? ?/g, "lat "],
  [/\b(?:longitude|long|lon|lng)(?:\.(?!\d))? ?[:=]? ?/g, "lon "],
  [/([ns]) - /g, "$1, "],
  [/^ ?(?:position|location|coordinates|gps):?|[.,;] ?$/g, ""],
];

/** Lower case, with one spelling for each mark, letter and label. */
export function standardSpelling(text: string): string {
  return SPELLINGS.reduce(
    (spelled, [pattern, standard]) => spelled.replace(pattern, standard),
    text.toLowerCase(),
  ).trim();
}

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^(?:(lat|lon) )?(?:([nsew]) ?)?([+-])?` +
    `${NUMBER}(?:°|(?:°[ -]?|[ :-])${NUMBER}(?:'|(?:'[ -]?|[ :-])${NUMBER}"?)?)?` +
    `(?: ?([nsew]))?$`,
);

export function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (!match) return null;
  const [, label, letterBefore, sign, degrees, minutes, seconds, letterAfter] = match;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => /[.,]/.test(part));
  if (hasEarlyFraction || (letterBefore && letterAfter)) return null;
  return {
    label,
    letter: letterBefore ?? letterAfter,
    sign,
    parts: parts.map((part) => Number(part.replace(",", "."))),
  };
}

/** Every way to cut the text into two angles. A comma may be a separator or a decimal mark. */
export function readAnglePairs(text: string): [Angle, Angle][] {
  const pairs: [Angle, Angle][] = [];
  for (let cut = 1; cut < text.length; cut++) {
    const isInsideNumber = /^\d\d/.test(text.slice(cut - 1));
    if (isInsideNumber || text[cut - 1] === " ") continue;
    const first = readAngle(text.slice(0, cut));
    const second = readAngle(text.slice(cut).replace(/^ ?[,;/]/, ""));
    if (first && second) pairs.push([first, second]);
  }
  return pairs;
}
