import type { WeatherSnapshot } from "@fairlead/core/api/weather";
import { distanceM, type LatLon } from "@fairlead/core/geo";
import { weatherRequest } from "@/api/requests";
import { useAnswer, type AnswerState } from "@/api/useAnswer";
import { useWeatherPlace } from "@/locations/useWeatherPlace";
import { useMinute } from "@/time/clock";
import { useTimeFormat } from "@/time/timeFormat";
import { forecastAt, type Forecast } from "@/weather/forecastAt";

/** Within this of the boat, weather saved for an earlier position is still the boat's weather. */
const SAME_WEATHER_M = 10_000;

export interface Report extends Forecast {
  snapshot: WeatherSnapshot;
  /** Where the forecast is for. */
  position: LatLon;
  /** "As of 3:45 PM" */
  asOf: string;
  nowMs: number;
}

interface Weather {
  locationId: string;
  name: string;
  state: AnswerState<WeatherSnapshot>;
  report: Report | null;
}

/** The weather of the chosen place. */
export function useWeather(): Weather {
  const place = useWeatherPlace();
  const state = useAnswer(weatherRequest(place));
  const nowMs = useMinute();
  const format = useTimeFormat(state.answer?.data.timeZone);

  const weather = { locationId: place.id, name: place.name, state, report: null };
  if (!state.answer?.position) return weather;

  const { data: snapshot, position, fetchedAtMs } = state.answer;
  const forecast = forecastAt(snapshot, fetchedAtMs, nowMs);
  const isLeftBehind = !place.position || distanceM(place.position, position) > SAME_WEATHER_M;
  return {
    ...weather,
    name: isLeftBehind ? "Earlier position" : place.name,
    report: {
      ...forecast,
      isSaved: forecast.isSaved || state.failure !== null,
      snapshot,
      position,
      asOf: `As of ${format.past(fetchedAtMs, nowMs)}${format.zoneIfForeign(fetchedAtMs)}`,
      nowMs,
    },
  };
}
