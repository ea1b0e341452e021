import { OFF_NEWPORT, PHONE_TRAITS, TABLET_TRAITS, type Phone } from "../phone/phone";

/** What each switch in the dev menu does to the simulated phone. */
export const SWITCHES: Record<string, { on: Partial<Phone>; off: Partial<Phone> }> = {
  Offline: { on: { isOnline: false }, off: { isOnline: true } },
  "GPS silent": { on: { seesSatellites: false }, off: { seesSatellites: true } },
  "Location denied": {
    on: { locationPermission: "denied" },
    off: { locationPermission: "precise" },
  },
  Approximate: {
    on: { locationPermission: "approximate" },
    off: { locationPermission: "precise" },
  },
  "Camera denied": { on: { allowsCamera: false }, off: { allowsCamera: true } },
  "5 m/s on 090°": {
    on: { speedMps: 5, courseDeg: 90, headingDeg: 104 },
    off: { speedMps: 0, headingDeg: 350 },
  },
  "Inland lake": { on: { position: { lat: 43.61, lon: -71.34 } }, off: { position: OFF_NEWPORT } },
  "Magnet nearby": { on: { fieldMicrotesla: 140 }, off: { fieldMicrotesla: 51 } },
  "No dialer": { on: { opensLinks: false }, off: { opensLinks: true } },
  Tablet: { on: { traits: TABLET_TRAITS }, off: { traits: PHONE_TRAITS } },
};
