import { pino } from "pino";
import { setUpServer } from "../support/testServer";

const server = setUpServer("2026-10-01T12:00Z", { keepData: true });

function loggedApp(database = server.database) {
  const lines = [];
  const log = pino(
    { level: "debug", base: null, timestamp: false },
    { write: (line) => lines.push(line) },
  );
  return { app: server.appWith({ database, log }), lines };
}

/** PostgreSQL's error then has the latitude in its message, its SQL and its parameters. */
const withFaultyQuery = () => ({
  ...server.database,
  stations: {
    findAll: ({ bind }) =>
      server.database.sequelize.query(`SELECT ${bind.lat}, $lat::int`, { bind }),
  },
});

it.each([
  ["/tides?lat=41.49&lon=-71.33", "/tides", 200],
  ["/places?q=Cuttyhunk", "/places", 200],
  ["/radar/tiles/0/day/6/19/23.png", "/radar/tiles/:time/:palette/:z/:x/:y.png", 200],
  ["/41.49,-71.33", "none", 404],
])("logs only the route and status of %s", async (path, route, status) => {
  const { app, lines } = loggedApp();
  await app.get(path);
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    { level: 20, msg: "Answered", route, status, durationMs: expect.any(Number) },
  ]);
});

it("logs a failed query's route and error code, but not the position in it", async () => {
  const { app, lines } = loggedApp(withFaultyQuery());
  await app.get("/tides?lat=41.49&lon=-71.33");
  expect(JSON.parse(lines[0])).toMatchObject({ route: "/tides", failure: { code: "22P02" } });
  expect(lines.join()).not.toMatch(/41\.49|71\.33/);
});

it("tells the client nothing about a bug", async () => {
  const { app } = loggedApp(withFaultyQuery());
  const { body } = await app.get("/tides?lat=41.49&lon=-71.33").expect(500);
  expect(body).toEqual({ error: { code: "internal", message: "Something went wrong." } });
});
