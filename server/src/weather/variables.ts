import { ECMWF, NOAA } from "./sources";

export type RunKind = "forecast" | "waves";

export type VariableName =
  | "windEastKph"
  | "windNorthKph"
  | "gustKph"
  | "tempC"
  | "surfaceTempC"
  | "pressureMb"
  | "visKm"
  | "rainMmPerHour"
  | "snowFraction"
  | "capeJPerKg"
  | "cloudPercent"
  | "iceFraction"
  | "landFraction"
  | "waveHeightM"
  | "wavePeriodS";

/** One way in which GRIB files give a variable. */
export interface Encoding {
  parameter: string;
  levels: { type: number; heightM?: number }[];
  /** For parameter numbers from 192 up, whose meaning each center chooses. */
  center?: number;
  /** Our unit is the file's × `factor` + `offset`. */
  factor?: number;
  offset?: number;
}

export interface Variable {
  name: VariableName;
  /** What the operator's messages call it. */
  label: string;
  /** Best first. */
  encodings: Encoding[];
  /** The statistic over a period that serves where a file has no instant value. */
  statistic?: number;
  /** A value outside this is no weather on Earth: the file is damaged or in other units. */
  range: [number, number];
  /** A run must have it at every step. */
  isRequired?: boolean;
  /** Its name and level in NOAA's `.idx` files. */
  sidecar: { variable: string; level: string };
}

// GRIB2 code table 4.5, and NOAA's own 200.
const SURFACE = { type: 1 };
const SEA_LEVEL = { type: 101 };
const AT_2_M = { type: 103, heightM: 2 };
const AT_10_M = { type: 103, heightM: 10 };
const WHOLE_SKY = [SURFACE, { type: 10 }, { type: 200 }];

// GRIB2 code table 4.10. Totals are never read: files mislabel the period that they cover.
const MEAN = 0;
const MAXIMUM = 2;

const FROM_MPS = { factor: 3.6 };
const FROM_KELVIN = { offset: -273.15 };

const FORECAST_VARIABLES: Variable[] = [
  {
    name: "windEastKph",
    label: "10 m wind (U)",
    encodings: [{ parameter: "0.2.2", levels: [AT_10_M], ...FROM_MPS }],
    range: [-500, 500],
    isRequired: true,
    sidecar: { variable: "UGRD", level: "10 m above ground" },
  },
  {
    name: "windNorthKph",
    label: "10 m wind (V)",
    encodings: [{ parameter: "0.2.3", levels: [AT_10_M], ...FROM_MPS }],
    range: [-500, 500],
    isRequired: true,
    sidecar: { variable: "VGRD", level: "10 m above ground" },
  },
  {
    name: "gustKph",
    label: "gust",
    encodings: [{ parameter: "0.2.22", levels: [SURFACE, AT_10_M], ...FROM_MPS }],
    statistic: MAXIMUM,
    range: [0, 700],
    sidecar: { variable: "GUST", level: "surface" },
  },
  {
    name: "tempC",
    label: "air temperature",
    encodings: [{ parameter: "0.0.0", levels: [AT_2_M], ...FROM_KELVIN }],
    range: [-110, 70],
    sidecar: { variable: "TMP", level: "2 m above ground" },
  },
  {
    name: "surfaceTempC",
    label: "surface temperature",
    encodings: [
      { parameter: "0.0.0", levels: [SURFACE], ...FROM_KELVIN },
      { parameter: "0.0.17", levels: [SURFACE], ...FROM_KELVIN },
    ],
    range: [-120, 100],
    sidecar: { variable: "TMP", level: "surface" },
  },
  {
    name: "pressureMb",
    label: "sea-level pressure",
    encodings: [
      { parameter: "0.3.1", levels: [SEA_LEVEL], factor: 0.01 },
      { parameter: "0.3.0", levels: [SEA_LEVEL], factor: 0.01 },
    ],
    range: [800, 1150],
    sidecar: { variable: "PRMSL", level: "mean sea level" },
  },
  {
    name: "visKm",
    label: "visibility",
    encodings: [{ parameter: "0.19.0", levels: [SURFACE], factor: 0.001 }],
    range: [0, 300],
    sidecar: { variable: "VIS", level: "surface" },
  },
  {
    name: "rainMmPerHour",
    label: "rain rate",
    encodings: [
      { parameter: "0.1.7", levels: [SURFACE], factor: 3600 },
      { parameter: "0.1.52", levels: [SURFACE], factor: 3600 },
    ],
    statistic: MEAN,
    range: [0, 1500],
    sidecar: { variable: "PRATE", level: "surface" },
  },
  {
    name: "snowFraction",
    label: "snow",
    encodings: [
      { parameter: "0.1.36", levels: [SURFACE] },
      { parameter: "0.1.195", levels: [SURFACE], center: NOAA },
    ],
    statistic: MEAN,
    range: [0, 1],
    sidecar: { variable: "CSNOW", level: "surface" },
  },
  {
    name: "capeJPerKg",
    label: "CAPE",
    encodings: [{ parameter: "0.7.6", levels: [SURFACE] }],
    range: [0, 50_000],
    sidecar: { variable: "CAPE", level: "surface" },
  },
  {
    name: "cloudPercent",
    label: "cloud cover",
    encodings: [
      { parameter: "0.6.1", levels: WHOLE_SKY },
      { parameter: "0.6.192", levels: WHOLE_SKY, center: ECMWF, factor: 100 },
    ],
    statistic: MEAN,
    range: [0, 100],
    sidecar: { variable: "TCDC", level: "entire atmosphere" },
  },
  {
    name: "iceFraction",
    label: "ice cover",
    encodings: [{ parameter: "10.2.0", levels: [SURFACE] }],
    range: [0, 1],
    sidecar: { variable: "ICEC", level: "surface" },
  },
  {
    name: "landFraction",
    label: "land mask",
    encodings: [{ parameter: "2.0.0", levels: [SURFACE] }],
    range: [0, 1],
    sidecar: { variable: "LAND", level: "surface" },
  },
];

const WAVE_VARIABLES: Variable[] = [
  {
    name: "waveHeightM",
    label: "wave height",
    encodings: [{ parameter: "10.0.3", levels: [SURFACE, SEA_LEVEL] }],
    range: [0, 40],
    isRequired: true,
    sidecar: { variable: "HTSGW", level: "surface" },
  },
  {
    name: "wavePeriodS",
    label: "wave period",
    encodings: [
      { parameter: "10.0.11", levels: [SURFACE, SEA_LEVEL] },
      { parameter: "10.0.34", levels: [SURFACE, SEA_LEVEL] },
    ],
    range: [0, 60],
    sidecar: { variable: "PERPW", level: "surface" },
  },
];

export const VARIABLES: Record<RunKind, Variable[]> = {
  forecast: FORECAST_VARIABLES,
  waves: WAVE_VARIABLES,
};

export const SIDECAR_FIELDS: Record<RunKind, Variable["sidecar"][]> = {
  forecast: FORECAST_VARIABLES.map(({ sidecar }) => sidecar),
  waves: WAVE_VARIABLES.map(({ sidecar }) => sidecar),
};
