import { useLocalSearchParams } from "expo-router";

import { useSavedAddresses } from "@/api/addresses";

/** Returns the saved address that the route's `addressId` names, or only the `kind` of a new one. */
export function useEditedAddress() {
  const { kind, addressId } = useLocalSearchParams();
  const savedAddress = useSavedAddresses().data?.find(({ id }) => id === addressId);
  return savedAddress ?? { kind: kind === "home" || kind === "work" ? kind : "other" };
}
