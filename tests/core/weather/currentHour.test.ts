import { currentHour } from "@fairlead/core/weather/currentHour";
import { hoursWith } from "./hours";

const hours = hoursWith([1015, 1012, 1012, 1012].map((pressureMb) => ({ pressureMb })));
const at = (time: string) => Date.parse(`2026-06-01T${time}Z`);

it("is the hour in progress, not the nearest one", () => {
  expect(currentHour(hours, at("01:59"))?.time).toBe("2026-06-01T01:00:00.000Z");
});

it("takes the trend from three hours earlier", () => {
  expect(currentHour(hours, at("03:30"))?.pressureTrend).toBe("falling");
});

it("has no trend without the hour three hours earlier", () => {
  expect(currentHour(hours, at("02:30"))?.pressureTrend).toBeNull();
});

it("has no trend when the pressure now is unknown", () => {
  const fading = hoursWith([{ pressureMb: 1015 }, {}, {}, {}]);
  expect(currentHour(fading, at("03:00"))?.pressureTrend).toBeNull();
});

it("is null once the hours have run out", () => {
  expect(currentHour(hours, at("04:00"))).toBeNull();
});
