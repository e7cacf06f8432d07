import { create } from "zustand";

import { subscribeToSignOut, useAuthStore } from "@/state/auth-store";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";
import { useRequestDraftStore } from "@/state/request-draft-store";

const STORAGE_KEY = "photoPick";
const MAX_PICK_AGE_MS = 60 * 60 * 1000;

/** The photo of a pick that a restart interrupted, until the screen at `pathname` takes it. */
export const useInterruptedPickStore = create(() => ({ pathname: null, photoUri: null }));

subscribeToSignOut(clearPick);

/** Stores what a restart would lose while the picker that `pathname` opens is in front. */
export async function savePick(pathname) {
  const pick = {
    pathname,
    userId: useAuthStore.getState().userId,
    requestDraft: useRequestDraftStore.getState(),
    startedAt: Date.now()
  };
  await writeStoredValue(STORAGE_KEY, pick);
}

export async function clearPick() {
  useInterruptedPickStore.setState(useInterruptedPickStore.getInitialState());
  await writeStoredValue(STORAGE_KEY, null);
}

/** Restores the request draft of an interrupted pick. Returns the pick's pathname, or null. */
export async function restorePick() {
  const pick = await readStoredValue(STORAGE_KEY);
  if (!pick) return null;

  await clearPick();
  const isRecent = Date.now() - pick.startedAt < MAX_PICK_AGE_MS;
  if (!isRecent || pick.userId !== useAuthStore.getState().userId) return null;
  useRequestDraftStore.setState(pick.requestDraft);
  return pick.pathname;
}
