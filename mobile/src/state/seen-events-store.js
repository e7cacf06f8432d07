import { createUserStore } from "@/state/user-store";

// Three times the length of the longest list of nearby requests.
const MAX_REQUEST_ID_COUNT = 300;

const { useStore, saveState } = createUserStore("seenEvents", {
  eventCursor: null,
  requestIds: []
});

/** What the socket and the location task have handled, so that neither notifies of it again. */
export const useSeenEventsStore = useStore;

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
