import { MINUTE_MS, SECOND_MS } from "@fairlead/core/time/durations";
import { SettingsError } from "../settings";

export const FEED_KINDS = ["forecast", "waves", "radar", "alerts"] as const;
export type FeedKind = (typeof FEED_KINDS)[number];

export interface Feed {
  kind: FeedKind;
  /** It may hold a password or a key anywhere, so only its host is ever shown. */
  address: string;
  /** The hours of a model run to fetch, in order. */
  steps: number[];
  /** The longest that one request may take, from connecting to its last byte. */
  timeoutMs: number;
  firstRetryMs: number;
}

const PLACEHOLDERS = ["{date}", "{cycle}", "{step}"];

/** GFS's steps, as far as seven local days need. */
const DEFAULT_STEPS = "0-120,123-192/3";

export function readFeed(kind: FeedKind, env: Record<string, string | undefined>): Feed {
  const prefix = `FEED_${kind.toUpperCase()}`;
  const address = env[`${prefix}_URL`]?.trim() ?? "";
  if (!/^https?:\/\//i.test(address) || !URL.canParse(address)) {
    throw new SettingsError(`${prefix}_URL must be the http or https address of the ${kind} feed.`);
  }
  const isModel = kind === "forecast" || kind === "waves";
  if (isModel && !PLACEHOLDERS.every((placeholder) => address.includes(placeholder))) {
    throw new SettingsError(`${prefix}_URL must hold each of ${PLACEHOLDERS.join(", ")}.`);
  }
  const stepsName = `${prefix}_STEPS`;
  const steps = isModel ? readSteps(stepsName, env[stepsName] || DEFAULT_STEPS) : [];
  return { kind, address, steps, timeoutMs: MINUTE_MS, firstRetryMs: 2 * SECOND_MS };
}

function readSteps(name: string, text: string): number[] {
  const steps = text.split(",").flatMap((range) => {
    const [, from, to = from, every = "1"] =
      /^(\d{1,3})(?:-(\d{1,3})(?:\/([1-9]\d?))?)?$/.exec(range.trim()) ?? [];
    if (from === undefined || Number(to) < Number(from)) {
      throw new SettingsError(`${name} must list hours like ${DEFAULT_STEPS}.`);
    }
    const length = Math.floor((Number(to) - Number(from)) / Number(every)) + 1;
    return Array.from({ length }, (_, index) => Number(from) + index * Number(every));
  });
  return [...new Set(steps)].sort((a, b) => a - b);
}
