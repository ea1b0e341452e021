import { isWithin } from "@fairlead/core/time/durations";

it("counts a span's start as part of it, and not its end", () => {
  const span = { startMs: 10, endMs: 20 };
  expect([9, 10, 19, 20].filter((timeMs) => isWithin(span, timeMs))).toEqual([10, 19]);
});
