import { describeTimeZone } from "@fairlead/server/timeZones";

const offsetsOf = (name, iso) => describeTimeZone(name, Date.parse(iso)).offsets;

it("lists the offset from two days ago, then each change", () => {
  expect(offsetsOf("America/New_York", "2026-06-10T12:00Z")).toEqual([
    { from: "2026-06-08T00:00:00.000Z", offsetMinutes: -240, abbreviation: "EDT" },
    { from: "2026-11-01T06:00:00.000Z", offsetMinutes: -300, abbreviation: "EST" },
    { from: "2027-03-14T07:00:00.000Z", offsetMinutes: -240, abbreviation: "EDT" },
  ]);
});

it("reaches a change 400 days on", () => {
  expect(offsetsOf("America/New_York", "2026-10-03T12:00Z").at(-1).from).toBe(
    "2027-11-07T06:00:00.000Z",
  );
});

it("has one offset where the clocks never change", () => {
  expect(offsetsOf("Pacific/Honolulu", "2026-06-10")).toMatchObject([
    { offsetMinutes: -600, abbreviation: "HST" },
  ]);
});

it("finds a change on the half hour", () => {
  expect(offsetsOf("America/St_Johns", "2026-10-01")[1]).toMatchObject({
    from: "2026-11-01T04:30:00.000Z",
    offsetMinutes: -210,
  });
});

it("finds a change on the 31st when the list starts that day", () => {
  expect(offsetsOf("Europe/Oslo", "2027-11-02T12:00Z")[1]).toMatchObject({
    from: "2027-10-31T01:00:00.000Z",
    offsetMinutes: 60,
  });
});
