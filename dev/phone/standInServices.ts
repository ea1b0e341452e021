import { subscribeKey } from "valtio/utils";
import type { Fetch, Photos, PushGateway, Services } from "@/services";
import { FICTIONAL_NUMBERS } from "../fictionalNumbers";
import { SketchMap } from "../map/SketchMap";
import { simulatedCamera, simulatedPhotoFolder } from "./camera";
import type { Phone } from "./phone";
import { simulatedCompass, simulatedGps } from "./sensors";

/** What the preview and the tests each supply in their own way. */
interface Surroundings {
  apiUrl: string;
  fetch: Fetch;
  openDatabase: Services["openDatabase"];
  pictureUri: string;
  snapshot: Photos["snapshot"];
}

export function standInServices(phone: Phone, surroundings: Surroundings): Services {
  const { apiUrl, fetch, openDatabase, pictureUri, snapshot } = surroundings;
  return {
    config: { apiUrl, ...FICTIONAL_NUMBERS },
    fetch: async (url, options) => {
      if (!phone.isOnline) throw new TypeError("Network request failed");
      return fetch(url, options);
    },
    openDatabase,
    gps: simulatedGps(phone),
    compass: simulatedCompass(phone),
    links: {
      openURL: async (url) => {
        if (!phone.opensLinks) throw new Error("Unable to open URL");
        phone.opened.push({ kind: "link", url });
      },
      openSettings: async () => void phone.opened.push({ kind: "settings" }),
    },
    handset: {
      readTraits: async () => phone.traits,
      uses24HourClock: () => phone.uses24HourClock,
      copyText: async (text) => (phone.clipboard = text),
      buzz: async () => {},
      setKeepAwake: async (isOn) => void (phone.isKeptAwake = isOn),
      setColorScheme: () => {},
    },
    camera: simulatedCamera(phone, pictureUri),
    photos: { ...simulatedPhotoFolder(phone, pictureUri), snapshot },
    share: {
      photo: async (imageUri, text) => phone.opened.push({ kind: "share", text, imageUri }),
      text: async (text) => phone.opened.push({ kind: "share", text, imageUri: null }),
    },
    MapView: SketchMap,
    push: fakePush(phone),
  };
}

function fakePush(phone: Phone): PushGateway {
  return {
    register: async () => "fake-push-token",
    onMessage: (callback) => ({
      remove: subscribeKey(phone, "pushedAlert", (alert) => alert && callback({ ...alert })),
    }),
  };
}
