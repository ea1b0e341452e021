import type { ReactNode } from "react";
import { LargeNumber } from "@/help/components/LargeNumber";
import { useHelpLink } from "@/help/hooks/useHelpLink";
import { smsLink } from "@/help/phoneLinks";
import { positionMessage } from "@/help/positionMessage";
import { boat, useArea } from "@/position/boat";
import { useServices } from "@/services";
import { settings } from "@/storage/settings";
import { ActionButton } from "@/ui/buttons";

export function TextDispatch(): ReactNode {
  const { dispatchSms } = useServices().config;
  const hasPosition = useArea() !== null;
  const composer = useHelpLink("sms");

  function text(): void {
    composer.open(smsLink(dispatchSms, positionMessage(boat.fix, settings, Date.now())));
  }

  return (
    <>
      <ActionButton
        kind="outlined"
        icon="message"
        label={hasPosition ? "Text my position" : "Text dispatch"}
        onPress={text}
      />
      {composer.didNotOpen && <LargeNumber lead="Dispatch takes texts at" phone={dispatchSms} />}
    </>
  );
}
