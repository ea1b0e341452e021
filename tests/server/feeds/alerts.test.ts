import { EventEmitter, once } from "node:events";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";
import { setUpServer } from "../support/testServer";
import { FAULTS, setUpFeedSource } from "./feedSource";

const START = "2027-01-07T12:00:00.000Z";
const LATER = "2027-01-07T12:05:00.000Z";
const server = setUpServer(START);
const source = setUpFeedSource(server);

const GALE = `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
  <identifier>gale-1</identifier><sender>office@example.org</sender>
  <sent>2027-01-07T11:00:00-00:00</sent>
  <status>Actual</status><msgType>Alert</msgType><scope>Public</scope>
  <info>
    <event>Gale Warning</event><urgency>Expected</urgency><severity>Moderate</severity>
    <expires>2027-01-08T00:00:00-00:00</expires>
    <area><areaDesc>The bay</areaDesc><circle>41.5,-71.3 10</circle></area>
  </info>
</alert>`;
const AS_FIRST_FETCHED = { alerts: [{ event: "Gale Warning" }], checkedAt: START };

const served = async () => (await server.get("/alerts?lat=41.5&lon=-71.3")).body;

beforeEach(() => source.publish("alerts", GALE));

describe("the alerts feed", () => {
  it("imports what it fetches, as a successful check", async () => {
    await source.feed("alerts");
    expect(await served()).toMatchObject(AS_FIRST_FETCHED);
  });

  it("says who is asking", async () => {
    await source.feed("alerts");
    expect(source.requests()[0].headers["user-agent"]).toMatch(/^Fairlead\//);
  });

  it.each([429, 500])("gets past one %i by trying again", async (status) => {
    source.intercept("/alerts", (_, response, next) =>
      source.requests().length === 1 ? response.sendStatus(status) : next(),
    );
    await source.feed("alerts");
    expect(await served()).toMatchObject(AS_FIRST_FETCHED);
  });

  it("does not try again when asked to wait an hour", async () => {
    source.intercept("/alerts", (_, response) => response.set("Retry-After", 3600).sendStatus(429));
    await expect(source.feed("alerts")).rejects.toThrow("429");
    expect(source.requests()).toHaveLength(1);
  });
});

describe("after a good check", () => {
  beforeEach(async () => {
    await source.feed("alerts");
    server.setTime(LATER);
  });

  it.each([
    ...FAULTS,
    ["a 404", (_, response) => response.sendStatus(404), "answered 404"],
    ["an empty answer", (_, response) => response.end(), "empty"],
    ["an error as JSON", (_, response) => response.json({ title: "Unavailable" }), "not GeoJSON"],
    [
      "an answer that is cut short",
      (request, response) => response.write(GALE, () => request.socket.destroy()),
      "broke off",
    ],
    [
      "an answer that unzips past the limit",
      (_, response) => response.set("Content-Encoding", "gzip").send(gzipSync(Buffer.alloc(21e6))),
      "over the limit of 20 MB",
    ],
  ])("%s changes nothing and is no check", async (_, handler, cause) => {
    source.intercept("/alerts", handler);
    await expect(source.feed("alerts")).rejects.toThrow(cause);
    expect(await served()).toMatchObject(AS_FIRST_FETCHED);
  });

  it.each([
    ["before the answer", () => {}],
    ["in the middle of it", (_, response) => response.write("<alert")],
  ])("a stall %s changes nothing and is no check", async (_, handler) => {
    source.intercept("/alerts", handler);
    await expect(source.feed("alerts", { timeoutMs: 25 })).rejects.toThrow("took over");
    expect(await served()).toMatchObject(AS_FIRST_FETCHED);
  });
});

describe("an address with credentials", () => {
  const feed = () =>
    source.feed("alerts", {
      address: `http://ops:secret%401@${source.host()}/secret2?key=secret3`,
    });

  it("gives them to the server", async () => {
    source.publish("secret2", GALE);
    await feed();
    expect(source.requests()).toMatchObject([
      { url: "/secret2?key=secret3", headers: { authorization: `Basic ${btoa("ops:secret@1")}` } },
    ]);
  });

  it.each(FAULTS)("keeps them out of the message for %s", async (_, handler) => {
    source.intercept("/secret2", handler);
    await expect(feed()).rejects.toMatchObject({
      message: expect.not.stringMatching(/secret|ops/),
    });
  });
});

describe("feeds that overlap", () => {
  /** Starts a feed and holds its first request until `finish` is called. */
  async function startHeld(kind, path) {
    const events = new EventEmitter();
    source.intercept(path, (_, response) => events.emit("request", response));
    const running = source.feed(kind);
    const [response] = await once(events, "request");
    return function finish() {
      response.sendStatus(403);
      return Promise.allSettled([running]);
    };
  }

  it("leave the work to the first of a kind", async () => {
    const finish = await startHeld("alerts", "/alerts");
    expect(await source.feed("alerts")).toContain("another alerts feed is still running");
    await finish();
  });

  it("let alerts arrive during a forecast", async () => {
    const finish = await startHeld("forecast", /idx$/);
    await source.feed("alerts");
    expect(await served()).toMatchObject(AS_FIRST_FETCHED);
    await finish();
  });
});

describe("downloads", () => {
  /** A refusal names the downloaded file. */
  async function folderOfFailedFeed() {
    source.publish("alerts", "{}");
    const { message } = await source.feed("alerts").catch((error) => error);
    return dirname(/^(\S+alerts): /.exec(message)[1]);
  }

  it("are removed after a failure", async () => {
    expect(existsSync(await folderOfFailedFeed())).toBe(false);
  });

  it("of a killed feed are cleared before the next one fetches", async () => {
    const folder = await folderOfFailedFeed();
    mkdirSync(folder);
    writeFileSync(join(folder, "left-behind"), "");
    let wasStillThere;
    source.intercept("/alerts", (_, response) => {
      wasStillThere = existsSync(folder);
      response.send(GALE);
    });
    await source.feed("alerts");
    expect(wasStillThere).toBe(false);
  });
});
