import { mapLink, positionText, type CoordinateFormat } from "@fairlead/core/coordinates/format";
import type { NavFix } from "@/position/fix";
import { accuracyText, fixCaveat } from "@/position/fixWords";
import type { TimeFormat } from "@/time/timeFormat";
import { dotted } from "@/ui/phrases";

/** An app that receives a share may drop the picture or the text, so each is complete alone. */
export interface Stamp {
  position: string;
  details: string;
  text: string;
}

export function stampAt(
  fix: NavFix | null,
  nowMs: number,
  coordFormat: CoordinateFormat,
  format: TimeFormat,
): Stamp {
  const position = fix ? positionText(fix, coordFormat) : "Position unavailable";
  const details = dotted(
    format.dateAndTime(nowMs),
    fix && fix.accuracyM !== null && accuracyText(fix.accuracyM),
    fix && fixCaveat(fix, nowMs, format),
  );
  return {
    position,
    details,
    text: [position, details, ...(fix ? [mapLink(fix)] : [])].join("\n"),
  };
}
