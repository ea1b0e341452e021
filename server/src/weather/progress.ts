const REPORTS = 5;

/** Whether going from `done − 1` to `done` of `total` passes a mark that is worth a line. */
export function isMilestone(done: number, total: number): boolean {
  return Math.floor((done * REPORTS) / total) > Math.floor(((done - 1) * REPORTS) / total);
}
