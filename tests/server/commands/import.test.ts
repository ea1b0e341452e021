import { execFile } from "node:child_process";
import { createDatabaseIfMissing, dropDatabase } from "../../../dev/database";
import { setUpServer } from "../support/testServer";

const server = setUpServer("2027-01-07T12:00:00Z");
const SAMPLE = "dev/samples/bases.csv";

function run([command, ...args], DATABASE_URL = server.url) {
  const line = ["--import", "tsx", `server/src/commands/${command}.ts`, ...args];
  return new Promise((resolve) => {
    execFile(process.execPath, line, { env: { DATABASE_URL } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const oneLineFailure = (cause) => ({
  code: 1,
  stdout: "",
  stderr: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)),
});

describe("npm run import", () => {
  it("says what it stored", async () => {
    expect(await run(["import", "bases", SAMPLE])).toEqual({
      code: 0,
      stdout: expect.stringContaining("Bases stored: 5"),
      stderr: "",
    });
  });

  it("names a missing file", async () => {
    const outcome = await run(["import", "forecast", "none.grib2"]);
    expect(outcome).toEqual(oneLineFailure("none.grib2: there is no such file"));
  });

  it("refuses a folder", async () => {
    expect(await run(["import", "zones", "dev"])).toEqual(oneLineFailure("dev: it is a folder"));
  });

  it("says when the database cannot be used", async () => {
    const outcome = await run(["import", "bases", SAMPLE], `${server.url}_missing`);
    expect(outcome).toEqual(oneLineFailure("DATABASE_URL"));
  });

  it("says when the database needs migrating", async () => {
    const url = `${server.url}_empty`;
    await createDatabaseIfMissing(url);
    const outcome = await run(["import", "bases", SAMPLE], url);
    await dropDatabase(url);
    expect(outcome).toEqual(oneLineFailure("npm run migrate"));
  });
});

describe("npm run feed", () => {
  it("names the setting that is missing", async () => {
    expect(await run(["feed", "radar"])).toEqual(oneLineFailure("FEED_RADAR_URL"));
  });
});
