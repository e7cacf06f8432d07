import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { subscribeToSessionStart, subscribeToSignOut } from "@/state/auth-store";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";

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

/** The signed-in user's unsent writes, oldest first. */
export const useOutboxStore = create(() => ({
  userId: null,
  /** @type {OutboxEntry[]} */
  entries: []
}));

subscribeToSessionStart(restoreOutbox);
subscribeToSignOut(clearOutbox);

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

/** Applies `update` in memory at once. It never rejects, so that a full disk stops no sending. */
async function writeEntries(update) {
  const { userId, entries } = useOutboxStore.getState();
  // A response can arrive after sign-out.
  if (!userId) return;

  const newEntries = update(entries);
  useOutboxStore.setState({ entries: newEntries });
  await writeStoredValue(getStorageKey(userId), newEntries);
}

async function restoreOutbox(userId) {
  const entries = (await readStoredValue(getStorageKey(userId))) ?? [];
  if (useOutboxStore.getState().userId !== userId) useOutboxStore.setState({ userId, entries });
}

function clearOutbox(userId) {
  useOutboxStore.setState(useOutboxStore.getInitialState());
  writeStoredValue(getStorageKey(userId), null);
}

function getStorageKey(userId) {
  return `outbox:${userId}`;
}
