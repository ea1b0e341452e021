import { everyThreeHours, ISSUED, NEWPORT } from "./runs";
import { setUpWeatherServer } from "./weatherServer";

// Hour 3 of the run is in progress.
const server = setUpWeatherServer("2026-06-01T15:20:00Z");
const WEEK = { hours: everyThreeHours(192) };

describe("the answer", () => {
  it("has every reading of the hour in progress", async () => {
    await server.store({
      values: {
        windEastKph: 30,
        windNorthKph: 40,
        gustKph: 62.5,
        tempC: 18.4,
        surfaceTempC: 14.1,
        pressureMb: 1013.2,
        visKm: 9.5,
        rainMmPerHour: 1.5,
        landFraction: 0,
      },
    });
    await server.store({ kind: "waves", values: { waveHeightM: 1.25, wavePeriodS: 7.5 } });
    expect(await server.current()).toEqual({
      time: "2026-06-01T15:00:00.000Z",
      windKph: 50,
      gustKph: 62.5,
      windDeg: 217,
      tempC: 18.4,
      waterTempC: 14.1,
      waveHeightM: 1.25,
      wavePeriodS: 7.5,
      visKm: 9.5,
      pressureMb: 1013.2,
      pressureTrend: "steady",
      rainMmPerHour: 1.5,
      condition: "rain",
    });
  });

  it("has null for whatever the run lacks", async () => {
    await server.store();
    const known = Object.entries(await server.current()).filter(([, value]) => value !== null);
    expect(known.map(([name]) => name)).toEqual(["time", "windKph", "windDeg"]);
  });

  it("names the run, its source and the place's time zone", async () => {
    await server.store();
    expect(await server.weather()).toMatchObject({
      fetchedAt: "2026-06-01T15:20:00.000Z",
      issuedAt: ISSUED,
      source: "Test model",
      timeZone: { name: "America/New_York" },
    });
  });

  it("names the source of the waves when it is another", async () => {
    await server.store();
    await server.store({ kind: "waves", source: "Sample data", values: { waveHeightM: 1 } });
    expect((await server.weather()).source).toBe("Test model (waves: Sample data)");
  });

  it("says nothing of a wave run that has run out", async () => {
    await server.store();
    const issuedAt = "2026-05-20T00:00:00Z";
    await server.store({ kind: "waves", issuedAt, source: "Old", values: { waveHeightM: 1 } });
    expect(await server.weather()).toMatchObject({ source: "Test model", wavesDistanceKm: null });
  });
});

describe("the days", () => {
  it("are today and the six after it", async () => {
    await server.store(WEEK);
    const { days } = await server.weather();
    expect(days.map((day) => day.date)).toEqual([1, 2, 3, 4, 5, 6, 7].map((d) => `2026-06-0${d}`));
  });

  it.each([
    [0, 1],
    [3, 3],
    [30, 7],
  ])("number, when %i are asked for, %i", async (asked, given) => {
    await server.store(WEEK);
    expect((await server.weather(`${NEWPORT}&days=${asked}`)).days).toHaveLength(given);
  });

  it("run from local midnight, for 25 hours when the clocks go back", async () => {
    server.setTime("2026-10-31T15:00:00Z");
    await server.store({ ...WEEK, issuedAt: "2026-10-31T12:00:00Z" });
    const { hours } = (await server.weather()).days[1];
    expect(hours[0].time).toBe("2026-11-01T04:00:00.000Z");
    expect(hours).toHaveLength(25);
  });

  it("hold only the hours that the run covers", async () => {
    await server.store();
    const { days } = await server.weather();
    const hours = days.map((day) => day.hours.map((hour) => new Date(hour.time).getUTCHours()));
    expect(hours).toEqual([[12, 13, 14, 15, 16, 17, 18]]);
  });

  it("each have their own summary, sunrise and sunset", async () => {
    await server.store({ ...WEEK, values: { windEastKph: ({ hour }) => hour } });
    expect((await server.weather()).days[1]).toMatchObject({
      minWindKph: 16,
      maxWindKph: 39,
      windDeg: 270,
      sunrise: expect.stringMatching(/^2026-06-02T09:/),
      sunset: expect.stringMatching(/^2026-06-03T00:/),
    });
  });
});

describe("the pressure trend", () => {
  it("is falling at 1012 mb, three hours after 1015 mb", async () => {
    await server.store({ values: { pressureMb: [1015, 1012, 1012] } });
    expect(await server.current()).toMatchObject({ pressureMb: 1012, pressureTrend: "falling" });
  });

  it("looks back into yesterday just after midnight", async () => {
    await server.store({ ...WEEK, values: { pressureMb: ({ hour }) => 950 + hour / 2 } });
    server.setTime("2026-06-02T04:05:00Z");
    expect((await server.current()).pressureTrend).toBe("rising");
  });

  it("is unknown in the first three hours of a first run", async () => {
    await server.store({ values: { pressureMb: [1015, 1012, 1012] } });
    server.setTime("2026-06-01T14:59:00Z");
    expect((await server.current()).pressureTrend).toBeNull();
  });
});

describe("between steps", () => {
  it("the wind keeps its speed through a shift", async () => {
    await server.store({ hours: [0, 6], values: { windEastKph: [20, 0], windNorthKph: [0, -20] } });
    expect(await server.current()).toMatchObject({ windKph: 20, windDeg: 315 });
  });

  it("a value lies on the line between them", async () => {
    await server.store({ hours: [0, 3], values: { tempC: [-1, 2] } });
    expect((await server.hours()).map((hour) => hour.tempC)).toEqual([-1, 0, 1, 2]);
  });

  it("a value is unknown if either step lacks it", async () => {
    await server.store({ hours: [0, 3], values: { tempC: [NaN, 2] } });
    expect((await server.hours()).map((hour) => hour.tempC)).toEqual([null, null, null, 2]);
  });

  it("a mean holds for all of the period before its step", async () => {
    const values = { rainMmPerHour: [NaN, 2] };
    await server.store({ hours: [0, 3], values, periodVariables: ["rainMmPerHour"] });
    expect((await server.hours()).map((hour) => hour.rainMmPerHour)).toEqual([null, 2, 2, 2]);
  });
});

it("sends a changeable week with every reading in under 8 KB", async () => {
  const swinging =
    (middle: number, swing: number) =>
    ({ hour }) =>
      middle + swing * Math.sin(hour / 7 + middle) * Math.cos(hour / 3 + swing);
  const hours = Array.from({ length: 193 }, (_, hour) => hour);
  const air = {
    windEastKph: swinging(5, 60),
    windNorthKph: swinging(-5, 50),
    gustKph: swinging(70, 30),
    tempC: swinging(15, 12),
    surfaceTempC: swinging(14, 2),
    pressureMb: swinging(1010, 25),
    visKm: swinging(12, 12),
    rainMmPerHour: swinging(6, 6),
    landFraction: 0,
  };
  const waves = { waveHeightM: swinging(3, 3), wavePeriodS: swinging(9, 6) };
  await server.store({ hours, values: air });
  await server.store({ hours, kind: "waves", values: waves });
  server.setTime("2026-06-02T12:00:00Z");
  const { headers } = await server.get(`/weather?${NEWPORT}`).expect(200);
  expect(Number(headers["content-length"])).toBeLessThan(8000);
});

it("raises a gust that is below the wind", async () => {
  await server.store({ values: { windEastKph: 25, gustKph: 21 } });
  expect((await server.current()).gustKph).toBe(25);
});

it("gives a dead calm no direction", async () => {
  await server.store({ values: { windEastKph: 0 } });
  expect(await server.current()).toMatchObject({ windKph: 0, windDeg: null });
});

describe("there is no forecast", () => {
  async function expectNoForecast(query: string) {
    const response = await server.get(`/weather?${query}`);
    expect(response).toMatchObject({ status: 503, body: { error: { code: "no_forecast" } } });
  }

  it("before any import", () => expectNoForecast(NEWPORT));

  it.each(["lat=42.7&lon=-71", "lat=40.1&lon=-71", "lat=41&lon=-72.7", "lat=41&lon=-69.8"])(
    "just outside the run's grid, at %s",
    async (query) => {
      await server.store();
      await expectNoForecast(query);
    },
  );

  it.each(["2026-06-01T11:59:00Z", "2026-06-01T19:00:00Z"])(
    "just outside the run's hours, at %s",
    async (time) => {
      await server.store();
      server.setTime(time);
      await expectNoForecast(NEWPORT);
    },
  );
});

it("names a bad parameter", async () => {
  const response = await server.get("/weather?lat=91&lon=0").expect(400);
  expect(response.body.error.message).toMatch(/^lat /);
});
