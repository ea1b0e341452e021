// Lets this file import TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { checkProductionSettings } from "./checkProductionSettings";

// Production is the default, so that a forgotten setting cannot skip the check.
const isDevelopment = process.env.APP_VARIANT === "development";
if (!isDevelopment) checkProductionSettings(process.env);

const variant = isDevelopment
  ? { name: "Fairlead Dev", id: "app.fairlead.dev", scheme: "fairlead-dev" }
  : { name: "Fairlead", id: "app.fairlead", scheme: "fairlead" };

const NAVY = "#0B2A4A";

/** Nothing knows the saved theme before the app runs, so everything before then is black. */
const BLACK = "#000000";

const SAVE_PHOTO = "Fairlead saves a stamped photo to your library when you choose to.";
const COMPASS = "Fairlead reads the compass to show your heading.";

const config: ExpoConfig = {
  name: variant.name,
  slug: "fairlead",
  version: "1.0.0",
  scheme: variant.scheme,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BLACK,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: variant.id,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" needs the first, and Apple's upload check the second.
      NSPhotoLibraryAddUsageDescription: SAVE_PHOTO,
      NSPhotoLibraryUsageDescription: SAVE_PHOTO,
    },
  },
  android: {
    package: variant.id,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: NAVY },
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    // The router's own site map is a screen without Help.
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    "@rnmapbox/maps",
    // Without scene support, an app built with Xcode 27 dies at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    ["expo-navigation-bar", { enforceContrast: false }],
    // iOS ignores the color unless there is an image.
    [
      "expo-splash-screen",
      { backgroundColor: BLACK, image: "./assets/splash.png", imageWidth: 160 },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Fairlead shows your exact position when you call for help, and finds nearby tides and weather.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Apple rejects an upload that has no motion text.
        motionUsagePermission: COMPASS,
      },
    ],
    ["expo-sensors", { motionPermission: COMPASS }],
    [
      "expo-camera",
      {
        cameraPermission: "Fairlead takes a photo for you to share with your position.",
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
  ],
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    dispatchPhone: process.env.EXPO_PUBLIC_DISPATCH_PHONE,
    dispatchSms: process.env.EXPO_PUBLIC_DISPATCH_SMS,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
