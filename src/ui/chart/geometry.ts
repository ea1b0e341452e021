export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export type Scale = (value: number) => number;

export function linearScale([from, to]: [number, number], [start, end]: [number, number]): Scale {
  return (value) => start + ((value - from) / (to - from)) * (end - start);
}

export function linePath(points: ScreenPoint[]): string {
  return points
    .map(({ x, y }, i) => `${i === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join("");
}

/** The line, closed down to `bottom`. */
export function areaPath(points: ScreenPoint[], bottom: number): string {
  const [first] = points;
  return first ? `${linePath(points)}V${bottom}H${first.x.toFixed(1)}Z` : "";
}

/** Clockwise from straight up, as a compass turns. */
export function onCircle(center: ScreenPoint, radius: number, degrees: number): ScreenPoint {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

/** One path of marks that point at the center, each from `radius` inward by `length`. */
export function ticksPath(
  center: ScreenPoint,
  radius: number,
  length: number,
  angles: number[],
): string {
  return angles
    .map((deg) => linePath([onCircle(center, radius, deg), onCircle(center, radius - length, deg)]))
    .join("");
}

/** `from`, then every `step` after it, as far as `to`. */
export function stepsBetween(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, i) => from + i * step);
}

const GRID_STEPS = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];

/** Round values to rule a chart at, no more than `most` of them. */
export function gridValues(lowest: number, highest: number, most: number): number[] {
  const step = GRID_STEPS.find((each) => (highest - lowest) / each < most) ?? 100;
  return stepsBetween(Math.ceil(lowest / step), Math.floor(highest / step), 1).map(
    (count) => Math.round(count * step * 10) / 10 + 0,
  );
}

export function overlaps(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** A level line across a chart, broken where it would cross a label. */
export function brokenRulePath(y: number, width: number, labels: Box[]): string {
  const crossed = labels
    .filter((box) => overlaps(box, { left: 0, top: y, width, height: 1 }))
    .sort((a, b) => a.left - b.left);
  const gaps = crossed.map((box) => `H${box.left}M${box.left + box.width} ${y}`);
  return `M0 ${y}${gaps.join("")}H${width}`;
}
