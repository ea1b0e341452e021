import { stationSchema } from "@fairlead/core/api/tides";
import { predictTide } from "@fairlead/core/tides/predict";
import { bundledStations } from "@fairlead/server/tides/bundled";
import { describeTimeZone } from "@fairlead/server/timeZones";

const stations = bundledStations();
const byId = (id) => stations.find((station) => station.id === id);
const idsWhere = (isFaulty) => stations.filter(isFaulty).map((station) => station.id);

const WEEK = { startMs: Date.parse("2026-12-28"), endMs: Date.parse("2027-01-04") };

it("keeps the package's 4,932 usable tide stations, less the six that it misplaces", () => {
  expect(stations).toHaveLength(4932 - 6);
});

it("gives every station a finite week across New Year, with highs and lows in turn", () => {
  const faulty = idsWhere((station) => {
    const { events, heightAt } = predictTide(station, WEEK);
    return events.slice(1).some((event, index) => {
      const previous = events[index];
      const heightsM = [event.heightM, heightAt((previous.timeMs + event.timeMs) / 2)];
      const isInTurn = event.type !== previous.type && event.timeMs > previous.timeMs;
      return !isInTurn || !heightsM.every(Number.isFinite);
    });
  });
  expect(faulty).toEqual([]);
});

it("gives every station a record that the app accepts", () => {
  const faulty = idsWhere((station) => {
    const timeZone = describeTimeZone(station.timeZoneName, WEEK.startMs);
    return !stationSchema.safeParse({ ...station, timeZone }).success;
  });
  expect(faulty).toEqual([]);
});

it("has no name in capitals beyond an abbreviation such as USCG", () => {
  expect(idsWhere(({ name }) => /[A-Z]{6}|[A-Z]{3} [A-Z]{3}/.test(name))).toEqual([]);
});

it("spells out a shortened harbor", () => {
  expect(byId("noaa/8448157").context).toBe("Vineyard Haven Harbor");
});

it.each([
  ["Newport", false, "noaa/8452660"],
  ["Anchorage", true, "noaa/9455920"],
  ["Bergen", true, "kartverket/BGO"],
  ["a station that takes its tide from Apia", true, "noaa/TPT2859"],
])("says whether %s is an estimate: %s", (_name, isEstimate, id) => {
  expect(byId(id).isEstimate).toBe(isEstimate);
});

it("keeps shore time at a station off South Carolina", () => {
  const capeRomain = stations.filter(({ name }) => name === "Cape Romain");
  expect(new Set(capeRomain.map((station) => station.timeZoneName))).toEqual(
    new Set(["America/New_York"]),
  );
});
