import { placesAnswerSchema } from "@fairlead/core/api/places";
import { distanceM } from "@fairlead/core/geo";
import { loadPlaces } from "@fairlead/server/places/load";
import { setUpServer } from "../support/testServer";

const server = setUpServer("2027-01-07T12:00:00Z", { keepData: true });

beforeAll(() => loadPlaces(server.database), 180_000);

async function search(q, near = {}) {
  const { body } = await server.get(`/places?${new URLSearchParams({ q, ...near })}`).expect(200);
  return placesAnswerSchema.parse(body).places;
}

async function labels(q, near = {}) {
  return (await search(q, near)).map(({ name, region }) => `${name}, ${region}`);
}

describe("/places", () => {
  it("gives a place's position", async () => {
    const [annapolis] = await search("Annapolis");
    expect(distanceM(annapolis, { lat: 38.98, lon: -76.49 })).toBeLessThan(2000);
  });

  it.each([
    ["letter case", "nEWPORT bEACH", "Newport Beach, California"],
    ["a missing accent", "Mayaguez", "Mayagüez, Puerto Rico"],
    ["an added accent", "Kāneʻohe", "Kaneohe, Hawaii"],
    ["a curly apostrophe", "Coeur d’Alene", "Coeur d'Alene, Idaho"],
    ["hyphens", "Put-in-Bay", "Put In Bay, Ohio"],
    ["a missing space", "Keylargo", "Key Largo, Florida"],
    ["St for Saint", "St Augustine", "Saint Augustine, Florida"],
    ["Saint for St", "Saint Petersburg", "St. Petersburg, Florida"],
    ["Ft for Fort", "Ft. Lauderdale", "Fort Lauderdale, Florida"],
    ["Pt for Port", "Pt Townsend", "Port Townsend, Washington"],
    ["a half-typed word", "Provincet", "Provincetown, Massachusetts"],
    ["a half-typed state", "Portland, Mai", "Portland, Maine"],
    ["a state's code", "Portland ME", "Portland, Maine"],
    ["a state's initials", "Beaufort, N.C.", "Beaufort, North Carolina"],
    ["a state's name", "Newport Rhode Island, USA", "Newport, Rhode Island"],
    ["a code that starts another state's name", "Grand Marais MI", "Grand Marais, Michigan"],
    ["a province", "Kingston ON", "Kingston, Ontario"],
    ["a country", "Naples Italy", "Naples, Italy"],
    ["Lake at the other end", "Winnipesaukee Lake", "Lake Winnipesaukee, New Hampshire"],
    ["a lake's name alone", "Tahoe", "Lake Tahoe, California, Nevada"],
    ["an added Harbor", "Annapolis Harbor", "Annapolis, Maryland"],
    ["a nickname", "P-town", "Provincetown, Massachusetts"],
  ])("forgives %s", async (_, typed, first) => {
    expect((await labels(typed))[0]).toBe(first);
  });

  it.each(["02554", "02554-1234", "12 Dock St 02554"])(
    "finds the ZIP code in %j",
    async (typed) => {
      expect(await labels(typed)).toEqual(["Nantucket 02554, Massachusetts"]);
    },
  );

  it("offers ZIP codes while one is half typed", async () => {
    expect(await labels("0255")).toContain("Nantucket 02554, Massachusetts");
  });

  it("finds a tide station that is no town", async () => {
    expect((await search("Manasquan Inlet"))[0].name).toBe("Manasquan Inlet");
  });

  it("finds stations by the water or islands that they are in", async () => {
    expect(await labels("Dry Tortugas")).toContain("Loggerhead Key, Dry Tortugas, Florida");
  });

  it("finds a passage", async () => {
    expect(await labels("Plum Gut")).toContain("Plum Gut, New York");
  });

  it("puts a US place before a larger one abroad", async () => {
    expect((await labels("Naples"))[0]).toBe("Naples, Florida");
  });

  it.each([
    [{ lat: 42.36, lon: -71.05 }, "Portland, Maine"],
    [{ lat: 47.6, lon: -122.34 }, "Portland, Oregon"],
  ])("puts the namesake near %j first", async (near, first) => {
    expect((await labels("Portland", near))[0]).toBe(first);
  });

  it("lists a town that has a station and a post office once", async () => {
    const found = await search("Newport RI");
    expect(found.filter(({ name }) => name === "Newport")).toHaveLength(1);
  });

  it("gives ten places at most", async () => {
    expect(await search("s")).toHaveLength(10);
  });

  it.each(["%", "Newp%", "N_wport", "\\", "'; DROP TABLE place_keys; --", "$lat", "...", "🚤"])(
    "takes %j as text that no place is called",
    async (typed) => {
      expect(await search(typed)).toEqual([]);
    },
  );

  it.each([
    ["", "q must be"],
    ["q=%20", "q must be"],
    ["q=a&q=b", "q must be"],
    [`q=${"a".repeat(101)}`, "q must be"],
    ["q=New%00port", "NUL"],
    ["q=Newport&lat=41", "lat and lon"],
    ["q=Newport&lat=91&lon=0", "lat must be"],
  ])("refuses ?%s and names the cause", async (query, cause) => {
    const { body } = await server.get(`/places?${query}`).expect(400);
    expect(body.error.message).toContain(cause);
  });
});

describe("loadPlaces", () => {
  it("leaves a gazetteer that is current as it is", async () => {
    await server.database.sequelize.query("DELETE FROM place_keys WHERE key = '99950'");
    await loadPlaces(server.database);
    expect(await search("99950")).toEqual([]);
  });
});
