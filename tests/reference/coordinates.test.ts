import { parseCoordinates } from "@fairlead/core/coordinates/parse";
import { readFileSync } from "node:fs";
import { describeWithReferenceData, referencePath } from "./support/referenceData";

describeWithReferenceData("typed coordinates", () => {
  const cases = JSON.parse(readFileSync(referencePath("coordinates.json"), "utf8"));

  it.each(cases.filter((each) => each.expect !== "refuse"))("reads $label", (each) => {
    expect(parseCoordinates(each.input)).toEqual({
      kind: "position",
      position: {
        lat: expect.closeTo(each.expect.lat, 5),
        lon: expect.closeTo(each.expect.lon, 5),
      },
    });
  });

  it.each(cases.filter((each) => each.expect === "refuse"))(
    "finds no position in $label",
    (each) => {
      expect(parseCoordinates(each.input).kind).not.toBe("position");
    },
  );
});
