import { distanceM } from "@fairlead/core/geo";
import { SECOND_MS } from "@fairlead/core/time/durations";
import { AppState } from "react-native";
import { ref } from "valtio";
import { subscribeKey } from "valtio/utils";
import { logFailure } from "@/log";
import { boat, BOAT_AT_START, isBlocked, type Access } from "@/position/boat";
import { isFixStale, toFix, type NavFix } from "@/position/fix";
import type { Gps, GpsPermission, GpsReading, Subscription } from "@/services";
import { onForeground } from "@/time/clock";

/** iOS ends a watch on an error and may pause one at anchor. Twice this is before a fix is stale. */
const SILENCE_MS = 10 * SECOND_MS;

/** Well inside the 5 km within which the server matches alerts, so none is missed by lagging. */
const AREA_STRIDE_M = 2000;

let recentFixes: NavFix[] = [];

/** Runs the app's one GPS watch whenever the phone allows it. */
export function startGpsWatch(gps: Gps): () => void {
  Object.assign(boat, BOAT_AT_START);
  recentFixes = [];
  let watch: Promise<Subscription | void> = Promise.resolve();
  let heardAtMs = Date.now();

  function onReading(reading: GpsReading): void {
    heardAtMs = Date.now();
    takeReading(reading);
  }

  /** The old watch ends after the new one starts, so a search for satellites carries on. */
  function replaceWatch(next: Promise<Subscription | void>): void {
    const previous = watch;
    watch = next.catch(logFailure("Starting the GPS"));
    void watch.then(async () => (await previous)?.remove());
  }

  function restart(): void {
    if (isBlocked(boat.access)) replaceWatch(Promise.resolve());
    else replaceWatch(gps.watch(onReading, logFailure("The GPS")));
  }

  /** Reads the permission and never asks: Android's prompt itself counts as leaving the app. */
  async function recheck(): Promise<void> {
    const before = boat.access;
    await readAccess(gps).catch(logFailure("Reading the location permission"));
    if (boat.access === before) restart();
  }

  const stopFollowingAccess = subscribeKey(boat, "access", restart);
  const stopFollowingApp = onForeground(recheck);
  const watchdog = setInterval(() => {
    const isSilent = Date.now() - heardAtMs >= SILENCE_MS;
    if (isSilent && AppState.currentState !== "background") void recheck();
  }, SILENCE_MS);
  void recheck();

  return () => {
    stopFollowingAccess();
    stopFollowingApp();
    clearInterval(watchdog);
    replaceWatch(Promise.resolve());
  };
}

export async function askForLocation(gps: Gps): Promise<void> {
  await gps.requestPermission();
  await readAccess(gps);
}

async function readAccess(gps: Gps): Promise<void> {
  const [isSwitchedOn, permission] = await Promise.all([gps.isSwitchedOn(), gps.readPermission()]);
  // The switch comes first, because iOS also reports it as a denied permission.
  boat.access = isSwitchedOn ? accessOf(permission) : "off";
  boat.canAsk = isSwitchedOn && permission.status !== "granted" && permission.canAskAgain;
  if (boat.access === "denied") {
    boat.fix = null;
    boat.area = null;
  }
}

function accessOf({ status, ios, android }: GpsPermission): Access {
  if (status === "undetermined") return "unasked";
  if (status === "denied") return "denied";
  return ios?.accuracy === "reduced" || android?.accuracy === "coarse" ? "approximate" : "precise";
}

function takeReading(reading: GpsReading): void {
  // A phone whose clock runs behind GPS time would otherwise keep a fix current for too long.
  const timestamp = Math.min(reading.timestamp, Date.now());
  const fix = toFix({ ...reading, timestamp }, recentFixes, boat.access === "approximate");
  if (!fix || isReplay(fix)) return;
  recentFixes = [...recentFixes.filter((earlier) => !isFixStale(earlier, fix.timeMs)), fix];
  boat.fix = ref(fix);
  if (!boat.area || distanceM(boat.area, fix) > AREA_STRIDE_M) {
    boat.area = ref({ lat: fix.lat, lon: fix.lon });
  }
}

/** A new watch can begin with an old fix. One that is older because the clock went back is kept. */
function isReplay(fix: NavFix): boolean {
  return boat.fix !== null && fix.timeMs < boat.fix.timeMs && boat.fix.timeMs <= Date.now();
}
