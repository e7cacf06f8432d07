import { screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { buildUser } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";
import { buildPendingProvider, buildVerifiedProvider } from "@test/verification-factories";

jest.mock("expo-image-picker");

async function openEditProfile(user = buildUser(), renderOptions = {}) {
  fakeApi.on("PATCH /me", ({ body }) => ({ ...user, ...body }));
  await renderApp({ url: "/profile", user, ...renderOptions });
  await pressButton(/Edit profile/);
}

it("shows the saved name on Profile", async () => {
  await openEditProfile();
  await enterText("Your name", "Lucía Gómez");

  await pressButton("Save");

  expect(await screen.findByText("Lucía Gómez")).toBeOnTheScreen();
});

it("shows a failed save", async () => {
  await openEditProfile();
  fakeApi.disconnect("PATCH /me");

  await pressButton("Save");

  expect(await screen.findByText(/can't reach Trato/)).toBeOnTheScreen();
});

it("blocks saving while the photo uploads", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///photo.jpg" }] });
  const uploadFile = () => new Promise(() => {});
  await openEditProfile(buildUser(), { adapters: { uploadFile }, hasFakeTimers: true });

  await pressButton("Open gallery");

  expect(await screen.findByRole("button", { name: "Save", busy: true })).toBeDisabled();
});

it("goes back without a question when nothing has changed", async () => {
  await openEditProfile();

  await pressButton("Back");

  expect(await screen.findByText("Lucía Pereira")).toBeOnTheScreen();
});

it("keeps unsaved changes when the user declines to discard them", async () => {
  await openEditProfile();
  await enterText("Your name", "Lucía Gómez");
  await pressButton("Back");

  await pressButton("Keep editing");

  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Lucía Gómez");
});

it("goes back when the user discards the changes", async () => {
  await openEditProfile();
  await enterText("Your name", "Lucía Gómez");
  await pressButton("Back");

  await pressButton("Discard");

  expect(await screen.findByText("Lucía Pereira")).toBeOnTheScreen();
});

it("warns a provider that a change needs a new face check", async () => {
  await openEditProfile(buildUser({ roles: ["customer", "provider"] }));

  expect(await screen.findByText(/face check must be approved again/)).toBeOnTheScreen();
});

it("shows a provider's new face review after a name change, without an event", async () => {
  fakeApi.on("GET /provider", buildVerifiedProvider());
  await openEditProfile(buildUser({ roles: ["customer", "provider"] }));
  await enterText("Your name", "Lucía Gómez");
  fakeApi.on("GET /provider", buildPendingProvider({ states: { face: "pending" } }));

  await pressButton("Save");

  expect(await screen.findByText("We're reviewing your documents")).toBeOnTheScreen();
});
