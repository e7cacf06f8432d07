import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";

import { ChatButton } from "@/components/chat-button";
import { ChatScreen } from "@/screens/chat/chat-screen";
import { buildMessage, buildThread } from "@test/chat-factories";
import { buildJob, buildPage, buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

jest.mock("expo-image-picker");

const USER = buildUser();
const LIST_ROUTE = "GET /threads/t1/messages";
const SEND_ROUTE = "POST /threads/t1/messages";
const READ_ROUTE = "POST /threads/t1/read";

function renderChat(threadOverrides) {
  fakeApi.on("GET /threads/t1", buildThread({ id: "t1", ...threadOverrides }));
  return renderScreen(<ChatScreen threadId="t1" />, { user: USER });
}

async function sendText(text) {
  await enterText("Message", text);
  await pressButton("Send");
}

function setUnreadCount(unreadCount) {
  fakeApi.on("GET /threads/unread", buildPage([{ threadId: "t1", unreadCount }]));
}

beforeEach(() => {
  focusManager.setFocused(true);
  fakeApi.on(LIST_ROUTE, buildPage());
  fakeApi.on(SEND_ROUTE, ({ body }) => buildMessage({ ...body, senderId: USER.id }));
  fakeApi.on(READ_ROUTE, null);
});

describe("sending", () => {
  it("marks a stored message as sent", async () => {
    await renderChat();
    await screen.findByText("No messages yet");

    await sendText("Blue door");

    expect(await screen.findByLabelText(/^Sent, /)).toBeOnTheScreen();
  });

  it.each([
    ["blank", " \n "],
    ["too long", "a".repeat(2001)]
  ])("is disabled for a text that is %s", async (_description, text) => {
    await renderChat();

    await enterText("Message", text);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it.each([
    [null, "I'm nearby"],
    ["active-job", "On my way"],
    ["closed-job", "You left something behind"]
  ])("with jobId=%s, sends the quick reply %j in one tap", async (jobId, text) => {
    fakeApi.on("GET /jobs", buildPage([buildJob({ id: "active-job", role: "provider" })]));
    await renderChat({ role: "provider", jobId });

    await pressButton(text);

    expect(fakeApi.getRequests(SEND_ROUTE)).toMatchObject([{ body: { text } }]);
  });

  it("sends a photo with its caption", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///door.jpg" }]
    });
    await renderChat();
    await pressButton("Add a photo");
    await pressButton("Open gallery");

    await sendText("This door");

    expect(fakeApi.getRequests(SEND_ROUTE)).toMatchObject([
      { body: { text: "This door", imageUrl: "/files/uploaded" } }
    ]);
  });

  it("shows a message written offline as queued", async () => {
    fakeApi.disconnect(SEND_ROUTE);
    await renderChat();

    await sendText("Blue door");

    expect(await screen.findByText("Waiting to send")).toBeOnTheScreen();
  });

  it("shows a message once when its response is lost", async () => {
    fakeApi.disconnect(SEND_ROUTE);
    await renderChat();
    await sendText("Blue door");
    const [{ body }] = fakeApi.getRequests(SEND_ROUTE);
    fakeApi.on(LIST_ROUTE, buildPage([buildMessage({ ...body, senderId: USER.id })]));

    await emitEvent("chat.message", { threadId: "t1" });

    await screen.findByLabelText(/^Sent, /);
    expect(screen.getAllByText("Blue door")).toHaveLength(1);
  });
});

describe("a refused message", () => {
  beforeEach(async () => {
    fakeApi.fail(SEND_ROUTE, 422, "invalid_input");
    await renderChat();
    await sendText("Blue door");
    await screen.findByText("Not sent");
  });

  it("can be sent again", async () => {
    await pressButton("Try again");

    expect(fakeApi.getRequests(SEND_ROUTE)).toHaveLength(2);
  });

  it("can be deleted", async () => {
    await pressButton("Delete");

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
  });
});

describe("reading", () => {
  it("opens a photo full screen", async () => {
    fakeApi.on(LIST_ROUTE, buildPage([buildMessage({ text: "", imageUrl: "/files/door" })]));
    await renderChat();

    await pressButton("Photo");

    expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen();
  });

  it("loads older messages when the start of the list is in view", async () => {
    fakeApi.on(LIST_ROUTE, ({ params }) =>
      params.cursor
        ? buildPage([buildMessage({ text: "Text 1" })])
        : { items: [buildMessage({ text: "Text 2" })], nextCursor: "older" }
    );

    await renderChat();

    await screen.findByText("Text 1");
    expect(screen.getByText("Text 2")).toBeOnTheScreen();
  });

  it("marks the newest received message as read", async () => {
    const message = buildMessage();
    fakeApi.on(LIST_ROUTE, buildPage([message]));
    setUnreadCount(1);

    await renderChat();

    await waitFor(() =>
      expect(fakeApi.getRequests(READ_ROUTE)).toMatchObject([{ body: { sentAt: message.sentAt } }])
    );
  });

  it("marks nothing as read in the background", async () => {
    await renderChat();
    await screen.findByText("No messages yet");
    focusManager.setFocused(false);
    fakeApi.on(LIST_ROUTE, buildPage([buildMessage({ text: "Outside" })]));
    setUnreadCount(1);

    await emitEvent("chat.message", { threadId: "t1" });

    await screen.findByText("Outside");
    expect(fakeApi.getRequests(READ_ROUTE)).toEqual([]);
  });

  it("shows a new message in the chat button's unread count", async () => {
    await renderScreen(<ChatButton threadId="t1" name="Martín" />);
    setUnreadCount(2);

    await emitEvent("chat.message", { threadId: "t1" });

    expect(await screen.findByLabelText("Chat with Martín, 2 unread messages")).toBeOnTheScreen();
  });
});

it("replaces the composer in a read-only thread", async () => {
  await renderChat({ isReadOnly: true });

  await screen.findByText(/This chat is closed/);
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

it("keeps the typed text after the screen is closed", async () => {
  const view = await renderChat();
  await enterText("Message", "Blue do");
  view.unmount();

  await renderChat();

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("Blue do");
});

it("explains that phone numbers are masked", async () => {
  await renderChat();

  expect(await screen.findByText(/Phone numbers are hidden/)).toBeOnTheScreen();
});
