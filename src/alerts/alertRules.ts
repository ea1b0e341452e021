import { mostSevereFirst, type AlertsAnswer, type WeatherAlert } from "@fairlead/core/api/alerts";
import { MINUTE_MS } from "@fairlead/core/time/durations";
import type { AnswerState } from "@/api/useAnswer";

/** When the server's last import is older than this, its silence means nothing. */
const TRUSTED_FOR_MS = 30 * MINUTE_MS;

/** How far the absence of an alert can be trusted. */
export type AlertCheck =
  { status: "failed" | "checking" | "uncovered" } | { status: "checked"; atMs: number };

/** Those that have not ended, each once, most severe first. */
export function alertsInForce(alerts: readonly WeatherAlert[], nowMs: number): WeatherAlert[] {
  return alerts
    .filter((alert, index) => alerts.findIndex(({ id }) => id === alert.id) === index)
    .filter((alert) => Date.parse(alert.expires) > nowMs)
    .sort(mostSevereFirst);
}

export function startOf(alert: WeatherAlert): number {
  return Date.parse(alert.onset ?? alert.effective);
}

/** The least reassuring of the checks for the places covered. */
export function overallCheck(states: AnswerState<AlertsAnswer>[], nowMs: number): AlertCheck {
  const checks = states.map((state) => checkOf(state, nowMs));
  for (const status of ["failed", "checking", "uncovered"] as const) {
    if (checks.some((check) => check.status === status)) return { status };
  }
  const times = checks.flatMap((check) => (check.status === "checked" ? check.atMs : []));
  return times.length > 0 ? { status: "checked", atMs: Math.min(...times) } : { status: "failed" };
}

function checkOf(state: AnswerState<AlertsAnswer>, nowMs: number): AlertCheck {
  if (state.failure) return { status: "failed" };
  if (!state.answer || !state.isLive) return { status: "checking" };

  const { covered, checkedAt } = state.answer.data;
  if (!covered) return { status: "uncovered" };
  if (checkedAt === null || nowMs - Date.parse(checkedAt) > TRUSTED_FOR_MS) {
    return { status: state.isFetching ? "checking" : "failed" };
  }
  return { status: "checked", atMs: Date.parse(checkedAt) };
}
