import { listen } from "@fairlead/server/http/listen";
import express from "express";
import { randomUUID } from "node:crypto";
import { resolve } from "node:path";
import { dropDatabase, localDatabaseUrl } from "../database";
import { BUILT_PREVIEW_PORT } from "./browser";
import { runExpo } from "./expo";
import { createSampleApi } from "./sampleApi";

const OUTPUT = resolve("dev/dist");

/**
 * For browser tests and benchmarks: makes a production build of the preview, and serves it beside
 * the API, on a database of its own. It returns the way to stop.
 */
export async function serveBuiltPreview(): Promise<() => Promise<void>> {
  const port = BUILT_PREVIEW_PORT;
  const databaseUrl = localDatabaseUrl(`fairlead_preview_${randomUUID().slice(0, 8)}`);
  const [api] = await Promise.all([
    createSampleApi(databaseUrl),
    runExpo(
      ["export", "-p", "web", "--no-minify", "--output-dir", OUTPUT],
      {
        EXPO_PUBLIC_PREVIEW_API_PORT: String(port),
      },
      "dev",
    ),
  ]);
  const app = express()
    .use(express.static(OUTPUT))
    // The app and the API both have a /tides. A browser that opens it wants the app.
    .use((request, response, next) =>
      request.get("Sec-Fetch-Mode") === "navigate"
        ? response.sendFile("index.html", { root: OUTPUT })
        : next(),
    )
    .use(api.app);
  const server = await listen(app, { port, host: "localhost" });

  return async () => {
    server.close().closeAllConnections();
    await api.stop();
    await dropDatabase(databaseUrl);
  };
}
