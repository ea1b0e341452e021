import {
  asciiPosition,
  mapLink,
  positionText,
  spokenPosition,
} from "@fairlead/core/coordinates/format";
import { parseCoordinates } from "@fairlead/core/coordinates/parse";
import { distanceM } from "@fairlead/core/geo";
import * as fc from "fast-check";

const OFF_NEWPORT = { lat: 41.441, lon: -71.3913 };

it.each([
  ["ddm", "41° 26.460′ N, 071° 23.478′ W"],
  ["dd", "41.44100° N, 071.39130° W"],
  ["dms", "41° 26′ 27.60″ N, 071° 23′ 28.68″ W"],
])("writes %s as %s", (format, text) => {
  expect(positionText(OFF_NEWPORT, format)).toBe(text);
});

it("carries minutes that round up to 60 into the degrees", () => {
  expect(positionText({ lat: -33.9999999, lon: 151.9999999 }, "ddm")).toBe(
    "34° 00.000′ S, 152° 00.000′ E",
  );
});

it("says the decimals digit by digit", () => {
  expect(spokenPosition({ lat: 9.0505, lon: -79.5 })).toBe(
    "9 degrees, 3 point 0 3 0 minutes north. 79 degrees, 30 point 0 0 0 minutes west.",
  );
});

describe.each([
  ["ddm", (position) => positionText(position, "ddm")],
  ["dd", (position) => positionText(position, "dd")],
  ["dms", (position) => positionText(position, "dms")],
  ["a text message", asciiPosition],
  ["a map link", mapLink],
])("anywhere on Earth, as %s", (_name, write) => {
  /** Most of the angles lie a hair from a whole minute or degree, where rounding carries. */
  const angle = (limit: number) =>
    fc.oneof(
      fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((steps) => steps / 1e7),
      fc
        .integer({ min: -limit * 60, max: limit * 60 })
        .map((minutes) => (minutes / 60) * (1 - 1e-9)),
      fc.integer({ min: -limit, max: limit }).map((degrees) => degrees * (1 - 1e-9)),
    );
  const always = (check) =>
    fc.assert(fc.property(fc.record({ lat: angle(90), lon: angle(180) }), check), {
      seed: 16,
      numRuns: 2000,
    });

  it("never has 60 minutes or seconds", () => {
    always((position) => expect(write(position)).not.toMatch(/ 60(\.\d+)?[′″NSEW]/));
  });

  it("reads back within 2 m", () => {
    always((position) =>
      expect(distanceM(parseCoordinates(write(position)).position, position)).toBeLessThan(2),
    );
  });
});
