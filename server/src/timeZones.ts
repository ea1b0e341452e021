import { tzName, tzOffset, tzScan } from "@date-fns/tz";
import type { TimeZone, ZoneOffset } from "@fairlead/core/api/timeZone";
import { DAY_MS, MINUTE_MS, toIso } from "@fairlead/core/time/durations";
import { LRUCache } from "lru-cache";

const DAYS_BACK = 2;
const DAYS_AHEAD = 400;

/** Clocks change on a quarter hour of UTC, but `tzScan` reports the whole hour after. */
const CHANGE_STEP_MS = 15 * MINUTE_MS;

const described = new LRUCache<string, TimeZone>({ max: 1000 });

/** A named zone as the numeric offsets that the phone works from. */
export function describeTimeZone(name: string, nowMs: number): TimeZone {
  const today = Math.floor(nowMs / DAY_MS);
  const key = `${name} ${today}`;
  const zone = described.get(key) ?? scanZone(name, today);
  described.set(key, zone);
  return zone;
}

function scanZone(name: string, today: number): TimeZone {
  const firstMs = (today - DAYS_BACK) * DAY_MS;
  // `tzScan` steps by months, and from the 29th to the 31st it can step over a change.
  const start = new Date(new Date(firstMs).setUTCDate(1));
  const end = new Date((today + 1 + DAYS_AHEAD) * DAY_MS);
  const changes = tzScan(name, { start, end })
    .filter(({ date }) => date.getTime() > firstMs)
    .map(({ date, offset }) => {
      let changeMs = date.getTime();
      while (tzOffset(name, new Date(changeMs - CHANGE_STEP_MS)) === offset) {
        changeMs -= CHANGE_STEP_MS;
      }
      return offsetFrom(name, changeMs);
    });
  return { name, offsets: [offsetFrom(name, firstMs), ...changes] };
}

function offsetFrom(name: string, fromMs: number): ZoneOffset {
  const date = new Date(fromMs);
  return {
    from: toIso(fromMs),
    offsetMinutes: tzOffset(name, date),
    abbreviation: tzName(name, date, "short"),
  };
}
