import type { CoordinateFormat } from "@fairlead/core/coordinates/format";

/** Boaters know a format by its look, not by its name. */
export const COORDINATE_EXAMPLES: Record<CoordinateFormat, string> = {
  ddm: "41° 26.460′",
  dd: "41.44100°",
  dms: "41° 26′ 28″",
};
