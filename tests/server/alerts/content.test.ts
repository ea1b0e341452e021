import { alertFeature, cap, capWith, collection, info, named, setUpAlerts } from "./support";

const { importAlerts, alertsAt, eventsAt, setTime, reported } = setUpAlerts();

describe("what an alert says", () => {
  it("gives its issuer's words, with times in UTC", async () => {
    await importAlerts(
      capWith({
        headline: "Gale Warning until 2 PM",
        effective: "2030-06-01T06:30:00-04:00",
        onset: "2030-06-01T07:00:00-04:00",
        description: "Winds 35 kt.\nSeas 9 ft.",
        instruction: "Stay in port.",
      }),
    );
    expect(await alertsAt()).toEqual([
      {
        id: expect.stringContaining("first"),
        event: "Gale Warning",
        headline: "Gale Warning until 2 PM",
        severity: "Moderate",
        effective: "2030-06-01T10:30:00.000Z",
        onset: "2030-06-01T11:00:00.000Z",
        expires: "2030-06-01T18:00:00.000Z",
        area: "The Bay",
        description: "Winds 35 kt.\nSeas 9 ft.",
        instruction: "Stay in port.",
      },
    ]);
  });

  it("is effective from when it was sent, unless it says otherwise", async () => {
    await importAlerts(cap());
    expect(await alertsAt()).toMatchObject([{ effective: "2030-06-01T10:00:00.000Z" }]);
  });

  it("has its event for a missing headline, and null for other missing text", async () => {
    await importAlerts(capWith({ instruction: "" }));
    expect(await alertsAt()).toMatchObject([
      { headline: "Gale Warning", onset: null, description: null, instruction: null },
    ]);
  });

  it("decodes XML's escapes", async () => {
    await importAlerts(capWith({ description: "Wind &amp; seas &lt;9 ft from 270&#176;" }));
    expect(await alertsAt()).toMatchObject([{ description: "Wind & seas <9 ft from 270°" }]);
  });

  it("keeps text that looks like SQL as text", async () => {
    const description = "'); DROP TABLE alerts; -- $1 $$ :now ? \\ \u0000";
    await importAlerts(collection(alertFeature({ id: "o'clock$1", description })));
    expect(await alertsAt()).toMatchObject([{ description }]);
  });

  it("keeps every English block and no other", async () => {
    const blocks = [
      info({ language: "fr-CA", event: "coup de vent" }),
      info({ language: "en-CA", event: "gale" }),
      info({ event: "freezing spray" }),
    ];
    await importAlerts(cap({ info: blocks }));
    expect(await eventsAt()).toEqual(["gale", "freezing spray"]);
  });

  it("shows the first language when there is no English", async () => {
    const blocks = [info({ language: "de", event: "Sturm" }), info({ language: "fr" })];
    await importAlerts(cap({ info: blocks }));
    expect(await eventsAt()).toEqual(["Sturm"]);
  });
});

describe("which alerts show", () => {
  it.each([
    { status: "Test" },
    { status: "Exercise" },
    { status: "Draft" },
    { scope: "Restricted" },
    { scope: "Private" },
    { msgType: "Ack" },
  ])("hides a message with %j", async (changes) => {
    await importAlerts(cap(changes));
    expect(await eventsAt()).toEqual([]);
  });

  it("shows every severity, the worst first", async () => {
    const severities = ["Minor", "Unknown", "Extreme", "Moderate", "Severe"];
    await importAlerts(cap({ info: severities.map((severity) => info({ severity })) }));
    const shown = (await alertsAt()).map(({ severity }) => severity);
    expect(shown).toEqual(["Extreme", "Severe", "Moderate", "Minor", "Unknown"]);
  });

  it("shows a severity that is off the scale as Unknown", async () => {
    await importAlerts(capWith({ severity: "Orange" }));
    expect(await alertsAt()).toMatchObject([{ severity: "Unknown" }]);
  });

  it("shows a hazard that has yet to begin", async () => {
    await importAlerts(capWith({ onset: "2030-06-01T16:00:00+00:00" }));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
  });
});

describe("when an alert ends", () => {
  it("is its `ends`, not its `expires`", async () => {
    await importAlerts(collection(alertFeature({ ends: "2030-06-03T06:00:00-04:00" })));
    setTime("2030-06-02T12:00:00Z");
    expect(await alertsAt()).toMatchObject([{ expires: "2030-06-03T10:00:00.000Z" }]);
  });

  it("is its eventEndingTime, not its `expires`", async () => {
    const parameter = named("eventEndingTime", "2030-06-03T06:00:00-04:00");
    await importAlerts(capWith({ parameter }));
    expect(await alertsAt()).toMatchObject([{ expires: "2030-06-03T10:00:00.000Z" }]);
  });

  it("is its `expires`, with a warning, if its eventEndingTime is not a time", async () => {
    await importAlerts(capWith({ parameter: named("eventEndingTime", "Tuesday") }));
    expect(await alertsAt()).toMatchObject([{ expires: "2030-06-01T18:00:00.000Z" }]);
    expect(reported).toEqual([expect.stringContaining("eventEndingTime")]);
  });

  it("is 24 hours after it begins, if it names no end", async () => {
    await importAlerts(capWith({ expires: undefined, onset: "2030-06-02T15:00:00+00:00" }));
    expect(await alertsAt()).toMatchObject([{ expires: "2030-06-03T15:00:00.000Z" }]);
  });

  it("is not put off by a cached answer", async () => {
    await importAlerts(capWith({ expires: "2030-06-01T12:00:05+00:00" }));
    expect(await eventsAt()).toEqual(["Gale Warning"]);
    setTime("2030-06-01T12:00:05Z");
    expect(await eventsAt()).toEqual([]);
  });
});
