import { MINUTE_MS, SECOND_MS } from "@fairlead/core/time/durations";
import { unescape } from "node:querystring";
import { setTimeout as wait } from "node:timers/promises";
import pRetry from "p-retry";
import { z } from "zod";
import { FeedError, NotPublishedError, PassingError } from "./errors";
import type { Feed } from "./settings";

export interface DownloadRequest extends Pick<Feed, "address" | "timeoutMs" | "firstRetryMs"> {
  /** What messages call it, in place of its address. */
  label: string;
  limitMb: number;
  /** Those that count as an answer. */
  statuses: number[];
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

interface Download {
  status: number;
  headers: Headers;
  body: Buffer;
}

const USER_AGENT = "Fairlead/1.0 (marine weather for boaters)";
const RETRIES = 3;
/** A server that asks for a longer wait is left alone until the feed next runs. */
const LONGEST_WAIT_MS = MINUTE_MS;

export function download(request: DownloadRequest): Promise<Download> {
  const { signal } = request;
  return pRetry(() => downloadOnce(request), {
    retries: RETRIES,
    minTimeout: request.firstRetryMs,
    signal,
    shouldRetry: async ({ error }) => {
      if (!(error instanceof PassingError) || error.retryAfterMs > LONGEST_WAIT_MS) return false;
      await wait(error.retryAfterMs, null, { signal });
      return true;
    },
  });
}

/** A sentence for the operator about what the server did. */
export function describeFault({ label, address }: DownloadRequest, fault: string): string {
  return `${label}: ${new URL(address).host} ${fault}.`;
}

async function downloadOnce(request: DownloadRequest): Promise<Download> {
  const connection = new AbortController();
  const timer = setTimeout(() => connection.abort(), request.timeoutMs);
  try {
    const response = await send(request, connection.signal);
    const { status, headers } = response;
    if (!request.statuses.includes(status)) throw refusal(request, response);
    const body = await readBody(request, response);
    if (/^\s*<(!doctype )?html/i.test(body.toString("utf8", 0, 100))) {
      throw new FeedError(describeFault(request, "sent a web page in place of data"));
    }
    return { status, headers, body };
  } catch (error) {
    if (error instanceof FeedError) throw error;
    const fault = connection.signal.aborted
      ? `took over ${request.timeoutMs / SECOND_MS} s`
      : `could not be reached or broke off (${networkCause(error)})`;
    throw new PassingError(describeFault(request, fault));
  } finally {
    clearTimeout(timer);
    // Stops the rest of a refused answer.
    connection.abort();
  }
}

/** `fetch` refuses an address with a login in it, so that goes in a header. */
function send(request: DownloadRequest, signal: AbortSignal): Promise<Response> {
  const { username, password, origin, pathname, search } = new URL(request.address);
  const headers = new Headers({ "User-Agent": USER_AGENT, ...request.headers });
  if (username || password) {
    const login = Buffer.from(unescape(`${username}:${password}`));
    headers.set("Authorization", `Basic ${login.toString("base64")}`);
  }
  return fetch(origin + pathname + search, { headers, signal });
}

function refusal(request: DownloadRequest, { status, headers }: Response): FeedError {
  if (status === 200) return new FeedError(describeFault(request, "ignores Range requests"));
  const message = describeFault(request, `answered ${status}`);
  if (status === 404) return new NotPublishedError(message);
  if (status !== 408 && status !== 429 && status < 500) return new FeedError(message);
  return new PassingError(message, (Number(headers.get("Retry-After")) || 0) * SECOND_MS);
}

async function readBody(request: DownloadRequest, response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > request.limitMb * 2 ** 20) {
      throw new FeedError(describeFault(request, `sent over the limit of ${request.limitMb} MB`));
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

const networkFailure = z.object({
  cause: z.object({ code: z.string().optional(), message: z.string() }),
});

/** `fetch` says only that it failed, and gives the reason as the cause. Any other error is a bug. */
function networkCause(error: unknown): string {
  const { data } = networkFailure.safeParse(error);
  if (!data) throw error;
  return data.cause.code ?? data.cause.message;
}
