import { toIso } from "@fairlead/core/time/durations";
import { appendFile } from "node:fs/promises";
import { join } from "node:path";
import pMap from "p-map";
import type { ImportContext } from "../context";
import { isMilestone } from "../weather/progress";
import { SIDECAR_FIELDS, type RunKind } from "../weather/variables";
import { describeFault, download, type DownloadRequest } from "./download";
import { FeedError, NotPublishedError } from "./errors";
import type { Feed } from "./settings";
import { parseSidecar, pickFields, rangesOf, type ByteRange, type SidecarField } from "./sidecar";

export interface ModelFeed extends Feed {
  kind: RunKind;
}

/** One step's GRIB file on the feed's server. */
interface StepFile extends ModelFeed {
  label: string;
  /** As YYYYMMDDHH. */
  run: string;
  step: number;
}

interface ListedStep {
  file: StepFile;
  fields: SidecarField[];
}

const REQUESTS_AT_ONCE = 4;
/** GFS's are 40 KB. */
const SIDECAR_LIMIT_MB = 1;
/** A global 0.25° field is about 1 MB. */
const RANGE_LIMIT_MB = 32;

/** Saves our fields of one run in `folder`, a file for each step, and returns the files. */
export async function downloadRun(
  feed: ModelFeed,
  issuedAtMs: number,
  folder: string,
  report: ImportContext["report"],
): Promise<string[]> {
  const listed = await listRun(feed.steps.map((step) => stepFile(feed, issuedAtMs, step)));
  let done = 0;
  return inParallel(listed, async ({ file, fields }, signal) => {
    const path = join(folder, `${file.run}-hour-${file.step}.grib2`);
    for (const range of rangesOf(fields)) {
      await appendFile(path, await downloadRange(file, range, signal));
    }
    done += 1;
    if (isMilestone(done, listed.length)) report(`Fetched ${done} of ${listed.length} steps.`);
    return path;
  });
}

function stepFile(feed: ModelFeed, issuedAtMs: number, step: number): StepFile {
  const run = toIso(issuedAtMs).replace(/\D/g, "").slice(0, 10);
  const address = feed.address
    .replaceAll("{date}", run.slice(0, 8))
    .replaceAll("{cycle}", run.slice(8))
    .replaceAll("{step}", String(step).padStart(3, "0"));
  return { ...feed, address, run, step, label: `Hour ${step} of the run of ${toIso(issuedAtMs)}` };
}

/** Finds our fields in every step, so that nothing is fetched of a run that is not all there. */
async function listRun(files: StepFile[]): Promise<ListedStep[]> {
  // Steps appear in order, so a look at the last one settles most runs.
  const last = await inParallel(files.slice(-1), listStep);
  const listed = [...(await inParallel(files.slice(0, -1), listStep)), ...last];

  // Hour 0 has no means, and may be alone in having the land mask.
  const later = listed.filter(({ file }) => file.step > 0);
  const mostFields = Math.max(...later.map(({ fields }) => fields.length));
  const short =
    listed.find(({ fields }) => fields.length === 0) ??
    later.find(({ fields }) => fields.length < mostFields);
  if (short)
    throw new NotPublishedError(`${short.file.label}: its .idx lacks fields that we need.`);
  return listed;
}

async function listStep(file: StepFile, signal: AbortSignal): Promise<ListedStep> {
  const url = new URL(file.address);
  url.pathname += ".idx";
  const request = {
    ...file,
    address: url.href,
    limitMb: SIDECAR_LIMIT_MB,
    statuses: [200],
    signal,
  };
  const { body } = await download(request);
  const fields = parseSidecar(body.toString());
  if (fields.length === 0 && body.length > 0) {
    throw new FeedError(describeFault(request, "sent an .idx that is no list of GRIB fields"));
  }
  const ofThisRun = fields.filter(({ run }) => run === file.run);
  return { file, fields: pickFields(ofThisRun, SIDECAR_FIELDS[file.kind], file.step) };
}

async function downloadRange(
  file: StepFile,
  { first, last }: ByteRange,
  signal: AbortSignal,
): Promise<Buffer> {
  const request: DownloadRequest = {
    ...file,
    headers: { Range: `bytes=${first}-${last ?? ""}` },
    limitMb: RANGE_LIMIT_MB,
    statuses: [206],
    signal,
  };
  const { headers, body } = await download(request);
  const isAsAsked =
    headers.get("Content-Range")?.startsWith(`bytes ${first}-`) &&
    (last === null || body.length === last - first + 1);
  if (isAsAsked && isWholeGrib(body)) return body;
  throw new FeedError(describeFault(request, "sent bytes that do not match the .idx"));
}

function isWholeGrib(bytes: Buffer): boolean {
  return bytes.subarray(0, 4).toString() === "GRIB" && bytes.subarray(-4).toString() === "7777";
}

/** The first failure stops the others from making any more requests. */
async function inParallel<Item, Result>(
  items: Item[],
  work: (item: Item, signal: AbortSignal) => Promise<Result>,
): Promise<Result[]> {
  const stop = new AbortController();
  try {
    return await pMap(items, (item) => work(item, stop.signal), { concurrency: REQUESTS_AT_ONCE });
  } finally {
    stop.abort();
  }
}
