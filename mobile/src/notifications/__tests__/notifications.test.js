import { act } from "@testing-library/react-native";

import { i18n } from "@/i18n";
import { setCurrentPath } from "@/notifications/notifications";
import { startRealtime } from "@/realtime/connection";
import { pollEvents, pollNearbyRequests } from "@/realtime/polling";
import { signIn, signOut } from "@/state/auth-store";
import { setRole } from "@/state/role-store";
import { setAppState } from "@test/app-state";
import { buildMessage, buildThread } from "@test/chat-factories";
import { buildJob, buildOffer, buildPage, buildRequest, buildTimestamp } from "@test/factories";
import { createFakeAdapters } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { emitEvent, FakeWebSocket } from "@test/fake-web-socket";
import { serveEventLog, SESSION } from "@test/headless-app";

const OFFER_EVENT = { type: "offer.new", data: { requestId: "r1", offerId: "o1" } };
let pushGateway;
let stopRealtime;

function buildJobEvent(status, actorId = "user-2") {
  return { type: "job.status", data: { jobId: "j1", status, actorId } };
}

function buildMessageEvent(messageId, senderId = "user-2") {
  return { type: "chat.message", data: { threadId: "t1", messageId, senderId } };
}

function buildPinEvent(remainingSeconds) {
  return {
    type: "pin.locked",
    data: { jobId: "j1", lockedUntil: buildTimestamp(remainingSeconds) }
  };
}

function emitStoredEvent(event) {
  return act(async () => FakeWebSocket.latest.emitMessage({ id: 1, ...event }));
}

function listSentPayloads() {
  return pushGateway.send.mock.calls.map(([, payload]) => payload);
}

beforeEach(async () => {
  const messages = [buildMessage({ id: "text" }), buildMessage({ id: "photo", text: "" })];
  fakeApi.on("GET /requests/r1/offers", buildPage([buildOffer({ id: "o1" })]));
  fakeApi.on("GET /threads/t1", buildThread());
  fakeApi.on("GET /threads/t1/messages", buildPage(messages));
  ({ pushGateway } = createFakeAdapters());
  await signIn(SESSION);
  stopRealtime = startRealtime(SESSION.token);
  FakeWebSocket.latest.emitHeartbeat();
  setCurrentPath("/history");
});

afterEach(async () => {
  stopRealtime();
  await i18n.changeLanguage("en");
});

describe("in the background", () => {
  beforeEach(() => setAppState("background"));

  it.each([
    ["an offer", OFFER_EVENT, { path: "/requests/r1", title: "New offer: $300" }],
    [
      "a message",
      buildMessageEvent("text"),
      { path: "/threads/t1", title: "Martín", body: "Hello" }
    ],
    ["a photo", buildMessageEvent("photo"), { path: "/threads/t1", body: "Sent a photo" }],
    ["the PIN lock", buildPinEvent(300), { path: "/jobs/j1", title: "Too many wrong PINs" }]
  ])("notifies of %s", async (_name, event, expectedPayload) => {
    await emitStoredEvent(event);

    expect(pushGateway.send.mock.calls).toMatchObject([[SESSION.userId, expectedPayload]]);
  });

  it.each([
    ["provider", "assigned", "user-2", "Lucía accepted your $300 offer"],
    ["customer", "assigned", "user-2", "Martín is on the way"],
    ["customer", "arrived", "user-2", "Martín has arrived"],
    ["customer", "cancelled", "user-2", "Martín cancelled"],
    ["provider", "cancelled", null, "Trato had to cancel"]
  ])("notifies a %s of status=%s by actorId=%s", async (role, status, actorId, expectedTitle) => {
    fakeApi.on("GET /jobs/j1", buildJob({ role, status }));

    await emitStoredEvent(buildJobEvent(status, actorId));

    expect(listSentPayloads()).toMatchObject([{ path: "/jobs/j1", title: expectedTitle }]);
  });

  it.each([
    ["the user's own message", buildMessageEvent("text", SESSION.userId)],
    ["the user's own cancellation", buildJobEvent("cancelled", SESSION.userId)],
    ["a status that the job has left", buildJobEvent("arrived")],
    ["a PIN lock that has ended", buildPinEvent(-1)]
  ])("does not notify of %s", async (_name, event) => {
    fakeApi.on("GET /jobs/j1", buildJob({ status: "cancelled" }));

    await emitStoredEvent(event);

    expect(listSentPayloads()).toEqual([]);
  });

  it("notifies for the screen that was last in view", async () => {
    setCurrentPath("/requests/r1");

    await emitStoredEvent(OFFER_EVENT);

    expect(listSentPayloads()).toHaveLength(1);
  });
});

it("does not notify for the screen in view", async () => {
  setCurrentPath("/requests/r1");

  await emitStoredEvent(OFFER_EVENT);

  expect(listSentPayloads()).toEqual([]);
});

it("does not notify a provider of an accepted job that opens by itself", async () => {
  fakeApi.on("GET /jobs/j1", buildJob({ role: "provider" }));

  await emitStoredEvent(buildJobEvent("assigned"));

  expect(listSentPayloads()).toEqual([]);
});

it.each([
  [1, "background"],
  [0, "active"]
])(
  "notifies of %d missed events when the socket starts in app state %j",
  async (expectedCount, appState) => {
    stopRealtime();
    serveEventLog([OFFER_EVENT]);
    await setAppState(appState);

    stopRealtime = startRealtime(SESSION.token);
    await act(async () => FakeWebSocket.latest.emitHeartbeat(1));

    expect(listSentPayloads()).toHaveLength(expectedCount);
  }
);

it("writes in the app's language", async () => {
  await i18n.changeLanguage("es");

  await emitStoredEvent(OFFER_EVENT);

  expect(listSentPayloads()).toMatchObject([
    { title: "Nueva oferta: $300", body: "Martín está a 6 min del origen." }
  ]);
});

it("notifies without details when their fetch fails", async () => {
  fakeApi.disconnect("GET /threads/t1/messages");

  await emitStoredEvent(buildMessageEvent("text"));

  expect(listSentPayloads()).toMatchObject([{ path: "/threads/t1", title: "New message" }]);
});

it("notifies once of an event that polling delivers before the socket", async () => {
  serveEventLog([OFFER_EVENT]);

  await pollEvents();
  await emitStoredEvent(OFFER_EVENT);

  expect(listSentPayloads()).toHaveLength(1);
});

it("notifies once of an event that the socket delivers during a poll", async () => {
  serveEventLog([OFFER_EVENT]);

  await Promise.all([pollEvents(), emitStoredEvent(OFFER_EVENT)]);

  expect(listSentPayloads()).toHaveLength(1);
});

it("removes the notifications on sign-out", async () => {
  await emitStoredEvent(OFFER_EVENT);

  await signOut();

  expect(pushGateway.payloads.size).toBe(0);
});

describe("a new request", () => {
  const request = buildRequest({ id: "r1" });

  it("is notified once across the socket and polling", async () => {
    fakeApi.on("GET /provider/requests", buildPage([request]));

    await emitEvent("request.new", request);
    await pollNearbyRequests();

    expect(listSentPayloads()).toMatchObject([
      { path: "/nearby/r1", body: "Teatro Solís → José Ellauri 350" }
    ]);
  });

  it.each([
    ["provider", 0],
    ["customer", 1]
  ])("on the home screen of a %s causes %d notifications", async (role, expectedCount) => {
    setRole(role);
    setCurrentPath("/");

    await emitEvent("request.new", request);

    expect(listSentPayloads()).toHaveLength(expectedCount);
  });

  it("loses its notification when it closes", async () => {
    await emitEvent("request.new", request);

    await emitEvent("request.closed", { requestId: "r1" });

    expect(pushGateway.payloads.size).toBe(0);
  });
});
