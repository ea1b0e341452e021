import type { WeatherAlert } from "@fairlead/core/api/alerts";
import { HOUR_MS, hourStartMs, toIso } from "@fairlead/core/time/durations";

/** Issued at the top of this hour, starting three hours on and ending fifteen hours on. */
export function fixedAdvisory(nowMs: number): WeatherAlert {
  const hourMs = hourStartMs(nowMs);
  return {
    id: "sample-advisory",
    event: "Small Craft Advisory",
    headline: "Small Craft Advisory for Rhode Island Sound (sample data)",
    severity: "Minor",
    effective: toIso(hourMs),
    onset: toIso(hourMs + 3 * HOUR_MS),
    expires: toIso(hourMs + 15 * HOUR_MS),
    area: "Rhode Island Sound",
    description:
      "* WHAT...Southwest winds 15 to 20 kt with\ngusts up to 28 kt.\n\n* WHERE...Rhode Island Sound.",
    instruction: "Small boats should stay in port.",
  };
}

/** What the fake push delivers. */
export function cannedWarning(nowMs: number): WeatherAlert {
  return {
    id: "sample-warning",
    event: "Special Marine Warning",
    headline: "Special Marine Warning for Narragansett Bay (sample data)",
    severity: "Severe",
    effective: toIso(nowMs - HOUR_MS / 12),
    onset: null,
    expires: toIso(nowMs + HOUR_MS),
    area: "Narragansett Bay",
    description: "A strong thunderstorm is moving east at 25 kt.",
    instruction: "Move to a safe harbor.",
  };
}
