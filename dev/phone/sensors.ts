import { computeDestinationPoint } from "geolib";
import type { CompassSensor, Gps, GpsPermission, Subscription } from "@/services";
import type { Phone } from "./phone";

const TICK_MS = 1000;
const APPROXIMATE_ACCURACY_M = 3000;

/** Magnetic variation off Rhode Island. */
const VARIATION_DEG = -14;

function everyTick(emit: () => void): Subscription {
  emit();
  const timer = setInterval(emit, TICK_MS);
  return { remove: () => clearInterval(timer) };
}

export function simulatedGps(phone: Phone): Gps {
  function permission(): GpsPermission {
    const given = phone.locationPermission;
    if (given === "undetermined") return { status: given, canAskAgain: true };
    if (given === "denied") return { status: given, canAskAgain: false };
    return {
      status: "granted",
      canAskAgain: true,
      ios: { accuracy: given === "precise" ? "full" : "reduced" },
    };
  }

  let sailedAtMs = Date.now();
  function sail(): void {
    const sailedM = (phone.speedMps * (Date.now() - sailedAtMs)) / 1000;
    sailedAtMs = Date.now();
    if (sailedM === 0) return;
    const { latitude, longitude } = computeDestinationPoint(
      phone.position,
      sailedM,
      phone.courseDeg,
    );
    phone.position = { lat: latitude, lon: longitude };
  }

  return {
    isSwitchedOn: async () => phone.isLocationOn,
    readPermission: async () => permission(),
    requestPermission: async () => {
      if (phone.locationPermission === "undetermined") phone.locationPermission = "precise";
      return permission();
    },
    watch: async (onReading) =>
      everyTick(() => {
        sail();
        if (!phone.seesSatellites || !phone.isLocationOn || permission().status !== "granted")
          return;
        onReading({
          timestamp: Date.now(),
          coords: {
            latitude: phone.position.lat,
            longitude: phone.position.lon,
            accuracy:
              phone.locationPermission === "precise" ? phone.accuracyM : APPROXIMATE_ACCURACY_M,
            speed: phone.speedMps,
            heading: phone.courseDeg,
          },
        });
      }),
  };
}

export function simulatedCompass(phone: Phone): CompassSensor {
  return {
    isPresent: async () => phone.hasCompass,
    watchHeading: async (onReading) =>
      everyTick(() =>
        onReading({
          magHeading: phone.headingDeg,
          trueHeading: phone.headingDeg + VARIATION_DEG,
          accuracy: phone.compassAccuracy,
        }),
      ),
    watchField: (onField) => everyTick(() => onField({ x: 0, y: 0, z: phone.fieldMicrotesla })),
  };
}
