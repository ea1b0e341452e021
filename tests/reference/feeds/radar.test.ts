import { readFileSync } from "node:fs";
import { FAULTS, setUpFeedSource } from "../../server/feeds/feedSource";
import { setUpServer } from "../../server/support/testServer";
import { newestFrameAt } from "@fairlead/server/radar/frames";
import { describeWithReferenceData, referencePath } from "../support/referenceData";

const sample = (name) => readFileSync(referencePath("grib", name));
const NATIONAL = "MRMS_ReflectivityAtLowestAltitude_00.50_20230406-120039.grib2.gz";
const SMALL = "mrms_seamlesshsr_subarea.grib2";
const NOW = "2026-11-16T07:03:00Z";

describeWithReferenceData("the radar feed", () => {
  const server = setUpServer(NOW);
  const source = setUpFeedSource(server);

  it("imports the frame that takes the last one's place", async () => {
    source.publish("radar", sample(NATIONAL));
    await source.feed("radar");
    source.publish("radar", sample(SMALL));
    await source.feed("radar");
    const { body } = await server.get("/radar/frames");
    expect(body.frames).toMatchObject([{ time: "2026-11-16T07:00:00.000Z" }]);
  });

  describe("with a frame stored", () => {
    beforeEach(async () => {
      source.publish("radar", sample(SMALL));
      await source.feed("radar");
    });

    it("does not download the same file again", async () => {
      expect(await source.feed("radar")).toContain("the newest radar frame is stored already");
    });

    it("downloads it again once the frame is gone", async () => {
      await server.database.radarFrames.destroy({ where: {} });
      await source.feed("radar");
      expect(await newestFrameAt(server.database)).not.toBeNull();
    });

    it.each([
      ...FAULTS,
      ["a 404", (_, response) => response.sendStatus(404), "answered 404"],
      [
        "a half-written file",
        (_, response) => response.send(sample(NATIONAL).subarray(0, 9000)),
        "unzip",
      ],
    ])("keeps it after %s", async (_, handler, cause) => {
      const storedAt = await newestFrameAt(server.database);
      source.intercept("/radar", handler);
      await expect(source.feed("radar")).rejects.toThrow(cause);
      expect(await newestFrameAt(server.database)).toBe(storedAt);
    });
  });
});
