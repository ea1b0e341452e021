import { compassPoint } from "@fairlead/core/compass";
import { bearingDeg, distanceM, type LatLon } from "@fairlead/core/geo";
import {
  measureDistance,
  measureSpeed,
  measureTemp,
  measureTide,
  measureWaves,
  measureWind,
  spell,
  type Measure,
} from "@fairlead/core/units";
import { useSettings } from "@/storage/settings";
import { unbroken } from "@/ui/phrases";

export interface Units {
  speed(speedMps: number | null): Measure;
  wind(speedKph: number | null): Measure;
  tide(heightM: number): Measure;
  waves(heightM: number | null): Measure;
  temp(tempC: number | null): Measure;
  distance(distanceM: number | null): Measure;
  /** How far and which way: "4.2 nm NE". */
  way(from: LatLon, to: LatLon): string;
}

/** Measures in the units that the boater chose. */
export function useUnits(): Units {
  const { speedUnit, heightUnit, tempUnit } = useSettings();
  return {
    speed: (speedMps) => measureSpeed(speedUnit, speedMps),
    wind: (speedKph) => measureWind(speedUnit, speedKph),
    tide: (heightM) => measureTide(heightUnit, heightM),
    waves: (heightM) => measureWaves(heightUnit, heightM),
    temp: (tempC) => measureTemp(tempUnit, tempC),
    distance: (meters) => measureDistance(speedUnit, meters),
    way: (from, to) => {
      const distance = spell(measureDistance(speedUnit, distanceM(from, to)));
      return unbroken(`${distance} ${compassPoint(bearingDeg(from, to))}`);
    },
  };
}
