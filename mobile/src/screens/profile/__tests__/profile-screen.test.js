import { screen } from "@testing-library/react-native";

import { buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

it.each(["Lucía Pereira", "099 123 456", "4.8"])("shows %j", async (text) => {
  await renderApp({ url: "/profile" });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("shows no rating for a user who has none", async () => {
  await renderApp({ url: "/profile", user: buildUser({ ratingAvg: null, ratingCount: 0 }) });

  expect(await screen.findByText("No ratings yet")).toBeOnTheScreen();
});

it.each([
  ["customer", "Switch to provider", "Requests"],
  ["provider", "Switch to customer", "Home"]
])("takes a %s through %j to the %s tab", async (role, buttonName, expectedTab) => {
  await renderApp({ url: "/profile", role });

  await pressButton(buttonName);

  expect(await screen.findByRole("tab", { name: expectedTab })).toBeSelected();
});

it("returns to Sign-in after a confirmed sign-out", async () => {
  fakeApi.on("DELETE /auth/session", null);
  await renderApp({ url: "/profile" });

  await pressButton("Sign out");
  await pressButton("Yes, sign out");

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
});

it.each([
  [/Saved addresses/, "/profile/saved-addresses"],
  [/Documents and vehicle/, "/onboarding"],
  [/Blocked users/, "/profile/blocked-users"],
  [/Delete account/, "/profile/delete-account"]
])("leads from the %s row to %s", async (rowName, expectedPathname) => {
  await renderApp({ url: "/profile", role: "provider" });

  await pressButton(rowName);

  expect(screen).toHavePathname(expectedPathname);
});
