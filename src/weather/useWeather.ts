import type { WeatherSnapshot } from "@fairlead/core/api/weather";
import type { LatLon } from "@fairlead/core/geo";
import { weatherRequest } from "@/api/requests";
import { useAnswer, type AnswerState } from "@/api/useAnswer";
import { useWeatherPlace } from "@/locations/useWeatherPlace";
import { useIsBoatNear } from "@/position/boat";
import { HERE } from "@/storage/savedAnswers";
import { useMinute } from "@/time/clock";
import { useTimeFormat } from "@/time/timeFormat";
import { forecastAt, type Forecast } from "@/weather/forecastAt";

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
  const isBoatNear = useIsBoatNear(state.answer?.position);
  const nowMs = useMinute();
  const format = useTimeFormat(state.answer?.data.timeZone);

  const weather = { locationId: place.id, name: place.name, state, report: null };
  if (!state.answer?.position) return weather;

  const { data: snapshot, position, fetchedAtMs } = state.answer;
  const forecast = forecastAt(snapshot, fetchedAtMs, nowMs);
  const isLeftBehind = place.id === HERE && !isBoatNear;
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
