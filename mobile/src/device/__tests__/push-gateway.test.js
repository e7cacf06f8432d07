import notifee, { AlarmType, AuthorizationStatus, EventType } from "@notifee/react-native";
import { waitFor } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";

import { createPushGateway } from "@/device/push-gateway";

// Only the native module is replaced, so Notifee's own validators check every argument.
jest.mock("@notifee/react-native", () => {
  jest.requireActual("react-native").NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    createChannels: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    requestPermission: jest.fn(async () => ({}))
  };
  return jest.requireActual("@notifee/react-native");
});

const PAYLOAD = { id: "n1", channel: "messages", path: "/threads/t1", title: "Martín", body: "Hi" };
const PRESS = { notification: { data: { userId: "user-1", path: "/threads/t1" } } };
const nativeModule = NativeModules.NotifeeApiModule;
const onForegroundEvent = jest.spyOn(notifee, "onForegroundEvent");
const onBackgroundEvent = jest.spyOn(notifee, "onBackgroundEvent");
const pressListener = jest.fn();
let pushGateway;

function setAuthorizationStatus(name) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name]
  });
}

function getDisplayedNotification() {
  return nativeModule.displayNotification.mock.lastCall?.[0];
}

function emitNotifeeEvent(subscribe, type = EventType.PRESS) {
  const [handleEvent] = subscribe.mock.lastCall;
  return handleEvent({ type, detail: PRESS });
}

beforeEach(async () => {
  setAuthorizationStatus("AUTHORIZED");
  pushGateway = createPushGateway();
  await pushGateway.register("user-1");
});

describe("register", () => {
  it("creates the channels that the platform needs", () => {
    const channels = nativeModule.createChannels.mock.calls.flat(2);

    expect(channels.map(({ id }) => id)).toEqual(
      Platform.select({ android: ["requests", "offers", "jobs", "messages"], ios: [] })
    );
  });

  it("does not prompt", () => {
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });
});

describe("send", () => {
  it("shows the registered user's payload", async () => {
    await pushGateway.send("user-1", PAYLOAD);

    expect(getDisplayedNotification()).toMatchObject({
      id: "n1",
      title: "Martín",
      data: PRESS.notification.data,
      [Platform.OS]: Platform.select({
        android: { channelId: "messages", pressAction: { launchActivity: "default" } },
        ios: { sound: "default" }
      })
    });
  });

  it("ignores another user's payload", async () => {
    await pushGateway.send("user-2", PAYLOAD);

    expect(getDisplayedNotification()).toBeUndefined();
  });

  it("shows nothing after unregister", async () => {
    await pushGateway.unregister();

    await pushGateway.send("user-1", PAYLOAD);

    expect(getDisplayedNotification()).toBeUndefined();
  });

  it("shows nothing without the permission", async () => {
    setAuthorizationStatus("DENIED");

    await pushGateway.send("user-1", PAYLOAD);

    expect(getDisplayedNotification()).toBeUndefined();
  });

  it("keeps markup as text", async () => {
    await pushGateway.send("user-1", { ...PAYLOAD, body: "<b> &" });

    expect(getDisplayedNotification().body).toBe(
      Platform.select({ android: "&lt;b&gt; &amp;", ios: "<b> &" })
    );
  });

  it("schedules a payload that has showAt, without an exact alarm", async () => {
    const showAt = Date.now() + 60_000;

    await pushGateway.send("user-1", { ...PAYLOAD, showAt });

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: showAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE }
    });
  });
});

describe("the permission", () => {
  it("is undetermined before the first prompt", async () => {
    setAuthorizationStatus(Platform.select({ android: "DENIED", ios: "NOT_DETERMINED" }));

    expect(await pushGateway.getPermission()).toBe("undetermined");
  });

  it("is denied after a refused prompt", async () => {
    setAuthorizationStatus("DENIED");

    expect(await pushGateway.requestPermission()).toBe("denied");
  });
});

describe("subscribeToPress", () => {
  it.each([
    ["foreground", onForegroundEvent],
    ["background", onBackgroundEvent]
  ])("reports a press in the %s", async (_appState, subscribe) => {
    pushGateway.subscribeToPress(pressListener);

    await emitNotifeeEvent(subscribe);

    expect(pressListener.mock.calls).toEqual([["/threads/t1"]]);
  });

  it("reports the press that launched the app", async () => {
    if (Platform.OS === "android") nativeModule.getInitialNotification.mockResolvedValueOnce(PRESS);
    else await emitNotifeeEvent(onForegroundEvent);

    pushGateway.subscribeToPress(pressListener);

    await waitFor(() => expect(pressListener.mock.calls).toEqual([["/threads/t1"]]));
  });

  it("ignores a dismissal", async () => {
    pushGateway.subscribeToPress(pressListener);

    await emitNotifeeEvent(onForegroundEvent, EventType.DISMISSED);

    expect(pressListener).not.toHaveBeenCalled();
  });

  it("ignores a notification of another user", async () => {
    await pushGateway.register("user-2");
    pushGateway.subscribeToPress(pressListener);

    await emitNotifeeEvent(onForegroundEvent);

    expect(pressListener).not.toHaveBeenCalled();
  });
});
