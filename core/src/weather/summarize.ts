import type { Condition, WeatherDay, WeatherHour } from "../api/weather";
import { windFromDeg, windVector } from "./wind";

/** Rain, snow or fog names a day when it lasts this long: a passing shower does not. */
const LASTING_HOURS = 3;

const CLEAREST_FIRST: Condition[] = ["clear", "partly-cloudy", "cloudy"];

/** The figures for a day, or for what is left of one. There must be at least one hour. */
export function summarizeHours(
  hours: WeatherHour[],
): Omit<WeatherDay, "date" | "sunrise" | "sunset" | "hours"> {
  if (hours.length === 0) throw new RangeError("There are no hours to summarize.");
  const windsKph = hours.map((hour) => hour.windKph);
  return {
    minWindKph: Math.min(...windsKph),
    maxWindKph: Math.max(...windsKph),
    maxGustKph: highestKnown(hours.map((hour) => hour.gustKph)),
    windDeg: prevailingWindDeg(hours),
    maxWaveHeightM: highestKnown(hours.map((hour) => hour.waveHeightM)),
    condition: prevailingCondition(hours.map((hour) => hour.condition)),
  };
}

function highestKnown(readings: (number | null)[]): number | null {
  const known = readings.filter((reading) => reading !== null);
  return known.length > 0 ? Math.max(...known) : null;
}

/** The vector mean, so that a strong wind counts for more than a breath. */
function prevailingWindDeg(hours: WeatherHour[]): number | null {
  const total = { east: 0, north: 0 };
  for (const { windKph, windDeg } of hours) {
    if (windDeg === null) continue;
    const { east, north } = windVector(windKph, windDeg);
    total.east += east;
    total.north += north;
  }
  return windFromDeg(total);
}

function prevailingCondition(conditions: (Condition | null)[]): Condition | null {
  const hoursOf = (wanted: Condition): number =>
    conditions.filter((condition) => condition === wanted).length;
  const lastingHours = Math.min(LASTING_HOURS, conditions.length / 2);

  if (hoursOf("thunderstorms") > 0) return "thunderstorms";
  if (hoursOf("snow") + hoursOf("rain") >= lastingHours) {
    return hoursOf("snow") >= hoursOf("rain") ? "snow" : "rain";
  }
  if (hoursOf("fog") >= lastingHours) return "fog";
  return meanSky(conditions);
}

/** Half a day of sun and half of cloud is partly cloudy. */
function meanSky(conditions: (Condition | null)[]): Condition | null {
  const ranks = conditions
    .map((condition) => CLEAREST_FIRST.findIndex((sky) => sky === condition))
    .filter((rank) => rank >= 0);
  if (ranks.length === 0) return null;
  const meanRank = ranks.reduce((sum, rank) => sum + rank) / ranks.length;
  return CLEAREST_FIRST[Math.round(meanRank)] ?? null;
}
