import { createAnswerCache } from "@fairlead/server/http/answerCache";
import express from "express";
import request from "supertest";
import { z } from "zod";

/** A route that counts the answers that it works out, each good for 30 s. */
function countingRoute() {
  let nowMs;
  let count = 0;
  const route = createAnswerCache(() => nowMs).route(z.object({}), async () => ({
    body: { count: ++count },
    expiresAtMs: nowMs + 30_000,
  }));
  const app = express().get("/", route);
  return (time, path = "/") => {
    nowMs = Date.parse(`2026-10-01T${time}Z`);
    return request(app).get(path);
  };
}

let getAt;
beforeEach(() => {
  getAt = countingRoute();
});

it("keeps an answer until it expires", async () => {
  await getAt("12:00:00");
  expect((await getAt("12:00:29")).body).toEqual({ count: 1 });
  expect((await getAt("12:00:30")).body).toEqual({ count: 2 });
});

it("keeps no answer past the end of its hour", async () => {
  await getAt("12:59:50");
  expect((await getAt("13:00:00")).body).toEqual({ count: 2 });
});

it("keeps each query's answer apart", async () => {
  await getAt("12:00:00", "/?lat=1");
  expect((await getAt("12:00:00", "/?lat=2")).body).toEqual({ count: 2 });
});

it("lets a CDN keep an answer only for the time that it has left", async () => {
  await getAt("12:00:00");
  expect((await getAt("12:00:20")).headers["cache-control"]).toBe("public, max-age=10");
});

it("answers 304 to a client that has the answer, until it changes", async () => {
  const { etag } = (await getAt("12:00:00")).headers;
  expect((await getAt("12:00:10").set("If-None-Match", etag)).status).toBe(304);
  expect((await getAt("12:00:40").set("If-None-Match", etag)).status).toBe(200);
});

it.each([
  ["gzip, br", "gzip"],
  ["identity", undefined],
  ["gzip;q=0", undefined],
])("answers Accept-Encoding %j with the encoding %s", async (accepted, encoding) => {
  const { headers, body } = await getAt("12:00:00").set("Accept-Encoding", accepted);
  expect([headers["content-encoding"], headers.vary, body]).toEqual([
    encoding,
    "Accept-Encoding",
    { count: 1 },
  ]);
});
