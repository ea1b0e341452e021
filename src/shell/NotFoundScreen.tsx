import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "@/ui/EmptyState";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";

export function NotFoundScreen(): ReactNode {
  return (
    <Page title="Not found" hasBack>
      <Scroll>
        <EmptyState
          icon="compass"
          title="No such screen"
          message="That link leads nowhere in Fairlead. Everything else works as usual."
          action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
        />
      </Scroll>
    </Page>
  );
}
