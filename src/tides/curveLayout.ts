import { clamp } from "@fairlead/core/numbers";
import type { Tide, TideEvent } from "@fairlead/core/tides/predict";
import { isWithin, MINUTE_MS, type Span } from "@fairlead/core/time/durations";
import {
  overlaps,
  stepsBetween,
  type Box,
  type ScreenPoint,
  type Scale,
} from "@/ui/chart/geometry";

const SAMPLE_MS = 10 * MINUTE_MS;

/** Between a high or low's dot and its label. */
const LABEL_GAP = 7;

export interface PlacedTurn {
  event: TideEvent;
  dot: ScreenPoint;
  /** Null where it would cover an earlier label. The table lists every one. */
  label: Box | null;
}

/** The lowest and highest water that was predicted, so that every day shares one scale. */
export function heightRangeM(tide: Tide): [number, number] {
  const heights = tide.events.map((event) => event.heightM);
  return [Math.min(...heights), Math.max(...heights)];
}

export function curvePoints(tide: Tide, day: Span, xOf: Scale, yOf: Scale): ScreenPoint[] {
  return stepsBetween(day.startMs, day.endMs, SAMPLE_MS).map((timeMs) => ({
    x: xOf(timeMs),
    y: yOf(tide.heightAt(timeMs)),
  }));
}

/** Highs are labelled above and lows below, and each label stays inside the chart's width. */
export function placeTurns(
  tide: Tide,
  day: Span,
  { xOf, yOf }: { xOf: Scale; yOf: Scale },
  size: { width: number; height: number },
): PlacedTurn[] {
  const placed: PlacedTurn[] = [];
  for (const event of tide.events.filter(({ timeMs }) => isWithin(day, timeMs))) {
    const dot = { x: xOf(event.timeMs), y: yOf(event.heightM) };
    const box = {
      ...size,
      left: clamp(dot.x - size.width / 2, 2, xOf(day.endMs) - size.width - 2),
      top: event.type === "high" ? dot.y - LABEL_GAP - size.height : dot.y + LABEL_GAP,
    };
    const isFree = !placed.some(({ label }) => label && overlaps(label, box));
    placed.push({ event, dot, label: isFree ? box : null });
  }
  return placed;
}

export function labelBoxes(turns: PlacedTurn[]): Box[] {
  return turns.flatMap(({ label }) => label ?? []);
}
