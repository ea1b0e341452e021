import type { ErrorAnswer } from "@fairlead/core/api/common";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";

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
  return (error, _request, response, _next) => {
    if (!(error instanceof HttpError)) log.error(error);
    const { status, code, message } =
      error instanceof HttpError ? error : new HttpError(500, "internal", "Something went wrong.");
    const answer: ErrorAnswer = { error: { code, message } };
    response.status(status).json(answer);
  };
}
