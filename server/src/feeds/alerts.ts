import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { importAlerts } from "../alerts/importAlerts";
import type { ImportContext } from "../context";
import { download } from "./download";
import type { Feed } from "./settings";

const LIMIT_MB = 20;

/** Reads the whole active set each time, since that is what lets the app say "No alerts". */
export async function feedAlerts(
  feed: Feed,
  folder: string,
  context: ImportContext,
): Promise<string> {
  const { body } = await download({
    ...feed,
    label: "Alerts",
    limitMb: LIMIT_MB,
    headers: { Accept: "application/geo+json, */*;q=0.5" },
    statuses: [200],
  });
  const file = join(folder, "alerts");
  await writeFile(file, body);
  return importAlerts([file], context);
}
