import { compassPoint, spokenCompassPoint, threeDigitBearing } from "@fairlead/core/compass";
import {
  measureDistance,
  measureSpeed,
  measureTemp,
  measureTide,
  measureWind,
  spell,
} from "@fairlead/core/units";

it.each([
  ["9.7 kn", measureSpeed("kn", 5)],
  ["60.0 mph", measureSpeed("mph", 26.8224)],
  ["36.0 km/h", measureSpeed("km/h", 10)],
  ["100 kn", measureWind("kn", 185.2)],
  ["10.0 ft", measureTide("ft", 3.048)],
  ["3.05 m", measureTide("m", 3.048)],
  ["212°F", measureTemp("°F", 100)],
  ["−40°F", measureTemp("°F", -40)],
  ["1.0 nm", measureDistance("kn", 1852)],
  ["10 mi", measureDistance("mph", 16_093.44)],
])("converts to %s", (expected, measure) => {
  expect(spell(measure)).toBe(expected);
});

it("reads an unknown value as a dash with no unit", () => {
  expect(spell(measureSpeed("kn", null))).toBe("—");
});

it("never writes minus zero", () => {
  expect(spell(measureTide("ft", -0.001))).toBe("0.0 ft");
});

it.each([
  [11, "N"],
  [12, "NNE"],
  [225, "SW"],
  [348, "NNW"],
  [349, "N"],
  [-90, "W"],
])("names %i° %s", (degrees, point) => {
  expect(compassPoint(degrees)).toBe(point);
});

it.each([
  [180, "south"],
  [225, "southwest"],
  [292, "west-northwest"],
])("says %i° as %s", (degrees, words) => {
  expect(spokenCompassPoint(degrees)).toBe(words);
});

it.each([
  [48, "048°"],
  [359.6, "000°"],
])("writes the bearing %d as %s", (degrees, text) => {
  expect(threeDigitBearing(degrees)).toBe(text);
});
