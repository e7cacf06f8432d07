import { toast } from "sonner-native";

const ALERT_DURATION_MS = 6000;
const SCHEDULE_CHECK_INTERVAL_MS = 1000;

let registeredUserId = null;
let pressListener = null;
const scheduledPayloads = new Map();

/**
 * Logs each payload, and shows it as a toast in place of a system notification.
 *
 * @type {import("@/adapters").PushGateway}
 */
export const pushGateway = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",

  async register(token) {
    registeredUserId = token;
    return "granted";
  },

  async unregister() {
    registeredUserId = null;
    scheduledPayloads.clear();
  },

  async send(userId, payload) {
    console.info(`PushGateway.send userId=${userId}`, payload);
    if (userId !== registeredUserId) return;
    if (payload.showAt) scheduledPayloads.set(payload.id, payload);
    else triggerLocalAlert(payload);
  },

  cancel: async (id) => void scheduledPayloads.delete(id),
  listScheduledIds: async () => [...scheduledPayloads.keys()],

  subscribeToPress(listener) {
    pressListener = listener;
    return function unsubscribeFromPress() {
      pressListener = null;
    };
  }
};

function triggerLocalAlert({ path, title, body }) {
  function handlePress() {
    toast.dismiss(toastId);
    pressListener?.(path);
  }

  const toastId = toast(title, {
    description: body,
    duration: ALERT_DURATION_MS,
    action: { label: "Open", onClick: handlePress }
  });
}

// A job can be scheduled 30 days ahead, which exceeds the longest delay of setTimeout.
setInterval(() => {
  for (const payload of scheduledPayloads.values()) {
    if (payload.showAt > Date.now()) continue;
    scheduledPayloads.delete(payload.id);
    triggerLocalAlert(payload);
  }
}, SCHEDULE_CHECK_INTERVAL_MS);
