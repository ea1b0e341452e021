import type { WeatherHour } from "@fairlead/core/api/weather";
import { ecCodes } from "./gribFiles";

/** ecCodes' own reading of the cell nearest a place: for each time, its values by short name. */
export function gribGet(file: string, lat: number, lon: number) {
  const keys = "validityDate,validityTime,shortName";
  const where = "productDefinitionTemplateNumber=0,level!=80";
  const args = ["-F", "%.8f", "-l", `${lat},${lon},1`, "-p", keys, "-w", where, file];
  const steps: Record<string, Record<string, number>> = {};
  for (const line of ecCodes("grib_get", args).split("\n")) {
    const [date, time, name, value] = line.trim().split(/\s+/);
    const day = date.replace(/(....)(..)(..)/, "$1-$2-$3");
    const iso = `${day}T${time.padStart(4, "0").slice(0, 2)}:00:00.000Z`;
    steps[iso] = { ...steps[iso], [name]: Number(value) };
  }
  return steps;
}

/** Lists each reading that is further from the model's than it may be, or that the model lacks. */
export function mismatches(hour: WeatherHour, model: Record<string, number>) {
  const windKph = Math.hypot(model["10u"], model["10v"]) * 3.6;
  const isOpenWater = model.lsm === 0 && model.ci === 0;
  const expectedAndTolerance = {
    windKph: [windKph, 0.2],
    gustKph: [Math.max(model.gust * 3.6, windKph), 0.2],
    pressureMb: [model.prmsl / 100, 0.1],
    tempC: [model["2t"] - 273.15, 0.1],
    waterTempC: [isOpenWater ? model.t - 273.15 : NaN, 0.1],
    visKm: [model.vis / 1000, 0.01],
    rainMmPerHour: [model.prate * 3600, 0.1],
  };
  const found = Object.entries(expectedAndTolerance).flatMap(([name, [expected, tolerance]]) => {
    const actual = hour[name];
    const isRight =
      actual === null ? Number.isNaN(expected) : Math.abs(actual - expected) <= tolerance;
    return isRight ? [] : `${hour.time} ${name}: ${actual}, not ${expected}`;
  });

  const fromDeg = 270 - (Math.atan2(model["10v"], model["10u"]) * 180) / Math.PI;
  const offDeg = Math.abs((((hour.windDeg ?? NaN) - fromDeg + 900) % 360) - 180);
  if (windKph > 5 && !(offDeg <= 2)) found.push(`${hour.time} windDeg: ${offDeg}° off`);
  return found;
}
