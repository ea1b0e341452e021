import { parseCoordinates } from "@fairlead/core/coordinates/parse";
import * as fc from "fast-check";

const at = (lat, lon) => ({
  kind: "position",
  position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
});
const refusedFor = (cause) => ({ kind: "invalid", reason: expect.stringContaining(cause) });

// 41° 26.460′ = 41.441°, and 71° 23.478′ = 71.3913°.
const OFF_NEWPORT = at(41.441, -71.3913);

describe("parseCoordinates", () => {
  it.each([
    "41° 26.460′ N, 071° 23.478′ W",
    "41° 26.460′ N 071° 23.478′ W",
    "41° 26.460′ N\n071° 23.478′ W",
    "41 26.460N 071 23.478W",
    "41.44100° N 071.39130° W",
    "41° 26′ 27.6″ N 071° 23′ 28.7″ W",
    "I am at 41 26.460N 071 23.478W (5 m, 14:02)\nhttps://maps.google.com/?q=41.44100,-71.39130",
  ])("reads the app's own %j", (text) => {
    expect(parseCoordinates(text)).toEqual(OFF_NEWPORT);
  });

  it.each([
    "41.441, -71.3913",
    "41.441,-71.3913",
    "+41.441-071.3913",
    " (41.441,\u00a0−71.3913) ",
    "\u202a41.441\t–71.3913\u202c",
    "41.441° / -71.3913°",
    "41,441 -71,3913",
    "41,441,-71,3913",
    "41,441; -71,3913",
    "n41.441 w71.3913",
    "41.441N71.3913W",
    "41.441N - 71.3913W",
    "Position: 41.441, -71.3913.",
    "71.3913W 41.441N",
    "41.441 North, 71.3913 West",
    "Lat: 41.441, Long: -71.3913",
    "lng=-71.3913 lat=41.441",
    "Lat. 41°26.46' N., Long. 71°23.478' W.",
    "N 41º26.46’ W 071º23.478’",
    "41*26.46 N 71*23.478 W",
    "41°26'.46N 71°23'.478W",
    "41 26,46 N 71 23,478 W",
    "41 26.46, -71 23.478",
    "41 26.46 -71 23.478",
    "41-26.46N/071-23.478W",
    "41 degrees 26.46 minutes north 71 degrees 23.478 minutes west",
    "41:26:27.6N 71:23:28.7W",
    "41 26 27.6 N 71 23 28.7 W",
    "41°26'27.6''N 71°23'28.7''W",
    "41d 26m 27.6s N 71d 23m 28.7s W",
  ])("reads the typed %j", (text) => {
    expect(parseCoordinates(text)).toEqual(OFF_NEWPORT);
  });

  it.each([
    "geo:41.441,-71.3913;u=10",
    "geo:0,0?q=41.441,-71.3913(Boat)",
    "https://maps.apple.com/?ll=41.441%2C-71.3913&z=12",
    "https://www.google.com/maps/@41.441,-71.3913,15z",
    "https://www.google.com/maps/search/?api=1&query=41.441%2C+-71.3913",
    "https://www.openstreetmap.org/#map=12/41.441/-71.3913",
    "maps.google.com/?q=41.441,-71.3913",
    "Meet us here: https://maps.google.com/?q=41.441,-71.3913.",
  ])("reads the link in %j", (text) => {
    expect(parseCoordinates(text)).toEqual(OFF_NEWPORT);
  });

  it.each([
    "https://www.google.com/maps/place/Reef/@41.5,-71.2,12z/data=!8m2!3d41.441!4d-71.3913",
    "https://maps.google.com/?ll=41.5,-71.2&q=41.441,-71.3913",
    "https://www.openstreetmap.org/?mlat=41.441&mlon=-71.3913#map=12/41.5/-71.2",
  ])("takes the marker, not the middle of the view, from %s", (link) => {
    expect(parseCoordinates(link)).toEqual(OFF_NEWPORT);
  });

  it("applies a minus to the minutes too, even at zero degrees", () => {
    expect(parseCoordinates("-0 30, -0 15")).toEqual(at(-0.5, -0.25));
  });

  it("reads unsigned decimal degrees as north and east", () => {
    expect(parseCoordinates("60.39, 5.32")).toEqual(at(60.39, 5.32));
  });

  it("reads two decimal commas as two numbers", () => {
    expect(parseCoordinates("60,39 5,32")).toEqual(at(60.39, 5.32));
  });

  it("accepts the pole and the date line", () => {
    expect(parseCoordinates("90 S 180 E")).toEqual(at(-90, 180));
  });

  it.each([
    ["41.441", "both a latitude and a longitude"],
    ["41.441, -", "both a latitude and a longitude"],
    ["41 26.46", "both a latitude and a longitude"],
    ["41,71", "both a latitude and a longitude"],
    ["41° 26.46′ N", "both a latitude and a longitude"],
    ["41 60.0 N 71 23.5 W", "Minutes"],
    ["41 26 460 N 71 23 478 W", "Seconds"],
    ["90 00.1 N 71 23.5 W", "over 90°"],
    ["-122.42, 37.77", "Latitude comes first"],
    ["41.441, -180.1", "over 180°"],
    ["41.441 N 71.3913", "E or W"],
    ["41.441 71.3913 W", "N or S"],
    ["41 26.46 71 23.478", "E or W"],
    ["41.441 N -71.3913 W", "not both"],
    ["41.441 N 71.3913 S", "one latitude"],
    ["lat 71.3913 W lon 41.441 N", "one latitude"],
    ["41 26.46, -71", "same form"],
    ["41.26.460 N 71.23.478 W", "Write the position like"],
    ["41.5 26.46 N 71 23.478 W", "Write the position like"],
    ["41.441 - 71.3913", "Write the position like"],
    ["41.441, -71.3913, 12.5", "Write the position like"],
    ['41°26.46"N 71°23.478"W', "Write the position like"],
    ["2 miles south of 41.441, -71.3913", "Write the position like"],
    ["https://maps.app.goo.gl/a1B2c3", "no coordinates"],
    ["https://maps.google.com/?q=41,441,-71,3913", "no coordinates"],
    ["https://maps.google.com/?q=41.441,71.3913W", "no coordinates"],
    ["geo:0,0?q=Newport", "no coordinates"],
    ["geo:91,0", "over 90°"],
    ["from geo:41.4,-71.3 to geo:41.2,-71.6", "more than one"],
  ])("refuses %j: %s", (text, cause) => {
    expect(parseCoordinates(text)).toEqual(refusedFor(cause));
  });

  it("refuses a pasted page", () => {
    expect(parseCoordinates("41 ".repeat(1000))).toEqual(refusedFor("too long"));
  });

  it.each([
    "",
    "Key West",
    "North East",
    "Long Island",
    "29 P",
    "29 Palms",
    "Pier 39",
    "12 Dock St 02554",
    "028",
    "02840",
    "02840-1234",
  ])("leaves %j to the search", (text) => {
    expect(parseCoordinates(text)).toEqual({ kind: "other" });
  });

  it("reads degrees and minutes anywhere on Earth", () => {
    const angle = (maxDegrees, letters) =>
      fc.record({
        degrees: fc.nat(maxDegrees),
        minutes: fc.nat(59_999).map((thousandths) => thousandths / 1000),
        letter: fc.constantFrom(...letters),
      });
    const value = ({ degrees, minutes, letter }) =>
      (degrees + minutes / 60) * ("SW".includes(letter) ? -1 : 1);
    const marks = fc.constantFrom(" ", "-", "° ", ":");

    fc.assert(
      fc.property(angle(89, "NS"), angle(179, "EW"), marks, (lat, lon, mark) => {
        const text = [lat, lon].map((a) => `${a.degrees}${mark}${a.minutes}${a.letter}`).join(" ");
        expect(parseCoordinates(text)).toEqual(at(value(lat), value(lon)));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
