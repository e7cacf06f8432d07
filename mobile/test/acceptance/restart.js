import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { useAuthStore } from "@/state/auth-store";
import { renderApp } from "@test/render";
import { terminateApp } from "@test/terminate-app";

/** Kills the app that `openApp` returned, and starts it again from its stored data. */
export async function restartApp({ adapters }) {
  await terminateApp();
  await renderApp({ user: null, adapters });
}

/** Waits until the persisted query cache contains `text`. */
export function waitUntilPersisted(text) {
  const key = `queryCache:${useAuthStore.getState().userId}`;
  return waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(text));
}
