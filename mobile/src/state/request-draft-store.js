import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import { subscribeToSignOut } from "@/state/auth-store";

const EMPTY_DRAFT = {
  id: null,
  service: "ride",
  pickup: null,
  dropoff: null,
  stops: [],
  notes: "",
  sizeClass: null,
  weightKg: null,
  photoUrl: null,
  recipientName: "",
  scheduledAt: null,
  offeredPrice: null
};

/** The request being composed. Its `id` is the idempotency key of `POST /requests`. */
export const useRequestDraftStore = create(() => EMPTY_DRAFT);

subscribeToSignOut(clearRequestDraft);

/** Replaces the draft with a new one that holds `fields`. */
export function startRequestDraft(fields = {}) {
  useRequestDraftStore.setState({ ...EMPTY_DRAFT, ...fields, id: randomUUID() }, true);
}

export function updateRequestDraft(fields) {
  useRequestDraftStore.setState(fields);
}

export function clearRequestDraft() {
  useRequestDraftStore.setState(EMPTY_DRAFT, true);
}
