import { create } from "zustand";

import { clearJobPins, restoreJobPins } from "@/state/job-pin-store";
import { clearRequestDraft } from "@/state/request-draft-store";
import { clearRole, restoreRole } from "@/state/role-store";
import { isSecureValueMissing, readSecureValue, writeSecureValue } from "@/state/secure-storage";

export const SESSION_KEY = "session";

const sessionStartListeners = new Set();

/**
 * @typedef {object} AuthState
 * @property {"restoring" | "signedOut" | "signedIn"} status
 * @property {string | null} token
 * @property {string | null} userId
 */
export const useAuthStore = create(
  /** @returns {AuthState} */
  () => ({ status: "restoring", token: null, userId: null })
);

export function isSignedIn() {
  return useAuthStore.getState().status === "signedIn";
}

/** Distinguishes a signed-out user from a session that a locked phone cannot read. */
export function isSessionMissing() {
  return isSecureValueMissing(SESSION_KEY);
}

/** Loads the stored session. An unreadable store is left intact, so a later call can succeed. */
export async function restoreAuth() {
  if (isSignedIn()) return;
  const session = await readSecureValue(SESSION_KEY);
  if (isSignedIn()) return;
  if (session) await activateSession(session);
  else useAuthStore.setState({ status: "signedOut" });
}

/** @param {{ token: string, userId: string }} session */
export async function signIn(session) {
  await writeSecureValue(SESSION_KEY, session);
  await activateSession(session);
}

/** Ends the session on this device and removes everything that it stored. */
export async function signOut() {
  useAuthStore.setState({ status: "signedOut", token: null, userId: null });
  clearRequestDraft();
  await Promise.all([writeSecureValue(SESSION_KEY, null), clearJobPins(), clearRole()]);
}

/** Signs out, unless `token` belongs to a session that has already been replaced. */
export async function handleRejectedToken(token) {
  if (token && token === useAuthStore.getState().token) await signOut();
}

/**
 * Lets a module in a higher layer load a user's stored data. The status becomes "signedIn" only
 * after the promise of `listener(userId)` settles.
 */
export function subscribeToSessionStart(listener) {
  sessionStartListeners.add(listener);
}

/** Lets a module in a higher layer clear its own cache on sign-out. */
export function subscribeToSignOut(listener) {
  return useAuthStore.subscribe((state, previousState) => {
    if (previousState.token && state.status === "signedOut") listener(previousState.userId);
  });
}

async function activateSession({ token, userId }) {
  // Unreadable stored data must not keep the user on the launch screen.
  await Promise.allSettled([
    restoreRole(userId),
    restoreJobPins(),
    ...Array.from(sessionStartListeners, (listener) => listener(userId))
  ]);
  useAuthStore.setState({ status: "signedIn", token, userId });
}
