import type { Condition, WeatherHour } from "@fairlead/core/api/weather";
import { compassPoint } from "@fairlead/core/compass";
import { METERS_PER_NAUTICAL_MILE, spell, UNKNOWN } from "@fairlead/core/units";
import type { TimeFormat } from "@/time/timeFormat";
import type { IconName } from "@/ui/Icon";
import type { Units } from "@/ui/useUnits";

export const CONDITIONS: Record<Condition, { name: string; icon: IconName; nightIcon?: IconName }> =
  {
    thunderstorms: { name: "Thunderstorms possible", icon: "thunderstorms" },
    snow: { name: "Snow", icon: "snow" },
    rain: { name: "Rain", icon: "rain" },
    fog: { name: "Fog", icon: "fog" },
    cloudy: { name: "Cloudy", icon: "cloudy" },
    "partly-cloudy": {
      name: "Partly cloudy",
      icon: "partlyCloudy",
      nightIcon: "partlyCloudyNight",
    },
    clear: { name: "Clear", icon: "day", nightIcon: "night" },
  };

export function windPoint(windDeg: number | null): string {
  return windDeg === null ? UNKNOWN : compassPoint(windDeg);
}

export function windFromText(windDeg: number | null): string {
  return windDeg === null ? "Wind" : `Wind from ${compassPoint(windDeg)}`;
}

/** The terms of marine forecasts: under 1 km, to 2 nm, to 5 nm, and beyond. */
export function visibilityWord(visKm: number): string {
  const visNm = (visKm * 1000) / METERS_PER_NAUTICAL_MILE;
  if (visKm < 1) return "Very poor";
  if (visNm < 2) return "Poor";
  return visNm <= 5 ? "Moderate" : "Good";
}

/** An hour of the forecast as a screen reader says it. */
export function spokenHour(hour: WeatherHour, units: Units, format: TimeFormat): string {
  return [
    format.hour(Date.parse(hour.time)),
    `${windFromText(hour.windDeg)}, ${spell(units.wind(hour.windKph))}`,
    hour.gustKph !== null && `Gusts ${spell(units.wind(hour.gustKph))}`,
    hour.waveHeightM !== null && `Waves ${spell(units.waves(hour.waveHeightM))}`,
    hour.condition && CONDITIONS[hour.condition].name,
    hour.tempC !== null && spell(units.temp(hour.tempC)),
  ]
    .filter(Boolean)
    .join(". ");
}
