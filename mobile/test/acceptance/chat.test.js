import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { useOutboxStore } from "@/outbox/outbox-store";
import { enterText, pressButton } from "@test/interactions";
import { terminateApp } from "@test/terminate-app";
import { restartApp, waitUntilPersisted } from "@test/restart";

import { appNetwork, restoreNetwork } from "./app-network";
import { reconnectSocket } from "./node-web-socket";
import {
  createCustomer,
  createJob,
  createOnlineProvider,
  openApp,
  postOffer,
  postRide
} from "./scenario";

function postMessage(user, { threadId }, text) {
  return user.client.post(`/threads/${threadId}/messages`, { id: randomUUID(), text });
}

async function listMessageTexts(user, { threadId }) {
  const { items } = await user.client.get(`/threads/${threadId}/messages`);
  return items.map(({ text }) => text).reverse();
}

async function sendText(text) {
  await enterText("Message", text);
  await pressButton("Send");
}

it("shows the receiver a typed phone number masked", async () => {
  const { customer, provider } = await createJob("assigned");
  await openApp(customer);
  await pressButton("Chat with Carlos");
  await screen.findByText("No messages yet");
  await sendText("call 099 123 456");
  await screen.findByLabelText(/^Sent, /);
  await terminateApp();

  await openApp(provider, { role: "provider" });
  await pressButton("Chat with Ana, 1 unread message");

  expect(await screen.findByText("call •••")).toBeOnTheScreen();
});

it("masks each form of a phone number, and no other figures, from the offer card", async () => {
  const expectedTexts = new Map([
    ["+598 99 123 456", "•••"],
    ["(099) 123-456", "•••"],
    ["2 901 23 45", "•••"],
    ["0 9 9 1 2 3 4 5 6", "•••"],
    ["wa.me/59899123456", "wa.me/•••"],
    ["$1500 at 14:30", "$1500 at 14:30"],
    ["Rivera 2633 apt 1204", "Rivera 2633 apt 1204"],
    ["2027-01-15", "2027-01-15"],
    ["plate SBA 1234", "plate SBA 1234"]
  ]);
  const [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
  const offer = await postOffer(provider, await postRide(customer));
  await openApp(customer);
  await pressButton("Chat with Carlos Méndez");

  for (const text of expectedTexts.keys()) await sendText(text);

  await waitFor(async () =>
    expect(await listMessageTexts(provider, offer)).toEqual([...expectedTexts.values()])
  );
});

it("stores one message when a queued message meets two reconnects", async () => {
  const { customer, provider, job } = await createJob("assigned");
  await openApp(customer);
  await pressButton("Chat with Carlos");
  await screen.findByText("No messages yet");
  appNetwork.state = "offline";
  await sendText("Blue door");
  await screen.findByText("Waiting to send");

  appNetwork.state = "losingResponses";
  await reconnectSocket();
  await waitFor(async () => expect(await listMessageTexts(provider, job)).not.toEqual([]));
  appNetwork.state = "online";
  await reconnectSocket();

  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
  expect(await listMessageTexts(provider, job)).toEqual(["Blue door"]);
});

describe("after the app is killed during a job and reopened offline", () => {
  async function reopenJobOffline() {
    const [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
    const offer = await postOffer(provider, await postRide(customer));
    await postMessage(provider, offer, "White car");
    const app = await openApp(customer);
    await pressButton(/^Accept \$/);
    const pin = (await screen.findByLabelText(/^Your PIN is/)).props.children;
    await pressButton(/^Chat with Carlos/);
    await waitUntilPersisted("White car");

    appNetwork.state = "offline";
    await sendText("Blue door");
    await restartApp(app);
    return { provider, offer, pin };
  }

  it("shows the job's PIN", async () => {
    const { pin } = await reopenJobOffline();

    expect(await screen.findByText(pin)).toBeOnTheScreen();
  });

  it("shows the chat", async () => {
    await reopenJobOffline();

    await pressButton(/^Chat with Carlos/);

    expect(await screen.findAllByText(/White car|Blue door/)).toHaveLength(2);
  });

  it("delivers the queued message when the connection returns", async () => {
    const { provider, offer } = await reopenJobOffline();

    await restoreNetwork();

    await waitFor(async () =>
      expect(await listMessageTexts(provider, offer)).toEqual(["White car", "Blue door"])
    );
  });
});
