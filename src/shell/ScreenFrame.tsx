import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useSnapshot } from "valtio";
import { deviceKind } from "@/help/deviceKind";
import { BrokenScreen } from "@/shell/BrokenScreen";
import { startup } from "@/shell/launch";
import { useSettings } from "@/storage/settings";
import { TabletNotice } from "@/welcome/components/TabletNotice";
import { WelcomeScreen } from "@/welcome/components/WelcomeScreen";

/** These routes open whatever else is in the way. */
const HELP_ROUTES = ["help", "mayday"];

type Stage = "starting" | "tablet" | "welcome" | "open";

export function useStage(): Stage {
  const { isReady } = useSnapshot(startup);
  const { isTablet } = useSnapshot(deviceKind);
  const { hasSeenWelcome } = useSettings();
  if (!isReady) return "starting";
  if (isTablet) return "tablet";
  return hasSeenWelcome ? "open" : "welcome";
}

interface Props {
  routeName: string;
  children: ReactNode;
}

/** Wraps each screen, so that neither first run nor a crash takes the navigator from under Help. */
export function ScreenFrame({ routeName, children }: Props): ReactNode {
  const appStage = useStage();
  const stage = HELP_ROUTES.includes(routeName) ? "open" : appStage;
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <BrokenScreen retry={resetErrorBoundary} />}
    >
      {stage === "tablet" && <TabletNotice />}
      {stage === "welcome" && <WelcomeScreen />}
      {stage === "open" && children}
    </ErrorBoundary>
  );
}
