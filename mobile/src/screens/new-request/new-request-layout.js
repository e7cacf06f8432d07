import { Stack } from "expo-router";
import { useEffect } from "react";

import { useIsOffline } from "@/api/connection-status";
import { usePositionAddress } from "@/components/address/use-position-address";
import { useCurrentPosition } from "@/location/use-current-position";
import {
  startRequestDraft,
  updateRequestDraft,
  useRequestDraftStore
} from "@/state/request-draft-store";

/** The steps of the request form. Each is a route, and all of them edit the one request draft. */
export function NewRequestLayout() {
  const hasRoute = useRequestDraftStore(({ pickup, dropoff }) => Boolean(pickup && dropoff));

  // A link opens the form without a draft.
  useEffect(() => {
    if (!useRequestDraftStore.getState().id) startRequestDraft();
  }, []);
  useDefaultPickup();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={hasRoute}>
        <Stack.Screen name="shipment" />
        <Stack.Screen name="price" />
      </Stack.Protected>
    </Stack>
  );
}

/** Sets an empty pickup to the current address. It waits while a cached position is refreshed. */
function useDefaultPickup() {
  const hasPickup = useRequestDraftStore(({ pickup }) => pickup !== null);
  const { data: position, isSuccess, isFetching } = useCurrentPosition();
  // Offline, the pickup would keep its coordinates as its label.
  const isOffline = useIsOffline();
  const canSetPickup = !hasPickup && isSuccess && !isFetching && !isOffline;
  const address = usePositionAddress(canSetPickup ? position : null);

  useEffect(() => {
    if (address) updateRequestDraft({ pickup: address });
  }, [address]);
}
