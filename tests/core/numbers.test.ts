import { clamp, roundTo } from "@fairlead/core/numbers";

it("rounds to a number of decimals", () => {
  expect(roundTo(-71.3266, 3)).toBe(-71.327);
});

it("never rounds to a negative zero, which would print as −0.0", () => {
  expect(roundTo(-0.04, 1)).toBe(0);
});

it("clamps at both ends and leaves the rest alone", () => {
  expect([0, 3, 9].map((value) => clamp(value, 1, 7))).toEqual([1, 3, 7]);
});
