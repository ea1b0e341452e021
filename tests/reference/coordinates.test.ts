import { parseCoordinates } from "@fairlead/core/coordinates/parse";
import { describeWithReferenceData, readReferenceJson } from "./support/referenceData";

describeWithReferenceData("typed coordinates", () => {
  const cases = readReferenceJson("coordinates.json");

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
