import { importForecast, importWaves } from "@fairlead/server/weather/import";
import { SIDECAR_FIELDS } from "@fairlead/server/weather/variables";
import { readFileSync } from "node:fs";
import { setUpWeatherServer } from "../../server/weather/weatherServer";
import { describeWithReferenceData, referencePath } from "../support/referenceData";
import { gribGet, mismatches } from "./gribGet";

const grib = (name: string) => referencePath("grib", name);

const CELTIC_SEA = grib("gfs.20251129.0p25.celtic-sea.209-steps.grib2");
const BALTIC = grib("gfs.20200804.t12z.0p25.south-baltic.f000-f012.grib2");
const GLOBAL_WAVES = grib("gfswave.20260419.t18z.global.0p25.f003.grib2");
const ATLANTIC_WAVES = grib("gfswave.t18z.atlocn.0p16.f001.grib2");

describeWithReferenceData("published forecasts and waves", () => {
  const server = setUpWeatherServer("2026-12-31T00:00:00Z");

  describe("forecasts", () => {
    // prettier-ignore
    it.each([
      {
        file: CELTIC_SEA,
        now: "2025-11-29T10:00:00Z",
        steps: 134,
        places: [[47.5, -7], [45.1, -3.9], [49, -10], [44.38, -9.13], [42.75, -0.5]],
      },
      {
        file: BALTIC,
        now: "2020-08-04T16:00:00Z",
        steps: 3,
        places: [[55.5, 18], [54.9, 14.1], [50, 20], [48, 13]],
      },
      {
        file: grib("gfs.20221107.t00z.1p00.f024.surface.grib2"),
        now: "2022-11-08T00:30:00Z",
        steps: 1,
        places: [[40.2, -70.3], [38, -98], [-35, -0.2], [7, 180], [7, -180], [90, 0], [-90, 0]],
      },
      {
        file: grib("gfs.20260514.0p25.across-greenwich.wind.grib2"),
        now: "2026-05-14T16:00:00Z",
        steps: 52,
        places: [[50.2, -0.1], [50.2, 0.2], [51.25, 2.25], [43.9, -8.6]],
      },
      {
        file: grib("ecmwf-ifs.20260227.0p25.channel.64-steps.grib2"),
        now: "2026-02-27T20:00:00Z",
        steps: 49,
        places: [[48.4, -5.4], [47, -3.1]],
      },
    ])("$file reads as grib_get does at each step", async ({ file, now, steps, places }) => {
      server.setTime(now);
      await importForecast([file], server.importContext);
      for (const [lat, lon] of places) {
        const model = gribGet(file, lat, lon);
        const hours = await server.hours(`lat=${lat}&lon=${lon}`);
        const onSteps = hours.filter((hour) => hour.time in model);
        expect(onSteps.length).toBeGreaterThanOrEqual(steps);
        expect(onSteps.flatMap((hour) => mismatches(hour, model[hour.time]))).toEqual([]);
      }
    });

    it("the Celtic Sea run gives seven days in under 8 KB", async () => {
      server.setTime("2025-11-30T10:00:00Z");
      await importForecast([CELTIC_SEA], server.importContext);
      const { body, headers } = await server.get("/weather?lat=47.5&lon=-7");
      expect(body.days.map((day) => day.hours.length)).toEqual(Array(7).fill(24));
      expect(Number(headers["content-length"])).toBeLessThan(8000);
    });

    it("Gdańsk, in a land cell, has the weather of the bay beside it", async () => {
      const time = "2020-08-04T18:00:00.000Z";
      server.setTime(time);
      await importForecast([BALTIC], server.importContext);
      expect(gribGet(BALTIC, 54.35, 18.65)[time].lsm).toBe(1);
      const current = await server.current("lat=54.35&lon=18.65");
      expect(mismatches(current, gribGet(BALTIC, 54.5, 18.75)[time])).toEqual([]);
    });

    it.each([
      [grib("gfs-zygrib-20130214.grib1"), "it is GRIB edition 1"],
      [grib("eta-lambert-multifield-uv.grib2"), 'its grid is "lambert"'],
      [grib("gdas.t12z.pgrb2.0p25.f000.prmsl-vis.grib2"), "hour 0 has no 10 m wind"],
      [grib("mrms_seamlesshsr_subarea.grib2"), "there is no 10 m wind"],
      [ATLANTIC_WAVES, "there is no 10 m wind"],
    ])("%s is refused: %s", async (file, cause) => {
      const refusal = importForecast([file], server.importContext);
      await expect(refusal).rejects.toThrow(`${file}: ${cause}`);
    });
  });

  describe("waves", () => {
    /** Waves show only beside a wind, so any wind is stored for the whole world. */
    async function importWavesAt(time: string, file: string) {
      const grid = {
        northLat: 90,
        westLon: 0,
        rows: 3,
        columns: 4,
        latStepDeg: 90,
        lonStepDeg: 90,
      };
      server.setTime(time);
      await server.store({ grid, issuedAt: time });
      await importWaves([file], server.importContext);
    }

    // prettier-ignore
    it.each([
      {
        file: GLOBAL_WAVES,
        time: "2026-04-19T21:00:00.000Z",
        places: [[40.1, -69.9], [-40, -0.05], [10, 180], [10, -179.9]],
      },
      {
        file: ATLANTIC_WAVES,
        time: "2023-08-23T19:00:00.000Z",
        places: [[40.1, -69.9], [26, -90], [19.05, -65.05]],
      },
      {
        file: grib("ecmwf-aifs-single-wave.grib2"),
        time: "2026-06-28T06:00:00.000Z",
        places: [[40.1, -69.9], [-40, 0], [10, 179.95], [10, -180]],
      },
    ])("$file reads as grib_get does", async ({ file, time, places }) => {
      await importWavesAt(time, file);
      for (const [lat, lon] of places) {
        const { swh, perpw } = gribGet(file, lat, lon)[time];
        expect(await server.current(`lat=${lat}&lon=${lon}`)).toMatchObject({
          waveHeightM: expect.closeTo(swh, 2),
          wavePeriodS: perpw ? expect.closeTo(perpw, 0.9) : null,
        });
      }
    });

    it("reach Newport's harbor but not Lake Okeechobee", async () => {
      await importWavesAt("2026-04-19T21:00:00Z", GLOBAL_WAVES);
      expect((await server.current("lat=41.49&lon=-71.32")).waveHeightM).toBeGreaterThan(0);
      expect((await server.current("lat=26.95&lon=-80.8")).waveHeightM).toBeNull();
    });

    it("are refused from a file that has none", async () => {
      const refusal = importWaves([BALTIC], server.importContext);
      await expect(refusal).rejects.toThrow(`${BALTIC}: there is no wave height`);
    });
  });

  it.each([
    ["forecast", grib("gfs_0p25_f006.idx")],
    ["waves", `${ATLANTIC_WAVES}.idx`],
  ])("every %s field is named as NOAA's sidecar names it", (kind, file) => {
    const sidecar = readFileSync(file, "utf8");
    for (const { variable, level } of SIDECAR_FIELDS[kind]) {
      expect(sidecar).toContain(`:${variable}:${level}:`);
    }
  });
});
