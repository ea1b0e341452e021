export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A stretch of time in epoch milliseconds. The end is not part of it. */
export interface Span {
  startMs: number;
  endMs: number;
}

export function isWithin(span: Span, timeMs: number): boolean {
  return timeMs >= span.startMs && timeMs < span.endMs;
}

/** The start of the UTC hour in progress. */
export function hourStartMs(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

export function toIso(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
