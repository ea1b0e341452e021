import { distanceM, type LatLon } from "@fairlead/core/geo";
import { MINUTE_MS } from "@fairlead/core/time/durations";
import { proxy, useSnapshot } from "valtio";
import { isFixStale, type NavFix } from "@/position/fix";
import { useClock } from "@/time/clock";

/** Weather and alerts differ little within this distance. */
const SAME_WATERS_M = 10_000;

/** With no fix for longer than this, a fast boat may have left those waters. */
const AREA_HOLDS_MS = 20 * MINUTE_MS;

/** How far the phone lets the app use location. "off" is the phone's own location switch. */
export type Access = "checking" | "unasked" | "denied" | "off" | "approximate" | "precise";

interface Boat {
  access: Access;
  /** Whether the system would still show its permission prompt. */
  canAsk: boolean;
  fix: NavFix | null;
  /** The fix in long strides, for requests that should not repeat with every tick. */
  area: LatLon | null;
}

export const BOAT_AT_START: Boat = { access: "checking", canAsk: false, fix: null, area: null };

/** In memory only. `gpsWatch.ts` writes it and everything else reads it. */
export const boat = proxy<Boat>({ ...BOAT_AT_START });

/** Renders again with every GPS tick, so use it in the smallest component that shows the fix. */
export function useFix(): NavFix | null {
  return useSnapshot(boat).fix;
}

export function useIsStale(fix: NavFix | null): boolean {
  return useClock((nowMs) => fix !== null && isFixStale(fix, nowMs));
}

export function useArea(): LatLon | null {
  return useSnapshot(boat).area;
}

/** The fix, only while it is exact and current: for a figure that is shown with no caveat. */
export function useGoodFix(): NavFix | null {
  const fix = useFix();
  return useIsStale(fix) || fix?.isApproximate ? null : fix;
}

/** Whether the last fix is recent enough to say which waters the boat is in. */
export function useIsLocated(): boolean {
  const hasArea = useArea() !== null;
  return useClock(
    (nowMs) => hasArea && boat.fix !== null && nowMs - boat.fix.timeMs <= AREA_HOLDS_MS,
  );
}

/** Whether data for a position can still be called the boat's own. */
export function useIsBoatNear(position: LatLon | null | undefined): boolean {
  const area = useArea();
  const isLocated = useIsLocated();
  return isLocated && !!area && !!position && distanceM(area, position) <= SAME_WATERS_M;
}

export function useAccess(): Access {
  return useSnapshot(boat).access;
}

/** No fix will come until the boater does something. */
export function isBlocked(access: Access): boolean {
  return access === "unasked" || access === "denied" || access === "off";
}
