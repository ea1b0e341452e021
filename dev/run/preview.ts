// `npm run dev`
import { exitOnSettingsError, SettingsError } from "@fairlead/server/settings";
import { once } from "node:events";
import { createServer } from "node:net";
import { startDevApi } from "./devApi";
import { runExpo } from "./expo";

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? "8081";

async function checkPreviewPort(): Promise<void> {
  const probe = createServer().listen(Number(PREVIEW_PORT));
  await once(probe, "listening").catch(() => {
    throw new SettingsError(
      `Port ${PREVIEW_PORT} is in use. Stop what is using it, or set PREVIEW_PORT to another.`,
    );
  });
  probe.close();
}

async function main(): Promise<void> {
  await checkPreviewPort();
  const apiPort = await startDevApi();
  console.log(`Open the preview at http://localhost:${PREVIEW_PORT}`);
  await runExpo(
    ["start", "--port", PREVIEW_PORT],
    {
      EXPO_PUBLIC_PREVIEW_API_PORT: String(apiPort),
    },
    "dev",
  );
  process.exit();
}

main().catch(exitOnSettingsError);
