import NetInfo from "@react-native-community/netinfo";
import { act } from "@testing-library/react-native";

jest.mock("@react-native-community/netinfo", () => {
  const listeners = new Set();
  return {
    ...require("@react-native-community/netinfo/jest/netinfo-mock"),
    listeners,
    addEventListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
});

/**
 * Reports a change of the phone's network to the app.
 *
 * @param {"wifi" | "cellular" | "none"} type
 */
export function setNetworkType(type) {
  const state = { type, isConnected: type !== "none" };
  return act(async () => NetInfo.listeners.forEach((listener) => listener(state)));
}
