import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";

import { queryClient } from "@/api/query-client";

import { terminateApp } from "./terminate-app";

configure({ asyncUtilTimeout: 10_000 });

// Query results arrive between a test's steps, where React would report a missing act().
notifyManager.setNotifyFunction((notify) => act(() => void notify()));

// Retries run without delay, and no garbage collection timer outlives a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, retryDelay: 0, gcTime: Infinity }
});

afterEach(async () => {
  terminateApp();
  jest.useRealTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
