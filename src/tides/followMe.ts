import { distanceM, type LatLon } from "@fairlead/core/geo";
import { MINUTE_MS } from "@fairlead/core/time/durations";
import { proxy, ref } from "valtio";
import { subscribeKey } from "valtio/utils";
import { boat } from "@/position/boat";
import { onTick } from "@/time/clock";

const RESOLVE_AFTER_M = 5000;
const RESOLVE_AFTER_MS = 15 * MINUTE_MS;

/** Where the boat was when its nearest station was last chosen. */
export const followMe = proxy<{ position: LatLon | null }>({ position: null });

let resolvedAtMs = 0;

export function resolveFollowMe(): void {
  if (!boat.fix) return;
  followMe.position = ref({ lat: boat.fix.lat, lon: boat.fix.lon });
  resolvedAtMs = Date.now();
}

export function startFollowMe(): () => void {
  followMe.position = null;
  const stops = [subscribeKey(boat, "fix", resolveIfDue), onTick(resolveIfDue)];
  return () => stops.forEach((stop) => stop());
}

function resolveIfDue(): void {
  if (!boat.fix) return;
  const isDue =
    followMe.position === null ||
    distanceM(followMe.position, boat.fix) > RESOLVE_AFTER_M ||
    Date.now() - resolvedAtMs >= RESOLVE_AFTER_MS;
  if (isDue) resolveFollowMe();
}
