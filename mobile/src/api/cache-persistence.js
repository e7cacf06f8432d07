import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { matchQuery } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { subscribeToSessionStart, subscribeToSignOut } from "@/state/auth-store";

const PERSIST_OPTIONS = {
  queryClient,
  // Another version of the app may expect other fields.
  buster: Constants.expoConfig?.version,
  // The account and its emergency contacts must outlast any time offline.
  maxAge: Infinity,
  dehydrateOptions: {
    // The default keeps only successful queries, so a failed refetch would erase the stored job.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && isPersisted(query),
    serializeData: keepFirstPage
  }
};

const PERSISTED_KEY_PREFIXES = [
  queryKeys.config,
  queryKeys.me,
  queryKeys.openJobs,
  queryKeys.unreadCounts,
  queryKeys.jobs,
  queryKeys.threads,
  queryKeys.messageLists
];

let persister = null;

// A process restores its cache once, and can run the location task for hours before a screen opens.
for (const queryKey of PERSISTED_KEY_PREFIXES) {
  queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
}

subscribeToSessionStart(restoreCache);
subscribeToSignOut(clearCache);

/** Saves the queries that an offline start needs, whenever one changes. Returns a stop function. */
export function startCachePersistence() {
  saveCache();
  // The library's own subscription would write to storage on every track point.
  return queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === "success" && isPersisted(query)) saveCache();
  });
}

function saveCache() {
  if (persister) persistQueryClientSave({ ...PERSIST_OPTIONS, persister });
}

function clearCache() {
  persister?.removeClient();
  persister = null;
}

async function restoreCache(userId) {
  persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `queryCache:${userId}`,
    throttleTime: 0
  });
  await persistQueryClientRestore({ ...PERSIST_OPTIONS, persister });
  // Events were missed while the app was closed, however recent the restored data is.
  await queryClient.invalidateQueries({ queryKey: queryKeys.live, refetchType: "none" });
}

function isPersisted(query) {
  return listPersistedKeys().some((queryKey) => matchQuery({ queryKey, exact: true }, query));
}

function listPersistedKeys() {
  const openJobs = queryClient.getQueryData(queryKeys.openJobs) ?? [];
  return [
    queryKeys.config,
    queryKeys.me,
    queryKeys.openJobs,
    queryKeys.unreadCounts,
    ...openJobs.flatMap(({ id, threadId }) => [
      queryKeys.job(id),
      queryKeys.thread(threadId),
      queryKeys.messages(threadId)
    ])
  ];
}

function keepFirstPage(data) {
  if (!data.pages) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}
