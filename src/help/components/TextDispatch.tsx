import type { ReactNode } from "react";
import { LargeNumber } from "@/help/components/LargeNumber";
import { recordHelpRequest } from "@/help/helpRequests";
import { usePhoneLink } from "@/help/hooks/usePhoneLink";
import { smsLink } from "@/help/phoneLinks";
import { positionMessage } from "@/help/positionMessage";
import { logFailure } from "@/log";
import { boat, useArea } from "@/position/boat";
import { useServices } from "@/services";
import { settings } from "@/storage/settings";
import { ActionButton } from "@/ui/buttons";

export function TextDispatch(): ReactNode {
  const { dispatchSms } = useServices().config;
  const hasPosition = useArea() !== null;
  const composer = usePhoneLink();

  function text(): void {
    const nowMs = Date.now();
    recordHelpRequest("sms", boat.fix, nowMs).catch(logFailure("Recording the text"));
    composer.open(smsLink(dispatchSms, positionMessage(boat.fix, settings, nowMs)));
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
