import { distanceM } from "@fairlead/core/geo";
import { loadPlaces } from "@fairlead/server/places/load";
import { setUpServer } from "../server/support/testServer";
import { describeWithReferenceData, readReferenceJson } from "./support/referenceData";

describeWithReferenceData("names that boaters type", () => {
  const server = setUpServer("2027-01-07T12:00:00Z", { keepData: true });
  const cases = readReferenceJson("places.json");

  beforeAll(() => loadPlaces(server.database));

  it.each(cases)("has $query in the first three", async ({ query, lat, lon, toleranceKm }) => {
    const { body } = await server.get(`/places?q=${encodeURIComponent(query)}`);
    const distancesM = body.places.slice(0, 3).map((place) => distanceM(place, { lat, lon }));
    expect(Math.min(...distancesM)).toBeLessThan(toleranceKm * 1000);
  });
});
