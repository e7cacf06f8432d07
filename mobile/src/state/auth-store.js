import { create } from "zustand";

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
  await writeSecureValue(SESSION_KEY, null);
}

/** Signs out, unless `token` belongs to a session that has already been replaced. */
export async function handleRejectedToken(token) {
  if (token && token === useAuthStore.getState().token) await signOut();
}

/**
 * Lets a module load a user's stored data. The status becomes "signedIn" only after the promise of
 * `listener(userId)` settles.
 */
export function subscribeToSessionStart(listener) {
  sessionStartListeners.add(listener);
  // Expo Router loads the modules of a screen when it first opens.
  if (isSignedIn()) listener(useAuthStore.getState().userId);
}

/** Lets a module clear its own data on sign-out. */
export function subscribeToSignOut(listener) {
  useAuthStore.subscribe((state, previousState) => {
    if (previousState.token && state.status === "signedOut") listener(previousState.userId);
  });
}

async function activateSession({ token, userId }) {
  // Unreadable stored data must not keep the user on the launch screen.
  await Promise.allSettled(Array.from(sessionStartListeners, (listener) => listener(userId)));
  useAuthStore.setState({ status: "signedIn", token, userId });
}
