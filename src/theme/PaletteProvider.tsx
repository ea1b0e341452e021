import { createContext, use, useEffect, type ReactNode } from "react";
import { useArea } from "@/position/boat";
import { useServices } from "@/services";
import { useSettings } from "@/storage/settings";
import { themeAt } from "@/theme/dayNight";
import { PALETTES, type Palette } from "@/theme/palettes";
import { useClock } from "@/time/clock";

const PaletteContext = createContext<Palette>(PALETTES.night);

export function usePalette(): Palette {
  return use(PaletteContext);
}

interface Props {
  /** Until the saved choice has been read the app is dark, since it may be night. */
  isChoiceKnown: boolean;
  children: ReactNode;
}

export function PaletteProvider({ isChoiceKnown, children }: Props): ReactNode {
  const { handset } = useServices();
  const { theme, sunPlace } = useSettings();
  const place = useArea() ?? sunPlace;
  const name = useClock((nowMs) => (isChoiceKnown ? themeAt(theme, place, nowMs) : "night"));

  useEffect(() => handset.setColorScheme(name === "day" ? "light" : "dark"), [handset, name]);

  return <PaletteContext value={PALETTES[name]}>{children}</PaletteContext>;
}
