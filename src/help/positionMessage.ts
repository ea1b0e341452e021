import { asciiPosition, mapLink } from "@fairlead/core/coordinates/format";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isFixStale, wholeMeters, type NavFix } from "@/position/fix";
import type { AppSettings } from "@/storage/settings";

/** One part in the GSM 7-bit alphabet. On one bar of signal a second part may never arrive. */
const SMS_LENGTH = 160;

const NO_POSITION = "Need assistance. No GPS position. Ask me for a landmark.";

type Sender = Pick<AppSettings, "memberNumber" | "boatName">;

/** The text for dispatch: where first, then who, as far as there is room. */
export function positionMessage(fix: NavFix | null, sender: Sender, nowMs: number): string {
  const where = fix ? whereText(fix, nowMs) : NO_POSITION;

  // Part of a membership number would be somebody else's, so it goes whole or not at all.
  const member = plainText(sender.memberNumber).replaceAll(" ", "");
  const withMember = `${where} Member ${member}`;
  const message = member && withMember.length <= SMS_LENGTH ? withMember : where;

  const roomForBoat = SMS_LENGTH - `${message} Boat `.length;
  const boat = plainText(sender.boatName).slice(0, Math.max(roomForBoat, 0)).trim();
  return boat ? `${message} Boat ${boat}` : message;
}

function whereText(fix: NavFix, nowMs: number): string {
  const time = format(fix.timeMs, isSameDay(fix.timeMs, nowMs) ? "HH:mm" : "MMM d HH:mm");
  return [
    asciiPosition(fix),
    fix.isApproximate && "APPROXIMATE",
    fix.accuracyM !== null && `+/-${wholeMeters(fix.accuracyM)}m`,
    isFixStale(fix, nowMs) ? `LAST FIX ${time}.` : `at ${time}.`,
    "Need assistance.",
    mapLink(fix),
  ]
    .filter(Boolean)
    .join(" ");
}

/**
 * Keeps only characters that cost one place in GSM-7. & and % are spelled out, since a messaging
 * app that decodes the link twice would cut the text at them.
 */
function plainText(typed: string): string {
  return typed
    .normalize("NFKD")
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, "-")
    .replaceAll("&", " and ")
    .replaceAll("%", " pct ")
    .replace(/[^A-Za-z0-9ÆæØøß\s.,'!?#()/:-]/g, "")
    .replace(/\s+/g, " ")
    .trim();
}
