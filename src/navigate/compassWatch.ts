import { wrapDeg, wrapSignedDeg } from "@fairlead/core/geo";
import { proxy } from "valtio";
import { logFailure } from "@/log";
import type { CompassSensor, CompassReading, Subscription } from "@/services";

/** On iOS, 2 means within 35°. */
const REQUIRED_ACCURACY = 2;

/** A field outside the Earth's means a magnet or steel near the phone. */
const EARTH_FIELD_MICROTESLA = { weakest: 25, strongest: 65 };

/** Android's true heading can be validly negative. Only exactly this means unknown. */
const UNKNOWN_HEADING = -1;

interface CompassState {
  isPresent: boolean;
  headingDeg: { magnetic: number | null; true: number | null };
  isInaccurate: boolean;
  isFieldDisturbed: boolean;
}

function beforeFirstReading(): CompassState {
  return {
    isPresent: true,
    headingDeg: { magnetic: null, true: null },
    isInaccurate: false,
    isFieldDisturbed: false,
  };
}

export const compassState = proxy(beforeFirstReading());

export function startCompassWatch(compass: CompassSensor): () => void {
  Object.assign(compassState, beforeFirstReading());
  const watching = subscribe(compass).catch(logFailure("Starting the compass"));
  return () => {
    void watching.then((subscriptions) => subscriptions?.forEach((each) => each.remove()));
  };
}

/** The angle to turn the card to, which may be past 360°, so that it never spins the long way. */
export function turnedShortWay(fromDeg: number, headingDeg: number): number {
  return fromDeg + wrapSignedDeg(headingDeg - fromDeg);
}

async function subscribe(compass: CompassSensor): Promise<Subscription[]> {
  compassState.isPresent = await compass.isPresent();
  if (!compassState.isPresent) return [];
  return [await compass.watchHeading(takeHeading), compass.watchField(takeField)];
}

function takeHeading({ magHeading, trueHeading, accuracy }: CompassReading): void {
  const wholeDegrees = (degrees: number): number | null =>
    degrees === UNKNOWN_HEADING ? null : wrapDeg(Math.round(degrees));
  compassState.headingDeg.magnetic = wholeDegrees(magHeading);
  compassState.headingDeg.true = wholeDegrees(trueHeading);
  compassState.isInaccurate = accuracy < REQUIRED_ACCURACY;
}

function takeField({ x, y, z }: { x: number; y: number; z: number }): void {
  const strength = Math.hypot(x, y, z);
  compassState.isFieldDisturbed =
    strength < EARTH_FIELD_MICROTESLA.weakest || strength > EARTH_FIELD_MICROTESLA.strongest;
}
