import { create } from "zustand";
import { persist } from "zustand/middleware";

const MAX_SEEN_EVENT_COUNT = 500;

/** Maps a reviewer's id to the safety event ids that they have seen in this browser. */
export const useSeenEventsStore = create(persist(() => ({}), { name: "trato.seenSafetyEvents" }));

export function markEventsSeen(reviewerId, eventIds) {
  useSeenEventsStore.setState((state) => {
    const seenIds = new Set([...eventIds, ...(state[reviewerId] ?? [])]);
    return { [reviewerId]: [...seenIds].slice(0, MAX_SEEN_EVENT_COUNT) };
  });
}
