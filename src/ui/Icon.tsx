import Feather from "@expo/vector-icons/Feather";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { usePalette } from "@/theme/PaletteProvider";
import type { ColorName } from "@/theme/palettes";

export const ICON_FONTS = { ...Feather.font, ...MaterialCommunityIcons.font };

/** The app's icons by what they mean. Feather comes first; Material has the marine ones. */
const GLYPHS = {
  accuracy: { feather: "crosshair" },
  add: { feather: "plus" },
  addRound: { feather: "plus-circle" },
  alert: { feather: "alert-triangle" },
  back: { feather: "chevron-left" },
  base: { feather: "life-buoy" },
  boat: { material: "sail-boat" },
  call: { feather: "phone" },
  callSolid: { material: "phone" },
  camera: { feather: "camera" },
  cameraOff: { feather: "camera-off" },
  check: { feather: "check" },
  choose: { material: "unfold-more-horizontal" },
  clock: { feather: "clock" },
  close: { feather: "x" },
  cloudy: { material: "weather-cloudy" },
  compass: { feather: "compass" },
  day: { feather: "sun" },
  delete: { feather: "trash-2" },
  down: { feather: "arrow-down" },
  dropPin: { material: "map-marker-plus-outline" },
  falling: { feather: "arrow-down-right" },
  fog: { material: "weather-fog" },
  forward: { feather: "chevron-right" },
  globe: { feather: "globe" },
  good: { material: "check-circle-outline" },
  height: { material: "ruler" },
  high: { material: "arrow-collapse-up" },
  history: { material: "history" },
  home: { feather: "home" },
  info: { feather: "info" },
  list: { feather: "list" },
  locate: { material: "crosshairs-gps" },
  locateOff: { material: "crosshairs-off" },
  low: { material: "arrow-collapse-down" },
  map: { feather: "map" },
  member: { material: "card-account-details-outline" },
  message: { material: "message-text-outline" },
  night: { feather: "moon" },
  offline: { feather: "cloud-off" },
  partlyCloudy: { material: "weather-partly-cloudy" },
  partlyCloudyNight: { material: "weather-night-partly-cloudy" },
  pause: { material: "pause" },
  pennant: { material: "flag-triangle" },
  pin: { feather: "map-pin" },
  play: { material: "play" },
  radar: { material: "radar" },
  radio: { material: "radio-tower" },
  rain: { material: "weather-pouring" },
  rising: { feather: "arrow-up-right" },
  satellite: { material: "satellite-variant" },
  search: { feather: "search" },
  settings: { feather: "settings" },
  share: { feather: "share" },
  snow: { material: "weather-snowy" },
  speed: { material: "speedometer" },
  steady: { feather: "arrow-right" },
  sunrise: { feather: "sunrise" },
  sunset: { feather: "sunset" },
  tablet: { feather: "tablet" },
  temperature: { feather: "thermometer" },
  thunderstorms: { material: "weather-lightning-rainy" },
  up: { feather: "arrow-up" },
  visibility: { feather: "eye" },
  waves: { material: "waves" },
  wind: { material: "navigation" },
} as const;
export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 24, color = "icon" }: Props): ReactNode {
  const { colors } = usePalette();
  const glyph = GLYPHS[name];
  if ("feather" in glyph) {
    return <Feather aria-hidden name={glyph.feather} size={size} color={colors[color]} />;
  }
  return (
    <MaterialCommunityIcons aria-hidden name={glyph.material} size={size} color={colors[color]} />
  );
}
