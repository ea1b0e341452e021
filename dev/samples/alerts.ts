import { HOUR_MS, hourStartMs, toIso } from "@fairlead/core/time/durations";
import { storeAlerts, storeZones, type Alert, type Zone } from "@fairlead/server/alerts/store";
import type { ImportContext } from "@fairlead/server/context";

const MESSAGE_ID = "sample,small-craft-advisory";
const LASTS_MS = 9 * HOUR_MS;

/** Narragansett Bay and the sounds out to Block Island, roughly drawn. No real zone has its code. */
const RHODE_ISLAND_WATERS: Zone = {
  code: "SAMPLE-RHODE-ISLAND",
  outlines: [
    [
      [
        [-71.86, 41.32],
        [-71.8, 41.08],
        [-71.05, 41.1],
        [-71.1, 41.5],
        [-71.2, 41.7],
        [-71.39, 41.82],
        [-71.46, 41.66],
        [-71.5, 41.38],
        [-71.86, 41.32],
      ],
    ],
  ],
};

/** From Cape Hatteras to Maine. It has no alert, so that "No alerts" can be seen too. */
const NORTHEAST_COAST: Zone = {
  code: "SAMPLE-NORTHEAST",
  outlines: [
    [
      [
        [-77.5, 35],
        [-66, 35],
        [-66, 45.5],
        [-77.5, 45.5],
        [-77.5, 35],
      ],
    ],
  ],
};

const DESCRIPTION = `This is sample data, not a real advisory.

* WHAT...Southwest winds 15 to 20 kt with gusts up to 28 kt and
seas 4 to 6 ft.

* WHERE...Narragansett Bay, Rhode Island Sound and Block Island
Sound.

* IMPACTS...Small boats will find steep seas at the mouth of the
bay on the ebb.`;

/** Renews one advisory off Newport. It is stored as a lone message, so imported alerts stay. */
export async function keepSampleAlertsCurrent(context: ImportContext): Promise<void> {
  await storeZones([RHODE_ISLAND_WATERS, NORTHEAST_COAST], context.database);
  const message = { id: MESSAGE_ID, supersedes: [], alerts: [sampleAdvisory(context.clock())] };
  await storeAlerts([{ messages: [message], isActiveSet: false }], context);
}

function sampleAdvisory(nowMs: number): Alert {
  const sentMs = hourStartMs(nowMs);
  return {
    content: {
      id: MESSAGE_ID,
      event: "Small Craft Advisory",
      headline: "Sample data: Small Craft Advisory for Rhode Island waters",
      severity: "Minor",
      effective: toIso(sentMs),
      onset: toIso(sentMs),
      expires: toIso(sentMs + LASTS_MS),
      area: "Narragansett Bay; Rhode Island Sound; Block Island Sound",
      description: DESCRIPTION,
      instruction: "Sample data. Check the official marine forecast before you go out.",
    },
    sentMs,
    staleMs: sentMs + LASTS_MS,
    outlines: [],
    zoneCodes: [RHODE_ISLAND_WATERS.code],
  };
}
