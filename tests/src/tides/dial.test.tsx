import { predictTide } from "@fairlead/core/tides/predict";
import { daySpan } from "@fairlead/core/time/zone";
import { act, render, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { TideDial } from "@/tides/components/TideDial";
import { tideAt } from "@/tides/tideAt";
import { station } from "../support/places";

// NOAA, Newport: high on July 9 at 11:23 PM; on July 10 low at 4:58 AM, high at 11:53 AM and low
// at 5:01 PM; high on July 11 at 12:04 AM.
const newport = station("Newport");
const july10 = predictTide(newport, daySpan(newport.timeZone, "2024-07-10"));
const at = (time: string) => tideAt(july10, Date.parse(`2024-07-10T${time}:00-04:00`));

it("stands at 0° at a tide", () => {
  expect(at("11:53").dialDeg).toBe(0);
});

it("stands at 90° halfway between two tides", () => {
  expect(at("14:27").dialDeg).toBe(90);
});

it("sweeps from yesterday's last tide before the day's first", () => {
  expect(at("00:30").dialDeg).toBeCloseTo((67 / 335) * 180);
});

it("sweeps toward tomorrow's first tide after the day's last", () => {
  expect(at("23:04").dialDeg).toBeCloseTo((363 / 423) * 180);
});

it("swings its hand to the new angle", () => {
  jest.useFakeTimers();
  render(<TideDial moment={at("11:53")} size="large" width={300} />);
  screen.rerender(<TideDial moment={at("14:27")} size="large" width={300} />);
  act(() => jest.advanceTimersByTime(1000));
  const hand = screen.getByTestId("dial-hand", { includeHiddenElements: true });
  expect(getAnimatedStyle(hand).transform).toEqual([{ rotate: "90deg" }]);
});
