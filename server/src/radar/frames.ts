import { HOUR_MS, MINUTE_MS } from "@fairlead/core/time/durations";
import type { Database } from "../database";

export const LOOP_MS = HOUR_MS;
const MOST_FRAMES = 12;

/** An hour touches at most 11 such slots, which leaves room for the newest frame. */
const SLOT_MS = 6 * MINUTE_MS;

export interface Frame {
  timeMs: number;
  source: string;
}

/** The time of the newest stored frame, in epoch milliseconds. */
export async function newestFrameAt(database: Database): Promise<number | null> {
  const newest = await database.radarFrames.findOne({ order: [["time", "DESC"]] });
  return newest?.time.getTime() ?? null;
}

/** The last hour's frames, oldest first and few enough to animate. */
export async function loopFrames(nowMs: number, database: Database): Promise<Frame[]> {
  const rows = await database.radarFrames.findAll({ order: ["time"] });
  const stored = rows.map(({ time, source }) => ({ timeMs: time.getTime(), source }));
  const isRecent = ({ timeMs }: Frame): boolean => timeMs > nowMs - LOOP_MS;

  const recent = stored.filter(isRecent);
  return recent.length <= MOST_FRAMES ? recent : thin(stored).filter(isRecent).slice(-MOST_FRAMES);
}

/**
 * The first frame of each slot of the clock, and the newest of all. A later frame never displaces
 * a slot's first, so the tiles that a phone already holds stay in the loop.
 */
function thin(frames: Frame[]): Frame[] {
  const slots = frames.map(({ timeMs }) => Math.floor(timeMs / SLOT_MS));
  return frames.filter(
    (_, index) => slots[index] !== slots[index - 1] || index === frames.length - 1,
  );
}
