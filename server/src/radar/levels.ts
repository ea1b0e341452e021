/** A level is what a cell or a pixel shows: one of these two, then the four strengths of rain. */
export const NO_COVERAGE = 0;
export const DRY = 1;

/** Where each color of the legend begins: about 0.15, 3, 12 and 50 mm of rain an hour. */
const RAIN_STEPS_DBZ = [10, 30, 40, 50];

/** Mosaics write −999 where no radar reaches, and −99 where one saw nothing. */
const LOWEST_COVERED_DBZ = -900;

export function levelOf(dbz: number): number {
  if (Number.isNaN(dbz) || dbz < LOWEST_COVERED_DBZ) return NO_COVERAGE;
  let level = DRY;
  for (const stepDbz of RAIN_STEPS_DBZ) if (dbz >= stepDbz) level++;
  return level;
}
