import type { AlertCheck } from "@/alerts/alertRules";
import type { TimeFormat } from "@/time/timeFormat";
import type { Explanation } from "@/ui/EmptyState";

const LISTEN = "Listen to the weather channel on your VHF radio.";

/** Silence never passes for safety, so each reason for it reads differently. */
export function explainCheck(check: AlertCheck, format: TimeFormat): Explanation {
  switch (check.status) {
    case "checked":
      return {
        icon: "good",
        title: `No alerts as of ${format.time(check.atMs)}${format.zoneIfForeign(check.atMs)}`,
        message: "Conditions can change before an alert is issued. Keep an eye on the sky.",
      };
    case "checking":
      return { icon: "clock", title: "Checking alerts", message: "This takes a few seconds." };
    case "failed":
      return {
        icon: "offline",
        title: "Couldn't check alerts",
        message: `There may be alerts that aren't shown. ${LISTEN}`,
      };
    case "uncovered":
      return {
        icon: "info",
        title: "Alerts aren't available here",
        message: `Fairlead has no alert coverage for some or all of this area. ${LISTEN}`,
      };
  }
}
