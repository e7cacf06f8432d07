import AsyncStorage from "@react-native-async-storage/async-storage";

import { startCachePersistence } from "@/api/cache-persistence";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { cacheTrackPoint } from "@/api/track-points";
import { signIn, signOut } from "@/state/auth-store";
import { configureSecureStorage } from "@/state/secure-storage";
import { buildJob, buildPage, buildTimestamp } from "@test/factories";
import { createFakeSecureStore } from "@test/fake-adapters";
import { terminateApp } from "@test/terminate-app";

const JOB = buildJob();
const JOB_KEY = queryKeys.job(JOB.id);

let stopPersistence;

async function cacheData(queryKey, data) {
  queryClient.setQueryData(queryKey, data);
  await jest.runAllTimersAsync();
}

async function restartApp(userId = "u1") {
  stopPersistence();
  await terminateApp();
  await signIn({ token: "token", userId });
}

beforeEach(async () => {
  jest.useFakeTimers();
  configureSecureStorage(createFakeSecureStore());
  await signIn({ token: "token", userId: "u1" });
  stopPersistence = startCachePersistence();
  await cacheData(JOB_KEY, JOB);
  await cacheData(queryKeys.openJobs, [JOB]);
});

afterEach(() => stopPersistence());

it("restores an open job, marked for a refetch", async () => {
  await restartApp();

  expect(queryClient.getQueryState(JOB_KEY)).toMatchObject({ data: JOB, isInvalidated: true });
});

it("keeps a restored job that no screen observes", async () => {
  // The test setup turns garbage collection off.
  const defaultOptions = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({ queries: { gcTime: 1000 } });
  await restartApp();
  queryClient.setDefaultOptions(defaultOptions);

  await jest.runAllTimersAsync();

  expect(queryClient.getQueryData(JOB_KEY)).toEqual(JOB);
});

it("keeps a job whose last refetch failed", async () => {
  const queryFn = () => Promise.reject(new Error("Offline"));
  await queryClient.prefetchQuery({ queryKey: JOB_KEY, queryFn, staleTime: 0 });
  await cacheData(queryKeys.unreadCounts, []);

  await restartApp();

  expect(queryClient.getQueryData(JOB_KEY)).toEqual(JOB);
});

it("drops a job that has closed", async () => {
  await cacheData(queryKeys.openJobs, []);

  await restartApp();

  expect(queryClient.getQueryData(JOB_KEY)).toBeUndefined();
});

it("keeps only the newest page of a chat", async () => {
  const queryKey = queryKeys.messages(JOB.threadId);
  await cacheData(queryKey, {
    pages: [buildPage(["new"]), buildPage(["old"])],
    pageParams: [null, "c"]
  });

  await restartApp();

  expect(queryClient.getQueryData(queryKey)).toEqual({
    pages: [buildPage(["new"])],
    pageParams: [null]
  });
});

it("restores nothing for another user", async () => {
  await restartApp("u2");

  expect(queryClient.getQueryData(JOB_KEY)).toBeUndefined();
});

it("does not write to storage for a track point", async () => {
  AsyncStorage.setItem.mockClear();

  cacheTrackPoint(JOB.id, { lat: -34.9, lng: -56.2, at: buildTimestamp() });
  await jest.runAllTimersAsync();

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it("removes the stored cache on sign-out", async () => {
  await signOut();
  await jest.runAllTimersAsync();

  expect(await AsyncStorage.getItem("queryCache:u1")).toBeNull();
});
