import { importForecast } from "@fairlead/server/weather/import";
import { setUpWeatherServer } from "../../server/weather/weatherServer";
import { message, setUpGribFiles, wind, type Message } from "./gribFiles";

const server = setUpWeatherServer("2026-06-01T15:20:00Z");
const { writeGrib } = setUpGribFiles();

const HOUR_3 = { forecastTime: 3 };
const period = (typeOfStatisticalProcessing: number) => ({
  productDefinitionTemplateNumber: 8,
  typeOfStatisticalProcessing,
  stepRange: "0-3",
});
const [MEAN, TOTAL, MAXIMUM] = [0, 1, 2].map(period);

async function currentFrom(messages: Message[], keys: Message = {}) {
  const all = [...wind(HOUR_3), ...messages].map((each) => ({ ...each, ...keys }));
  await importForecast([writeGrib(all)], server.importContext);
  return server.current();
}

it("takes the instant rain rate before the mean", async () => {
  const current = await currentFrom([
    message("0.1.7", [1], { ...MEAN, values: 0.002 }),
    message("0.1.7", [1], { ...HOUR_3, values: 0.001 }),
  ]);
  expect(current.rainMmPerHour).toBe(3.6);
});

it("takes the mean rain rate where there is no instant one", async () => {
  const current = await currentFrom([message("0.1.7", [1], { ...MEAN, values: 0.002 })]);
  expect(current.rainMmPerHour).toBe(7.2);
});

it("takes no rain from a total that has the rate's parameter number", async () => {
  const current = await currentFrom([message("0.1.52", [1], { ...TOTAL, values: 0.002 })]);
  expect(current.rainMmPerHour).toBeNull();
});

it("takes a gust given as the maximum at 10 m", async () => {
  const current = await currentFrom([message("0.2.22", [103, 10], { ...MAXIMUM, values: 10 })]);
  expect(current.gustKph).toBe(36);
});

describe("parameter 0.6.192", () => {
  const field = message("0.6.192", [1], { ...HOUR_3, values: 0.9 });

  it("is cloud cover from 0 to 1 in ECMWF's files", async () => {
    expect((await currentFrom([field], { centre: 98 })).condition).toBe("cloudy");
  });

  it("is ignored in another center's", async () => {
    expect((await currentFrom([field])).condition).toBeNull();
  });
});

it.each([
  [7, "NOAA GFS"],
  [98, "ECMWF"],
  [250, "WMO center 250"],
])("names center %i's run %s", async (centre, source) => {
  await currentFrom([], { centre });
  expect(await server.weather()).toMatchObject({ source });
});
