import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { signOut, useAuthStore } from "@/state/auth-store";

export function useMe() {
  const isSignedIn = useAuthStore((state) => state.status === "signedIn");
  return useQuery({
    queryKey: queryKeys.me,
    /** @returns {Promise<import("./schema").Account>} */
    queryFn: ({ signal }) => api.get("/me", { signal }),
    enabled: isSignedIn
  });
}

export function useUpdateMe() {
  return useMutation({
    /** @param {import("./schema").AccountUpdate} changes */
    mutationFn: (changes) => api.patch("/me", changes),
    onSuccess: (account) => {
      // A new name or photo restarts a provider's face review.
      refreshQueries(queryKeys.provider);
      return replaceQueryData(queryKeys.me, account);
    }
  });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: () => api.delete("/me"), onSuccess: signOut });
}

export function useReplaceEmergencyContacts() {
  return useMutation({
    /** @param {import("./schema").EmergencyContactInput[]} contacts */
    mutationFn: (contacts) => api.put("/me/emergency-contacts", { items: contacts }),
    onSuccess: () => refreshQueries(queryKeys.me)
  });
}
