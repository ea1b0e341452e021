// Times and heights are from NOAA's published tables, and moon phases from the US Naval Observatory.
import { screen } from "expo-router/testing-library";
import { openApp, returnToApp, skipTo, tap } from "../support/app";
import { perform, textsRenderedBy } from "../support/gestures";
import { tidesAt } from "../support/places";

/** The test phone's screen is wider than the app's column, so the curve is as wide as that. */
const CURVE_WIDTH = 520;

const openTides = (name: string, start = {}) =>
  openApp("/tides", { locations: [tidesAt(name)], ...start });
const labelsOf = (elements) =>
  elements.map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
const table = () => labelsOf(screen.getAllByLabelText(/^(High|Low) at /));
const strip = () => labelsOf(screen.getAllByRole("radio"));

describe("a day at Newport", () => {
  it("lists the highs and lows, and marks the next", async () => {
    await openTides("Newport");
    expect(table()).toEqual([
      "Low at 4:27 AM, 0.4 ft",
      "High at 11:07 AM, 3.5 ft",
      "Low at 4:17 PM, 0.4 ft, next",
      "High at 11:23 PM, 3.5 ft",
    ]);
  });

  it("counts down to the next tide", async () => {
    await openTides("Newport");
    expect(screen.getByText("19 min")).toBeOnTheScreen();
  });

  it("follows the phone's 24-hour clock", async () => {
    await openTides("Newport", { phone: { uses24HourClock: true } });
    expect(table()).toContain("High at 23:23, 3.5 ft");
  });

  it("gives heights in meters when chosen", async () => {
    await openTides("Newport", { settings: { heightUnit: "m" } });
    expect(table()).toContain("High at 11:23 PM, 1.08 m");
  });

  it("shows the seventh day from the strip", async () => {
    await openTides("Newport");
    await tap("Monday, July 15", "radio");
    expect(table()[0]).toBe("High at 2:49 AM, 2.6 ft");
  });

  it.each([/not slack water/, /mean lower low water \(MLLW\)/, /Times in EDT/, /Data: NOAA/])(
    "has %s in its footer",
    async (line) => {
      await openTides("Newport");
      expect(screen.getByText(line)).toBeOnTheScreen();
    },
  );
});

describe("dragging along the curve", () => {
  const dragTo = (hour: number) => perform("Tide curve", { x: (hour / 24) * CURVE_WIDTH });

  it("reads the height at that time", async () => {
    await openTides("San Francisco", { at: "2026-12-31T08:00:00-08:00" });
    await dragTo(22);
    expect(screen.getByLabelText("2.4 ft at 10:00 PM")).toBeOnTheScreen();
  });

  it("renders only the cursor's readout again", async () => {
    await openTides("San Francisco", { at: "2026-12-31T08:00:00-08:00" });
    expect(await textsRenderedBy(() => dragTo(12))).toEqual(["1.1 ft", "12:00 PM"]);
  });
});

describe("as time passes", () => {
  it("moves on to the next tide at the turn", async () => {
    await openTides("Newport");
    await skipTo("2024-07-09T16:17:00-04:00");
    expect(screen.getByText("7 h 6 min")).toBeOnTheScreen();
  });

  it("starts rising after the low", async () => {
    await openTides("Newport");
    await skipTo("2024-07-09T16:18:00-04:00");
    expect(screen.getByText("Rising")).toBeOnTheScreen();
  });

  it("moves on to the new day at midnight", async () => {
    await openTides("Newport");
    await skipTo("2024-07-10T00:00:00-04:00");
    expect(table()[0]).toBe("Low at 4:58 AM, 0.4 ft, next");
  });

  it("catches up at once on return from the background", async () => {
    await openTides("Newport");
    jest.setSystemTime(new Date("2024-07-11T09:00:00-04:00"));
    await returnToApp();
    expect(strip()[0]).toBe("Today, July 11");
  });
});

describe("a cold start 30 days later with no network", () => {
  async function returnOffline() {
    const app = await openTides("Newport", { at: "2024-06-24T09:00:00-04:00" });
    await app.restart("/tides", { at: "2024-07-24T09:00:00-04:00", phone: { isOnline: false } });
  }

  it("still has a right seventh day", async () => {
    await returnOffline();
    await tap("Tuesday, July 30", "radio");
    expect(table()).toEqual([
      "High at 3:55 AM, 3.2 ft",
      "Low at 9:19 AM, 0.5 ft",
      "High at 4:35 PM, 4.0 ft",
      "Low at 11:39 PM, 0.6 ft",
    ]);
  });

  it("says when the station was fetched", async () => {
    await returnOffline();
    expect(screen.getByText("As of Jun 24, 9:00 AM")).toBeOnTheScreen();
  });
});

describe("unusual days", () => {
  it("lists Pensacola's single event", async () => {
    await openTides("Pensacola", { at: "2027-01-10T12:00:00-06:00" });
    expect(table()).toHaveLength(1);
  });

  it.each([
    ["back", "2026-11-01T12:00:00-05:00", 25, "11:30 AM"],
    ["forward", "2027-03-14T12:00:00-04:00", 23, "12:30 PM"],
  ])(
    "with the clocks going %s on %s, draws %i hours around %s",
    async (_way, at, _hours, middle) => {
      await openTides("Newport", { at });
      await perform("Tide curve", { x: CURVE_WIDTH / 2 });
      expect(screen.getByText(middle)).toBeOnTheScreen();
    },
  );

  it("names both zones on the day that the clocks change", async () => {
    await openTides("Newport", { at: "2026-11-01T12:00:00-05:00" });
    expect(screen.getByText(/Times in EDT, then EST/)).toBeOnTheScreen();
  });

  it("carries the height across New Year", async () => {
    await openTides("San Francisco", {
      at: "2026-12-31T22:00:00-08:00",
      settings: { heightUnit: "m" },
    });
    await skipTo("2027-01-01T00:00:00-08:00");
    expect(screen.getByText("0.65 m")).toBeOnTheScreen();
  });
});

describe("with the phone three zones east of the station", () => {
  const at = "2027-01-01T01:00:00-05:00";

  it("starts the week on the station's today", async () => {
    await openTides("San Francisco", { at });
    expect(strip()).toEqual([
      "Today, December 31",
      ...["Friday", "Saturday", "Sunday", "Monday", "Tuesday", "Wednesday"].map(
        (day, i) => `${day}, January ${i + 1}`,
      ),
    ]);
  });

  it("gives the station's time, and names its zone", async () => {
    await openTides("San Francisco", { at });
    expect(screen.getByText("Now, 10:00 PM PST")).toBeOnTheScreen();
  });
});

it("gives the moon's phase and illumination", async () => {
  await openTides("Newport", { at: "2027-01-22T12:00:00-05:00" });
  expect(screen.getByText("Full moon")).toBeOnTheScreen();
  expect(screen.getByText("100% lit · new on Sat, Feb 6")).toBeOnTheScreen();
});

it("says that Anchorage's tides are estimates", async () => {
  await openTides("Anchorage");
  expect(screen.getByText("Estimated tides")).toBeOnTheScreen();
});
