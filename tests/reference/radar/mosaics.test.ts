import { importRadar } from "@fairlead/server/radar/import";
import { CLEAR, setUpRadar } from "../../server/radar/support";
import { describeWithReferenceData, referencePath } from "../support/referenceData";

const HEAVIEST = { day: "#B8321AFF", night: "#B00000FF" };

/** From `grib_get_data`: the strongest cell, and the nearest under 50 dBZ in other pixels. */
const MOSAICS = [
  {
    file: "MRMS_MergedReflectivityQCComposite_00.50_20220704-110040.grib2",
    time: "2022-07-04T11:00:40.000Z",
    strongest: { lat: 41.825, lon: -82.385 },
    weaker: [{ lat: 41.835 }, { lat: 41.815 }, { lon: -82.375 }, { lon: -82.415 }],
  },
  {
    file: "MRMS_ReflectivityAtLowestAltitude_00.50_20230406-120039.grib2.gz",
    time: "2023-04-06T12:00:39.000Z",
    strongest: { lat: 50.985, lon: -102.985 },
    weaker: [{ lat: 51.005 }, { lat: 50.965 }, { lon: -102.965 }, { lon: -103.005 }],
  },
  {
    file: "mrms_seamlesshsr_subarea.grib2",
    time: "2026-11-16T07:00:00.000Z",
    strongest: { lat: 25.005, lon: -97.035 },
    weaker: [{ lat: 25.015 }, { lat: 24.995 }, { lon: -97.005 }, { lon: -97.045 }],
  },
];

describeWithReferenceData("published radar mosaics", () => {
  describe.each(MOSAICS)("$file", ({ file, time, strongest, weaker }) => {
    const { importContext, listFrames, colorAt, colorsOfTileAt } = setUpRadar(time, {
      keepData: true,
    });
    beforeAll(() => importRadar([referencePath("grib", file)], importContext));

    it("is listed with its time and source", async () => {
      expect(await listFrames()).toMatchObject([{ time, source: "NOAA MRMS" }]);
    });

    it("has its strongest cell in the right pixel at zoom 7", async () => {
      expect(await colorAt(strongest, 7, "day")).toBe(HEAVIEST.day);
      expect(await colorAt(strongest, 7, "night")).toBe(HEAVIEST.night);
    });

    it.each(weaker)("does not spread that storm to %j", async (offset) => {
      expect(await colorAt({ ...strongest, ...offset }, 7)).not.toBe(HEAVIEST.day);
    });

    it("still shows that cell at zoom 4", async () => {
      expect(await colorAt(strongest, 4)).toBe(HEAVIEST.day);
    });

    it("does not show the Atlantic beyond the radars as dry", async () => {
      expect(await colorsOfTileAt({ lat: 30, lon: -65 }, 7)).not.toEqual([CLEAR]);
    });
  });
});
