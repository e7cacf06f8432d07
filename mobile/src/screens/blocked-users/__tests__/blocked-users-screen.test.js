import { screen } from "@testing-library/react-native";

import { BlockedUsersScreen } from "@/screens/blocked-users/blocked-users-screen";
import { buildPage, buildUserSummary } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const LIST_ROUTE = "GET /me/blocked-users";

it("removes an unblocked user from the list", async () => {
  fakeApi.on(LIST_ROUTE, buildPage([buildUserSummary({ id: "u2", name: "Martín Silva" })]));
  fakeApi.on("DELETE /me/blocked-users/u2", () => fakeApi.on(LIST_ROUTE, buildPage()));
  await renderScreen(<BlockedUsersScreen />);

  await pressButton("Unblock Martín Silva");

  expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
});

it("names a deleted account", async () => {
  fakeApi.on(LIST_ROUTE, buildPage([buildUserSummary({ name: null, photoUrl: null })]));

  await renderScreen(<BlockedUsersScreen />);

  expect(await screen.findByText("Deleted user")).toBeOnTheScreen();
});
