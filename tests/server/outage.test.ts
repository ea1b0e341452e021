import { openDatabase } from "@fairlead/server/database";
import { pino } from "pino";
import { startDatabaseProxy } from "./support/databaseProxy";
import { setUpServer } from "./support/testServer";

const server = setUpServer("2026-10-01T12:00Z", { keepData: true });

const PATHS = [
  "/health",
  "/tides?lat=41&lon=-71",
  "/stations?lat=41&lon=-71",
  "/weather?lat=41&lon=-71",
  "/alerts?lat=41&lon=-71",
  "/bases",
  "/places?q=Newport",
  "/radar/frames",
  "/radar/tiles/0/day/0/0/0.png",
];

let proxy;
let database;
let app;

beforeEach(async () => {
  proxy = await startDatabaseProxy(server.url);
  database = openDatabase(proxy.url, { timeoutMs: 1500 });
  app = server.appWith({ database, log: pino({ level: "silent" }) });
  await app.get("/health").expect(200);
});

afterEach(async () => {
  await proxy.close();
  await database.sequelize.close();
});

async function pathsThatSayItIsDown() {
  const answers = await Promise.all(PATHS.map((path) => app.get(path)));
  const saysDown = ({ status, body }) => status === 503 && body.error.code === "database_down";
  return PATHS.filter((_, index) => saysDown(answers[index]));
}

it.each(["cut", "stall"])("answers 503 on every route after a %s, then recovers", async (fault) => {
  proxy[fault]();
  expect(await pathsThatSayItIsDown()).toEqual(PATHS);
  proxy.restore();
  expect(await pathsThatSayItIsDown()).toEqual([]);
});

it("answers 503 when the line drops in the middle of a query", async () => {
  const [{ status }] = await Promise.all([app.get("/bases"), proxy.stall().then(proxy.cut)]);
  expect(status).toBe(503);
});

it("goes on serving what it has cached", async () => {
  await app.get("/bases");
  proxy.cut();
  expect((await app.get("/bases")).status).toBe(200);
});

it("lets nobody cache the 503", async () => {
  proxy.cut();
  expect((await app.get("/bases")).headers["cache-control"]).toBe("no-store");
});
