import { distanceM } from "@fairlead/core/geo";
import KDBush from "kdbush";
import { toKey, toWords } from "../keys";
import type { PlaceKey } from "../model";
import {
  passageEntries,
  stationEntries,
  townEntries,
  waterEntries,
  zipCodeEntries,
  type Entry,
} from "./sources";

const US_AND_TERRITORIES = ["US", "PR", "VI", "GU", "AS", "MP"];
const US_BONUS = 3;
const CRUISING_NEIGHBORS = ["CA", "BS", "BM", "VG", "TC"];
const NEIGHBOR_BONUS = 1;

const TIDEWATER_BONUS = 1.5;
/** A place within about 15 km of a tide station is on tidewater. */
const TIDEWATER_REACH_DEG = 0.15;

const INDIRECT_PENALTY = 3;
/** Leaves out a far inland town's later words, such as "am Main", which only make noise. */
const LEAST_WEIGHT = 2;

/** Namesakes nearer than this in one region are one place. */
const SAME_PLACE_M = 10_000;

export function buildPlaceKeys(): PlaceKey[] {
  const stations = stationEntries();
  const zipCodes = zipCodeEntries();
  const places = withoutRepeats(
    [...waterEntries(), ...townEntries(), ...stations, ...passageEntries()],
    zipCodes,
  );

  const stationIndex = new KDBush(stations.length);
  for (const { lon, lat } of stations) stationIndex.add(lon, lat);
  stationIndex.finish();

  return [
    ...places.flatMap((place) => toRows(place, penaltyByKey(place), stationIndex)),
    ...zipCodes.flatMap((place) => {
      const named = { ...place, name: `${place.name} ${place.zipCode}` };
      return toRows(named, new Map([[place.zipCode, 0]]), stationIndex);
    }),
  ].filter(({ weight }) => weight >= LEAST_WEIGHT);
}

/** Keeps the first entry for a place. A postal town is added only where its state has no namesake. */
function withoutRepeats(entries: Entry[], postalTowns: Entry[]): Entry[] {
  const idOf = ({ name, region }: Entry): string => `${toKey(toWords(name))} ${region.name}`;
  const namesakes = new Map<string, Entry[]>();
  for (const entry of entries) {
    const id = idOf(entry);
    const kept = namesakes.get(id) ?? [];
    const same = kept.find((other) => distanceM(entry, other) < SAME_PLACE_M);
    if (same) {
      same.population = Math.max(same.population, entry.population);
      same.within ??= entry.within;
    } else {
      namesakes.set(id, [...kept, entry]);
    }
  }
  for (const town of postalTowns) {
    const id = idOf(town);
    if (!namesakes.has(id)) namesakes.set(id, [town]);
  }
  return [...namesakes.values()].flat();
}

/** A place is found by its name, and less readily from a later word of it or by where it is. */
function penaltyByKey({ name, within = [] }: Entry): Map<string, number> {
  const words = toWords(name);
  const penalties = new Map<string, number>();
  for (const key of [words, ...within.map(toWords)].flatMap(keysFromEachWord)) {
    penalties.set(key, INDIRECT_PENALTY);
  }
  for (const order of wordOrders(words)) penalties.set(toKey(order), 0);
  return penalties;
}

function keysFromEachWord(words: string[]): string[] {
  return words.map((_, index) => toKey(words.slice(index)));
}

/** People say both Shasta Lake and Lake Shasta. */
function wordOrders(words: string[]): string[][] {
  if (words[0] === "lake") return [words, [...words.slice(1), "lake"]];
  if (words.at(-1) === "lake") return [words, ["lake", ...words.slice(0, -1)]];
  return [words];
}

function toRows(entry: Entry, penalties: Map<string, number>, stationIndex: KDBush): PlaceKey[] {
  const { name, setting, lat, lon } = entry;
  const region = setting ? `${setting}, ${entry.region.name}` : entry.region.name;
  const regionKeys = ` ${entry.region.keys.join(" ")} `;
  const weight = weigh(entry, stationIndex);
  return [...penalties].map(([key, penalty]) => {
    return { key, name, region, regionKeys, lat, lon, weight: weight - penalty };
  });
}

function weigh({ population, region, lat, lon }: Entry, stationIndex: KDBush): number {
  const isOnTidewater = stationIndex.within(lon, lat, TIDEWATER_REACH_DEG).length > 0;
  return (
    Math.log10(1 + population) +
    (US_AND_TERRITORIES.includes(region.countryCode) ? US_BONUS : 0) +
    (CRUISING_NEIGHBORS.includes(region.countryCode) ? NEIGHBOR_BONUS : 0) +
    (isOnTidewater ? TIDEWATER_BONUS : 0)
  );
}
