import { bearingDeg, distanceM, type LatLon } from "@fairlead/core/geo";
import { SECOND_MS } from "@fairlead/core/time/durations";
import { Platform } from "react-native";
import type { GpsReading } from "@/services";

const STALE_AFTER_MS = 30 * SECOND_MS;

/** Slower than this is GPS noise: the speed reads 0 and there is no course. */
const STANDING_STILL_MPS = 0.3;

/** Fixes closer in time than this give a speed that is mostly position error. */
const MIN_DERIVING_GAP_MS = 5 * SECOND_MS;

/** Staying inside the accuracy circle counts as stopped once it could hide no more speed than this. */
const HIDDEN_SPEED_MPS = 1;

/** GPS under open sky is within about 15 m. A fix much worse than that deserves a warning. */
const WEAK_ACCURACY_M = 50;

export interface NavFix extends LatLon {
  accuracyM: number | null;
  speedMps: number | null;
  courseDeg: number | null;
  /** When the GPS took it, which can be well before it arrived. */
  timeMs: number;
  /** The phone gave a deliberately coarse position, because only that is permitted. */
  isApproximate: boolean;
}

type Motion = Pick<NavFix, "speedMps" | "courseDeg">;

const UNKNOWN_MOTION: Motion = { speedMps: null, courseDeg: null };
const STILL: Motion = { speedMps: 0, courseDeg: null };

/**
 * Turns what the phone reports into a fix, or null if the phone marks it invalid.
 * `recent` holds the fixes before it, oldest first.
 */
export function toFix(
  reading: GpsReading,
  recent: NavFix[],
  isApproximate: boolean,
): NavFix | null {
  const { latitude: lat, longitude: lon, accuracy: accuracyM } = reading.coords;
  if (accuracyM !== null && accuracyM < 0) return null;

  const fix = { lat, lon, accuracyM, timeMs: reading.timestamp, isApproximate, ...UNKNOWN_MOTION };
  if (isApproximate) return fix;

  const derived = derivedMotion(fix, recent);
  const motion = {
    speedMps: reported(reading.coords.speed) ?? derived.speedMps,
    courseDeg: reported(reading.coords.heading) ?? derived.courseDeg,
  };
  const isStill = motion.speedMps !== null && motion.speedMps < STANDING_STILL_MPS;
  return { ...fix, ...(isStill ? STILL : motion) };
}

export function isFixStale(fix: Pick<NavFix, "timeMs">, nowMs: number): boolean {
  return nowMs - fix.timeMs > STALE_AFTER_MS;
}

export function isWeak(fix: NavFix): boolean {
  return fix.accuracyM === null || fix.accuracyM > WEAK_ACCURACY_M;
}

/** Rounded up, so that a position never sounds better than it is. */
export function wholeMeters(accuracyM: number): number {
  return Math.ceil(accuracyM);
}

/** iOS reports an unknown speed or course as negative, and Android as exactly 0. */
function reported(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return Platform.OS === "android" && value === 0 ? null : value;
}

/** From the latest fix that is at least 5 s back and clearly somewhere else. */
function derivedMotion(fix: NavFix, recent: NavFix[]): Motion {
  const legs = recent
    .filter((from) => fix.timeMs - from.timeMs >= MIN_DERIVING_GAP_MS)
    .filter((from) => !isFixStale(from, fix.timeMs) && !isWeak(from) && !isWeak(fix))
    .map((from) => ({
      from,
      movedM: distanceM(from, fix),
      errorM: Math.max(from.accuracyM ?? 0, fix.accuracyM ?? 0),
      elapsedS: (fix.timeMs - from.timeMs) / SECOND_MS,
    }));

  for (const { from, movedM, errorM, elapsedS } of legs.toReversed()) {
    if (movedM > errorM) return { speedMps: movedM / elapsedS, courseDeg: bearingDeg(from, fix) };
    if (errorM / elapsedS <= HIDDEN_SPEED_MPS) return STILL;
  }
  return UNKNOWN_MOTION;
}
