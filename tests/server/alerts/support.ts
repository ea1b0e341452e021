import { alertsAnswerSchema } from "@fairlead/core/api/alerts";
import { importAlerts } from "@fairlead/server/alerts/importAlerts";
import { importZones } from "@fairlead/server/alerts/importZones";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setUpServer } from "../support/testServer";

export const NOON = "2030-06-01T12:00:00.000Z";

/** The middle of the default area, which runs from 41° to 42° N and from 71° to 70° W. */
const IN_THE_BAY = { lat: 41.5, lon: -70.5 };

/** Gives a test file a way to save downloads, under names that say nothing of their format. */
function setUpDownloads() {
  let folder: string;
  let count = 0;
  beforeAll(() => void (folder = mkdtempSync(join(tmpdir(), "fairlead-test-"))));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (content: string | Buffer) => {
    const path = join(folder, `download-${++count}`);
    writeFileSync(path, content);
    return path;
  };
}

export function setUpAlerts(startIso = NOON, options = {}) {
  const server = setUpServer(startIso, options);
  const save = setUpDownloads();
  const answerAt = async ({ lat, lon } = IN_THE_BAY) =>
    alertsAnswerSchema.parse((await server.get(`/alerts?lat=${lat}&lon=${lon}`).expect(200)).body);
  const alertsAt = async (point = IN_THE_BAY) => (await answerAt(point)).alerts;
  return {
    ...server,
    importAlerts: (...contents: (string | Buffer)[]) =>
      importAlerts(contents.map(save), server.importContext),
    importZones: (...contents: string[]) => importZones(contents.map(save), server.importContext),
    answerAt,
    alertsAt,
    eventsAt: async (point = IN_THE_BAY) => (await alertsAt(point)).map(({ event }) => event),
  };
}

type Tags = { [tag: string]: string | Tags | (string | Tags)[] | undefined };

function toXml(tags: Tags): string {
  return Object.entries(tags)
    .flatMap(([tag, values]) =>
      [values ?? []]
        .flat()
        .map((value) => `<${tag}>${typeof value === "string" ? value : toXml(value)}</${tag}>`),
    )
    .join("\n");
}

export function info(changes: Tags = {}): Tags {
  return {
    event: "Gale Warning",
    urgency: "Expected",
    severity: "Moderate",
    expires: "2030-06-01T14:00:00-04:00",
    area: { areaDesc: "The Bay", polygon: "41,-71 41,-70 42,-70 42,-71 41,-71" },
    ...changes,
  };
}

/** A CAP message: by default a gale in the bay, sent at 10:00 UTC and lasting until 18:00. */
export function cap(changes: Tags = {}) {
  const tags = {
    identifier: "first",
    sender: "office@example.org",
    sent: "2030-06-01T06:00:00-04:00",
    status: "Actual",
    msgType: "Alert",
    scope: "Public",
    info: info(),
    ...changes,
  };
  return `<?xml version="1.0" encoding="UTF-8"?>
<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${toXml(tags)}</alert>`;
}

export const capWith = (infoChanges: Tags) => cap({ info: info(infoChanges) });

export const named = (valueName: string, value: string) => ({ valueName, value });

export const inZones = (...codes: string[]) => ({
  geocode: codes.map((code) => named("UGC", code)),
});

export const referenceTo = (identifier: string) =>
  `office@example.org,${identifier},2030-06-01T06:00:00-04:00`;

export function rectangle(west: number, south: number, east: number, north: number) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: "Polygon", coordinates: [ring] };
}

export const THE_BAY = rectangle(-71, 41, -70, 42);

/** The default gale of `cap`, as GeoJSON. */
export function alertFeature(changes: object = {}, geometry: object | null = THE_BAY) {
  const properties = {
    id: "first",
    sender: "office@example.org",
    sent: "2030-06-01T06:00:00-04:00",
    status: "Actual",
    messageType: "Alert",
    event: "Gale Warning",
    severity: "Moderate",
    expires: "2030-06-01T14:00:00-04:00",
    ...changes,
  };
  return { type: "Feature", geometry, properties };
}

export const zone = (ID: string, geometry: object | null = THE_BAY) => ({
  type: "Feature",
  properties: { ID },
  geometry,
});

export const collection = (...features: object[]) =>
  JSON.stringify({ type: "FeatureCollection", features });
