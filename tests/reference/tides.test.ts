import { predictTide } from "@fairlead/core/tides/predict";
import { DAY_MS, MINUTE_MS } from "@fairlead/core/time/durations";
import { bundledStations } from "@fairlead/server/tides/bundled";
import { readdirSync } from "node:fs";
import { minutesApart } from "../core/support/spans";
import {
  describeWithReferenceData,
  readReferenceJson,
  referencePath,
} from "./support/referenceData";

const readFolder = (folder) =>
  readdirSync(referencePath(folder)).map((file) => readReferenceJson(folder, file));

/** Some tables skip weeks or months. */
function unbrokenRuns(events) {
  const runs = [];
  events.forEach((event, index) => {
    const gapMs = Date.parse(event.time) - Date.parse(events[index - 1]?.time);
    if (gapMs < 2 * DAY_MS) runs.at(-1).push(event);
    else runs.push([event]);
  });
  return runs;
}

function spanOf(records, marginMs) {
  return {
    startMs: Date.parse(records[0].time) - marginMs,
    endMs: Date.parse(records.at(-1).time) + marginMs,
  };
}

describeWithReferenceData("tides against the official predictions", () => {
  const stations = new Map(bundledStations().map((station) => [station.id, station]));
  const tables = readFolder("tides");
  const curves = readFolder("tide-curves");
  const isEstimate = ({ stationId }) => stations.get(stationId).isEstimate;
  const isExact = (published) => !isEstimate(published);

  const figures = [];
  afterAll(() => process.stderr.write(`Errors as median / worst\n${figures.join("\n")}\n`));

  function worst(name, unit, errors) {
    const sorted = errors.toSorted((a, b) => a - b);
    const median = sorted[Math.floor(sorted.length / 2)];
    figures.push(
      `${name} (${errors.length}): ${median.toFixed(2)} / ${sorted.at(-1).toFixed(2)} ${unit}`,
    );
    return Math.max(...errors);
  }

  function expectTable({ name, stationId, events }, { minutes, centimeters }) {
    const predicted = unbrokenRuns(events).flatMap((run) =>
      predictTide(stations.get(stationId), spanOf(run, 30 * MINUTE_MS)).events.slice(1, -1),
    );
    expect(predicted.map(({ type }) => type)).toEqual(events.map(({ type }) => type));
    const timeErrors = events.map(({ time }, i) => minutesApart(predicted[i].timeMs, time));
    const heightErrors = events.map(
      ({ heightM }, i) => 100 * Math.abs(predicted[i].heightM - heightM),
    );
    expect(worst(name, "min", timeErrors)).toBeLessThanOrEqual(minutes);
    expect(worst(name, "cm", heightErrors)).toBeLessThanOrEqual(centimeters);
  }

  function worstCurveErrorCm({ name, stationId, points }) {
    const { heightAt } = predictTide(stations.get(stationId), spanOf(points, 0));
    const errors = points.map(
      ({ time, heightM }) => 100 * Math.abs(heightAt(Date.parse(time)) - heightM),
    );
    return worst(`${name}, curve`, "cm", errors);
  }

  it.each(tables.filter(isExact))("$name has NOAA's events, within 1 minute and 1 cm", (table) => {
    expectTable(table, { minutes: 1, centimeters: 1 });
  });

  it.each(tables.filter(isEstimate))(
    "$name, an estimate, is within 30 minutes and 30 cm",
    (table) => {
      expectTable(table, { minutes: 30, centimeters: 30 });
    },
  );

  it("has Bergen's yearly swing in level", () => {
    const { stationId, events } = tables.find(({ name }) => name === "Bergen");
    expect(worstCurveErrorCm({ name: "Bergen", stationId, points: events })).toBeLessThan(3);
  });

  it.each(curves.filter(isExact))("$name has NOAA's curve, within 1 cm", (curve) => {
    expect(worstCurveErrorCm(curve)).toBeLessThanOrEqual(1);
  });

  it.each(curves.filter(isEstimate))(
    "$name, an estimate, has NOAA's curve within 40 cm",
    (curve) => {
      expect(worstCurveErrorCm(curve)).toBeLessThanOrEqual(40);
    },
  );
});
