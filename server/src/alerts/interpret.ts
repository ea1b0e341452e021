import { DAY_MS, toIso } from "@fairlead/core/time/durations";
import {
  messageId,
  optionalTimeMs,
  parseReferences,
  type CapArea,
  type CapInfo,
  type CapMessage,
} from "./formats/cap";
import { firstProblem, type Warn } from "./formats/file";
import type { Alert, AlertMessage } from "./store";

/** How long an alert lasts when it names no end at all. */
const OPEN_ENDED_MS = DAY_MS;

/** The action in a VTEC line such as /O.CAN.KBOX.SC.Y.0138.000000T0000Z-261116T2300Z/. */
const VTEC_ACTION = /(?<=\/[OTEX]\.)[A-Z]{3}(?=\.)/g;
const ENDING_VTEC_ACTIONS = ["CAN", "UPG"];

/** What a message means to a boater: the alerts that it raises and the messages that it ends. */
export function interpret(message: CapMessage, warn: Warn): AlertMessage {
  const { status, scope, msgType } = message;
  // Public GeoJSON feeds leave the scope out.
  const isForThePublic = status === "Actual" && (scope ?? "Public") === "Public";
  const raises = isForThePublic && (msgType === "Alert" || msgType === "Update");
  const supersedes = isForThePublic && (msgType === "Update" || msgType === "Cancel");

  const id = messageId(message);
  const infos = raises ? inOneLanguage(message.infos).filter((info) => !announcesEnd(info)) : [];
  return {
    id,
    supersedes: supersedes ? earlierMessages(message).filter((earlier) => earlier !== id) : [],
    alerts: infos.map((info, index) =>
      toAlert(`${id}#${index + 1}`, message.sent, info, (problem) =>
        warn(`${info.event} ${message.identifier}: ${problem}`),
      ),
    ),
  };
}

/** The NWS moves a reference to a parameter once it goes stale, though its hazard may run on. */
function earlierMessages({ references, infos }: CapMessage): string[] {
  const staleLists = infos.flatMap((info) => info.parameters.expiredReferences ?? []);
  return [...references, ...staleLists.flatMap(parseReferences)];
}

function inOneLanguage(infos: CapInfo[]): CapInfo[] {
  // CAP's default language is US English.
  const english = infos.filter(({ language }) => /^eng?(-|_|$)/i.test(language ?? "en-US"));
  if (english.length > 0) return english;
  return infos.filter(({ language }) => language === infos[0]?.language);
}

function announcesEnd({ urgency, responseTypes, parameters }: CapInfo): boolean {
  if (urgency === "Past" || responseTypes.includes("AllClear")) return true;
  // An upgrade may carry two lines: UPG for the old hazard and NEW for the one that it raises.
  const actions = parameters.VTEC?.join(" ").match(VTEC_ACTION);
  return actions?.every((action) => ENDING_VTEC_ACTIONS.includes(action)) ?? false;
}

function toAlert(id: string, sentMs: number, info: CapInfo, warn: Warn): Alert {
  const effectiveMs = info.effective ?? sentMs;
  const beginsMs = Math.max(effectiveMs, info.onset ?? effectiveMs);
  const endsMs = info.ends ?? eventEndingMs(info, warn) ?? info.expires ?? beginsMs + OPEN_ENDED_MS;

  const shapes = info.areas.flatMap((area) => area.shapes);
  for (const { error } of shapes) {
    if (error) warn(`left out a bad polygon or circle (${firstProblem(error)}).`);
  }
  const areaNames = new Set(info.areas.flatMap(({ areaDesc }) => areaDesc ?? []));

  return {
    content: {
      id,
      event: info.event,
      headline: info.headline ?? info.event,
      severity: info.severity,
      effective: toIso(effectiveMs),
      onset: info.onset === null ? null : toIso(info.onset),
      expires: toIso(endsMs),
      area: [...areaNames].join("; ") || null,
      description: info.description,
      instruction: info.instruction,
    },
    sentMs,
    staleMs: info.expires ?? endsMs,
    outlines: shapes.flatMap(({ data }) => data ?? []),
    zoneCodes: [...new Set(info.areas.flatMap(zoneCodesOf))],
  };
}

function eventEndingMs({ parameters }: CapInfo, warn: Warn): number | null {
  const { data, error } = optionalTimeMs.safeParse(parameters.eventEndingTime?.[0]);
  if (error) warn(`left out its eventEndingTime (${firstProblem(error)}).`);
  return data ?? null;
}

/** An area's own shapes are more exact than its zones, which count only for want of good ones. */
function zoneCodesOf({ shapes, geocodes }: CapArea): string[] {
  if (shapes.length > 0 && shapes.every(({ success }) => success)) return [];
  return geocodes.UGC ?? Object.values(geocodes).flatMap((codes) => codes ?? []);
}
