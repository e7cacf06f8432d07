import { create } from "zustand";

import { subscribeToSignOut } from "@/state/auth-store";

export const EMPTY_DRAFT = { text: "", photoUri: null };

/** The message being composed in each thread, by thread id. It outlives the screen. */
export const useMessageDraftStore = create(() => ({}));

subscribeToSignOut(() => useMessageDraftStore.setState({}, true));

export function useMessageDraft(threadId) {
  return useMessageDraftStore((drafts) => drafts[threadId] ?? EMPTY_DRAFT);
}

export function updateMessageDraft(threadId, fields) {
  useMessageDraftStore.setState((drafts) => ({
    [threadId]: { ...EMPTY_DRAFT, ...drafts[threadId], ...fields }
  }));
}
