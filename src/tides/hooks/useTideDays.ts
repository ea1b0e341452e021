import type { Station } from "@fairlead/core/api/tides";
import { predictTide, type Tide } from "@fairlead/core/tides/predict";
import { addDaysToDate, daySpan } from "@fairlead/core/time/zone";
import { useMemo } from "react";

/** Predicted on the phone from the station's harmonics, with or without a signal. */
export function useTideDays(station: Station, firstDate: string, dayCount: number): Tide {
  return useMemo(() => {
    const { startMs } = daySpan(station.timeZone, firstDate);
    const { endMs } = daySpan(station.timeZone, addDaysToDate(firstDate, dayCount - 1));
    return predictTide(station, { startMs, endMs });
  }, [station, firstDate, dayCount]);
}
