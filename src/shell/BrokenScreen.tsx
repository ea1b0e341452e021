import type { ReactNode } from "react";
import { CallDispatch } from "@/help/components/CallDispatch";
import { ActionButton } from "@/ui/buttons";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";
import { Text } from "@/ui/Text";

/** It has its own call button, since the screen that broke may be Help. */
export function BrokenScreen({ retry }: { retry: () => void }): ReactNode {
  return (
    <Page title="Fairlead" hasSettings={false}>
      <Scroll>
        <Text role="heading" variant="heading">
          This screen stopped working
        </Text>
        <Text color="ink2">Nothing you saved is lost, and you can still call dispatch.</Text>
        <CallDispatch />
        <ActionButton kind="outlined" label="Try again" onPress={() => retry()} />
      </Scroll>
    </Page>
  );
}
