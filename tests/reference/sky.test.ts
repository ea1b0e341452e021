import { isDark, moonOn, nextNewOrFullMoon, sunTimes } from "@fairlead/core/sky";
import { DAY_MS } from "@fairlead/core/time/durations";
import { minutesApart, utcDay } from "../core/support/spans";
import { describeWithReferenceData, readReferenceJson } from "./support/referenceData";

function expectWithin(minutes, timeMs, [iso]) {
  if (iso) expect(minutesApart(timeMs, iso)).toBeLessThanOrEqual(minutes);
  else expect(timeMs).toBeNull();
}

describeWithReferenceData("sun and moon against the US Naval Observatory", () => {
  const days = readReferenceJson("sky", "usno-days.json");
  const phases = readReferenceJson("sky", "usno-phases.json");

  it.each(days)("has sunrise and sunset at $lat° on $date", (day) => {
    const { sunriseMs, sunsetMs } = sunTimes(day, utcDay(day.date));
    // Farther north the sun can graze the horizon, where a tiny error moves the time a long way.
    const minutes = Math.abs(day.lat) <= 60 ? 1 : 5;
    expectWithin(minutes, sunriseMs, day.sunrise);
    expectWithin(minutes, sunsetMs, day.sunset);
  });

  it.each(days.filter((day) => day.polar))("knows the polar $polar on $date", (day) => {
    expect(isDark(day, Date.parse(day.date))).toBe(day.polar === "night");
  });

  it("has every day's illumination within a point", () => {
    const errors = days.map((day) =>
      Math.abs(moonOn(utcDay(day.date)).illumination - day.moonIlluminationAtNoonUtc),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });

  it("names the phase on the days in between", () => {
    const between = days.filter(({ date }) => !phases.some(({ time }) => time.startsWith(date)));
    expect(between.map((day) => moonOn(utcDay(day.date)).phase.toLowerCase())).toEqual(
      between.map((day) => day.moonPhase.toLowerCase()),
    );
  });

  it("names new, full and the quarters on the days that they happen", () => {
    expect(phases.map(({ time }) => moonOn(utcDay(time.slice(0, 10))).phase.toLowerCase())).toEqual(
      phases.map(({ phase }) => phase.toLowerCase()),
    );
  });

  it("finds every new and full moon within a minute", () => {
    const errors = phases
      .filter(({ phase }) => phase.endsWith("Moon"))
      .map(({ time }) =>
        minutesApart(nextNewOrFullMoon(Date.parse(time) - 13 * DAY_MS).timeMs, time),
      );
    expect(Math.max(...errors)).toBeLessThanOrEqual(1);
  });
});
