import { getServerTime } from "@/api/server-clock";
import { formatTime } from "@/i18n/formats";
import { useAuthStore } from "@/state/auth-store";

import { translateNotification } from "./notification-text";
import { getPushGateway } from "./notifications";

const REMINDER_LEAD_TIME_MS = 60 * 60 * 1000;

/**
 * Schedules a reminder of each upcoming job with the system, and cancels all other reminders.
 *
 * @param {import("@/api/schema").JobSummary[]} openJobs The user's open jobs, in both roles.
 */
export async function syncReminders(openJobs) {
  const { userId } = useAuthStore.getState();
  const pushGateway = getPushGateway();
  const reminders = openJobs.filter((job) => !job.isActive).map(buildReminder);

  for (const scheduledId of await pushGateway.listScheduledIds()) {
    if (!reminders.some(({ id }) => id === scheduledId)) await pushGateway.cancel(scheduledId);
  }
  for (const reminder of reminders) {
    if (reminder.showAt > Date.now()) await pushGateway.send(userId, reminder);
  }
}

/** @returns {import("@/adapters").PushPayload} */
function buildReminder({ id, request }) {
  const delayMs = Date.parse(request.scheduledAt) - REMINDER_LEAD_TIME_MS - getServerTime();
  return {
    id: `reminder:${id}`,
    channel: "jobs",
    path: `/jobs/${id}`,
    showAt: Date.now() + delayMs,
    ...translateNotification("reminder", {
      time: formatTime(request.scheduledAt),
      pickup: request.pickup.label,
      dropoff: request.dropoff.label
    })
  };
}
