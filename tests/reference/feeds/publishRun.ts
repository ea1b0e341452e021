import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

/** ecCodes' names, and NOAA's for the same fields. */
const SIDECAR_NAMES = {
  "10u": "UGRD:10 m above ground",
  "10v": "VGRD:10 m above ground",
  u: "UGRD:80 m above ground",
  v: "VGRD:80 m above ground",
  "2t": "TMP:2 m above ground",
  gust: "GUST:surface",
  prmsl: "PRMSL:mean sea level",
  tcc: "TCDC:entire atmosphere",
  tp: "APCP:surface",
};
const KEYS = "offset:i,totalLength:i,shortName,dataDate,hour,endStep:i,stepRange:s";

/** Lays a real run out as NOAA does: a file for each step, with its sidecar. */
export function publishRun(source, file) {
  const bytes = readFileSync(file);
  const { messages } = JSON.parse(execFileSync("grib_ls", ["-j", "-p", KEYS, file]).toString());
  const run = `${messages[0].dataDate}${String(messages[0].hour).padStart(2, "0")}`;

  for (const step of new Set(messages.map(({ endStep }) => endStep))) {
    let content = Buffer.alloc(0);
    const lines = [];
    for (const message of messages.filter(({ endStep }) => endStep === step)) {
      const { offset, totalLength, shortName, stepRange } = message;
      const name = SIDECAR_NAMES[shortName] ?? "OTHER:surface";
      const mean = String(stepRange).includes("-") ? "ave " : "";
      const time = step === 0 ? "anl" : `${stepRange} hour ${mean}fcst`;
      lines.push(`${lines.length + 1}:${content.length}:d=${run}:${name}:${time}:\n`);
      content = Buffer.concat([content, bytes.subarray(offset, offset + totalLength)]);
    }
    const name = `${run}.f${String(step).padStart(3, "0")}`;
    source.publish(name, content);
    source.publish(`${name}.idx`, lines.join(""));
  }
}
