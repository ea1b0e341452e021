import type { WeatherAlert } from "@fairlead/core/api/alerts";
import type { TimeZone } from "@fairlead/core/api/timeZone";
import { useSnapshot } from "valtio";
import { alertsInForce, overallCheck, type AlertCheck } from "@/alerts/alertRules";
import { pushed } from "@/alerts/pushNotices";
import { alertsRequest, weatherRequest } from "@/api/requests";
import { useAnswer, useSavedAnswer } from "@/api/useAnswer";
import { useWeatherPlace } from "@/locations/useWeatherPlace";
import { useArea, useIsBoatNear, useIsLocated } from "@/position/boat";
import { HERE } from "@/storage/savedAnswers";
import { useMinute } from "@/time/clock";

export interface Alerts {
  alerts: WeatherAlert[];
  check: AlertCheck;
  /** What was checked: "your position and Newport". Empty when there is no place to check. */
  scope: string;
  /** Which of the two places an event is for, when it is not for both. */
  onlyAt: (event: string) => string | null;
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
  const isLocated = useIsLocated();
  const isAnswerNear = useIsBoatNear(atBoat.answer?.position);

  const alertsOf = (state: typeof atBoat): WeatherAlert[] => state.answer?.data.alerts ?? [];
  const chosen = place.id === HERE ? [] : [{ name: place.name, state: atPlace }];
  const checked = isLocated ? [{ name: "your position", state: atBoat }, ...chosen] : chosen;
  // An alert from where the boat was still shows, but never as if it were for here.
  const isLeftBehind = !isAnswerNear && alertsInForce(alertsOf(atBoat), nowMs).length > 0;
  const named = isLeftBehind
    ? [{ name: "an earlier position", state: atBoat }, ...chosen]
    : checked;

  return {
    alerts: alertsInForce([...alertsOf(atBoat), ...alertsOf(atPlace), ...byPush], nowMs),
    check: overallCheck(
      checked.map(({ state }) => state),
      nowMs,
    ),
    scope: named.map(({ name }) => name).join(" and "),
    onlyAt: (event) => {
      const [first, second] = named.filter(({ state }) =>
        alertsOf(state).some((alert) => alert.event === event),
      );
      return first && !second && (isLeftBehind || named.length > 1) ? first.name : null;
    },
    zone,
    nowMs,
  };
}
