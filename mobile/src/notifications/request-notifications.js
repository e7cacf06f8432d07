import { useEffect } from "react";

import { i18n } from "@/i18n";
import { formatDistance } from "@/i18n/formats";
import { useIsAppInBackground } from "@/state/app-state";
import { useAuthStore } from "@/state/auth-store";
import { useRoleStore } from "@/state/role-store";
import { isRequestSeen, markRequestsSeen } from "@/state/seen-events-store";

import { formatRegionPrice, translateNotification } from "./notification-text";
import { getPushGateway, isPathVisible, showNotification } from "./notifications";

// A provider who drives into a busy area gets the remaining requests with later positions.
const MAX_NOTIFICATIONS_PER_CALL = 3;

/** @param {import("@/api/schema").RequestDetail[]} nearbyRequests Nearest first. */
export async function notifyOfNewRequests(nearbyRequests) {
  const { userId } = useAuthStore.getState();
  if (!userId) return;

  const newRequests = nearbyRequests
    .filter(({ id, myOffer }) => !myOffer && !isRequestSeen(id))
    .slice(0, MAX_NOTIFICATIONS_PER_CALL);
  await markRequestsSeen(newRequests);

  const isListVisible = isPathVisible("/") && useRoleStore.getState().role === "provider";
  if (isListVisible) return;
  for (const request of newRequests) {
    await showNotification(userId, await buildRequestNotification(request));
  }
}

/** Removes the notification of a request that has closed. */
export async function cancelRequestNotification(requestId) {
  if (isRequestSeen(requestId)) await getPushGateway().cancel(`/nearby/${requestId}`);
}

/** Prevents notifications of the `requests` that a list has shown. */
export function useMarkRequestsSeen(requests) {
  const isBackground = useIsAppInBackground();
  useEffect(() => {
    if (requests && !isBackground) markRequestsSeen(requests);
  }, [requests, isBackground]);
}

async function buildRequestNotification(request) {
  return {
    channel: "requests",
    path: `/nearby/${request.id}`,
    ...translateNotification("request", {
      service: i18n.t(`services.${request.service}`),
      price: await formatRegionPrice(request.offeredPrice),
      distance: formatDistance(request.pickupDistanceKm),
      pickup: request.pickup.label,
      dropoff: request.dropoff.label
    })
  };
}
