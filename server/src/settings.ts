import { z } from "zod";
import { wholeNumber } from "./http/query";

export const DEFAULT_RATE_LIMIT_PER_MINUTE = 600;

/** A refusal to start whose message is written for the operator. */
export class SettingsError extends Error {}

/** Ends a command with the refusal's message alone. Any other error is a bug and keeps its stack. */
export function exitOnSettingsError(error: unknown): never {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const proxyAddress = z.union([
  z.enum(["loopback", "linklocal", "uniquelocal"]),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** Express also takes `true`, but then any client could choose its own address. */
const trustProxy = z.union(
  [
    wholeNumber(0, 10),
    z
      .string()
      .transform((text) => text.split(",").map((address) => address.trim()))
      .pipe(z.array(proxyAddress)),
  ],
  "must be the number of proxies in front of the server, or their addresses with commas between",
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be PostgreSQL's address, such as postgres://user:password@host:5432/fairlead",
  }),
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ["debug", "info", "warn", "error", "silent"],
      "must be debug, info, warn, error or silent",
    )
    .default("info"),
  TRUST_PROXY: trustProxy.default(0),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e9).default(DEFAULT_RATE_LIMIT_PER_MINUTE),
});

export interface ServerSettings {
  databaseUrl: string;
  port: number;
  /** Without one, the server listens on every address. */
  host: string | undefined;
  logLevel: string;
  trustProxy: number | string[];
  rateLimitPerMinute: number;
}

/** Reads the settings, or throws an error that names each bad one. A blank one counts as unset. */
export function readSettings(env: Record<string, string | undefined>): ServerSettings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ""));
  const { data, error } = environmentSchema.safeParse(given);
  if (error) {
    const causes = error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
    throw new SettingsError(causes.join("\n"));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    port: data.PORT,
    host: data.HOST,
    logLevel: data.LOG_LEVEL,
    trustProxy: data.TRUST_PROXY,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
  };
}
