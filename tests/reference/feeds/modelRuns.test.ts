import { parseSidecar, pickFields, rangesOf } from "@fairlead/server/feeds/sidecar";
import { issuedAtInService } from "@fairlead/server/weather/runs";
import { SIDECAR_FIELDS } from "@fairlead/server/weather/variables";
import { readFileSync } from "node:fs";
import { FAULTS, setUpFeedSource } from "../../server/feeds/feedSource";
import { setUpServer } from "../../server/support/testServer";
import { describeWithReferenceData, referencePath } from "../support/referenceData";
import { publishRun } from "./publishRun";

const sample = (name) => referencePath("grib", name);
const OLD_RUN = Date.parse("2020-08-04T12:00:00Z");
const NEW_RUN = Date.parse("2025-11-29T06:00:00Z");
const NOW = "2025-11-29T13:00:00Z";
const FEW_STEPS = { steps: [0, 6, 12] };

describeWithReferenceData("model feeds", () => {
  const server = setUpServer(NOW);
  const source = setUpFeedSource(server);
  const inService = () => issuedAtInService(server.database, "forecast");
  const rangesAsked = () => source.requests().flatMap(({ headers }) => headers.range ?? []);

  it("find all our fields in a real GFS sidecar, in under 2% of its 537 MB step", () => {
    const listed = parseSidecar(readFileSync(sample("gfs_0p25_f006.idx"), "utf8"));
    const fields = pickFields(listed, SIDECAR_FIELDS.forecast, 6);
    const bytes = rangesOf(fields).reduce((sum, { first, last }) => sum + last - first + 1, 0);
    expect(fields).toMatchObject(
      SIDECAR_FIELDS.forecast.map((field) => ({ ...field, time: "6 hour fcst" })),
    );
    expect(bytes / 537e6).toBeCloseTo(0.014, 2);
  });

  it("fetch only the wave height and period of a real file, by its real sidecar", async () => {
    const file = sample("gfswave.t18z.atlocn.0p16.f001.grib2");
    source.publish("2023082318.f001", readFileSync(file));
    source.publish("2023082318.f001.idx", readFileSync(`${file}.idx`));
    server.setTime("2023-08-23T22:00:00Z");
    await source.feed("waves", { steps: [1] });
    expect(rangesAsked()).toEqual(["bytes=184546-247366"]);
    expect(await issuedAtInService(server.database, "waves")).toBe(Date.parse("2023-08-23T18:00Z"));
  });

  describe("with an old run in service and a new one published", () => {
    beforeEach(async () => {
      publishRun(source, sample("gfs.20200804.t12z.0p25.south-baltic.f000-f012.grib2"));
      server.setTime("2020-08-04T17:00:00Z");
      await source.feed("forecast", FEW_STEPS);
      publishRun(source, sample("gfs.20251129.0p25.celtic-sea.209-steps.grib2"));
      server.setTime(NOW);
      source.requests().length = 0;
    });

    it("pass over the cycle that has not appeared and serve seven days of the one before", async () => {
      await source.feed("forecast");
      const { body } = await server.get("/weather?lat=47.5&lon=-7").expect(200);
      expect([Date.parse(body.issuedAt), body.days.length]).toEqual([NEW_RUN, 7]);
    });

    it("fetch nothing of a run that is stored", async () => {
      await source.feed("forecast", FEW_STEPS);
      source.requests().length = 0;
      expect(await source.feed("forecast", FEW_STEPS)).toContain("Nothing changed");
      expect(source.requests()).toMatchObject([{ url: "/2025112912.f012.idx" }]);
    });

    it("fail when the newest run is over a day old", async () => {
      await source.feed("forecast", FEW_STEPS);
      server.setTime("2025-11-30T06:00:00Z");
      await expect(source.feed("forecast", FEW_STEPS)).rejects.toThrow("no complete run");
    });

    const missing = (_, response) => response.sendStatus(404);
    const sidecar = (line) => (_, response) => response.send(line);
    it.each([
      ["its last step missing", /f012.idx$/, missing],
      ["a middle step missing", /f006.idx$/, missing],
      ["an empty sidecar", /f006.idx$/, sidecar("")],
      ["half a sidecar", /f006.idx$/, sidecar("1:0:d=2025112906:GUST:surface:6 hour fcst:\n2:19")],
    ])("fetch no fields of a run with %s", async (_, path, handler) => {
      source.intercept(path, handler);
      await expect(source.feed("forecast", FEW_STEPS)).rejects.toThrow("no complete run");
      expect(rangesAsked()).toEqual([]);
      expect(await inService()).toBe(OLD_RUN);
    });

    it.each([...FAULTS, ["other text", sidecar("Service busy"), "no list of GRIB fields"]])(
      "keep the old run after %s in place of a sidecar",
      async (_, handler, cause) => {
        source.intercept(/f006.idx$/, handler);
        await expect(source.feed("forecast", FEW_STEPS)).rejects.toThrow(cause);
        expect(await inService()).toBe(OLD_RUN);
      },
    );

    const withRange = (range) => (request, _, next) => {
      request.headers.range = range;
      next();
    };
    it.each([
      ...FAULTS,
      ["a 404", missing, "no complete run"],
      ["the whole file", withRange(undefined), "ignores Range"],
      ["other bytes", withRange("bytes=0-99"), "do not match the .idx"],
    ])("keep the old run after %s in place of a field", async (_, handler, cause) => {
      source.intercept(/f006$/, handler);
      await expect(source.feed("forecast", FEW_STEPS)).rejects.toThrow(cause);
      expect(await inService()).toBe(OLD_RUN);
    });

    it("keep the old run after a stall", async () => {
      source.intercept(/f006$/, (_, response) => response.status(206).write("GRIB"));
      const feeding = source.feed("forecast", { ...FEW_STEPS, timeoutMs: 200 });
      await expect(feeding).rejects.toThrow("took over");
      expect(await inService()).toBe(OLD_RUN);
    });
  });
});
