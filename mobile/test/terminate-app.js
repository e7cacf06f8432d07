import { cleanupAsync } from "@testing-library/react-native";

import { useConnectionStore } from "@/api/connection-status";
import { queryClient } from "@/api/query-client";
import { serverClockStore } from "@/api/server-clock";
import { useOutboxStore } from "@/outbox/outbox-store";
import { useAuthStore } from "@/state/auth-store";
import { useInterruptedPickStore } from "@/state/interrupted-pick-store";
import { useJobPinStore } from "@/state/job-pin-store";
import { useMessageDraftStore } from "@/state/message-draft-store";
import { useRequestDraftStore } from "@/state/request-draft-store";
import { useRideProgressStore } from "@/state/ride-progress-store";
import { useRoleStore } from "@/state/role-store";
import { useSeenEventsStore } from "@/state/seen-events-store";

const STORES = [
  serverClockStore,
  useAuthStore,
  useConnectionStore,
  useInterruptedPickStore,
  useJobPinStore,
  useMessageDraftStore,
  useOutboxStore,
  useRequestDraftStore,
  useRideProgressStore,
  useRoleStore,
  useSeenEventsStore
];

/** Discards what a killed process would lose: the rendered tree and all state in memory. */
export async function terminateApp() {
  await cleanupAsync();
  queryClient.clear();
  for (const store of STORES) store.setState(store.getInitialState(), true);
}
