import { findChanges } from "@fairlead/core/time/changes";
import { isWithin } from "@fairlead/core/time/durations";
import { span, utcDay } from "../support/spans";

it("finds each change to the nearest minute", () => {
  const on = span("2026-10-01T03:10:29Z", "2026-10-01T17:45:31Z");
  expect(findChanges((timeMs) => isWithin(on, timeMs), utcDay("2026-10-01"), 32)).toEqual([
    { timeMs: Date.parse("2026-10-01T03:10Z"), becomes: true },
    { timeMs: Date.parse("2026-10-01T17:46Z"), becomes: false },
  ]);
});

it("finds none in a condition that always holds", () => {
  expect(findChanges(() => true, utcDay("2026-10-01"), 32)).toEqual([]);
});
