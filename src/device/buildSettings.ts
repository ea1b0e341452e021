import Constants from "expo-constants";
import { z } from "zod";

const setting = z.string().default("");

/**
 * The build settings, as app.config.ts checked them. They are not read from `process.env`: Metro
 * inlines and caches those values, so a release could ship the numbers of an earlier build.
 */
export const buildSettings = z
  .object({ apiUrl: setting, dispatchPhone: setting, dispatchSms: setting, mapboxToken: setting })
  .parse(Constants.expoConfig?.extra);
