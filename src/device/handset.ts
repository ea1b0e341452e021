import { setStringAsync } from "expo-clipboard";
import * as Device from "expo-device";
import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars } from "expo-localization";
import { Appearance } from "react-native";
import type { Handset } from "@/services";

export const handset: Handset = {
  readTraits: async () => ({
    isTabletSized: Device.deviceType === Device.DeviceType.TABLET,
    modelId: Device.modelId,
    hasTelephonyFeature: await Device.hasPlatformFeatureAsync("android.hardware.telephony"),
  }),
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
  copyText: (text) => setStringAsync(text),
  buzz: selectionAsync,
  setKeepAwake: (isOn) => (isOn ? activateKeepAwakeAsync() : deactivateKeepAwake()),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
};
