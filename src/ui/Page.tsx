import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/theme/PaletteProvider";
import { IconButton } from "@/ui/buttons";
import { Header } from "@/ui/Header";
import { Fill } from "@/ui/layout";

interface Props {
  title: string;
  hasBack?: boolean;
  hasSettings?: boolean;
  children: ReactNode;
}

/** A tab or a pushed screen: the ground, the top inset and the header. */
export function Page({ title, hasBack, hasSettings = true, children }: Props): ReactNode {
  const { colors } = usePalette();
  const insets = useSafeAreaInsets();
  const gear = hasSettings && (
    <IconButton icon="settings" label="Settings" onPress={() => router.navigate("/settings")} />
  );
  return (
    <Fill style={{ backgroundColor: colors.bg, paddingTop: insets.top }}>
      <Header title={title} hasBack={hasBack} action={gear} />
      {children}
    </Fill>
  );
}
