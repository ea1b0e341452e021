import { screen } from "expo-router/testing-library";
import { openApp, returnToApp, allowLoggedErrors, tap, wait } from "../support/app";

const EVENING = "2024-07-09T18:00:00-04:00";

/** A server that never answers. */
const stalled = (_url, { signal }) =>
  new Promise<never>((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted"))),
  );

const answering = (status: number, json: () => Promise<unknown>) => async () => ({
  ok: status === 200,
  status,
  json,
});

describe("a slow server", () => {
  it("is still awaited after 9 s", async () => {
    await openApp("/weather", { services: { fetch: stalled } });
    await wait(9000);
    expect(screen.getByText("Loading weather")).toBeOnTheScreen();
  });

  it("has failed after 10 s", async () => {
    await openApp("/weather", { services: { fetch: stalled } });
    await wait(10_000);
    expect(screen.getByText("Couldn't load weather")).toBeOnTheScreen();
  });

  it("does not hold up the saved data", async () => {
    const app = await openApp("/weather");
    await app.restart("/weather", { at: EVENING, services: { fetch: stalled } });
    expect(screen.getByText("16 kn")).toBeOnTheScreen();
  });
});

it.each([
  ["a 404", answering(404, async () => ({}))],
  ["a 503", answering(503, async () => ({}))],
  ["a body of the wrong shape", answering(200, async () => ({ days: "soon" }))],
  ["a marina's sign-in page", answering(200, async () => JSON.parse("<html>"))],
])("shows the saved data with its time after %s", async (_name, fetch) => {
  const app = await openApp("/weather");
  await app.restart("/weather", { at: EVENING, services: { fetch } });
  expect(screen.getByText("As of 3:58 PM")).toBeOnTheScreen();
});

describe("after a failure with nothing saved", () => {
  async function regainSignal() {
    const { phone } = await openApp("/weather", { phone: { isOnline: false } });
    phone.isOnline = true;
  }

  it("loads on Retry", async () => {
    await regainSignal();
    await tap("Retry");
    expect(screen.getByText("16 kn")).toBeOnTheScreen();
  });

  it("tries again by itself within a minute", async () => {
    await regainSignal();
    await wait(60_000);
    expect(screen.getByText("16 kn")).toBeOnTheScreen();
  });

  it("tries again on return to the app", async () => {
    await regainSignal();
    await returnToApp();
    expect(screen.getByText("16 kn")).toBeOnTheScreen();
  });
});

it("shows live data when SQLite will not open", async () => {
  allowLoggedErrors();
  await openApp("/weather", {
    services: { openDatabase: () => Promise.reject(new Error("disk I/O error")) },
  });
  await tap("Allow location");
  expect(screen.getByText("16 kn")).toBeOnTheScreen();
});

it("rounds the position before it leaves the phone", async () => {
  const { requests } = await openApp("/weather", {
    phone: { position: { lat: 41.441234, lon: -71.391678 } },
  });
  expect(new Set(requests)).toEqual(
    new Set([
      "/weather?lat=41.44&lon=-71.39",
      "/alerts?lat=41.441&lon=-71.392",
      "/stations?lat=41.441&lon=-71.392",
    ]),
  );
});
