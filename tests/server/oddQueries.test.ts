import { errorAnswerSchema } from "@fairlead/core/api/common";
import * as fc from "fast-check";
import { setUpServer } from "./support/testServer";
import { ISSUED, storeTestRun } from "./weather/runs";

const server = setUpServer(ISSUED, { keepData: true });

const POSITION = { lat: "41.5", lon: "-71.3" };
const GOOD_QUERIES = [
  ["/tides", { ...POSITION, days: "7" }],
  ["/tides", { station: "noaa/8452660", days: "7" }],
  ["/stations", POSITION],
  ["/weather", { ...POSITION, days: "7" }],
  ["/alerts", POSITION],
  ["/places", { ...POSITION, q: "Newport" }],
];
const ROUTES = [...GOOD_QUERIES.map(([route]) => route), "/bases", "/radar/frames", "/health"];
const GOOD_TILE = { time: "0", palette: "day", z: "2", x: "1", y: "1" };
const tilePath = (parts) => `/radar/tiles/${Object.values(parts).join("/")}.png`;

const notANumber = fc.constantFrom("NaN", "Infinity", "1e999", "0x10", "4,5", "1%202", "null", "'");
const beyond = (limit) =>
  fc
    .double({ noNaN: true })
    .filter((value) => Math.abs(value) > limit)
    .map(encodeURIComponent);
const BAD_VALUES = {
  lat: fc.oneof(notANumber, beyond(90)),
  lon: fc.oneof(notANumber, beyond(180)),
  days: fc.oneof(notANumber, fc.constant("1.5")),
  station: fc.constantFrom("8452660", "noaa/", "noaa/1'", "noaa/%25"),
  q: fc.constant("x".repeat(101)),
};

/** A good query with one parameter made wrong. */
const spoiledQuery = fc
  .constantFrom(
    ...GOOD_QUERIES.flatMap(([route, query]) =>
      Object.keys(query).map((name) => ({ route, query, name })),
    ),
  )
  .chain(({ route, query, name }) => {
    const { [name]: good, ...others } = query;
    const alwaysBad = fc.constantFrom("", "%20", `${good}%00`, `${good}&${name}=${good}`);
    return fc
      .oneof(alwaysBad, BAD_VALUES[name])
      .map((bad) => ({ name, path: `${route}?${new URLSearchParams(others)}&${name}=${bad}` }));
  });

const anyValue = fc.oneof(
  fc.string({ unit: "binary" }).map(encodeURIComponent),
  fc.string({ unit: "binary-ascii" }).map(encodeURIComponent),
  fc.double().map(encodeURIComponent),
  fc.double({ min: -90, max: 90 }).map(encodeURIComponent),
  fc.integer({ min: -90, max: 90 }),
  fc.constantFrom("%", "%E0%A4%A", "%ED%A0%80", "$1", "$lat", "9".repeat(400)),
);

const forAll = (arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), { seed: 7, numRuns: 200 });

async function expectRefusal(path, status, cause) {
  const response = await server.get(path);
  expect(response.status).toBe(status);
  expect(errorAnswerSchema.parse(response.body).error.message).toMatch(cause);
}

const expectNoFailure = async (path) => expect((await server.get(path)).status).toBeLessThan(500);

beforeAll(() => {
  const grid = { northLat: 90, westLon: 0, rows: 181, columns: 360, latStepDeg: 1, lonStepDeg: 1 };
  return storeTestRun(server.importContext, { grid });
});

it("refuses a bad parameter by name", () =>
  forAll(spoiledQuery, ({ path, name }) => expectRefusal(path, 400, `${name} must`)));

it.each(["/tides", "/stations", "/weather", "/alerts"])("names what %s is missing", (route) =>
  expectRefusal(`${route}?lat=41.5`, 400, "lon must"),
);

it("refuses a bad tile number by name", () => {
  const badNumber = fc.oneof(notANumber, fc.constantFrom("-1", "1.5", "%00", "9".repeat(30)));
  return forAll(fc.tuple(fc.constantFrom(...Object.keys(GOOD_TILE)), badNumber), ([name, bad]) =>
    expectRefusal(tilePath({ ...GOOD_TILE, [name]: bad }), 400, `${name} must`),
  );
});

it("refuses a malformed escape in a path", () =>
  expectRefusal(tilePath({ ...GOOD_TILE, x: "%E0" }), 400, "malformed"));

it("refuses a 10 KB query on every route", async () => {
  for (const route of ROUTES)
    await expectRefusal(`${route}?q=${"9".repeat(10_000)}`, 414, "longer");
});

it("answers an unknown route in the shape of any other error", () =>
  expectRefusal("/currents", 404, "no such route"));

it("never fails, whatever the parameters hold", () => {
  const anyPath = fc.constantFrom(...GOOD_QUERIES).chain(([route, query]) => {
    const parts = Object.entries(query).map(([name, good]) =>
      fc.oneof(fc.constant(good), anyValue).map((value) => `${name}=${value}`),
    );
    return fc.tuple(...parts).map((pairs) => `${route}?${pairs.join("&")}`);
  });
  return forAll(anyPath, expectNoFailure);
});

it("never fails, whatever the parameters are called", () => {
  const anyName = fc.oneof(anyValue, fc.constantFrom("lat[]", "q[a]", "__proto__", "constructor"));
  return forAll(fc.tuple(fc.constantFrom(...ROUTES), anyName, anyValue), ([route, name, value]) =>
    expectNoFailure(`${route}?${name}=${value}`),
  );
});

it.each([
  [90, 0],
  [-90, 0],
  [0, 180],
  [0, -180],
  [90, 180],
  [-90, -180],
])("answers at %d°, %d°", async (lat, lon) => {
  const routes = ["/tides", "/stations", "/weather", "/alerts", "/places"];
  const answers = await Promise.all(
    routes.map((route) => server.get(`${route}?lat=${lat}&lon=${lon}&q=Newport`)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
});
