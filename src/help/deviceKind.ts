import { Platform } from "react-native";
import { proxy } from "valtio";
import type { Handset, HandsetTraits } from "@/services";

interface DeviceKind {
  isTablet: boolean;
  /** Only a hint. It decides whether the number is shown large, and never disables a call. */
  canCall: boolean;
}

const PHONE: DeviceKind = { isTablet: false, canCall: true };

export const deviceKind = proxy<DeviceKind>({ ...PHONE });

export async function loadDeviceKind(handset: Handset): Promise<void> {
  Object.assign(deviceKind, PHONE);
  Object.assign(deviceKind, kindOf(await handset.readTraits()));
}

function kindOf({ isTabletSized, modelId, hasTelephonyFeature }: HandsetTraits): DeviceKind {
  if (Platform.OS === "android") {
    // An unfolded phone is as wide as a tablet, but it can call.
    return { isTablet: isTabletSized && !hasTelephonyFeature, canCall: hasTelephonyFeature };
  }
  // An iPad tells an iPhone app that it is an iPhone. Only its model gives it away.
  const model = modelId ?? "";
  const isTablet = isTabletSized || model.startsWith("iPad");
  return { isTablet, canCall: !isTablet && !model.startsWith("iPod") };
}
