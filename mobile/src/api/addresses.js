import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { useDebouncedValue } from "@/api/use-debounced-value";

/** @typedef {import("./schema").Location} Address */

export const MIN_ADDRESS_QUERY_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 200;

/** Addresses that match `text`, nearest to `position` first. */
export function useAddressSearch(text, position) {
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const params = { query, lat: position?.lat, lng: position?.lng };
  const isSearchable = query.length >= MIN_ADDRESS_QUERY_LENGTH;
  return useQuery({
    queryKey: queryKeys.addressSearch(params),
    /** @returns {Promise<Address[]>} */
    queryFn: async ({ signal }) => (await api.get("/addresses", { params, signal })).items,
    enabled: isSearchable,
    placeholderData: isSearchable ? keepPreviousData : undefined
  });
}

export function useNearestAddress(position) {
  const params = { lat: position?.lat, lng: position?.lng };
  return useQuery({
    queryKey: queryKeys.nearestAddress(params),
    /** @returns {Promise<Address>} */
    queryFn: ({ signal }) => api.get("/addresses/nearest", { params, signal }),
    enabled: Boolean(position),
    staleTime: Infinity
  });
}

/** The user's latest distinct destinations. */
export function useRecentAddresses() {
  return useQuery({
    queryKey: queryKeys.recentAddresses,
    /** @returns {Promise<Address[]>} */
    queryFn: async ({ signal }) => (await api.get("/addresses/recent", { signal })).items
  });
}

/** Home, then Work, then the others in the order in which they were saved. */
export function useSavedAddresses() {
  return useQuery({
    queryKey: queryKeys.savedAddresses,
    /** @returns {Promise<import("./schema").SavedAddressDetail[]>} */
    queryFn: async ({ signal }) => (await api.get("/me/saved-addresses", { signal })).items
  });
}

export function useSaveAddress() {
  return useMutation({
    /** @param {import("./schema").SavedAddressInput} address An existing `id` is updated. */
    mutationFn: (address) => api.post("/me/saved-addresses", address),
    onSuccess: () => refreshQueries(queryKeys.savedAddresses)
  });
}

export function useDeleteSavedAddress() {
  return useMutation({
    mutationFn: (addressId) => api.delete(`/me/saved-addresses/${addressId}`),
    onSuccess: () => refreshQueries(queryKeys.savedAddresses)
  });
}
