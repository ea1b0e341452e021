import { tideDays } from "@fairlead/core/tides/days";
import stations from "../../../dev/backend/stations.json";

const newport = stations.find(({ name }) => name === "Newport");
const pensacola = stations.find(({ name }) => name === "Pensacola");

it("starts on the station's date, not on UTC's", () => {
  const days = tideDays(newport, Date.parse("2027-01-01T03:00Z"), 2);
  expect(days.map(({ date }) => date)).toEqual(["2026-12-31", "2027-01-01"]);
});

it("keeps a late evening tide in its local day", () => {
  const [day] = tideDays(newport, Date.parse("2024-07-01T12:00Z"), 1);
  expect(day.events.at(-1)).toEqual({
    time: "2024-07-02T03:40:00.000Z",
    type: "low",
    heightM: 0.12,
  });
});

it("has a day with a single event at Pensacola", () => {
  const [day] = tideDays(pensacola, Date.parse("2027-01-10T18:00Z"), 1);
  expect(day.events).toHaveLength(1);
});

it.each(["2026-10-29", "2027-03-11"])(
  "neither loses nor repeats a tide over the clock change after %s",
  (date) => {
    const events = tideDays(newport, Date.parse(date), 7).flatMap((day) => day.events);
    expect(events.map(({ type }) => type[0]).join("")).toMatch(/^l?(hl){13,14}h?$/);
  },
);

it("names the full moon on the local day that it happens", () => {
  // 01:28 UTC on 24 December is still the 23rd in Newport.
  const days = tideDays(newport, Date.parse("2026-12-23T17:00Z"), 2);
  expect(days.map(({ moonPhase }) => moonPhase)).toEqual(["Full moon", "Waning gibbous"]);
});
