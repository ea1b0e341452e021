import { readFileSync } from "node:fs";
import { setUpFeedSource } from "../../server/feeds/feedSource";
import { setUpServer } from "../../server/support/testServer";
import { describeWithReferenceData, referencePath } from "../support/referenceData";

const sample = (name) => readFileSync(referencePath("alerts", name));

describeWithReferenceData("the alerts feed", () => {
  const server = setUpServer("2024-12-08T22:50:00Z");
  const source = setUpFeedSource(server);

  it("reads the whole national set", async () => {
    source.publish("alerts", sample("23-nws-active-2024-12-08.geojson"));
    expect(await source.feed("alerts")).toContain("444");
  });

  it("does not count an Atom index as a check", async () => {
    source.publish("alerts", sample("24-nws-index-cap11.atom"));
    await expect(source.feed("alerts")).rejects.toThrow("index");
    expect((await server.get("/alerts?lat=41&lon=-71")).body.checkedAt).toBeNull();
  });
});
