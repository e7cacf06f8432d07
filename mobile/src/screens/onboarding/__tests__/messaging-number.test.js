import { screen } from "@testing-library/react-native";

import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";
import { buildNewProvider } from "@test/verification-factories";

const CODE_ROUTE = "POST /provider/messaging-number/code";
const VERIFY_ROUTE = "POST /provider/messaging-number/verify";

beforeEach(async () => {
  fakeApi.on("GET /provider", buildNewProvider());
  fakeApi.on(CODE_ROUTE, { resendAfterSeconds: 0 });
  await renderApp({ url: "/onboarding" });
  await pressButton(/^WhatsApp number/);
});

it("proposes the account's number", async () => {
  expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("099 123 456");
});

it("sends and resends the code to the typed number", async () => {
  await enterText("Phone number", "099 765 432");
  await pressButton("Send code");

  await pressButton("Send a new code");

  const phones = fakeApi.getRequests(CODE_ROUTE).map(({ body }) => body.phone);
  expect(phones).toEqual(["+59899765432", "+59899765432"]);
});

it("returns to the checklist, which shows the confirmed number", async () => {
  await pressButton("Send code");
  fakeApi.on(VERIFY_ROUTE, {});
  fakeApi.on("GET /provider", buildNewProvider({ states: { messaging_number: "approved" } }));

  await enterText("6-digit code", "123456");

  expect(await screen.findByRole("button", { name: /099 765 432/ })).toBeOnTheScreen();
});

it("shows the attempts left after a wrong code", async () => {
  await pressButton("Send code");
  fakeApi.fail(VERIFY_ROUTE, 400, "wrong_code", { attemptsLeft: 4 });

  await enterText("6-digit code", "000000");

  expect(await screen.findByText("Wrong code. 4 attempts left.")).toBeOnTheScreen();
});
