// Hermes's optimizer has miscompiled a search loop, which put tides 22 minutes late on phones only.
import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

const PROGRAM = `
  import { darkSpans, moonOn, nextNewOrFullMoon, sunTimes } from "@fairlead/core/sky";
  import { tideDays } from "@fairlead/core/tides/days";
  import { predictTide } from "@fairlead/core/tides/predict";
  import stations from "./dev/backend/stations.json";

  const week = { startMs: Date.UTC(2026, 11, 28), endMs: Date.UTC(2027, 0, 4) };
  const hours = Array.from({ length: 168 }, (_, hour) => week.startMs + hour * 3600000);
  const tides = stations.map((station) => ({
    days: tideDays(station, week.startMs, 7),
    heights: hours.map(predictTide(station, week).heightAt).map((heightM) => heightM.toFixed(6)),
  }));

  const days = Array.from({ length: 365 }, (_, day) => ({
    startMs: Date.UTC(2026, 0, 1 + day),
    endMs: Date.UTC(2026, 0, 2 + day),
  }));
  const sky = days.map((day) => [
    sunTimes(stations[0], day),
    darkSpans({ lat: 70.5, lon: -123 }, day),
    moonOn(day),
    nextNewOrFullMoon(day.startMs),
  ]);

  (globalThis.print ?? console.log)(JSON.stringify({ tides, sky }));
`;

/** The package has no build for Linux on Arm. */
const hermesPath = {
  "linux x64": "linux64-bin/hermes",
  "darwin x64": "osx-bin/hermes",
  "darwin arm64": "osx-bin/hermes",
  "win32 x64": "win64-bin/hermes.exe",
}[`${process.platform} ${process.arch}`];

(hermesPath ? describe : describe.skip)("under hermes -O", () => {
  let inHermes;
  let inNode;

  beforeAll(() => {
    const { outputFiles } = buildSync({
      stdin: { contents: PROGRAM, resolveDir: process.cwd() },
      bundle: true,
      target: "es2019",
      write: false,
    });
    const run = (engine, ...options) =>
      JSON.parse(execFileSync(engine, [...options, "-"], { input: outputFiles[0].text }));
    const hermes = createRequire(import.meta.url).resolve(`hermes-engine-cli/${hermesPath}`);
    inHermes = run(hermes, "-O", "-w");
    inNode = run(process.execPath);
  });

  it("tides are the same as in Node", () => {
    expect(inHermes.tides[0].days).toHaveLength(7);
    expect(inHermes.tides).toEqual(inNode.tides);
  });

  it("the sun and moon are the same as in Node", () => {
    expect(inHermes.sky).toHaveLength(365);
    expect(inHermes.sky).toEqual(inNode.sky);
  });
});
