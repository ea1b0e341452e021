import { screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";
import { openApp, returnToApp, tap, wait } from "../support/app";
import { recordingMap } from "../support/recordingMap";

async function openRadar(start = {}) {
  const map = recordingMap();
  const app = await openApp("/radar", { services: map.services, ...start });
  return { ...app, overlay: () => map.props().radar };
}

it("starts on the newest frame, and gives its age", async () => {
  await openRadar();
  expect(screen.getByText(/^[23] min ago/)).toBeOnTheScreen();
});

it("loops back to the oldest frame", async () => {
  const { overlay } = await openRadar();
  await wait(1500);
  expect(overlay().shownIndex).toBe(0);
});

it("holds its frame when paused", async () => {
  const { overlay } = await openRadar();
  await tap("Pause");
  await wait(1500);
  expect(overlay().shownIndex).toBe(2);
});

it("rests while Help is over it", async () => {
  const { overlay } = await openRadar();
  await tap("Help");
  await wait(1500);
  expect(overlay().shownIndex).toBe(2);
});

it("starts paused when the phone asks for less motion", async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
  await openRadar();
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

it.each(["day", "night"])("takes the %s tiles from the API's own address", async (theme) => {
  const { overlay } = await openRadar({ settings: { theme } });
  expect(overlay().tileUrls.at(-1)).toBe(`https://api.test/radar/tiles/3/${theme}/{z}/{x}/{y}.png`);
});

it("needs a connection", async () => {
  await openRadar({ phone: { isOnline: false } });
  expect(screen.getByText("Radar needs a connection")).toBeOnTheScreen();
});

it("does not go on showing old rain once the connection is lost", async () => {
  const { phone } = await openRadar();
  phone.isOnline = false;
  await returnToApp();
  expect(screen.getByText("Radar needs a connection")).toBeOnTheScreen();
});

it("says when there are no recent frames", async () => {
  await openRadar({
    answers: { "/radar/frames": () => ({ frames: [], tileSize: 256, maxZoom: 8 }) },
  });
  expect(screen.getByText("No recent radar")).toBeOnTheScreen();
});
