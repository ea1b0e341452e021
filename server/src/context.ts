import type { Database } from "./database";
import type { AnswerCache } from "./http/answerCache";

/** The time now, in epoch milliseconds. The server reads no other clock. */
export type Clock = () => number;

export interface RouteContext {
  database: Database;
  clock: Clock;
  cache: AnswerCache;
}

export interface ImportContext {
  database: Database;
  clock: Clock;
  /** Shows the operator a line of progress or a warning. */
  report: (line: string) => void;
}
