import type { LatLon } from "../geo";
import { readAngle, readAnglePairs, standardSpelling, type Angle } from "./angles";
import { positionsInLinks } from "./mapLinks";

type ParsedCoordinates =
  | { kind: "position"; position: LatLon }
  /** Meant as coordinates, but wrong, incomplete or ambiguous. The reason is for the boater. */
  | { kind: "invalid"; reason: string }
  /** Not coordinates at all: a place name, or a ZIP code. */
  | { kind: "other" };

const MAX_MESSAGE_LENGTH = 2000;

const ZIP_CODE_START = /^(?:\d{0,5}|\d{5}[ -]?\d{0,4})$/;
const ONLY_COORDINATE_MARKS = /^(?:[\d .,;:/°'"+-]|lat|lon|[nsew](?![a-z]))+$/;
const COORDINATES_AMONG_WORDS = /\d°|\d\.\d\D*(?:\d+\D+){0,3}\d+\.\d/;

/** Reads a typed or pasted position. It refuses what could be read in two ways. */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (text.length > MAX_MESSAGE_LENGTH)
    return invalid("That is too long. Paste just the position.");
  const linked = positionsInLinks(text);
  if (linked.length > 0) return fromLinks(linked.filter((position) => position !== null));
  const spelled = standardSpelling(text);
  return isMeantAsCoordinates(spelled) ? fromTyped(spelled) : { kind: "other" };
}

function isMeantAsCoordinates(text: string): boolean {
  if (!/\d/.test(text) || ZIP_CODE_START.test(text)) return false;
  return ONLY_COORDINATE_MARKS.test(text) || COORDINATES_AMONG_WORDS.test(text);
}

function fromLinks([first, ...others]: LatLon[]): ParsedCoordinates {
  if (!first) return invalid("That link holds no coordinates. Open it and copy them.");
  if (others.some(({ lat, lon }) => lat !== first.lat || lon !== first.lon)) {
    return invalid("That holds more than one position. Paste just one.");
  }
  return withinRange(first);
}

function fromTyped(text: string): ParsedCoordinates {
  // "41 23.5" could be cut in two, but is more likely half of a position.
  if (readAngle(text.replace(/[ .,;/-]+$/, ""))) {
    return invalid("Enter both a latitude and a longitude.");
  }
  const pairs = readAnglePairs(text);
  const [pair, rival] =
    pairs.length > 1 ? pairs.filter(([a, b]) => a.parts.length === b.parts.length) : pairs;
  const fault = pair && faultIn(pair);
  if (fault) return invalid(fault);
  if (!pair || rival) return invalid("Write the position like 41 26.46 N 71 23.48 W.");

  const [first, second] = pair;
  const isLonFirst = axisOf(first) === "lon" || axisOf(second) === "lat";
  const [lat, lon] = isLonFirst ? [second, first] : pair;
  return withinRange({ lat: signedDegrees(lat), lon: signedDegrees(lon) });
}

function faultIn(pair: [Angle, Angle]): string | null {
  const [first, second] = pair;
  const letterCount = pair.filter((angle) => angle.letter).length;
  const isSigned = pair.some((angle) => angle.sign);
  const hasMinutes = pair.some((angle) => angle.parts.length > 1);

  if (pair.some(({ parts: [, minutes = 0] }) => minutes >= 60)) return "Minutes must be under 60.";
  if (pair.some(({ parts: [, , seconds = 0] }) => seconds >= 60)) {
    return "Seconds must be under 60.";
  }
  if (letterCount > 0 && isSigned) return "Use either signs or N, S, E and W, not both.";
  // Boaters read minutes off a plotter without the W, so there no sign does not mean east.
  if (letterCount === 1 || (letterCount === 0 && hasMinutes && !isSigned)) {
    return "Give N or S with the latitude, and E or W with the longitude.";
  }
  if (letterCount === 0 && first.parts.length !== second.parts.length) {
    return "Write the latitude and the longitude in the same form.";
  }
  const isMislabelled = pair.some((angle) => angle.label && angle.label !== axisOf(angle));
  if (isMislabelled || (axisOf(first) && axisOf(first) === axisOf(second))) {
    return "Give one latitude (N or S) and one longitude (E or W).";
  }
  return null;
}

function axisOf({ letter, label }: Angle): string | undefined {
  if (!letter) return label;
  return letter === "n" || letter === "s" ? "lat" : "lon";
}

function signedDegrees({ letter, sign, parts }: Angle): number {
  const degrees = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  // Subtracting from zero never gives −0.
  return sign === "-" || letter === "s" || letter === "w" ? 0 - degrees : degrees;
}

function withinRange(position: LatLon): ParsedCoordinates {
  if (Math.abs(position.lat) > 90) return invalid("Latitude comes first and cannot be over 90°.");
  if (Math.abs(position.lon) > 180) return invalid("Longitude cannot be over 180°.");
  return { kind: "position", position };
}

function invalid(reason: string): ParsedCoordinates {
  return { kind: "invalid", reason };
}
