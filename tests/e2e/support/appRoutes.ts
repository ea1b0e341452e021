import { readdirSync } from "node:fs";

/** Every route of the app, found from its files, so that a new screen is tested without being listed. */
export const APP_ROUTES = readdirSync("src/app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
  .map((file) => `/${file.replaceAll("\\", "/")}`)
  .map((path) => path.replace("/(tabs)", "").replace(/(\/index)?\.tsx$/, "") || "/")
  .map((route) => route.replace("+not-found", "no-such-screen"))
  .sort();
