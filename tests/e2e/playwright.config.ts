import { defineConfig } from "@playwright/test";
import { chromiumPath, PHONE_BROWSER } from "../../dev/run/browser";

export default defineConfig({
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: "dot",
  use: { ...PHONE_BROWSER, launchOptions: { executablePath: chromiumPath() } },
  webServer: {
    command: "node --import tsx tests/e2e/support/serve.ts",
    cwd: "../..",
    url: `${PHONE_BROWSER.baseURL}/health`,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
  },
});
