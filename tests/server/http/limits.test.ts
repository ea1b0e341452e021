import { setUpServer } from "../support/testServer";

const server = setUpServer("2026-10-01T12:00Z", { keepData: true });
const TILE = "/radar/tiles/0/day/0/0/0.png";

async function statusesFor(options, forwardedFor) {
  const app = server.appWith({ rateLimitPerMinute: 1, ...options });
  const statuses = [];
  for (const header of forwardedFor) {
    statuses.push((await app.get("/bases").set("X-Forwarded-For", header)).status);
  }
  return statuses;
}

it("answers 429 past the limit, and says when to come back", async () => {
  const app = server.appWith({ rateLimitPerMinute: 1 });
  await app.get("/bases").expect(200);
  const { headers, body } = await app.get("/bases").expect(429);
  expect(body.error.code).toBe("rate_limited");
  expect(headers["retry-after"]).toMatch(/^\d+$/);
});

it.each([[1], [["loopback"]]])(
  "counts each client behind the proxy %j apart",
  async (trustProxy) => {
    const clients = ["192.0.2.1", "192.0.2.2", "192.0.2.1"];
    expect(await statusesFor({ trustProxy }, clients)).toEqual([200, 200, 429]);
  },
);

it("believes only the address that the proxy added", async () => {
  const headers = ["192.0.2.7, 192.0.2.1", "192.0.2.8, 192.0.2.1"];
  expect(await statusesFor({ trustProxy: 1 }, headers)).toEqual([200, 429]);
});

it("ignores a forwarded address when there is no proxy", async () => {
  expect(await statusesFor({}, ["192.0.2.1", "192.0.2.2"])).toEqual([200, 429]);
});

it("allows ten times as many radar tiles, and counts them apart", async () => {
  const app = server.appWith({ rateLimitPerMinute: 1 });
  for (let tile = 0; tile < 10; tile++) await app.get(TILE).expect(200);
  expect((await app.get(TILE)).status).toBe(429);
  expect((await app.get("/bases")).status).toBe(200);
});
