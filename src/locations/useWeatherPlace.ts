import type { Subject } from "@/api/requests";
import { useSavedLocations } from "@/locations/savedLocations";
import { useArea } from "@/position/boat";
import { HERE } from "@/storage/savedAnswers";
import { useSettings } from "@/storage/settings";

export const CURRENT_POSITION = "Current position";

export interface WeatherPlace extends Subject {
  name: string;
}

/** The chosen weather location, or wherever the boat is. */
export function useWeatherPlace(): WeatherPlace {
  const { weatherLocationId } = useSettings();
  const saved = useSavedLocations("weather");
  const area = useArea();

  const chosen = saved.find(({ id }) => id === weatherLocationId) ?? saved[0];
  if (!chosen || weatherLocationId === HERE) {
    return { id: HERE, name: CURRENT_POSITION, position: area };
  }
  return { id: chosen.id, name: chosen.name, position: chosen };
}
