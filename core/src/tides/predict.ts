import type { Station } from "../api/tides";
import { clamp } from "../numbers";
import { findChanges } from "../time/changes";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Span } from "../time/durations";
import { harmonicCurve, type HarmonicCurve } from "./harmonics";

export interface TideEvent {
  /** A whole minute, as tide tables print it. */
  timeMs: number;
  type: "high" | "low";
  heightM: number;
}

export interface Tide {
  /** Those in the span, with the last one before it and the first one after it. They alternate. */
  events: TideEvent[];
  /** Meters above the chart datum, at any time from the first event to the last. */
  heightAt: (timeMs: number) => number;
}

/** A high or low at a station, and the same one at the station whose constituents predict it. */
interface Turn {
  local: TideEvent;
  reference: TideEvent;
}

/** A high and a low closer together than this are a ripple, which would be dropped anyway. */
const SCAN_STEP_MINUTES = 32;

/** NOAA's tables leave out a high and low that are this close in both time and height. */
const RIPPLE_MS = 2 * HOUR_MS;
const RIPPLE_M = 0.03;

/** How far past a span to look for its neighbors. The first is enough for most tides. */
const MARGINS_MS = [15 * HOUR_MS, 2 * DAY_MS, 16 * DAY_MS];

export function predictTide(station: Station, span: Span): Tide {
  const curve = harmonicCurve(station);
  const turns = turnsAround(station, curve, span);
  return {
    events: turns.map((turn) => turn.local),
    heightAt: station.offsets ? (timeMs) => stretchedHeightM(curve, turns, timeMs) : curve.heightAt,
  };
}

function turnsAround(station: Station, curve: HarmonicCurve, span: Span): Turn[] {
  const lagMs = (station.offsets?.highMinutes ?? 0) * MINUTE_MS;
  for (const marginMs of MARGINS_MS) {
    const turns = turnsIn(station, curve, {
      startMs: span.startMs - lagMs - marginMs,
      endMs: span.endMs - lagMs + marginMs,
    });
    const before = turns.findLastIndex((turn) => turn.local.timeMs < span.startMs);
    const after = turns.findIndex((turn) => turn.local.timeMs >= span.endMs);
    // The outermost turns do not count: each may be half of a pair that is to be dropped.
    if (before > 0 && after > 0 && after < turns.length - 1) return turns.slice(before, after + 1);
  }
  throw new RangeError(`${station.name} has no highs and lows.`);
}

function turnsIn({ offsets }: Station, curve: HarmonicCurve, referenceSpan: Span): Turn[] {
  const extremes = findChanges(curve.isRisingAt, referenceSpan, SCAN_STEP_MINUTES).map(
    ({ timeMs, becomes: isRising }): TideEvent => ({
      timeMs,
      type: isRising ? "low" : "high",
      heightM: curve.heightAt(timeMs),
    }),
  );
  const turns = withoutPairs(extremes, isRipple).map((reference) => ({
    reference,
    local: withOffsets(reference, offsets),
  }));
  // Unequal offsets can carry a weak high past the low that follows it.
  return withoutPairs(turns, (first, second) => second.local.timeMs <= first.local.timeMs);
}

function isRipple(first: TideEvent, second: TideEvent): boolean {
  return (
    second.timeMs - first.timeMs < RIPPLE_MS && Math.abs(second.heightM - first.heightM) < RIPPLE_M
  );
}

/** Neighbors go two at a time, so that highs and lows still alternate. */
function withoutPairs<T>(items: T[], isUnwanted: (first: T, second: T) => boolean): T[] {
  const kept: T[] = [];
  for (const item of items) {
    const previous = kept[kept.length - 1];
    if (previous && isUnwanted(previous, item)) kept.pop();
    else kept.push(item);
  }
  return kept;
}

function withOffsets(event: TideEvent, offsets: Station["offsets"]): TideEvent {
  if (!offsets) return event;
  const minutes = event.type === "high" ? offsets.highMinutes : offsets.lowMinutes;
  const height = event.type === "high" ? offsets.highHeight : offsets.lowHeight;
  return {
    timeMs: event.timeMs + minutes * MINUTE_MS,
    type: event.type,
    heightM: offsets.heightType === "ratio" ? event.heightM * height : event.heightM + height,
  };
}

/** The reference station's curve, stretched in time and height to meet each local high and low. */
function stretchedHeightM(curve: HarmonicCurve, turns: Turn[], timeMs: number): number {
  const passed = turns.findLastIndex((turn) => turn.local.timeMs <= timeMs);
  const index = clamp(passed, 0, turns.length - 2);
  const from = turns[index];
  const to = turns[index + 1];
  if (!from || !to) throw new RangeError("A curve needs a high and a low.");

  const elapsed = shareOf(timeMs, from.local.timeMs, to.local.timeMs);
  const referenceM = curve.heightAt(between(from.reference.timeMs, to.reference.timeMs, elapsed));
  const risen = shareOf(referenceM, from.reference.heightM, to.reference.heightM);
  return between(from.local.heightM, to.local.heightM, risen);
}

function shareOf(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

function between(start: number, end: number, share: number): number {
  return start + (end - start) * share;
}
