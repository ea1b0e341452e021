import { toDialable } from "@fairlead/core/phone";
import { Platform } from "react-native";

export function telLink(phone: string): string {
  return `tel:${linkNumber(phone)}`;
}

export function smsLink(phone: string, body: string): string {
  const separator = Platform.OS === "ios" ? "&" : "?";
  return `sms:${linkNumber(phone)}${separator}body=${encodeURIComponent(body)}`;
}

/** A short number such as 911 has no international form. */
function linkNumber(phone: string): string {
  return toDialable(phone) ?? phone;
}
