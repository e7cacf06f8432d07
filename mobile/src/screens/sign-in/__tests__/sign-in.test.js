import { screen } from "@testing-library/react-native";

import { buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { advanceClock, enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

const CODE_LABEL = "6-digit code";

async function submitPhone(text = "099 123 456") {
  await enterText("Phone number", text);
  await pressButton("Send code");
}

beforeEach(async () => {
  fakeApi.on("POST /auth/code", { expiresInSeconds: 300, resendAfterSeconds: 30 });
  fakeApi.on("POST /auth/verify", { token: "token", user: buildUser() });
  await renderApp({ user: null, hasFakeTimers: true });
});

describe("the phone number", () => {
  it("is sent in E.164", async () => {
    await submitPhone("+598 099-123-456");

    expect(fakeApi.getRequests("POST /auth/code")[0].body).toEqual({ phone: "+59899123456" });
  });

  it("shows an error when it is incomplete", async () => {
    await submitPhone("099 123");

    expect(await screen.findByRole("alert")).toHaveTextContent("Enter a valid phone number.");
  });

  it("offers a retry when the server is unreachable", async () => {
    fakeApi.disconnect("POST /auth/code");

    await submitPhone();

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("replaces its connection error with the offline banner", async () => {
    fakeApi.disconnect("POST /auth/code");
    await submitPhone();
    await screen.findByText(/can't reach Trato/);

    await setNetworkType("none");

    expect(screen.getByRole("alert")).toHaveTextContent(/You're offline/);
  });

  it("names the wait when it has reached the send limit", async () => {
    fakeApi.fail("POST /auth/code", 429, "rate_limited", {}, { "retry-after": "1200" });

    await submitPhone();

    expect(await screen.findByRole("alert")).toHaveTextContent(/Try again in 20 min/);
  });

  it("gets no second code when it is resubmitted during the cooldown", async () => {
    await submitPhone();
    await pressButton("Back");

    await submitPhone();

    await screen.findByLabelText(CODE_LABEL);
    expect(fakeApi.getRequests("POST /auth/code")).toHaveLength(1);
  });
});

describe("the code", () => {
  beforeEach(() => submitPhone());

  it("is submitted with the phone number on its last digit", async () => {
    await enterText(CODE_LABEL, "123456");

    expect(fakeApi.getRequests("POST /auth/verify")[0].body).toEqual({
      phone: "+59899123456",
      code: "123456"
    });
  });

  it("opens Home for a returning user", async () => {
    await enterText(CODE_LABEL, "123456");

    expect(await screen.findByText("Hi, Lucía")).toBeOnTheScreen();
  });

  it("shows the attempts left when it is wrong", async () => {
    fakeApi.fail("POST /auth/verify", 400, "wrong_code", { attemptsLeft: 4 });

    await enterText(CODE_LABEL, "000000");

    expect(await screen.findByRole("alert")).toHaveTextContent("Wrong code. 4 attempts left.");
  });

  it("is kept for a retry when the server is unreachable", async () => {
    fakeApi.disconnect("POST /auth/verify");
    await enterText(CODE_LABEL, "123456");

    await pressButton("Try again");

    expect(fakeApi.getRequests("POST /auth/verify")[1].body.code).toBe("123456");
  });

  it("counts down to the resend", async () => {
    await screen.findByLabelText(CODE_LABEL);

    await advanceClock(10);

    expect(screen.getByText("You can ask for a new code in 0:20")).toBeOnTheScreen();
  });

  it("can be resent after the cooldown", async () => {
    await screen.findByLabelText(CODE_LABEL);
    await advanceClock(30);

    await pressButton("Send a new code");

    expect(fakeApi.getRequests("POST /auth/code")).toHaveLength(2);
  });
});

describe.each([
  [400, "wrong_code"],
  [429, "code_locked"]
])("a number locked by %d %s", (status, errorCode) => {
  beforeEach(async () => {
    fakeApi.fail("POST /auth/verify", status, errorCode, { retryAfterSeconds: 300 });
    await submitPhone();
    await enterText(CODE_LABEL, "000000");
    await screen.findByText("Try again in 5:00");
  });

  it("accepts no code", () => {
    expect(screen.getByLabelText(CODE_LABEL)).toBeDisabled();
  });

  it("accepts a code when the lock ends", async () => {
    await advanceClock(301);

    expect(screen.getByLabelText(CODE_LABEL)).toBeEnabled();
  });
});
