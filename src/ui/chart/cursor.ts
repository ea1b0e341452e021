import { useState } from "react";
import { proxy, useSnapshot } from "valtio";

/** The time under the finger. It is kept outside React's state, so that a drag redraws no chart. */
export interface Cursor {
  timeMs: number | null;
}

export function useNewCursor(timeMs: number | null): Cursor {
  const [cursor] = useState(() => proxy({ timeMs }));
  return cursor;
}

export function moveCursor(cursor: Cursor, timeMs: number): void {
  cursor.timeMs = timeMs;
}

/** Only the components that call this render again during a drag. */
export function useCursorTime(cursor: Cursor): number | null {
  return useSnapshot(cursor).timeMs;
}
