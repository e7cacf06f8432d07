import { create } from "zustand";

import { subscribeToSessionStart, subscribeToSignOut, useAuthStore } from "@/state/auth-store";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";

// Three times the length of the longest list of nearby requests.
const MAX_REQUEST_ID_COUNT = 300;

/** What the socket and the location task have handled, so that neither notifies of it again. */
const useSeenEventsStore = create(() => ({ eventCursor: null, requestIds: [] }));

subscribeToSessionStart(async (userId) => {
  const storedState = await readStoredValue(getStorageKey(userId));
  useSeenEventsStore.setState(storedState ?? useSeenEventsStore.getInitialState());
});
subscribeToSignOut((userId) => writeStoredValue(getStorageKey(userId), null));

/** Returns the id of the last stored event that was handled, or null before the first sync. */
export function getEventCursor() {
  return useSeenEventsStore.getState().eventCursor;
}

export function setEventCursor(eventCursor) {
  return saveState({ eventCursor });
}

export function isRequestSeen(requestId) {
  return useSeenEventsStore.getState().requestIds.includes(requestId);
}

export async function markRequestsSeen(requests) {
  const newIds = requests.map(({ id }) => id).filter((id) => !isRequestSeen(id));
  if (newIds.length === 0) return;
  const requestIds = [...useSeenEventsStore.getState().requestIds, ...newIds];
  await saveState({ requestIds: requestIds.slice(-MAX_REQUEST_ID_COUNT) });
}

async function saveState(changes) {
  const { userId } = useAuthStore.getState();
  // A response can arrive after sign-out.
  if (!userId) return;
  useSeenEventsStore.setState(changes);
  await writeStoredValue(getStorageKey(userId), useSeenEventsStore.getState());
}

function getStorageKey(userId) {
  return `seenEvents:${userId}`;
}
