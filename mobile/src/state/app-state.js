import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Also true in a process that the system started without a screen, for the location task. */
export function isAppInBackground() {
  return AppState.currentState === "background";
}

export function useIsAppInBackground() {
  return useSyncExternalStore(subscribeToAppState, isAppInBackground);
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
