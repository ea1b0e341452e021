import * as Location from "expo-location";
import { Magnetometer } from "expo-sensors";
import type { CompassSensor, Gps } from "@/services";

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // Android's default waits for 25 m of movement, so a fix at anchor would go stale.
  distanceInterval: 0,
  timeInterval: 1000,
  // Declining that dialog would end the watch, even though GPS works.
  mayShowUserSettingsDialog: false,
};

const FIELD_INTERVAL_MS = 500;

export const gps: Gps = {
  isSwitchedOn: Location.hasServicesEnabledAsync,
  readPermission: Location.getForegroundPermissionsAsync,
  requestPermission: Location.requestForegroundPermissionsAsync,
  watch: (onReading, onError) => Location.watchPositionAsync(WATCH_OPTIONS, onReading, onError),
};

export const compass: CompassSensor = {
  isPresent: () => Magnetometer.isAvailableAsync(),
  watchHeading: (onReading) => Location.watchHeadingAsync(onReading),
  watchField: (onField) => {
    Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
    return Magnetometer.addListener(onField);
  },
};
