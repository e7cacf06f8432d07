import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, cleanup, configure } from "@testing-library/react-native";

import { queryClient } from "@/api/query-client";
import { useAuthStore } from "@/state/auth-store";
import { useJobPinStore } from "@/state/job-pin-store";
import { useRequestDraftStore } from "@/state/request-draft-store";
import { useRoleStore } from "@/state/role-store";

const STORES = [useAuthStore, useJobPinStore, useRequestDraftStore, useRoleStore];

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive between a test's steps, where React would report a missing act().
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// Retries run without delay, and no garbage collection timer outlives a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, retryDelay: 0, gcTime: Infinity }
});

/** Discards what a killed process would lose: the rendered tree and all state in memory. */
export function terminateApp() {
  cleanup();
  queryClient.clear();
  for (const store of STORES) store.setState(store.getInitialState(), true);
}

afterEach(async () => {
  terminateApp();
  jest.useRealTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
