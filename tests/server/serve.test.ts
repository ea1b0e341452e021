import { withDatabase } from "@fairlead/server/database";
import { listen } from "@fairlead/server/http/listen";
import { buildSync } from "esbuild";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { setUpServer } from "./support/testServer";

const SERVE = "server/src/commands/serve.ts";
const server = setUpServer("2026-10-01T12:00Z", { keepData: true });
const { sequelize } = server.database;

let child;
afterEach(() => child?.kill());

function startServer(settings) {
  child = spawn(process.execPath, ["--import", "tsx", SERVE], {
    env: {
      ...process.env,
      DATABASE_URL: server.url,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ...settings,
    },
  });
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  return {
    nextLogLine: async () => JSON.parse((await lines.next()).value),
    exitCode: once(child, "exit").then(([code]) => code),
  };
}

async function untilAQueryWaitsForBases() {
  const waiting = `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while (!(await sequelize.query(waiting, { plain: true })));
}

it("finishes a request in flight on SIGTERM, then exits", async () => {
  const { nextLogLine, exitCode } = startServer();
  const { address } = await nextLogLine();
  let answer;
  await sequelize.transaction(async (transaction) => {
    await sequelize.query("LOCK TABLE bases", { transaction });
    answer = fetch(`http://127.0.0.1:${address.port}/bases`);
    await untilAQueryWaitsForBases();
    child.kill("SIGTERM");
    expect((await nextLogLine()).msg).toBe("Finishing the requests in flight");
  });
  expect((await answer).status).toBe(200);
  expect(await exitCode).toBe(0);
});

it("stops with one line when its port is in use", async () => {
  const other = await listen(() => {}, { host: "127.0.0.1", port: 0 });
  const { port } = other.unref().address();
  const { exitCode } = startServer({ PORT: String(port) });
  expect(await text(child.stderr)).toBe(
    `Port ${port} is in use. Stop what is using it, or set PORT to another.\n`,
  );
  expect(await exitCode).toBe(1);
  other.close();
});

it("names a database that it cannot use, without the login", async () => {
  const url = new URL(server.url);
  url.pathname = "fairlead_missing";
  await expect(withDatabase(url.href, async () => {})).rejects.toThrow(
    `Cannot use the database at ${url.host}/fairlead_missing`,
  );
});

it("never loads the station package", () => {
  const { metafile } = buildSync({
    entryPoints: [SERVE],
    bundle: true,
    format: "esm",
    platform: "node",
    packages: "external",
    metafile: true,
    write: false,
  });
  const imported = Object.values(metafile.inputs).flatMap((file) =>
    file.imports.map(({ path }) => path),
  );
  expect(imported).toContain("express");
  expect(imported).not.toContain("@neaps/tide-database");
});
