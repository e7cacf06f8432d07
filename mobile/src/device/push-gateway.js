import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType
} from "@notifee/react-native";
import { Platform } from "react-native";

import { i18n } from "@/i18n";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";

const CHANNEL_IDS = ["requests", "offers", "jobs", "messages"];
// The drawable that expo-location's config plugin generates from assets/notification-icon.png.
const SMALL_ICON = "location_foreground_service_icon";
const HAS_PROMPTED_KEY = "hasPromptedForNotifications";

/**
 * Shows local notifications through Notifee. Call it once, at module scope: Notifee delivers the
 * press that launched the app before any screen has mounted.
 *
 * @returns {import("@/adapters").PushGateway}
 */
export function createPushGateway() {
  let registeredUserId = null;
  let pressListener = null;
  let pendingPress = null;

  function deliverPendingPress() {
    if (!pressListener || !pendingPress) return;
    const { userId, path } = pendingPress;
    pendingPress = null;
    if (userId === registeredUserId) pressListener(path);
  }

  function handlePress({ notification }) {
    pendingPress = notification.data;
    deliverPendingPress();
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) handlePress(detail);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,

    async register(token) {
      registeredUserId = token;
      await notifee.createChannels(CHANNEL_IDS.map(buildChannel));
      return getPermission();
    },

    async unregister() {
      registeredUserId = null;
      await notifee.cancelAllNotifications();
    },

    async send(userId, payload) {
      // iOS rejects a notification that it is not authorized to show.
      if ((await getPermission()) !== "granted" || !userId || userId !== registeredUserId) return;
      const notification = buildNotification(userId, payload);
      if (payload.showAt) {
        await notifee.createTriggerNotification(notification, buildTrigger(payload.showAt));
      } else {
        await notifee.displayNotification(notification);
      }
    },

    cancel: (id) => notifee.cancelNotification(id),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    subscribeToPress(listener) {
      pressListener = listener;
      deliverPendingPress();
      // iOS reports the press that launched the app as an event.
      if (Platform.OS === "android") {
        notifee.getInitialNotification().then((press) => press && handlePress(press));
      }
      return function unsubscribeFromPress() {
        pressListener = null;
      };
    }
  };
}

async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  if (authorizationStatus !== AuthorizationStatus.DENIED) return "granted";
  // Android also reports DENIED before its first prompt.
  const canPrompt = Platform.OS === "android" && !(await readStoredValue(HAS_PROMPTED_KEY));
  return canPrompt ? "undetermined" : "denied";
}

async function requestPermission() {
  await notifee.requestPermission();
  await writeStoredValue(HAS_PROMPTED_KEY, true);
  return getPermission();
}

function buildChannel(id) {
  const name = i18n.t(`notifications:channels.${id}`);
  return { id, name, importance: AndroidImportance.HIGH, sound: "default" };
}

function buildNotification(userId, { id, channel, path, title, body }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { userId, path },
    // Without `pressAction`, a press does not open the app.
    android: { channelId: channel, smallIcon: SMALL_ICON, pressAction: { id: "default" } },
    ios: { sound: "default", threadId: channel }
  };
}

/** Notifee parses the title and the body as HTML on Android, and they hold text that users wrote. */
function escapeText(text) {
  if (Platform.OS !== "android") return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

function buildTrigger(timestamp) {
  // An inexact alarm fires in Doze mode too, and needs no permission.
  const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  return { type: TriggerType.TIMESTAMP, timestamp, alarmManager };
}
