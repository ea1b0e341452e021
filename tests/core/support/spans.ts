export const span = (startIso, endIso) => ({
  startMs: Date.parse(startIso),
  endMs: Date.parse(endIso),
});

export const utcDay = (date) => span(`${date}T00:00Z`, `${date}T24:00Z`);

export const minutesApart = (timeMs, iso) => Math.abs(timeMs - Date.parse(iso)) / 60_000;
