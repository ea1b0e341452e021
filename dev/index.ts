import "@expo/metro-runtime";
import { Asset } from "expo-asset";
import Constants from "expo-constants";
import { createElement } from "react";
import { captureRef } from "react-native-view-shot";
import { openDatabase } from "@/device/database";
import { start } from "@/start";
import { newPhone } from "./phone/phone";
import { standInServices } from "./phone/standInServices";
import { DevStrip } from "./preview/DevStrip";

// On a phone, localhost is the phone. The API runs on the machine that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

const phone = newPhone({ speedMps: 0.4, courseDeg: 40 });
const services = standInServices(phone, {
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_PREVIEW_API_PORT}`,
  fetch: (url, options) => fetch(url, options),
  openDatabase,
  pictureUri: Asset.fromModule(require("./phone/sample-photo.png")).uri,
  snapshot: (view) => captureRef(view, { format: "jpg", result: "data-uri" }),
});

start(services, createElement(DevStrip, { phone }));
