import { SECOND_MS } from "@fairlead/core/time/durations";
import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import { SettingsError, type ServerSettings } from "../settings";

/** Longer than a load balancer's usual minute, so that it never reuses a socket that we closed. */
const KEEP_ALIVE_MS = 65 * SECOND_MS;
const IDLE_SWEEP_MS = 50;

export async function listen(
  app: RequestListener,
  { port, host }: Pick<ServerSettings, "port" | "host">,
): Promise<Server> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app).listen(port, host);
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen (${error.message}). Check HOST and PORT.`,
    );
  });
  return server;
}

/** Takes no new connections, and resolves once the requests in flight have their answers. */
export async function drain(server: Server): Promise<void> {
  // `close` drops only the connections that are idle now. The others would be kept alive.
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  await once(server.close(), "close");
  clearInterval(sweep);
}
