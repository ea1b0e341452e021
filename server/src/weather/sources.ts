import type { GribField } from "../grib/listFields";

// Originating centers, from WMO common code table C-11.
export const NOAA = 7;
export const ECMWF = 98;

const CENTER_NAMES: Record<number, string> = {
  1: "Australian Bureau of Meteorology",
  [NOAA]: "NOAA",
  34: "Japan Meteorological Agency",
  54: "Environment Canada",
  58: "US Navy FNMOC",
  74: "UK Met Office",
  78: "Deutscher Wetterdienst",
  85: "Météo-France",
  88: "MET Norway",
  [ECMWF]: "ECMWF",
};

/** NCEP's numbers for its processes. Hour 0 of a GFS run is its analysis, 81. */
const NOAA_MODEL_NAMES: Record<number, string> = { 11: "GFS-Wave", 81: "GFS", 96: "GFS" };

/** Whose forecast a field is, in the words that the boater sees. */
export function sourceName({ center, process }: GribField): string {
  const centerName = CENTER_NAMES[center] ?? `WMO center ${center}`;
  const modelName = center === NOAA ? NOAA_MODEL_NAMES[process] : undefined;
  return modelName ? `${centerName} ${modelName}` : centerName;
}
