import { act, screen } from "expo-router/testing-library";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { settle } from "./app";

export async function perform(gestureId: string, event: object) {
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId(gestureId),
      states.map((state) => ({ state, ...event })),
    ),
  );
  await settle();
}

/** The texts that React rendered again during `action`, whether or not they changed. */
export async function textsRenderedBy(action: () => Promise<void>) {
  const texts = () => screen.UNSAFE_root.findAll((node) => String(node.type) === "Text");
  const before = new Set(texts().map((node) => node.props));
  await action();
  return texts()
    .filter((node) => !before.has(node.props))
    .map((node) =>
      node.children
        .filter((child) => typeof child === "string")
        .join("")
        .trim(),
    )
    .filter((text) => /\w/.test(text));
}
