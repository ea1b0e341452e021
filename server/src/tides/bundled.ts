// The station package takes about 110 MB of memory, so the serving process never imports this file.
import type { Station } from "@fairlead/core/api/tides";
import { wrapDeg } from "@fairlead/core/geo";
import { roundTo } from "@fairlead/core/numbers";
import { isKnownConstituent } from "@fairlead/core/tides/harmonics";
import {
  stations,
  type HarmonicConstituent,
  type Station as SourceStation,
} from "@neaps/tide-database";
import lookUpZone from "@photostructure/tz-lookup";
import type { StoredStation } from "./model";

const MAIN_CONSTITUENTS = ["M2", "S2", "K1", "O1"];
/** A gauge whose main constituents add up to less is on a lake or a sea with no real tide. */
const LEAST_TIDE_M = 0.05;

/** The package has a wrong longitude for these, which puts each far out in other waters. */
const MISPLACED = [
  "noaa/TPT2871", // Nandi Waters, Fiji
  "noaa/TPT2893", // Neiafu, Tonga
  "noaa/TPT2897", // Nomuka, Tonga
  "noaa/TWC0279", // San Lorenzo, Ecuador
  "noaa/TWC2321", // Etienne Bay, Attu Island
  "ticon/tubuai-113-fra-refmar",
];

/** NOAA stations that count as estimates, and so do those that take their tide from them. */
const DOUBTFUL = [
  "noaa/9455920", // Anchorage: our curve is up to 36 cm from NOAA's.
  "noaa/1778000", // Apia: its mean lower low water is given as 0.9 m below its lowest tide.
];

/** Names that the package left abbreviated or mangled. */
const SPELLINGS: [RegExp, string][] = [
  [/^\((.*)\)$/, "$1"],
  [/\bHVN\b/, "Haven"],
  [/\bHbr\b/i, "Harbor"],
  [/\bSta$/, "Station"],
  [/\bPga\b/, "PGA"],
  [/\bI Jmuiden\b/, "IJmuiden"],
  [/\bRivi A475re\b/, "Rivière"],
];

/** Every station of the package that can give a boater a tide table. */
export function bundledStations(): StoredStation[] {
  return stations.filter(isUsable).flatMap((source) => toStoredStation(source) ?? []);
}

function isUsable(source: SourceStation): boolean {
  // A current station's amplitudes are in knots.
  if (source.kind !== "tide" || !source.license.commercial_use) return false;
  if (source.harmonic_constituents.length === 0 || MISPLACED.includes(source.id)) return false;
  if (isNoaa(source)) return true;
  const mainTideM = source.harmonic_constituents
    .filter(({ name }) => MAIN_CONSTITUENTS.includes(name))
    .reduce((sum, { amplitude }) => sum + amplitude, 0);
  return source.country_code !== "US" && mainTideM >= LEAST_TIDE_M;
}

function isNoaa(source: SourceStation): boolean {
  return source.id.startsWith("noaa/");
}

/** Null for a station with no chart datum, whose heights would mean nothing on a chart. */
function toStoredStation(source: SourceStation): StoredStation | null {
  const datum = source.chart_datum;
  if (!datum) return null;
  const { MSL: meanLevelM, [datum]: datumM } = source.datums;
  if (meanLevelM === undefined || datumM === undefined) return null;
  return {
    id: source.id,
    name: respell(source.name),
    context: source.context ? respell(source.context) : null,
    lat: roundTo(source.latitude, 5),
    lon: roundTo(source.longitude, 5),
    datum,
    // The package gives a station just off the coast a nautical zone, but boaters keep shore time.
    timeZoneName: source.timezone.startsWith("Etc/")
      ? lookUpZone(source.latitude, source.longitude)
      : source.timezone,
    attribution: isNoaa(source) ? `NOAA, through the ${source.attribution}` : source.attribution,
    isEstimate: !isNoaa(source) || DOUBTFUL.includes(source.offsets?.reference ?? source.id),
    constituents: source.harmonic_constituents
      .map(inCommonTerms)
      .filter(({ name, amplitude }) => amplitude > 0 && isKnownConstituent(name))
      .map(({ name, amplitude, phase }) => [name, roundTo(amplitude, 4), roundTo(phase, 2)]),
    datumOffsetM: roundTo(meanLevelM - datumM, 3),
    offsets: offsetsOf(source),
  };
}

function respell(name: string): string {
  return SPELLINGS.reduce((text, [wrong, right]) => text.replace(wrong, right), name);
}

/** It moves under 2° a century. */
const SOLAR_PERIGEE_DEG = 283.4;

/**
 * Kartverket counts its yearly constituent, of up to 15 cm, from the sun's perigee and not from the
 * equinox. Its others that the predictor does not know come to 2 cm at most, and are left out.
 */
function inCommonTerms(constituent: HarmonicConstituent): HarmonicConstituent {
  if (constituent.name !== "SA_KV") return constituent;
  return { ...constituent, name: "SA", phase: wrapDeg(constituent.phase + SOLAR_PERIGEE_DEG) };
}

function offsetsOf({ offsets }: SourceStation): Station["offsets"] {
  if (!offsets) return null;
  return {
    highMinutes: offsets.time.high,
    lowMinutes: offsets.time.low,
    heightType: offsets.height.type,
    highHeight: roundTo(offsets.height.high, 3),
    lowHeight: roundTo(offsets.height.low, 3),
  };
}
