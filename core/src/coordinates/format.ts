// Each format rounds to its smallest step before it splits off the degrees, so that 59.9996
// minutes carries over and never reads as 60.
import type { LatLon } from "../geo";
import { roundTo } from "../numbers";

export const COORDINATE_FORMATS = ["ddm", "dd", "dms"] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

type Hemisphere = "North" | "South" | "East" | "West";

interface Angle {
  degrees: number;
  /** Charts and plotters give a longitude three digits. */
  degreeDigits: number;
  hemisphere: Hemisphere;
}

interface WrittenAngle {
  figures: string;
  hemisphere: Hemisphere;
}

const FIGURES: Record<CoordinateFormat, (angle: Angle) => string> = {
  ddm: (angle) => {
    const { degrees, minutes } = degreesAndMinutes(angle);
    return `${degrees}° ${minutes}′`;
  },
  dd: ({ degrees, degreeDigits }) => `${padded(degrees, degreeDigits, 5)}°`,
  dms: ({ degrees, degreeDigits }) => {
    const hundredthsOfSeconds = Math.round(degrees * 360_000);
    const whole = padded(Math.floor(hundredthsOfSeconds / 360_000), degreeDigits, 0);
    const minutes = padded(Math.floor(hundredthsOfSeconds / 6000) % 60, 2, 0);
    const seconds = padded((hundredthsOfSeconds % 6000) / 100, 2, 2);
    return `${whole}° ${minutes}′ ${seconds}″`;
  },
};

/** Latitude, then longitude. */
export function writeAngles(position: LatLon, format: CoordinateFormat): WrittenAngle[] {
  return anglesOf(position).map((angle) => ({
    figures: FIGURES[format](angle),
    hemisphere: angle.hemisphere,
  }));
}

/** 41° 26.460′ N, 071° 23.478′ W */
export function positionText(position: LatLon, format: CoordinateFormat): string {
  return writeAngles(position, format)
    .map(({ figures, hemisphere }) => `${figures} ${hemisphere[0]}`)
    .join(", ");
}

/** 41 26.460N 071 23.478W. A degree sign would cut a text message from 160 characters to 70. */
export function asciiPosition(position: LatLon): string {
  return anglesOf(position)
    .map((angle) => {
      const { degrees, minutes } = degreesAndMinutes(angle);
      return `${degrees} ${minutes}${angle.hemisphere[0]}`;
    })
    .join(" ");
}

/** 41 degrees, 26 point 4 6 0 minutes north. 71 degrees, 23 point 4 7 8 minutes west. */
export function spokenPosition(position: LatLon): string {
  return anglesOf(position)
    .map((angle) => {
      const { degrees, minutes } = degreesAndMinutes(angle);
      const said = `${Math.floor(Number(minutes))} point ${[...minutes.slice(-3)].join(" ")}`;
      return `${Number(degrees)} degrees, ${said} minutes ${angle.hemisphere.toLowerCase()}.`;
    })
    .join(" ");
}

/** Text for whoever reads a message. The app never requests it. */
export function mapLink({ lat, lon }: LatLon): string {
  return `https://maps.google.com/?q=${roundTo(lat, 5).toFixed(5)},${roundTo(lon, 5).toFixed(5)}`;
}

function anglesOf({ lat, lon }: LatLon): Angle[] {
  return [
    { degrees: Math.abs(lat), degreeDigits: 2, hemisphere: lat < 0 ? "South" : "North" },
    { degrees: Math.abs(lon), degreeDigits: 3, hemisphere: lon < 0 ? "West" : "East" },
  ];
}

function degreesAndMinutes(angle: Angle): { degrees: string; minutes: string } {
  const thousandthsOfMinutes = Math.round(angle.degrees * 60_000);
  return {
    degrees: padded(Math.floor(thousandthsOfMinutes / 60_000), angle.degreeDigits, 0),
    minutes: padded((thousandthsOfMinutes % 60_000) / 1000, 2, 3),
  };
}

function padded(value: number, wholeDigits: number, decimals: number): string {
  const width = decimals > 0 ? wholeDigits + 1 + decimals : wholeDigits;
  return value.toFixed(decimals).padStart(width, "0");
}
