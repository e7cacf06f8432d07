import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { LIVE_REFRESH_INTERVAL_MS } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { usePagedQuery } from "@/api/use-paged-query";
import { useReviewer } from "@/state/auth-store";
import { useSeenEventsStore } from "@/state/seen-events-store";

/** @import { StaffSafetyEvent } from "@trato/mobile/src/api/schema" */
/** @import { PagedQuery } from "@/api/use-paged-query" */

const SAFETY_EVENTS_URL = "/staff/safety-events";
const MAX_ALERT_AGE_MS = 24 * 60 * 60 * 1000;

/** @returns {PagedQuery<StaffSafetyEvent>} */
export function useSafetyEvents() {
  return usePagedQuery(SAFETY_EVENTS_URL, {}, { refetchInterval: LIVE_REFRESH_INTERVAL_MS });
}

/** Polls the first page, also in a background tab, for recent events that are not yet seen. */
export function useUnseenSafetyEvents() {
  const reviewer = useReviewer();
  const seenIds = useSeenEventsStore((state) => state[reviewer.id]) ?? [];
  const query = useQuery({
    queryKey: queryKeys.latestSafetyEvents,
    /** @returns {Promise<StaffSafetyEvent[]>} */
    queryFn: async ({ signal }) => (await api.get(SAFETY_EVENTS_URL, { signal })).items,
    staleTime: LIVE_REFRESH_INTERVAL_MS,
    refetchInterval: LIVE_REFRESH_INTERVAL_MS,
    refetchIntervalInBackground: true
  });
  const unseenEvents = (query.data ?? []).filter(
    ({ id, receivedAt }) =>
      !seenIds.includes(id) && query.dataUpdatedAt - Date.parse(receivedAt) < MAX_ALERT_AGE_MS
  );
  return { unseenEvents, hasPollingFailed: query.errorUpdatedAt > query.dataUpdatedAt };
}
