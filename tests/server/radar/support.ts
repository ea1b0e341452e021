import { radarAnswerSchema } from "@fairlead/core/api/radar";
import type { LatLon } from "@fairlead/core/geo";
import { geoMercator } from "d3-geo";
import sharp from "sharp";
import { setUpServer } from "../support/testServer";

export const CLEAR = "#00000000";

/** The tile and pixel that hold a point, by d3's Web Mercator. */
function locate({ lat, lon }: LatLon, zoom: number) {
  const worldPx = 256 * 2 ** zoom;
  const project = geoMercator()
    .scale(worldPx / (2 * Math.PI))
    .translate([worldPx / 2, worldPx / 2]);
  const [across, down] = project([lon, lat])!.map(Math.floor);
  return { x: across >> 8, y: down >> 8, pixel: (down % 256) * 256 + (across % 256) };
}

const toColor = (rgba: number) => `#${rgba.toString(16).padStart(8, "0").toUpperCase()}`;

/** Colors are "#RRGGBBAA", read from the newest frame's tiles as a map would fetch them. */
export function setUpRadar(startIso: string, options = {}) {
  const server = setUpServer(startIso, options);
  const listFrames = async () =>
    radarAnswerSchema.parse((await server.get("/radar/frames").expect(200)).body).frames;

  async function tileAt(point: LatLon, zoom: number, palette: string) {
    const { tileUrl, nightTileUrl } = (await listFrames()).at(-1)!;
    const { x, y, pixel } = locate(point, zoom);
    const template = palette === "day" ? tileUrl : nightTileUrl;
    const path = template.replace("{z}", `${zoom}`).replace("{x}", `${x}`).replace("{y}", `${y}`);
    const { body } = await server.get(path).expect(200).expect("Content-Type", "image/png");
    return { rgba: await sharp(body).ensureAlpha().raw().toBuffer(), pixel };
  }

  return {
    ...server,
    listFrames,
    async colorAt(point: LatLon, zoom: number, palette = "day") {
      const { rgba, pixel } = await tileAt(point, zoom, palette);
      return toColor(rgba.readUInt32BE(4 * pixel));
    },
    async colorsOfTileAt(point: LatLon, zoom: number, palette = "day") {
      const { rgba } = await tileAt(point, zoom, palette);
      const colors = new Set<number>();
      for (let at = 0; at < rgba.length; at += 4) colors.add(rgba.readUInt32BE(at));
      return [...colors].map(toColor).sort();
    },
  };
}
