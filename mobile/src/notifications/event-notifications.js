import { fetchJob } from "@/api/jobs";
import { fetchOffers } from "@/api/offers";
import { getServerTime } from "@/api/server-clock";
import { fetchLatestMessages, fetchThread } from "@/api/threads";
import { i18n } from "@/i18n";
import { formatDuration, formatTime, getFirstName } from "@/i18n/formats";
import { isAppInBackground } from "@/state/app-state";
import { useAuthStore } from "@/state/auth-store";

import { formatRegionPrice, translateNotification } from "./notification-text";
import { isPathVisible, showNotification } from "./notifications";

const NOTIFIED_JOB_STATUSES = ["assigned", "arrived", "cancelled"];

// Events carry only ids, so `loadText` fetches the record. It returns null for an outdated event.
const NOTIFICATION_RULES = {
  "offer.new": {
    channel: "offers",
    shouldNotify: () => true,
    getPath: ({ requestId }) => `/requests/${requestId}`,
    loadText: loadOfferText
  },
  "job.status": {
    channel: "jobs",
    shouldNotify: ({ status, actorId }, userId) =>
      actorId !== userId && NOTIFIED_JOB_STATUSES.includes(status),
    getPath: ({ jobId }) => `/jobs/${jobId}`,
    loadText: loadJobText
  },
  "pin.locked": {
    channel: "jobs",
    shouldNotify: ({ lockedUntil }) => Date.parse(lockedUntil) > getServerTime(),
    getPath: ({ jobId }) => `/jobs/${jobId}`,
    loadText: async ({ lockedUntil }) =>
      translateNotification("pinLocked", { time: formatTime(lockedUntil) })
  },
  "chat.message": {
    channel: "messages",
    shouldNotify: ({ senderId }, userId) => senderId !== userId,
    getPath: ({ threadId }) => `/threads/${threadId}`,
    loadText: loadMessageText
  }
};

/** Shows the notification of a stored event, if it has one. */
export async function notifyOfEvent({ type, data }) {
  const { userId } = useAuthStore.getState();
  const rule = NOTIFICATION_RULES[type];
  if (!userId || !rule?.shouldNotify(data, userId)) return;

  const path = rule.getPath(data);
  if (isPathVisible(path)) return;

  // An event is handled once, so a failed fetch must not lose its notification.
  const text = await rule
    .loadText(data)
    .catch((error) =>
      error.isTransient ? translateNotification(`fallback.${rule.channel}`) : null
    );
  if (text) await showNotification(userId, { channel: rule.channel, path, ...text });
}

async function loadOfferText({ requestId, offerId }) {
  const offer = (await fetchOffers(requestId)).find(({ id }) => id === offerId);
  if (offer?.status !== "pending") return null;
  return translateNotification("offer", {
    name: getFirstName(offer.provider),
    price: await formatRegionPrice(offer.price),
    duration: formatDuration(offer.etaMin)
  });
}

async function loadJobText({ jobId, status, actorId }) {
  const job = await fetchJob(jobId);
  if (job.status !== status) return null;

  const values = {
    name: getFirstName(job.role === "customer" ? job.provider : job.customer),
    price: await formatRegionPrice(job.agreedPrice),
    pickup: job.request.pickup.label,
    dropoff: job.request.dropoff.label,
    plate: job.vehicle?.plate
  };
  if (status === "arrived") return translateNotification("arrived", values);
  if (status === "cancelled") {
    return translateNotification(actorId ? "cancelled" : "cancelledByServer", values);
  }
  // The provider of a scheduled job has set off.
  if (job.role === "customer") return translateNotification("activated", values);
  // In the foreground, a provider's new active job opens by itself.
  if (job.isActive && !isAppInBackground()) return null;
  return translateNotification("accepted", values);
}

async function loadMessageText({ threadId, messageId }) {
  const [thread, messages] = await Promise.all([
    fetchThread(threadId),
    fetchLatestMessages(threadId)
  ]);
  const message = messages.find(({ id }) => id === messageId);
  if (!message) return null;
  return {
    title: getFirstName(thread.otherParty),
    body: message.text || i18n.t("notifications:photoMessage")
  };
}
