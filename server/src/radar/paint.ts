import { RADAR_COLORS } from "@fairlead/core/api/radar";
import sharp from "sharp";
import { NO_COVERAGE } from "./levels";
import { TILE_SIZE } from "./tiles";

/** One tile as a PNG in each palette. */
export type TilePictures = Record<keyof typeof RADAR_COLORS, Buffer>;

/** No coverage is hatched. At night a flat tint would pass for light rain. */
const HATCH_COLORS = { day: "#6B728066", night: "#580000A0" };
const HATCH_SPACING_PX = 8;
const HATCH_LINES = [...Array(TILE_SIZE * TILE_SIZE).keys()].filter(
  (at) => (Math.floor(at / TILE_SIZE) + (at % TILE_SIZE)) % HATCH_SPACING_PX === 0,
);

const CLEAR = "#00000000";

export async function paintTile(levels: Uint8Array): Promise<TilePictures> {
  const [day, night] = await Promise.all([paint(levels, "day"), paint(levels, "night")]);
  return { day, night };
}

export function paintPlainTile(level: number): Promise<TilePictures> {
  return paintTile(new Uint8Array(TILE_SIZE * TILE_SIZE).fill(level));
}

function paint(levels: Uint8Array, palette: keyof TilePictures): Promise<Buffer> {
  const pixelByLevel = Uint32Array.from([CLEAR, CLEAR, ...RADAR_COLORS[palette]], toPixel);
  const pixels = new Uint32Array(levels.length);
  for (let at = 0; at < levels.length; at++) pixels[at] = pixelByLevel[levels[at] ?? 0] ?? 0;

  const hatch = toPixel(HATCH_COLORS[palette]);
  for (const at of HATCH_LINES) if (levels[at] === NO_COVERAGE) pixels[at] = hatch;

  return sharp(Buffer.from(pixels.buffer), {
    raw: { width: TILE_SIZE, height: TILE_SIZE, channels: 4 },
  })
    .png()
    .toBuffer();
}

/** The four bytes of "#RRGGBB" or "#RRGGBBAA" as one number, in this machine's byte order. */
function toPixel(color: string): number {
  const bytes = Uint8Array.from(Buffer.from(color.slice(1).padEnd(8, "F"), "hex"));
  return new Uint32Array(bytes.buffer)[0] ?? 0;
}
