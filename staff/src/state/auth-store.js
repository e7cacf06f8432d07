import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * @typedef {object} AuthState
 * @property {{token: string, reviewer: {id: string, name: ?string, photoUrl: ?string}} | null} session
 * @property {string | null} errorCode The API error that ended the previous session.
 */
export const useAuthStore = create(
  persist(/** @returns {AuthState} */ () => ({ session: null, errorCode: null }), {
    name: "trato.session",
    // The token reads identity documents, so it is not stored beyond the tab's lifetime.
    storage: createJSONStorage(() => window.sessionStorage),
    partialize: ({ session }) => ({ session })
  })
);

export function signIn(session) {
  useAuthStore.setState({ session, errorCode: null });
}

export function signOut(errorCode = null) {
  useAuthStore.setState({ session: null, errorCode });
}

export function getToken() {
  return useAuthStore.getState().session?.token;
}

export function useReviewer() {
  return useAuthStore((state) => state.session?.reviewer);
}
