import type { Condition } from "@fairlead/core/api/weather";

/** The least that shows at one decimal. Less is a trace. */
const RAIN_MM_PER_HOUR = 0.1;
/** Where forecasters start to call the air moderately unstable. */
const STORM_CAPE_J_PER_KG = 1000;
const MOSTLY_SNOW = 0.5;
/** The WMO's definition of fog. */
const FOG_VIS_KM = 1;
/** Cover that rounds to six eighths of the sky or more, and to three or more. */
const CLOUDY_PERCENT = 69;
const PARTLY_CLOUDY_PERCENT = 32;

interface Sky {
  rainMmPerHour: number | null;
  capeJPerKg: number | null;
  snowFraction: number | null;
  visKm: number | null;
  cloudPercent: number | null;
}

export function conditionOf(sky: Sky): Condition | null {
  const isWet = reaches(sky.rainMmPerHour, RAIN_MM_PER_HOUR);
  // Models flag snow for the faintest trace, so the flag alone counts only without a rate.
  const mayBeWet = isWet || sky.rainMmPerHour === null;
  if (isWet && reaches(sky.capeJPerKg, STORM_CAPE_J_PER_KG)) return "thunderstorms";
  if (mayBeWet && reaches(sky.snowFraction, MOSTLY_SNOW)) return "snow";
  if (isWet) return "rain";
  if (sky.visKm !== null && sky.visKm <= FOG_VIS_KM) return "fog";
  if (sky.cloudPercent === null) return null;
  if (sky.cloudPercent >= CLOUDY_PERCENT) return "cloudy";
  return sky.cloudPercent >= PARTLY_CLOUDY_PERCENT ? "partly-cloudy" : "clear";
}

function reaches(reading: number | null, threshold: number): boolean {
  return reading !== null && reading >= threshold;
}
