import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSnapshot } from "valtio";
import { queryClient } from "@/api/queryClient";
import { ServicesContext, type Services } from "@/services";
import { startup } from "@/shell/launch";
import { PaletteProvider } from "@/theme/PaletteProvider";
import { TextScaleProvider } from "@/theme/TextScaleProvider";

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: Props): ReactNode {
  const { isReady } = useSnapshot(startup);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PaletteProvider isChoiceKnown={isReady}>
          <TextScaleProvider>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </TextScaleProvider>
        </PaletteProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
