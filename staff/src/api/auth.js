import { useMutation } from "@tanstack/react-query";
import { ApiError } from "@trato/mobile/src/api/api-error";

import { api } from "@/api/client";
import { signIn, signOut } from "@/state/auth-store";

/** @import { CodeReceipt, SignInResult } from "@trato/mobile/src/api/schema" */

export function useSendCode() {
  return useMutation({
    /** @returns {Promise<CodeReceipt>} */
    mutationFn: (phone) => api.post("/auth/code", { phone })
  });
}

export function useSignIn() {
  return useMutation({ mutationFn: createReviewerSession, onSuccess: signIn });
}

/** Revokes the token. The browser signs out even if the server cannot be reached. */
export function useSignOut() {
  return useMutation({ mutationFn: () => api.delete("/auth/session"), onSettled: () => signOut() });
}

async function createReviewerSession({ phone, code }) {
  /** @type {SignInResult} */
  const { token, user } = await api.post("/auth/verify", { phone, code });
  if (!user.roles.includes("reviewer")) {
    await api.delete("/auth/session", { token });
    throw new ApiError({ code: "role_required", message: `user id=${user.id} is not a reviewer` });
  }
  return { token, reviewer: { id: user.id, name: user.name, photoUrl: user.photoUrl } };
}
