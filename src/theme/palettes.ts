import { StyleSheet } from "react-native";

export type ThemeName = "day" | "night";

const DAY_COLORS = {
  bg: "#EFF3F6",
  surface: "#FFFFFF",
  fill: "#E1E8EE",
  tint: "#CBE2F6",
  rule: "#D5DEE6",
  outline: "#74879A",
  scrim: "#24384B",
  ink: "#0B2239",
  ink2: "#465B6E",
  title: "#0B2239",
  icon: "#465B6E",
  accent: "#0A5CAD",
  line: "#0A5CAD",
  lineFill: "#5CA4E0",
  hero: "#0B2A4A",
  heroInner: "#14416C",
  heroTrack: "#3D5A7A",
  heroInk: "#FFFFFF",
  heroInk2: "#B5CCE2",
  heroTick: "#B5CCE2",
  heroAccent: "#6CC7F5",
  heroLine: "#6CC7F5",
  warnInk: "#573500",
  okInk: "#0B6B45",
  gust: "#9A5200",
  daylight: "#FFFFFF",
  dark: "#E4EAF2",
  water: "#C5DFF1",
  land: "#F8F4E8",
  coast: "#8FA9BB",
  moon: "#F3EAC8",
  buoy: "#F0552B",
};
export type ColorName = keyof typeof DAY_COLORS;

/** Green and blue are 0 throughout. #B00000 is too dim to read, so text is a brighter red. */
const NIGHT_COLORS: Record<ColorName, string> = {
  bg: "#000000",
  surface: "#000000",
  fill: "#200000",
  tint: "#200000",
  rule: "#480000",
  outline: "#700000",
  scrim: "#000000",
  ink: "#FF0000",
  ink2: "#EB0000",
  title: "#B00000",
  icon: "#B00000",
  accent: "#FF0000",
  line: "#B00000",
  lineFill: "#700000",
  hero: "#000000",
  heroInner: "#200000",
  heroTrack: "#480000",
  heroInk: "#FF0000",
  heroInk2: "#EB0000",
  heroTick: "#B00000",
  heroAccent: "#FF0000",
  heroLine: "#B00000",
  warnInk: "#FF0000",
  okInk: "#FF0000",
  gust: "#FF0000",
  daylight: "#160000",
  dark: "#000000",
  water: "#000000",
  land: "#200000",
  coast: "#700000",
  moon: "#580000",
  buoy: "#700000",
};

/** The kinds of ground that content sits on. */
export type Tone =
  "surface" | "outlined" | "fill" | "tint" | "hero" | "selected" | "help" | "warn" | "ok";

interface Ground {
  backgroundColor: string;
  borderColor: string;
  borderWidth: number;
}

/** The color of main text on each ground. */
export const INK_ON: Record<Tone, ColorName> = {
  surface: "ink",
  outlined: "ink",
  fill: "ink",
  tint: "ink",
  hero: "heroInk",
  selected: "heroInk",
  help: "heroInk",
  warn: "warnInk",
  ok: "okInk",
};

export interface Palette {
  name: ThemeName;
  colors: Record<ColorName, string>;
  grounds: Record<Tone, Ground>;
  /** For floating controls. At night an edge does the shadow's job. */
  floating: { boxShadow?: string };
}

function ground(backgroundColor: string, borderColor = backgroundColor, borderWidth = 1): Ground {
  return { backgroundColor, borderColor, borderWidth };
}

export const PALETTES: Record<ThemeName, Palette> = {
  day: {
    name: "day",
    colors: DAY_COLORS,
    grounds: StyleSheet.create({
      surface: ground(DAY_COLORS.surface),
      outlined: ground(DAY_COLORS.surface, DAY_COLORS.outline, 1.5),
      fill: ground(DAY_COLORS.fill),
      tint: ground(DAY_COLORS.tint),
      hero: ground(DAY_COLORS.hero),
      selected: ground(DAY_COLORS.hero),
      help: ground("#C9340F", "#C9340F", 2),
      warn: ground("#FFE9B3"),
      ok: ground("#D9F0E4"),
    }),
    floating: { boxShadow: "0 3px 10px rgba(11, 34, 57, 0.22)" },
  },
  night: {
    name: "night",
    colors: NIGHT_COLORS,
    grounds: StyleSheet.create({
      surface: ground(NIGHT_COLORS.surface, NIGHT_COLORS.rule),
      outlined: ground(NIGHT_COLORS.surface, NIGHT_COLORS.line, 1.5),
      fill: ground(NIGHT_COLORS.fill),
      tint: ground(NIGHT_COLORS.tint, NIGHT_COLORS.outline),
      hero: ground(NIGHT_COLORS.hero, NIGHT_COLORS.outline),
      selected: ground(NIGHT_COLORS.fill, NIGHT_COLORS.line),
      help: ground(NIGHT_COLORS.fill, NIGHT_COLORS.ink, 2),
      warn: ground(NIGHT_COLORS.fill, NIGHT_COLORS.line),
      ok: ground(NIGHT_COLORS.fill),
    }),
    floating: {},
  },
};
