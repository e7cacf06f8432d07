import { screen, waitFor } from "@testing-library/react-native";

import { DeleteAccountScreen } from "@/screens/delete-account/delete-account-screen";
import { useAuthStore } from "@/state/auth-store";
import { buildJob, buildPage } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

async function confirmDeletion() {
  await renderScreen(<DeleteAccountScreen />);
  await pressButton("Delete my account");
  await pressButton("Yes, delete it");
}

it("signs out after the account is deleted", async () => {
  fakeApi.on("DELETE /me", null);

  await confirmDeletion();

  await waitFor(() => expect(useAuthStore.getState().status).toBe("signedOut"));
});

it("stays signed in when the server refuses", async () => {
  fakeApi.fail("DELETE /me", 409, "open_jobs_exist");

  await confirmDeletion();

  await screen.findByText("Finish or cancel your open jobs first.");
  expect(useAuthStore.getState().status).toBe("signedIn");
});

it("disables deletion while a job is open", async () => {
  fakeApi.on("GET /jobs", buildPage([buildJob()]));

  await renderScreen(<DeleteAccountScreen />);

  await screen.findByText("Finish or cancel your open jobs first.");
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
});
