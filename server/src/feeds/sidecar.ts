/** A stretch of a file. With no last byte, it runs to the end. */
export interface ByteRange {
  first: number;
  last: number | null;
}

/** A line of an `.idx` file, which says where one field is in the GRIB file beside it. */
export interface SidecarField {
  /** Its run, as YYYYMMDDHH. */
  run: string;
  variable: string;
  level: string;
  time: string;
  range: ByteRange;
}

const LINE = /^[\d.]+:(\d+):d=(\d{10})\d*:([^:]+):([^:]+):([^:]+):/;

/** The fields that a sidecar lists. A line that is not whole, or not a field, is left out. */
export function parseSidecar(text: string): SidecarField[] {
  const lines = text
    .split("\n")
    .map((line) => LINE.exec(line))
    .filter((line) => line !== null);
  const offsets = lines.map(([, offset]) => Number(offset));
  return lines.map(([, offset, run = "", variable = "", level = "", time = ""]) => {
    const first = Number(offset);
    // Fields that share a message share an offset.
    const next = offsets.find((other) => other > first);
    return { run, variable, level, time, range: { first, last: next ? next - 1 : null } };
  });
}

/** For each wanted variable its value at that hour, or else its mean or maximum up to it. */
export function pickFields(
  fields: SidecarField[],
  wanted: { variable: string; level: string }[],
  step: number,
): SidecarField[] {
  const instant = step === 0 ? ["anl", "0 hour fcst"] : [`${step} hour fcst`];
  const period = new RegExp(`-${step} hour (ave|max) fcst$`);
  return wanted.flatMap(({ variable, level }) => {
    const named = fields.filter((field) => field.variable === variable && field.level === level);
    return (
      named.find(({ time }) => instant.includes(time)) ??
      named.find(({ time }) => period.test(time)) ??
      []
    );
  });
}

/** The fewest ranges that hold these fields and nothing else. */
export function rangesOf(fields: SidecarField[]): ByteRange[] {
  const joined: ByteRange[] = [];
  for (const { range } of fields.toSorted((a, b) => a.range.first - b.range.first)) {
    const previous = joined.at(-1);
    if (previous && range.first <= (previous.last ?? Infinity) + 1) previous.last = range.last;
    else joined.push({ ...range });
  }
  return joined;
}
