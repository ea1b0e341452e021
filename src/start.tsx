import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import type { Services } from "@/services";
import { AppProviders } from "@/shell/AppProviders";
import { launch } from "@/shell/launch";

/** Starts the app on the given services, under whatever the entry point puts `above` it. */
export function start(services: Services, above?: ReactNode): void {
  launch(services);

  function App(): ReactNode {
    useEffect(() => hideSplash(), []);
    return (
      <AppProviders services={services}>
        {above}
        <ExpoRoot context={require.context("./app")} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
