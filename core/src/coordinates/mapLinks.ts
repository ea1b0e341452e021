import type { LatLon } from "../geo";

const LINK = /\b(?:https?:\/\/|www\.|maps\.|geo:)\S+/gi;

const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20)?${DEGREES}(?![\w%+]|\.\d)`;

/** Best first: a marked point, then the middle of the view. */
const POSITION_PATTERNS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${PAIR}(?!(?:,|%2C)-?\d)`,
  `/maps/(?:place|search)/${PAIR}`,
  String.raw`[?&]ll=${PAIR}(?!(?:,|%2C)-?\d)`,
  `/maps/(?:place/[^/]*/)?@${PAIR}`,
  String.raw`#map=\d+/${DEGREES}/${DEGREES}`,
  // `geo:0,0?q=Newport` is a search by name, not a position.
  String.raw`^geo:(?!0,0\?)${PAIR}`,
].map((pattern) => new RegExp(pattern, "i"));

/** The position in each link of a message, or null for a link that holds none. */
export function positionsInLinks(text: string): (LatLon | null)[] {
  return (text.match(LINK) ?? []).map(positionInLink);
}

function positionInLink(link: string): LatLon | null {
  for (const pattern of POSITION_PATTERNS) {
    const match = pattern.exec(link);
    if (match) return { lat: Number(match[1]), lon: Number(match[2]) };
  }
  return null;
}
