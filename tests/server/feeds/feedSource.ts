import { runFeed } from "@fairlead/server/feeds/runFeed";
import { readFeed } from "@fairlead/server/feeds/settings";
import express from "express";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Gives each test an empty file server on loopback, for feeds into `server`'s database to read. */
export function setUpFeedSource(server) {
  let folder, listener, faults, requests;

  beforeEach(async () => {
    const seen = (requests = []);
    folder = mkdtempSync(join(tmpdir(), "fairlead-test-"));
    faults = express.Router();
    const record = (request, _response, next) => {
      seen.push({ url: request.url, headers: request.headers });
      next();
    };
    listener = express().use(record, faults, express.static(folder)).listen(0, "127.0.0.1");
    await once(listener, "listening");
  });

  afterEach(() => {
    listener.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });

  const host = () => `127.0.0.1:${listener.address().port}`;

  return {
    host,
    requests: () => requests,
    publish: (name, content) => writeFileSync(join(folder, name), content),
    /** Answers matching paths with `handler` in place of the file. */
    intercept: (path, handler) => faults.get(path, handler),
    /** Radar and alerts are at /radar and /alerts, and a model's steps at such as /2027010706.f003. */
    feed(kind, changes = {}) {
      const name = ["forecast", "waves"].includes(kind) ? "{date}{cycle}.f{step}" : kind;
      const feed = readFeed(kind, {
        [`FEED_${kind.toUpperCase()}_URL`]: `http://${host()}/${name}`,
      });
      return runFeed({ ...feed, firstRetryMs: 0, ...changes }, server.importContext);
    },
  };
}

/** What a server can do wrong: its name, a handler that does it, and what the operator is told. */
export const FAULTS = [
  ["a 403", (_, response) => response.sendStatus(403), "answered 403"],
  ["a 429", (_, response) => response.sendStatus(429), "answered 429"],
  ["a 500", (_, response) => response.sendStatus(500), "answered 500"],
  ["a dropped connection", (request) => request.socket.destroy(), "broke off"],
  [
    "an HTML error page",
    (request, response) =>
      response.status(request.headers.range ? 206 : 200).send("<!DOCTYPE html><p>Over limit"),
    "sent a web page",
  ],
];
