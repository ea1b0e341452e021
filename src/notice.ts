import { SECOND_MS } from "@fairlead/core/time/durations";
import { AccessibilityInfo } from "react-native";
import { proxy } from "valtio";
import { logFailure } from "@/log";

const SHOWN_FOR_MS = 4 * SECOND_MS;

/** The one short message that floats over whichever screen is open. */
export const notice = proxy<{ text: string | null }>({ text: null });

let hiding: ReturnType<typeof setTimeout> | undefined;

export function showNotice(text: string): void {
  notice.text = text;
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(hiding);
  hiding = setTimeout(hideNotice, SHOWN_FOR_MS);
}

export function hideNotice(): void {
  notice.text = null;
}

/** A `catch` handler for a failure that the boater should know of. */
export function showFailure(what: string): (error: unknown) => void {
  return (error) => {
    logFailure(`Trying to ${what}`)(error);
    showNotice(`Couldn't ${what}. Try again.`);
  };
}
