import { loadAsync as loadFonts } from "expo-font";
import { proxy } from "valtio";
import { startPushNotices } from "@/alerts/pushNotices";
import { startQueries } from "@/api/queryClient";
import { loadDeviceKind } from "@/help/deviceKind";
import { helpRequests } from "@/help/helpRequests";
import { savedLocations } from "@/locations/savedLocations";
import { logFailure } from "@/log";
import { hideNotice } from "@/notice";
import { pins } from "@/pins/pins";
import { startGpsWatch } from "@/position/gpsWatch";
import type { Services } from "@/services";
import { loadSettings } from "@/storage/settings";
import { openStorage } from "@/storage/sql";
import { startKeepingSunPlace } from "@/theme/dayNight";
import { TEXT_FONTS } from "@/theme/type";
import { startFollowMe } from "@/tides/followMe";
import { ICON_FONTS } from "@/ui/Icon";

/** The screens go on with defaults if storage has not answered by now. Help never waits at all. */
const PATIENCE_MS = 3000;

export const startup = proxy({ isReady: false });

/** Starts everything that runs beside the screens, and returns the way to stop it. */
export function launch(services: Services): () => void {
  startup.isReady = false;
  const beReady = (): void => {
    startup.isReady = true;
  };
  const patience = setTimeout(beReady, PATIENCE_MS);

  openStorage(services.openDatabase);
  void Promise.all([
    loadSettings().catch(logFailure("Reading the settings")),
    loadDeviceKind(services.handset).catch(logFailure("Reading the device's kind")),
    loadFonts({ ...TEXT_FONTS, ...ICON_FONTS }).catch(logFailure("Loading the fonts")),
    savedLocations.load(),
    pins.load(),
    helpRequests.load(),
  ]).then(beReady);

  const stops = [
    startGpsWatch(services.gps),
    startQueries(),
    startKeepingSunPlace(),
    startFollowMe(),
    startPushNotices(services.push),
  ];
  return () => {
    clearTimeout(patience);
    hideNotice();
    stops.forEach((stop) => stop());
  };
}
