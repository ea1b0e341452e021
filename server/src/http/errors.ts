import type { ErrorAnswer } from "@fairlead/core/api/common";
import type { ErrorRequestHandler } from "express";
import { DatabaseError as PostgresError } from "pg";
import type { Logger } from "pino";
import { ConnectionError, DatabaseError } from "sequelize";
import { describeFailure, routeOf } from "./logging";

/** A failure whose message is written for the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: Error, request, response, _next) => {
    const { status, code, message } = toHttpError(error);
    if (status >= 500 && !(error instanceof HttpError)) {
      log.error({ route: routeOf(request), failure: describeFailure(error) }, message);
    }
    const answer: ErrorAnswer = { error: { code, message } };
    response.status(status).set("Cache-Control", "no-store").json(answer);
  };
}

function toHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) {
    return new HttpError(400, "bad_request", "The path has a malformed % escape.");
  }
  if (isDatabaseOutage(error)) {
    return new HttpError(503, "database_down", "The database is not answering.");
  }
  return new HttpError(500, "internal", "Something went wrong.");
}

/** PostgreSQL's classes for a lost connection, a lack of resources, and a shutdown or timeout. */
const OUTAGE_STATES = /^(08|53|57)/;

/** As opposed to a query that PostgreSQL read and refused, which is our bug. */
function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DatabaseError)) return error instanceof ConnectionError;
  const cause: Error = error.parent;
  return !(cause instanceof PostgresError) || OUTAGE_STATES.test(cause.code ?? "");
}
