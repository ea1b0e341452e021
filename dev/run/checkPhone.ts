// `npm run check:phone`: what can be checked of the phone builds without Xcode or the Android SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { developmentBuildSettings } from "./developmentBuild";
import { EXPO_CLI, EXPO_SETTINGS, runExpo } from "./expo";

const OUTPUT = "dist/phone";
const MAX_BUNDLE_MB = 7;
const SETTINGS = developmentBuildSettings("http://localhost:4000");

const IOS_USAGE_TEXTS = [
  "NSCameraUsageDescription",
  // For the development client, whose build step takes it out of a release.
  "NSLocalNetworkUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
];

const elementSchema = z.object({ $: z.record(z.string(), z.unknown()) });
const nativeConfigSchema = z.object({
  _internal: z.object({
    modResults: z.object({
      ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
      android: z.object({
        manifest: z.object({
          manifest: z.object({
            "uses-permission": z.array(elementSchema),
            application: z.tuple([elementSchema]),
          }),
        }),
      }),
    }),
  }),
});

function checkBundle(platform: string): void {
  const folder = join(OUTPUT, "_expo/static/js", platform);
  const bundle = join(folder, readdirSync(folder).find((name) => !name.endsWith(".map")) ?? "");
  const { sources } = z
    .object({ sources: z.array(z.string()) })
    .parse(JSON.parse(readFileSync(`${bundle}.map`, "utf8")));

  const ours = sources.filter((source) => !source.includes("node_modules"));
  assert(
    ours.some((source) => source.endsWith("src/device/mapbox/MapboxMap.tsx")),
    "The real map is not in the bundle.",
  );
  assert.deepEqual(
    ours.filter((source) => /(^|\/)(dev|server|tests)\//.test(source)),
    [],
  );

  const megabytes = statSync(bundle).size / 1e6;
  console.log(`The ${platform} bundle is ${megabytes.toFixed(1)} MB, with no file from dev/.`);
  assert(megabytes < MAX_BUNDLE_MB, `The bundle is past ${MAX_BUNDLE_MB} MB.`);
}

function checkNativeConfig(): void {
  const json = execFileSync(
    process.execPath,
    [EXPO_CLI, "config", "--type", "introspect", "--json"],
    {
      env: { ...process.env, ...EXPO_SETTINGS, ...SETTINGS },
      encoding: "utf8",
    },
  );
  const { ios, android } = nativeConfigSchema.parse(JSON.parse(json))._internal.modResults;

  const usageTexts = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageTexts.sort(), IOS_USAGE_TEXTS);
  assert.equal(ios.infoPlist.UIUserInterfaceStyle, "Dark");
  assert(ios.infoPlist.UIApplicationSceneManifest, "The Info.plist has no scene manifest.");
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);

  const { manifest } = android.manifest;
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => String($["android:name"]).replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
  console.log("The Info.plist and the Android manifest ask only for what the app uses.");
}

checkNativeConfig();
// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
await runExpo(
  ["export", "-p", "ios", "-p", "android", "--source-maps", ...bytecode, "--output-dir", OUTPUT],
  SETTINGS,
);
checkBundle("ios");
checkBundle("android");
