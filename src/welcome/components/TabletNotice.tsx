import type { ReactNode } from "react";
import { LargeNumber } from "@/help/components/LargeNumber";
import { useServices } from "@/services";
import { EmptyState } from "@/ui/EmptyState";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";

export function TabletNotice(): ReactNode {
  const { dispatchPhone } = useServices().config;
  return (
    <Page title="Fairlead" hasSettings={false}>
      <Scroll>
        <EmptyState
          icon="tablet"
          title="Fairlead is for phones"
          message="It calls dispatch over the phone line, which a tablet doesn't have. Install it on your phone."
        />
        <LargeNumber lead="Dispatch, 24 hours" phone={dispatchPhone} />
      </Scroll>
    </Page>
  );
}
