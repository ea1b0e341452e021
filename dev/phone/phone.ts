import type { WeatherAlert } from "@fairlead/core/api/alerts";
import type { LatLon } from "@fairlead/core/geo";
import { proxy } from "valtio";
import type { HandsetTraits } from "@/services";

export const OFF_NEWPORT: LatLon = { lat: 41.441, lon: -71.3913 };

export const PHONE_TRAITS: HandsetTraits = {
  isTabletSized: false,
  modelId: "iPhone17,1",
  hasTelephonyFeature: true,
};
export const TABLET_TRAITS: HandsetTraits = {
  isTabletSized: true,
  modelId: "iPad16,3",
  hasTelephonyFeature: false,
};

/** Something that a real phone would have opened. */
export type Opened =
  | { kind: "link"; url: string }
  | { kind: "settings" }
  | { kind: "share"; text: string; imageUri: string | null };

/** A simulated phone on a simulated boat. The dev menu and the tests change it; the stand-ins read it. */
export interface Phone {
  traits: HandsetTraits;
  uses24HourClock: boolean;
  isOnline: boolean;
  opensLinks: boolean;
  allowsCamera: boolean;

  locationPermission: "undetermined" | "denied" | "approximate" | "precise";
  isLocationOn: boolean;
  seesSatellites: boolean;
  position: LatLon;
  accuracyM: number;
  speedMps: number;
  courseDeg: number;

  hasCompass: boolean;
  headingDeg: number;
  compassAccuracy: number;
  fieldMicrotesla: number;

  /** Setting it delivers a push notice. */
  pushedAlert: WeatherAlert | null;

  // What the app has done.
  opened: Opened[];
  clipboard: string;
  isKeptAwake: boolean;
  keptPhotos: string[];
}

export function newPhone(changes: Partial<Phone> = {}): Phone {
  return proxy<Phone>({
    traits: PHONE_TRAITS,
    uses24HourClock: false,
    isOnline: true,
    opensLinks: true,
    allowsCamera: true,
    locationPermission: "precise",
    isLocationOn: true,
    seesSatellites: true,
    position: OFF_NEWPORT,
    accuracyM: 5,
    speedMps: 0,
    courseDeg: 0,
    hasCompass: true,
    headingDeg: 59,
    compassAccuracy: 3,
    fieldMicrotesla: 51,
    pushedAlert: null,
    opened: [],
    clipboard: "",
    isKeptAwake: false,
    keptPhotos: [],
    ...changes,
  });
}
