import type { WeatherAlert } from "@fairlead/core/api/alerts";
import type { TimeZone } from "@fairlead/core/api/timeZone";
import { useSnapshot } from "valtio";
import { alertsInForce, overallCheck, type AlertCheck } from "@/alerts/alertRules";
import { pushed } from "@/alerts/pushNotices";
import { alertsRequest, weatherRequest } from "@/api/requests";
import { useAnswer, useSavedAnswer } from "@/api/useAnswer";
import { useWeatherPlace } from "@/locations/useWeatherPlace";
import { useArea } from "@/position/boat";
import { HERE } from "@/storage/savedAnswers";
import { useMinute } from "@/time/clock";

export interface Alerts {
  alerts: WeatherAlert[];
  check: AlertCheck;
  /** What was checked: "your position and Newport". Empty when there is no place to check. */
  scope: string;
  /** The chosen place's, once its weather has told it. */
  zone: TimeZone | undefined;
  nowMs: number;
}

/** The alerts for the boat's position and for the chosen weather location, together. */
export function useAlerts(): Alerts {
  const nowMs = useMinute();
  const area = useArea();
  const place = useWeatherPlace();
  const atBoat = useAnswer(alertsRequest({ id: HERE, position: area }));
  const atPlace = useAnswer(alertsRequest(place));
  const byPush = useSnapshot(pushed).alerts;
  const zone = useSavedAnswer(weatherRequest(place)).data?.data.timeZone;

  const held = [atBoat, atPlace].flatMap(({ answer }) => answer?.data.alerts ?? []);
  const checked = [
    ...(area ? [{ name: "your position", state: atBoat }] : []),
    ...(place.id === HERE ? [] : [{ name: place.name, state: atPlace }]),
  ];
  return {
    alerts: alertsInForce([...held, ...byPush], nowMs),
    check: overallCheck(
      checked.map(({ state }) => state),
      nowMs,
    ),
    scope: checked.map(({ name }) => name).join(" and "),
    zone,
    nowMs,
  };
}
