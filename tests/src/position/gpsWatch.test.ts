import { boat } from "@/position/boat";
import { isFixStale } from "@/position/fix";
import { startGpsWatch } from "@/position/gpsWatch";
import { newPhone } from "../../../dev/phone/phone";
import { simulatedGps } from "../../../dev/phone/sensors";

const COORDS = { latitude: 41, longitude: -71, accuracy: 5, speed: 0, heading: 0 };

let stop: () => void;

beforeEach(() => jest.useFakeTimers());
afterEach(() => stop());

async function watch(phone = {}, gps = {}) {
  stop = startGpsWatch({ ...simulatedGps(newPhone(phone)), ...gps });
  await jest.advanceTimersByTimeAsync(0);
}

it("keeps a boat at anchor current when the phone pauses its watch after one fix", async () => {
  const oneFix = async (onReading) => {
    onReading({ timestamp: Date.now(), coords: COORDS });
    return { remove: () => {} };
  };
  await watch({}, { watch: oneFix });
  for (let second = 0; second < 300; second++) {
    await jest.advanceTimersByTimeAsync(1000);
    expect(isFixStale(boat.fix!, Date.now())).toBe(false);
  }
});

it("leaves one watch running however often it restarts", async () => {
  let running = 0;
  const silent = async () => {
    running++;
    return { remove: () => running-- };
  };
  await watch({}, { watch: silent });
  await jest.advanceTimersByTimeAsync(120_000);
  expect(running).toBe(1);
});

it("never shows the permission prompt by itself", async () => {
  const requestPermission = jest.fn();
  await watch({ locationPermission: "undetermined" }, { requestPermission });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(requestPermission).not.toHaveBeenCalled();
});

it("tells the phone's location switch from a denied permission", async () => {
  await watch({ isLocationOn: false, locationPermission: "denied" });
  expect(boat.access).toBe("off");
});

it("marks the fix approximate under Android's coarse permission", async () => {
  const coarse = async () => ({
    status: "granted",
    canAskAgain: true,
    android: { accuracy: "coarse" },
  });
  await watch({}, { readPermission: coarse });
  expect(boat.fix?.isApproximate).toBe(true);
});

it("does not go back to an older fix", async () => {
  const newThenOld = async (onReading) => {
    onReading({ timestamp: Date.now(), coords: COORDS });
    onReading({ timestamp: Date.now() - 60_000, coords: { ...COORDS, latitude: 40 } });
    return { remove: () => {} };
  };
  await watch({}, { watch: newThenOld });
  expect(boat.fix?.lat).toBe(41);
});

it("does not date a fix in the future when the phone's clock is slow", async () => {
  const ahead = async (onReading) => {
    onReading({ timestamp: Date.now() + 600_000, coords: COORDS });
    return { remove: () => {} };
  };
  await watch({}, { watch: ahead });
  expect(boat.fix?.timeMs).toBe(Date.now());
});
