import { cutIntoPatches, distanceInReachKm } from "@fairlead/server/alerts/patches";

const KM_PER_DEG = 111.195;

/** A horseshoe on the equator, open to the east, between 60 and 80 km from 0°, 0°. */
function horseshoe() {
  const arc = (radiusKm: number) =>
    Array.from({ length: 1351 }, (_, step) => {
      const angle = ((45 + step / 5) * Math.PI) / 180;
      return [Math.cos(angle), Math.sin(angle)].map((part) => (part * radiusKm) / KM_PER_DEG);
    });
  return [[...arc(80), ...arc(60).reverse(), arc(80)[0]]];
}

const patches = cutIntoPatches(horseshoe());

function isReached(radiusKm: number, angleDeg: number) {
  const lon = (radiusKm * Math.cos((angleDeg * Math.PI) / 180)) / KM_PER_DEG;
  const lat = (radiusKm * Math.sin((angleDeg * Math.PI) / 180)) / KM_PER_DEG;
  return patches
    .filter(
      ({ west, south, east, north }) => west <= lon && lon <= east && south <= lat && lat <= north,
    )
    .some(({ rings }) => distanceInReachKm({ lat, lon }, rings) !== null);
}

const ANGLES_DEG = Array.from({ length: 53 }, (_, step) => 50 + 5 * step);

describe("a long outline cut into patches", () => {
  it("has under a tenth of its 2,700 corners in any one patch", () => {
    expect(Math.max(...patches.map(({ rings }) => rings.flat().length))).toBeLessThan(270);
  });

  it.each([55.1, 70, 84.9])("is still reached all the way round at %d km", (radiusKm) => {
    expect(ANGLES_DEG.filter((angleDeg) => !isReached(radiusKm, angleDeg))).toEqual([]);
  });

  it.each([0, 20, 40, 54.9, 85.1])("is reached along no cut at %d km", (radiusKm) => {
    expect(ANGLES_DEG.filter((angleDeg) => isReached(radiusKm, angleDeg))).toEqual([]);
  });
});

it("keeps a corner about every 100 m of a coast that has one every meter", () => {
  const coast = Array.from({ length: 2001 }, (_, meters) => [meters / 1000 / KM_PER_DEG, 0]);
  const [{ rings }] = cutIntoPatches([[...coast, [0, 0.01], [0, 0]]]);
  expect(rings[0].length).toBeGreaterThan(15);
  expect(rings[0].length).toBeLessThan(25);
});
