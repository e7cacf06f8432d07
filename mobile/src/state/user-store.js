import { create } from "zustand";

import {
  isSignedIn,
  subscribeToSessionStart,
  subscribeToSignOut,
  useAuthStore
} from "@/state/auth-store";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";

/**
 * Creates a store for the signed-in user's data. It survives a restart, and sign-out deletes it.
 * `saveState` applies its changes in memory at once, and never rejects.
 *
 * @template State
 * @param {string} name The prefix of the storage key.
 * @param {State} initialState
 */
export function createUserStore(name, initialState) {
  const useStore = create(() => initialState);
  const getStorageKey = (userId) => `${name}:${userId}`;

  async function restoreState(userId) {
    const storedState = await readStoredValue(getStorageKey(userId));
    // A change that was made during the read is newer than `storedState`.
    if (storedState && useStore.getState() === initialState) useStore.setState(storedState);
  }

  async function clearState(userId) {
    useStore.setState(initialState, true);
    await writeStoredValue(getStorageKey(userId), null);
  }

  /** @param {Partial<State>} changes */
  async function saveState(changes) {
    // A response can arrive after sign-out.
    if (!isSignedIn()) return;
    useStore.setState(changes);
    await writeStoredValue(getStorageKey(useAuthStore.getState().userId), useStore.getState());
  }

  subscribeToSessionStart(restoreState);
  subscribeToSignOut(clearState);
  return { useStore, saveState };
}
