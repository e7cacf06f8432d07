import { useMutation } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { signIn, signOut } from "@/state/auth-store";

export function useSendCode() {
  return useMutation({ mutationFn: ({ phone }) => api.post("/auth/code", { phone }) });
}

export function useVerifyCode() {
  return useMutation({
    /** @returns {Promise<import("./schema").SignInResult>} */
    mutationFn: ({ phone, code }) => api.post("/auth/verify", { phone, code }),
    onSuccess: ({ token, user }) => {
      queryClient.setQueryData(queryKeys.me, user);
      return signIn({ token, userId: user.id });
    }
  });
}

/** Revokes the token. The device signs out even if the server cannot be reached. */
export function useSignOut() {
  return useMutation({ mutationFn: () => api.delete("/auth/session"), onSettled: signOut });
}
