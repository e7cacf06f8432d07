import "./fake-network";
import "@/i18n";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { toast } from "sonner-native";

import { queryClient } from "@/api/query-client";

import { terminateApp } from "./terminate-app";

// With a cold cache, opening a route compiles its modules while a test waits for the screen.
// The timeout stays below the server's 20 s heartbeat, whose replay would hide a lost event.
configure({ asyncUtilTimeout: 15_000 });

// Retries run without delay, and no garbage collection timer outlives a test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, retryDelay: 0, gcTime: Infinity }
});

// Countdowns and socket events update the screen on real timers, outside any act() scope. Tests
// wait for those updates with findBy and waitFor.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await terminateApp();
  toast.dismiss();
  jest.useRealTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
