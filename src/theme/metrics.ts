import { useWindowDimensions } from "react-native";

export const MARGIN = 16;
/** For text that is not in a card. */
export const TEXT_MARGIN = 20;
export const GAP = 12;
export const TOUCH = 48;
export const RADIUS = { control: 16, card: 20, hero: 24, sheet: 28, pill: 999 };

export const TAB_BAR_HEIGHT = 60;
export const HELP_PILL = { width: 112, height: 52 };

/** The right margin of a control that shares the Help pill's row. */
export const BESIDE_HELP_PILL = MARGIN + HELP_PILL.width + GAP;

/** What a screen leaves free at its foot for the Help pill. */
export const HELP_CLEARANCE = 80;

/** An unfolded phone gets a centered column, so that the instruments keep their shape. */
export const MAX_APP_WIDTH = 520;

/** Below this, rows that share their width with another reading use smaller type. */
const NARROW_WIDTH = 370;

export function useAppWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_APP_WIDTH);
}

/** True on a small phone, and on any phone whose text size leaves it as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < NARROW_WIDTH;
}
