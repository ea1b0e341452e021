import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Stands between a server and PostgreSQL, so that a test can cut or stall the line. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let state = "up";
  let onStalled = () => {};

  function relay(from, to) {
    sockets.add(from);
    from.on("data", (bytes) => (state === "up" ? to.write(bytes) : onStalled()));
    from.on("error", () => to.destroy());
    from.on("close", () => to.destroy());
  }

  const proxy = createServer((client) => {
    if (state === "down") return client.destroy();
    const postgres = connect(Number(target.port || 5432), target.hostname);
    relay(client, postgres);
    relay(postgres, client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  const url = new URL(target);
  url.host = `127.0.0.1:${proxy.address().port}`;

  function cut() {
    state = "down";
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    cut,
    /** Swallows everything from now on. Resolves when the first bytes are lost. */
    stall() {
      state = "stalled";
      return new Promise((resolve) => (onStalled = resolve));
    },
    restore() {
      state = "up";
    },
    close() {
      cut();
      return once(proxy.close(), "close");
    },
  };
}
