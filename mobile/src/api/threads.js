import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { buildPagedQueryOptions } from "@/api/paging";
import { refreshQueries, replaceQueryData, shouldRetry } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/** @returns {Promise<import("./schema").ThreadDetail>} */
export function fetchThread(threadId, { signal } = {}) {
  return api.get(getThreadPath(threadId), { signal });
}

/** @returns {Promise<import("./schema").MessageDetail[]>} */
export async function fetchLatestMessages(threadId) {
  return (await api.get(`${getThreadPath(threadId)}/messages`)).items;
}

export function useThread(threadId) {
  return useQuery({
    queryKey: queryKeys.thread(threadId),
    queryFn: ({ signal }) => fetchThread(threadId, { signal }),
    // No event announces that a thread has become read-only with time.
    staleTime: 0
  });
}

/** The thread's messages, newest first. The next page holds older ones. */
export function useMessages(threadId) {
  return useInfiniteQuery({
    ...buildPagedQueryOptions({
      queryKey: queryKeys.messages(threadId),
      url: `${getThreadPath(threadId)}/messages`
    }),
    staleTime: 0
  });
}

export function useUnreadCount(threadId) {
  const { data: unreadCount = 0 } = useQuery({
    queryKey: queryKeys.unreadCounts,
    /** @returns {Promise<import("./schema").UnreadCount[]>} */
    queryFn: async ({ signal }) => (await api.get("/threads/unread", { signal })).items,
    select: (counts) => counts.find((count) => count.threadId === threadId)?.unreadCount
  });
  return unreadCount;
}

/** Takes the `sentAt` of the newest message that was shown. */
export function useMarkThreadRead(threadId) {
  return useMutation({
    mutationFn: (sentAt) => api.post(`${getThreadPath(threadId)}/read`, { sentAt }),
    onSuccess: () => refreshQueries(queryKeys.unreadCounts),
    retry: shouldRetry
  });
}

/** @param {import("./schema").MessageCreate} input */
export async function postMessage(threadId, input) {
  try {
    const message = await api.post(`${getThreadPath(threadId)}/messages`, input);
    await replaceQueryData(queryKeys.messages(threadId), (data) => prependMessage(data, message));
  } catch (error) {
    if (error.code === "thread_read_only") refreshQueries(queryKeys.thread(threadId));
    throw error;
  }
}

function prependMessage(data, message) {
  if (!data) return undefined;
  const [newestPage, ...olderPages] = data.pages;
  if (data.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return data;
  return {
    ...data,
    pages: [{ ...newestPage, items: [message, ...newestPage.items] }, ...olderPages]
  };
}

/** `threadId` can come from a deep link, so it is encoded. */
function getThreadPath(threadId) {
  return `/threads/${encodeURIComponent(threadId)}`;
}
