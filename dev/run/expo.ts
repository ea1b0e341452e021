import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";

export const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Expo needs no account and no network here. */
export const EXPO_SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs Expo's command line to its end. If it fails, it has said why, and this process stops too. */
export async function runExpo(
  args: string[],
  settings: Record<string, string>,
  cwd = ".",
): Promise<void> {
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    env: { ...process.env, ...EXPO_SETTINGS, ...settings },
    stdio: "inherit",
    cwd,
  });
  process.once("exit", () => child.kill());
  const [code] = await once(child, "exit");
  if (code !== 0) process.exit(code ?? 1);
}
