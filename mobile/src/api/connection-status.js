import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

/** `networkType` is NetInfo's, or null before its first report. The socket sets reachability. */
export const useConnectionStore = create(() => ({ networkType: null, isServerReachable: true }));

// NetInfo's own reachability probe would poll a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ type, isConnected }) => {
  const networkType = isConnected === false ? "none" : type;
  if (networkType === useConnectionStore.getState().networkType) return;
  // A failure on the previous network says nothing about this one.
  useConnectionStore.setState({ networkType, isServerReachable: true });
});

// iOS reports no network change to an app in the background.
focusManager.subscribe((isForeground) => {
  if (isForeground) NetInfo.refresh();
});

onlineManager.setEventListener((setOnline) =>
  useConnectionStore.subscribe((state) => setOnline(selectStatus(state) === "online"))
);

export function setServerReachable(isServerReachable) {
  useConnectionStore.setState({ isServerReachable });
}

/** @returns {"online" | "offline" | "unreachable"} */
export function useConnectionStatus() {
  return useConnectionStore(selectStatus);
}

/** Whether the phone has no network. An unreachable server blocks nothing: a call may succeed. */
export function useIsOffline() {
  return useConnectionStatus() === "offline";
}

function selectStatus({ networkType, isServerReachable }) {
  if (networkType === "none") return "offline";
  return isServerReachable ? "online" : "unreachable";
}
