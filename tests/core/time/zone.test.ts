import { daySpan, localDate, localDates, offsetAt } from "@fairlead/core/time/zone";
import { span } from "../support/spans";

const zone = (...offsets) => ({
  offsets: offsets.map(([from, offsetMinutes]) => ({ from, offsetMinutes })),
});
const NEW_YORK = zone(
  ["2026-10-01T00:00Z", -240],
  ["2026-11-01T06:00Z", -300],
  ["2027-03-14T07:00Z", -240],
);
const HAVANA = zone(
  ["2026-10-01T00:00Z", -240],
  ["2026-11-01T05:00Z", -300],
  ["2027-03-14T05:00Z", -240],
);

it("changes offset at the very instant that the clocks change", () => {
  const changeMs = Date.parse("2026-11-01T06:00Z");
  expect(offsetAt(NEW_YORK, changeMs - 1).offsetMinutes).toBe(-240);
  expect(offsetAt(NEW_YORK, changeMs).offsetMinutes).toBe(-300);
});

it("uses the first offset for a time before the list", () => {
  expect(offsetAt(NEW_YORK, Date.parse("2026-09-01"))).toBe(NEW_YORK.offsets[0]);
});

it("turns the date at local midnight", () => {
  expect(localDate(NEW_YORK, Date.parse("2026-10-02T03:59Z"))).toBe("2026-10-01");
  expect(localDate(NEW_YORK, Date.parse("2026-10-02T04:00Z"))).toBe("2026-10-02");
});

it("lists dates across New Year", () => {
  expect(localDates(NEW_YORK, Date.parse("2027-01-01T02:00Z"), 2)).toEqual([
    "2026-12-31",
    "2027-01-01",
  ]);
});

it("has 25 hours in the day that the clocks go back", () => {
  expect(daySpan(NEW_YORK, "2026-11-01")).toEqual(span("2026-11-01T04:00Z", "2026-11-02T05:00Z"));
});

it("has 23 hours in the day that the clocks go forward", () => {
  expect(daySpan(NEW_YORK, "2027-03-14")).toEqual(span("2027-03-14T05:00Z", "2027-03-15T04:00Z"));
});

it("starts a day with two midnights at the first", () => {
  expect(daySpan(HAVANA, "2026-11-01").startMs).toBe(Date.parse("2026-11-01T00:00-04:00"));
});

it("starts a day with no midnight at one o'clock", () => {
  expect(daySpan(HAVANA, "2027-03-14").startMs).toBe(Date.parse("2027-03-14T01:00-04:00"));
});
