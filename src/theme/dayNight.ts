import type { LatLon } from "@fairlead/core/geo";
import { roundTo } from "@fairlead/core/numbers";
import { isDark } from "@fairlead/core/sky";
import { subscribeKey } from "valtio/utils";
import { logFailure } from "@/log";
import { boat } from "@/position/boat";
import { changeSettings, settings, type AppSettings } from "@/storage/settings";
import type { ThemeName } from "@/theme/palettes";

/** With no position ever known, auto goes by the phone's clock. */
const DAYTIME = { fromHour: 6, untilHour: 19 };

export function themeAt(
  choice: AppSettings["theme"],
  place: LatLon | null,
  nowMs: number,
): ThemeName {
  if (choice !== "auto") return choice;
  if (place) return isDark(place, nowMs) ? "night" : "day";
  const hour = new Date(nowMs).getHours();
  return hour >= DAYTIME.fromHour && hour < DAYTIME.untilHour ? "day" : "night";
}

/** Saves the opposite of what is showing, so that auto cannot switch it back. */
export function flipTheme(): void {
  const showing = themeAt(settings.theme, boat.area ?? settings.sunPlace, Date.now());
  changeSettings({ theme: showing === "day" ? "night" : "day" });
}

/** Stores the boat's whereabouts to a tenth of a degree, which places sunset within a minute. */
export function startKeepingSunPlace(): () => void {
  return subscribeKey(boat, "area", (area) => {
    if (!area) return;
    const sunPlace = { lat: roundTo(area.lat, 1), lon: roundTo(area.lon, 1) };
    changeSettings({ sunPlace }, logFailure("Saving the place for sunset"));
  });
}
