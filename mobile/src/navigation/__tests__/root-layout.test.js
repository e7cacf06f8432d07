import { screen, within } from "@testing-library/react-native";

import { buildConfig, buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

it.each(["/", "/profile", "/requests/new", "/profile-setup", "/sign-in/code"])(
  "sends a signed-out user from %s to Sign-in",
  async (url) => {
    await renderApp({ url, user: null });

    expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
  }
);

it.each(["name", "photoUrl"])("sends a user without a %s to Profile setup", async (field) => {
  await renderApp({ user: buildUser({ [field]: null }) });

  expect(await screen.findByText("Set up your profile")).toBeOnTheScreen();
});

it.each(["/", "/sign-in", "/profile-setup", "/unknown/path"])(
  "sends a signed-in user from %s to Home",
  async (url) => {
    await renderApp({ url });

    expect(await screen.findByRole("button", { name: "Where to?" })).toBeOnTheScreen();
  }
);

it("starts after a retry when the server was unreachable", async () => {
  fakeApi.disconnect("GET /config");
  await renderApp({ user: null, hasFakeTimers: true });
  await screen.findByText(/can't reach Trato/);
  fakeApi.on("GET /config", buildConfig());

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

it.each([
  ["customer", ["Home", "History", "Profile"]],
  ["provider", ["Requests", "History", "Earnings", "Profile"]]
])("gives a %s the tabs %j", async (role, expectedNames) => {
  await renderApp({ role });

  const tabs = await screen.findAllByRole("tab");

  expect(tabs.map((tab) => within(tab).getByText(/./).props.children)).toEqual(expectedNames);
});
