import { createContext, use, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

const TextScaleContext = createContext(1);

/** The phone's text size setting, read once here and not by every text. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

export function TextScaleProvider({ children }: { children: ReactNode }): ReactNode {
  return <TextScaleContext value={useWindowDimensions().fontScale}>{children}</TextScaleContext>;
}
