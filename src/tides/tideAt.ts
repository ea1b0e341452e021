import type { Tide, TideEvent } from "@fairlead/core/tides/predict";

export const EVENT_NAMES = { high: "High", low: "Low" };

export interface TideMoment {
  previous: TideEvent;
  next: TideEvent;
  heightM: number;
  isRising: boolean;
  untilNextMs: number;
  /** 0° at the previous tide and 180° at the next. */
  dialDeg: number;
}

/** The state of the tide at a time inside the span that was predicted. */
export function tideAt(tide: Tide, timeMs: number): TideMoment {
  const nextIndex = tide.events.findIndex((event) => event.timeMs > timeMs);
  const previous = tide.events[nextIndex - 1];
  const next = tide.events[nextIndex];
  if (!previous || !next) throw new RangeError("That time is outside the predicted tides.");
  return {
    previous,
    next,
    heightM: tide.heightAt(timeMs),
    isRising: next.type === "high",
    untilNextMs: next.timeMs - timeMs,
    dialDeg: ((timeMs - previous.timeMs) / (next.timeMs - previous.timeMs)) * 180,
  };
}
