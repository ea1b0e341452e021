import { UNKNOWN } from "@fairlead/core/units";
import { isFixStale, wholeMeters, type NavFix } from "@/position/fix";
import { useClock } from "@/time/clock";
import { useTimeFormat, type TimeFormat } from "@/time/timeFormat";

export const APPROXIMATE = "Approximate position";

/** Always in meters, whatever the other units are. */
export function accuracyText(accuracyM: number | null): string {
  return accuracyM === null ? UNKNOWN : `±${wholeMeters(accuracyM)} m`;
}

/** What must be said wherever this fix is shown or sent. Empty when it is exact and current. */
export function fixCaveat(fix: NavFix, nowMs: number, format: TimeFormat): string {
  return [lastFixText(fix, nowMs, format), fix.isApproximate && APPROXIMATE]
    .filter(Boolean)
    .join(". ");
}

export function useFixCaveat(fix: NavFix | null): string {
  const format = useTimeFormat();
  return useClock((nowMs) => (fix ? fixCaveat(fix, nowMs, format) : ""));
}

/** "Last fix 3:57 PM" once a fix is stale, and null while it is current. */
export function useLastFixText(fix: NavFix | null): string | null {
  const format = useTimeFormat();
  return useClock((nowMs) => fix && lastFixText(fix, nowMs, format));
}

function lastFixText(fix: NavFix, nowMs: number, format: TimeFormat): string | null {
  return isFixStale(fix, nowMs) ? `Last fix ${format.past(fix.timeMs, nowMs)}` : null;
}
