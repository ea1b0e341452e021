// A log must never tell where a boater was or what they searched for. A URL can, even a tile's, and
// so can an error's message or its SQL. Only what comes from our own code is logged.
import type { Request, RequestHandler } from "express";
import type { Logger } from "pino";
import { ConnectionError, DatabaseError } from "sequelize";

/** The route's pattern, such as /tides, with nothing that the client wrote. */
export function routeOf(request: Request): string {
  return String(request.route?.path ?? "none");
}

export function describeFailure(error: Error): { type: string; code: unknown; stack: string[] } {
  const isWrapper = error instanceof DatabaseError || error instanceof ConnectionError;
  const cause = isWrapper ? error.parent : error;
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.name,
    code: "code" in cause ? cause.code : undefined,
    stack: lines.filter((line) => line.startsWith("    at ")).map((line) => line.trim()),
  };
}

export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on("finish", () => {
      const durationMs = Math.round(performance.now() - startMs);
      log.debug({ route: routeOf(request), status: response.statusCode, durationMs }, "Answered");
    });
    next();
  };
}
