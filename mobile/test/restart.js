import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";

import { useAuthStore } from "@/state/auth-store";

import { fakeApi } from "./fake-api";
import { setNetworkType } from "./fake-network";
import { renderApp } from "./render";
import { terminateApp } from "./terminate-app";

/** Kills the app that `renderApp` returned, and starts it again from its stored data. */
export async function restartApp({ adapters }) {
  await terminateApp();
  await renderApp({ user: null, adapters });
}

/** Like `restartApp`, on a phone that has no network and so cannot reach the fake API. */
export async function restartAppOffline({ adapters }) {
  await terminateApp();
  fakeApi.isReachable = false;
  await setNetworkType("none");
  await renderApp({ user: null, adapters });
}

/** Waits until the persisted query cache contains `text`. */
export function waitUntilPersisted(text) {
  const key = `queryCache:${useAuthStore.getState().userId}`;
  return waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(text));
}
