import { useShallow } from "zustand/react/shallow";

import { createUserStore } from "@/state/user-store";

/**
 * @typedef {object} OutboxEntry
 * @property {string} id The idempotency key, which every attempt repeats.
 * @property {keyof typeof import("./handlers").OUTBOX_HANDLERS} kind
 * @property {string} queueKey Entries with the same key are sent one at a time, oldest first.
 * @property {object} payload
 * @property {string | null} photoUrl Set once `payload.photoUri` has been uploaded.
 * @property {number} failureCount The number of attempts that failed transiently.
 * @property {{ code: string, details?: object } | null} error Set by a permanent failure.
 */

const { useStore, saveState } = createUserStore("outbox", {
  /** @type {OutboxEntry[]} */
  entries: []
});

/** The signed-in user's unsent writes, oldest first. */
export const useOutboxStore = useStore;

/** @param {(entry: OutboxEntry) => boolean} predicate */
export function useOutboxEntries(predicate) {
  return useOutboxStore(useShallow(({ entries }) => entries.filter(predicate)));
}

/** Lists the entries that the next flush will try. */
export function listQueuedEntries() {
  return useOutboxStore.getState().entries.filter((entry) => !entry.error);
}

export function addEntry(entry) {
  return writeEntries((entries) => [...entries, entry]);
}

export function updateEntry(id, changes) {
  return writeEntries((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, ...changes } : entry))
  );
}

export function removeEntry(id) {
  return writeEntries((entries) => entries.filter((entry) => entry.id !== id));
}

function writeEntries(update) {
  return saveState({ entries: update(useOutboxStore.getState().entries) });
}
