import { readSettings } from "@fairlead/server/settings";

const DATABASE_URL = "postgres://fairlead:hunter2@db.example.com/fairlead";

it("needs only the database's address", () => {
  expect(readSettings({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 4000,
    host: undefined,
    logLevel: "info",
    trustProxy: 0,
    rateLimitPerMinute: 600,
  });
});

it("takes a blank setting as unset", () => {
  expect(readSettings({ DATABASE_URL, PORT: "" }).port).toBe(4000);
});

it.each([
  ["2", 2],
  ["loopback, 10.0.0.0/8", ["loopback", "10.0.0.0/8"]],
])("reads TRUST_PROXY=%s", (TRUST_PROXY, trusted) => {
  expect(readSettings({ DATABASE_URL, TRUST_PROXY }).trustProxy).toEqual(trusted);
});

it.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://db.example.com/fairlead"],
  ["PORT", "70000"],
  ["PORT", "http"],
  ["LOG_LEVEL", "loud"],
  ["TRUST_PROXY", "true"],
  ["RATE_LIMIT_PER_MINUTE", "0"],
])("refuses %s=%s by name", (name, value) => {
  expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
});
