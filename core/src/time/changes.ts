import { MINUTE_MS, type Span } from "./durations";

interface Change {
  /** To the nearest minute. */
  timeMs: number;
  /** What the condition became. */
  becomes: boolean;
}

/**
 * When a condition turns true or false, over a span widened to whole steps. Two changes inside one
 * step may be missed. `stepMinutes` is a power of two, so that halving it ends on one minute.
 */
export function findChanges(
  condition: (timeMs: number) => boolean,
  span: Span,
  stepMinutes: number,
): Change[] {
  const stepMs = stepMinutes * MINUTE_MS;
  // Steps count from the epoch, so any two spans agree. They fall where rounding does: on the half
  // minute.
  const firstMs = Math.floor(span.startMs / stepMs) * stepMs - MINUTE_MS / 2;
  const changes: Change[] = [];
  let state = condition(firstMs);
  for (let fromMs = firstMs; fromMs < span.endMs; fromMs += stepMs) {
    if (condition(fromMs + stepMs) === state) continue;
    // One bound and a halving step, because Hermes's optimizer miscompiles a two-ended bisection.
    let unchangedMs = fromMs;
    for (let halfMs = stepMs / 2; halfMs >= MINUTE_MS; halfMs /= 2) {
      if (condition(unchangedMs + halfMs) === state) unchangedMs += halfMs;
    }
    state = !state;
    changes.push({ timeMs: unchangedMs + MINUTE_MS / 2, becomes: state });
  }
  return changes;
}
