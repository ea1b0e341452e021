import { recordHelpRequest, type HelpRequest } from "@/help/helpRequests";
import { usePhoneLink, type PhoneLink } from "@/help/hooks/usePhoneLink";
import { logFailure } from "@/log";
import { boat } from "@/position/boat";

/** A call or text for help. Each attempt is recorded, and none waits for its record. */
export function useHelpLink(method: HelpRequest["method"]): PhoneLink {
  const link = usePhoneLink();

  function open(url: string): void {
    recordHelpRequest(method, boat.fix, Date.now()).catch(logFailure("Recording a help request"));
    link.open(url);
  }

  return { ...link, open };
}
