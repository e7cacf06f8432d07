import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import * as fc from "fast-check";

import { UnreadablePhotoError } from "@/api/files";
import { discardEntry, enqueueWrite, flushOutbox, retryEntry } from "@/outbox/outbox";
import { useOutboxStore } from "@/outbox/outbox-store";
import { startOutboxRetries } from "@/outbox/retries";
import { signIn, signOut } from "@/state/auth-store";
import { createFakeAdapters } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { terminateApp } from "@test/terminate-app";

const MESSAGES_ROUTE = "POST /threads/t1/messages";
const SAFETY_ROUTE = "POST /safety-events";
const SESSION = { token: "token", userId: "u1" };

let adapters;

function enqueueMessage(payload) {
  return enqueueWrite("chatMessage", { threadId: "t1", text: "Hello", ...payload });
}

/** Leaves one message per payload in the outbox, and then makes the server reachable. */
async function queueMessagesOffline(...payloads) {
  fakeApi.disconnect(MESSAGES_ROUTE);
  for (const payload of payloads) await enqueueMessage(payload);
  const receivedMessages = [];
  fakeApi.on(MESSAGES_ROUTE, ({ body }) => {
    receivedMessages.push(body);
    return body;
  });
  return receivedMessages;
}

function getEntries() {
  return useOutboxStore.getState().entries;
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  await signIn(SESSION);
  fakeApi.on(MESSAGES_ROUTE, ({ body }) => body);
  fakeApi.on(SAFETY_ROUTE, {});
});

it("removes an entry once the server accepts it", async () => {
  await enqueueMessage();

  expect(getEntries()).toEqual([]);
});

it("repeats the idempotency key on each attempt", async () => {
  await queueMessagesOffline({});

  await flushOutbox();

  const [firstAttempt, secondAttempt] = fakeApi.getRequests(MESSAGES_ROUTE);
  expect(secondAttempt.body.id).toBe(firstAttempt.body.id);
});

it("sends a thread's messages once and in order under overlapping flushes", async () => {
  const receivedMessages = await queueMessagesOffline({ text: "1" }, { text: "2" }, { text: "3" });

  await Promise.all([flushOutbox(), flushOutbox()]);

  expect(receivedMessages.map(({ text }) => text)).toEqual(["1", "2", "3"]);
});

it("delivers a thread in order under any sequence of lost calls and responses", async () => {
  const texts = ["1", "2", "3", "4"];
  const outcomeSequences = fc.array(fc.constantFrom("delivered", "callLost", "responseLost"));

  await fc.assert(
    fc.asyncProperty(outcomeSequences, async ([...outcomes]) => {
      const storedTextsById = new Map();
      fakeApi.on(MESSAGES_ROUTE, ({ body }) => {
        const outcome = outcomes.shift() ?? "delivered";
        if (outcome !== "callLost") storedTextsById.set(body.id, body.text);
        if (outcome !== "delivered") throw new AxiosError("No response", AxiosError.ERR_NETWORK);
        return body;
      });

      await Promise.all(texts.map((text) => enqueueMessage({ text })));
      while (getEntries().length > 0) await flushOutbox();

      expect([...storedTextsById.values()]).toEqual(texts);
    }),
    { seed: 1, numRuns: 30 }
  );
});

it.each([
  [503, "database_unavailable"],
  [429, "rate_limited"]
])("keeps an entry queued after status %i", async (status, code) => {
  fakeApi.fail(MESSAGES_ROUTE, status, code);

  await enqueueMessage();

  expect(getEntries()).toMatchObject([{ error: null, failureCount: 1 }]);
});

it("sends a safety event while a message has no response", async () => {
  let sendResponse;
  fakeApi.on(MESSAGES_ROUTE, () => new Promise((resolve) => (sendResponse = resolve)));
  enqueueMessage();

  enqueueWrite("safetyEvent", { jobId: "j1", kind: "call" });

  await waitFor(() => expect(getEntries()).toMatchObject([{ kind: "chatMessage" }]));
  sendResponse({});
});

it("sends an entry that storage refuses", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));

  await enqueueWrite("safetyEvent", { jobId: "j1", kind: "call" });

  expect(fakeApi.getRequests(SAFETY_ROUTE)).toHaveLength(1);
});

describe("a refused entry", () => {
  beforeEach(async () => {
    fakeApi.fail(MESSAGES_ROUTE, 422, "invalid_input");
    await enqueueMessage({ text: "Refused" });
    fakeApi.on(MESSAGES_ROUTE, ({ body }) => body);
  });

  it("keeps its error, and is skipped by a flush", async () => {
    await flushOutbox();

    expect(getEntries()).toMatchObject([{ error: { code: "invalid_input" } }]);
  });

  it("does not block its queue", async () => {
    await enqueueMessage({ text: "Next" });

    expect(fakeApi.getRequests(MESSAGES_ROUTE).at(-1).body.text).toBe("Next");
  });

  it("is sent by a retry", async () => {
    await retryEntry(getEntries()[0].id);

    expect(getEntries()).toEqual([]);
  });
});

describe("a photo", () => {
  const COPY_URI = "file:///documents/copy.jpg";

  beforeEach(() => {
    adapters.photoStore.savePhoto.mockReturnValue(COPY_URI);
  });

  it("is uploaded from its copy in the photo store", async () => {
    await enqueueMessage({ photoUri: "file:///door.jpg" });

    expect(adapters.uploadFile.mock.lastCall[0].fileUri).toBe(COPY_URI);
  });

  it.each([
    ["sent", flushOutbox],
    ["discarded", () => discardEntry(getEntries()[0].id)]
  ])("is deleted once its entry is %s", async (_outcome, settleEntry) => {
    await queueMessagesOffline({ photoUri: "file:///door.jpg" });

    await settleEntry();

    await waitFor(() => expect(adapters.photoStore.deletePhoto.mock.calls).toEqual([[COPY_URI]]));
  });

  it("is deleted on sign-out", async () => {
    await signOut();

    expect(adapters.photoStore.deleteAllPhotos).toHaveBeenCalledTimes(1);
  });

  it("does not block its queue when it is unreadable", async () => {
    adapters.uploadFile.mockRejectedValue(new UnreadablePhotoError("No such file"));
    await enqueueMessage({ photoUri: "file:///door.jpg" });

    await enqueueMessage({ text: "Later" });

    expect(getEntries()).toMatchObject([{ error: { code: "photo_unreadable" } }]);
  });

  it("is uploaded once over several attempts", async () => {
    await queueMessagesOffline({ photoUri: "file:///door.jpg" });

    await flushOutbox();

    expect(adapters.uploadFile).toHaveBeenCalledTimes(1);
  });

  it("is uploaded and attached when the connection returns", async () => {
    adapters.uploadFile.mockRejectedValueOnce(new Error("Offline"));
    await enqueueMessage({ photoUri: "file:///door.jpg" });

    await flushOutbox();

    expect(fakeApi.getRequests(MESSAGES_ROUTE)).toMatchObject([
      { body: { imageUrl: "/files/uploaded" } }
    ]);
  });
});

describe("storage", () => {
  it.each([
    ["u1", 1],
    ["u2", 0]
  ])("after a restart as %s, yields %i of the messages of u1", async (userId, expectedCount) => {
    const receivedMessages = await queueMessagesOffline({});
    await terminateApp();
    await signIn({ ...SESSION, userId });

    await flushOutbox();

    expect(receivedMessages).toHaveLength(expectedCount);
  });

  it("is cleared by sign-out", async () => {
    await queueMessagesOffline({});

    await signOut();
    await signIn(SESSION);

    expect(getEntries()).toEqual([]);
  });
});

describe("automatic retries", () => {
  let stopRetries;

  beforeEach(() => {
    jest.useFakeTimers();
    stopRetries = startOutboxRetries();
  });

  afterEach(() => stopRetries());

  it("send an entry within 2 s of its first failure", async () => {
    const receivedMessages = await queueMessagesOffline({});

    await jest.advanceTimersByTimeAsync(2000);

    expect(receivedMessages).toHaveLength(1);
  });

  it("back off while the server stays unreachable", async () => {
    fakeApi.disconnect(MESSAGES_ROUTE);
    await enqueueMessage();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(fakeApi.getRequests(MESSAGES_ROUTE).length).toBeLessThanOrEqual(8);
  });

  it("start at once on a return to the foreground", async () => {
    focusManager.setFocused(false);
    const receivedMessages = await queueMessagesOffline({});

    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(receivedMessages).toHaveLength(1);
  });
});
