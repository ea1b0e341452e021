import { SECOND_MS } from "@fairlead/core/time/durations";
import type { z } from "zod";
import type { Services } from "@/services";

const TIMEOUT_MS = 10 * SECOND_MS;

/** The server was reached, and refused or made no sense. */
export class ServerError extends Error {}

export function apiAddress({ config }: Pick<Services, "config">, path: string): string {
  return config.apiUrl.replace(/\/$/, "") + path;
}

/** The app's only way to the network. The timeout covers reading the body too. */
export async function getJson<T>(
  services: Pick<Services, "config" | "fetch">,
  path: string,
  schema: z.ZodType<T>,
): Promise<T> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await services.fetch(apiAddress(services, path), { signal: timeout.signal });
    if (!response.ok) throw new ServerError(`The server answered ${response.status}.`);
    const body = schema.safeParse(await response.json());
    if (!body.success) throw new ServerError("The answer was malformed.", { cause: body.error });
    return body.data;
  } finally {
    clearTimeout(timer);
  }
}
