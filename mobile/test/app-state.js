import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const subscriptions = new Set();

beforeEach(() => {
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((type, listener) => {
    const subscription = { type, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });
});

/** @param {"active" | "background"} state */
export function setAppState(state) {
  AppState.currentState = state;
  return emitAppStateEvent("change", state);
}

export function emitAppStateEvent(eventType, value) {
  return act(async () => {
    for (const { type, listener } of [...subscriptions]) {
      if (type === eventType) listener(value);
    }
  });
}
