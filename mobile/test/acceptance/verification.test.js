import { screen, waitFor } from "@testing-library/react-native";
import dayjs from "dayjs";

import { useAuthStore } from "@/state/auth-store";
import { enterText, pressButton, pressElement } from "@test/interactions";
import { pickDate } from "@test/pick-date";

import {
  completeProfileSetup,
  confirmNewPhone,
  fillPhotoField,
  signInWithNewPhone
} from "./new-account";
import { createClient, createCustomer, createOnlineProvider, openApp, postRide } from "./scenario";

jest.mock("expo-image-picker");

// The test server issues documents that are valid for this many days.
const DOCUMENT_VALIDITY_DAYS = 365;
const SECONDS_PER_DAY = 86_400;

describe("an online provider's insurance", () => {
  let provider;

  beforeEach(async () => {
    provider = await createOnlineProvider();
  });

  async function setInsuranceExpiry({ daysFromToday }) {
    const { userId } = await provider.client.get("/provider");
    await createClient().post("/test/backdate", {
      table: "documents",
      where: { provider_id: userId, type: "insurance" },
      columns: ["expires_at"],
      seconds: (DOCUMENT_VALIDITY_DAYS - daysFromToday) * SECONDS_PER_DAY
    });
  }

  it("sets the provider pending and offline when the nightly check finds it expired", async () => {
    await openApp(provider, { role: "provider" });
    await screen.findByText("You're online");
    await setInsuranceExpiry({ daysFromToday: -1 });

    await createClient().post("/test/tasks/expire-documents");

    await screen.findByText(/^Insurance has expired/);
    expect(screen.getByRole("switch", { name: "Online", checked: false })).toBeDisabled();
    expect(await provider.client.get("/provider")).toMatchObject({
      status: "pending",
      online: false
    });
  });

  it("shows a warning 14 days before it expires", async () => {
    await setInsuranceExpiry({ daysFromToday: 14 });

    await openApp(provider, { role: "provider" });

    expect(await screen.findByText(/^Insurance expires on/)).toBeOnTheScreen();
  });
});

it("takes a new number through a rejection and a resubmission to seeing a request", async () => {
  const { token } = await createClient().post("/test/users", { isReviewer: true });
  const reviewer = createClient(token);
  await signInWithNewPhone();
  await completeProfileSetup();
  await startVerification();
  await sendEveryItem();
  await screen.findByRole("progressbar", { name: "2 of 9 done · 7 in review" });

  const [idFront] = await fetchSubmissions();
  await reviewer.post(`/staff/documents/${idFront.id}/reject`, { reason: "A corner is cut off" });
  await pressButton(/Not accepted: A corner is cut off/);
  await sendPhoto({ cameraButton: "Take a new photo" });
  await pressButton("Back");
  await screen.findByRole("switch", { name: "Online", disabled: true });

  for (const { id } of await fetchSubmissions()) {
    await reviewer.post(`/staff/documents/${id}/approve`);
  }
  await pressElement("switch", "Online");
  await screen.findByText("You're online");
  const { customer } = await postRide(await createCustomer());

  expect(await screen.findByText(customer.name)).toBeOnTheScreen();
});

async function startVerification() {
  await pressElement("tab", "Profile");
  await pressButton("Switch to provider");
  await pressButton("Start verification");
  await pressElement("checkbox", /^Ride/);
  await pressButton("Continue");
}

async function sendEveryItem() {
  for (const name of ["ID front", "ID back"]) {
    await pressButton(`Next: ${name}`);
    await sendPhoto();
  }
  await pressButton("Next: Face check");
  await sendPhoto({ cameraButton: "Agree and open the camera" });
  await pressButton("Next: WhatsApp number");
  await confirmNewPhone();
  await pressButton("Next: Criminal record");
  await sendPhoto({ hasExpiryDate: true });
  await pressButton("Next: Vehicle details");
  await saveVehicle();
  for (const name of ["Insurance", "Professional licence", "Vehicle inspection"]) {
    await pressButton(`Next: ${name}`);
    await sendPhoto({ hasExpiryDate: true });
  }
}

async function sendPhoto({ cameraButton = "Take a photo", hasExpiryDate = false } = {}) {
  await pressButton(cameraButton);
  await pressButton("Take the photo");
  if (hasExpiryDate) await pickDate("Expiry date", dayjs().add(1, "year").toDate());
  await pressButton("Send for review");
  await waitFor(() => expect(screen).toHavePathname("/onboarding"));
}

async function saveVehicle() {
  await enterText("Make", "Chevrolet");
  await enterText("Model", "Onix");
  await enterText("Colour", "White");
  // A plate can be online under one provider at a time, and both platforms share the server.
  await enterText("Plate", useAuthStore.getState().userId.slice(0, 8));
  await enterText("Maximum load", "300");
  await fillPhotoField();
  await pressButton("Save");
}

/** Returns the documents of the signed-in provider that await a decision, the ID front first. */
async function fetchSubmissions() {
  const { checklist } = await createClient(useAuthStore.getState().token).get("/provider");
  return checklist.map((item) => item.submission).filter(Boolean);
}
