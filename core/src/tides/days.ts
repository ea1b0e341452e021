import type { Station, TideDay } from "../api/tides";
import { roundTo } from "../numbers";
import { moonOn } from "../sky";
import { isWithin, toIso } from "../time/durations";
import { daySpan, localDates } from "../time/zone";
import { predictTide } from "./predict";

/** The station's tide table for today and the days after it, `count` in all. */
export function tideDays(station: Station, nowMs: number, count: number): TideDay[] {
  const days = localDates(station.timeZone, nowMs, count).map((date) => ({
    date,
    ...daySpan(station.timeZone, date),
  }));
  const { events } = predictTide(station, {
    startMs: Math.min(...days.map((day) => day.startMs)),
    endMs: Math.max(...days.map((day) => day.endMs)),
  });
  return days.map((day) => {
    const moon = moonOn(day);
    return {
      date: day.date,
      events: events
        .filter((event) => isWithin(day, event.timeMs))
        .map(({ timeMs, type, heightM }) => ({
          time: toIso(timeMs),
          type,
          heightM: roundTo(heightM, 3),
        })),
      moonPhase: moon.phase,
      moonIllumination: moon.illumination,
      fetchedAt: toIso(nowMs),
    };
  });
}
