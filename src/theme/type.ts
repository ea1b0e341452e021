import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const TEXT_FONTS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export type Weight = 500 | 600 | 700;

export const FONT_FAMILIES: Record<Weight, keyof typeof TEXT_FONTS> = {
  500: "Inter_500Medium",
  600: "Inter_600SemiBold",
  700: "Inter_700Bold",
};

interface TypeStyle {
  size: number;
  line: number;
  weight: Weight;
  /** Letter spacing as a share of the size. */
  tracking: number;
  /** How far the phone's text size may enlarge it. The big readings already fill their space. */
  maxScale: number;
}

export const TYPE = {
  hero: { size: 72, line: 76, weight: 700, tracking: -0.03, maxScale: 1 },
  instrument: { size: 52, line: 60, weight: 700, tracking: -0.03, maxScale: 1 },
  position: { size: 46, line: 54, weight: 700, tracking: -0.03, maxScale: 1 },
  reading: { size: 44, line: 50, weight: 700, tracking: -0.03, maxScale: 1 },
  title: { size: 28, line: 34, weight: 700, tracking: -0.02, maxScale: 1.15 },
  heading: { size: 20, line: 26, weight: 700, tracking: -0.02, maxScale: 1.4 },
  body: { size: 17, line: 22, weight: 500, tracking: -0.01, maxScale: 1.6 },
  label: { size: 15, line: 20, weight: 500, tracking: -0.01, maxScale: 1.6 },
  axis: { size: 12, line: 16, weight: 500, tracking: 0, maxScale: 1.15 },
} satisfies Record<string, TypeStyle>;
export type Variant = keyof typeof TYPE;
