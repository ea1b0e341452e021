import * as fc from "fast-check";
import { SegmentedMessage } from "sms-segments-calculator";
import { smsLink } from "@/help/phoneLinks";
import { positionMessage } from "@/help/positionMessage";

const NOW_MS = Date.parse("2024-07-09T15:58:00-04:00");
const FIX = {
  lat: 41.441,
  lon: -71.3913,
  accuracyM: 5,
  speedMps: 0,
  courseDeg: null,
  timeMs: NOW_MS,
  isApproximate: false,
};
const NOBODY = { memberNumber: "", boatName: "" };

it("marks a stale fix", () => {
  expect(positionMessage(FIX, NOBODY, NOW_MS + 31_000)).toContain("+/-5m LAST FIX 15:58.");
});

it("dates a fix from another day", () => {
  expect(positionMessage(FIX, NOBODY, NOW_MS + 86_400_000)).toContain("LAST FIX Jul 9 15:58.");
});

it("marks an approximate position", () => {
  const fix = { ...FIX, isApproximate: true, accuracyM: 3000 };
  expect(positionMessage(fix, NOBODY, NOW_MS)).toContain("071 23.478W APPROXIMATE +/-3000m");
});

it("asks for a landmark when there is no fix", () => {
  expect(positionMessage(null, NOBODY, NOW_MS)).toMatch(/No GPS position.*landmark/);
});

it.each([
  ["Señor Café", "Senor Cafe"],
  ["R&R", "R and R"],
  ["Jo’s Joy ⛵", "Jo's Joy"],
  ["100% #1", "100 pct #1"],
])("writes the boat %s as %s", (boatName, written) => {
  expect(positionMessage(FIX, { ...NOBODY, boatName }, NOW_MS).split(" Boat ")[1]).toBe(written);
});

it("leaves out a membership number that does not fit whole", () => {
  expect(positionMessage(FIX, { ...NOBODY, memberNumber: "7".repeat(60) }, NOW_MS)).not.toContain(
    "Member",
  );
});

describe("for any fix and anything typed", () => {
  const typed = fc.oneof(
    fc.string({ maxLength: 200, size: "max" }),
    fc.string({ unit: "binary", maxLength: 200 }),
  );
  const fixes = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    accuracyM: fc.option(fc.double({ min: 0, max: 20_000_000, noNaN: true })),
    timeMs: fc.integer({ min: NOW_MS - 1e10, max: NOW_MS }),
    isApproximate: fc.boolean(),
  });
  const messages = fc
    .tuple(fc.option(fixes), typed, typed)
    .map(([fix, memberNumber, boatName]) =>
      positionMessage(fix && { ...FIX, ...fix }, { memberNumber, boatName }, NOW_MS),
    );
  const always = (check: (message: string) => void) =>
    fc.assert(fc.property(messages, check), { seed: 16, numRuns: 500 });

  it("fits one GSM-7 part", () => {
    always((message) =>
      expect(new SegmentedMessage(message)).toMatchObject({
        encodingName: "GSM-7",
        segmentsCount: 1,
      }),
    );
  });

  it("comes out of the link whole", () => {
    always((message) => {
      const query = smsLink("+18005550143", message).slice("sms:+18005550143?".length);
      expect([...new URLSearchParams(query)]).toEqual([["body", message]]);
    });
  });
});
