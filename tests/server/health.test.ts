import { setUpServer } from "./support/testServer";

const server = setUpServer("2026-10-01T12:00Z");

it("is healthy with no data, and says that there is none", async () => {
  const { body } = await server.get("/health").expect(200);
  expect(body).toEqual({
    database: "up",
    forecast: null,
    waves: null,
    radar: null,
    alerts: null,
    stationCount: 0,
    baseCount: 0,
  });
});

it("gives the age of each kind of data, however old", async () => {
  const { forecastRuns, radarFrames, alertChecks } = server.database;
  const run = { source: "Test", layout: {} };
  await forecastRuns.create({ ...run, kind: "forecast", issuedAt: "2026-10-01T06:00Z" });
  await forecastRuns.create({ ...run, kind: "waves", issuedAt: "2026-09-21T12:00Z" });
  await radarFrames.create({ time: "2026-10-01T11:56Z", source: "Test" });
  await alertChecks.create({ id: 1, checkedAt: "2026-10-01T11:59Z" });

  expect((await server.get("/health").expect(200)).body).toMatchObject({
    forecast: { time: "2026-10-01T06:00:00.000Z", ageMinutes: 360 },
    waves: { ageMinutes: 14_400 },
    radar: { ageMinutes: 4 },
    alerts: { ageMinutes: 1 },
  });
});
