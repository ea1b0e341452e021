import { MINUTE_MS, toIso } from "@fairlead/core/time/durations";
import { Router } from "express";
import { alertsCheckedAt } from "../alerts/checkedAt";
import type { RouteContext } from "../context";
import { newestFrameAt } from "../radar/frames";

interface Age {
  time: string;
  ageMinutes: number;
}

/** Old or missing data is reported but is not a failure: restarting the server would not mend it. */
export function healthRoutes({ database, clock }: RouteContext): Router {
  return Router().get("/health", async (_request, response) => {
    const runs = await database.forecastRuns.findAll({ attributes: ["kind", "issuedAt"] });
    const issuedAtMs = new Map(runs.map(({ kind, issuedAt }) => [kind, issuedAt.getTime()]));
    const nowMs = clock();
    const health = {
      database: "up",
      forecast: ageOf(issuedAtMs.get("forecast") ?? null, nowMs),
      waves: ageOf(issuedAtMs.get("waves") ?? null, nowMs),
      radar: ageOf(await newestFrameAt(database), nowMs),
      alerts: ageOf(await alertsCheckedAt(database), nowMs),
      stationCount: await database.stations.count(),
      baseCount: await database.bases.count(),
    };
    response.set("Cache-Control", "no-store").json(health);
  });
}

function ageOf(timeMs: number | null, nowMs: number): Age | null {
  if (timeMs === null) return null;
  return { time: toIso(timeMs), ageMinutes: Math.floor((nowMs - timeMs) / MINUTE_MS) };
}
