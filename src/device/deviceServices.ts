import { openSettings, openURL } from "expo-linking";
import { lazy } from "react";
import { buildSettings } from "@/device/buildSettings";
import { camera } from "@/device/camera";
import { openDatabase } from "@/device/database";
import { handset } from "@/device/handset";
import { photos } from "@/device/photos";
import { compass, gps } from "@/device/sensors";
import { shareSheet } from "@/device/shareSheet";
import type { Services } from "@/services";

export const deviceServices: Services = {
  config: buildSettings,
  fetch: (url, options) => fetch(url, options),
  openDatabase,
  gps,
  compass,
  links: { openURL, openSettings },
  handset,
  camera,
  photos,
  share: shareSheet,
  // Mapbox throws on import if its native half is missing, which must not take Help down.
  MapView: lazy(() => import("@/device/mapbox/MapboxMap")),
  push: null,
};
