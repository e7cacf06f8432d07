import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";
import axios from "axios";
import { launchImageLibraryAsync } from "expo-image-picker";

import { buildTimestamp, ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { enterText, pressButton, pressElement } from "@test/interactions";
import { pickDate } from "@test/pick-date";
import { terminateApp } from "@test/terminate-app";

import { createCustomer, createOnlineProvider, openApp, postOffer, postRide } from "./scenario";
import { PHOTO_PATH, uploadFile } from "./upload-file";

jest.mock("expo-image-picker");

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_WEEK = 7 * 24 * SECONDS_PER_HOUR;

let customer;
let provider;

beforeEach(async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: PHOTO_PATH }] });
  [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
});

/** Matches `request` with the provider at the customer's price. The job includes the PIN. */
async function matchRequest(request) {
  const offer = await postOffer(provider, request, request.offeredPrice);
  return customer.client.post(`/offers/${offer.id}/accept`);
}

async function createShipmentJob(fields) {
  const route = { pickup: TEATRO_SOLIS, dropoff: ELLAURI_350 };
  const body = { id: randomUUID(), ...route, weightKg: 20, offeredPrice: 45000, ...fields };
  return matchRequest(await customer.client.post("/requests", body));
}

/** Posts a shipment to the saved Work address in the customer's app, then closes the app. */
async function postShipmentOnScreen(tileName, fillShipmentStep) {
  await customer.client.post("/me/saved-addresses", { kind: "work", ...ELLAURI_350 });
  await openApp(customer);
  await pressButton(tileName);
  await pressButton(/^Drop-off/);
  await pressButton(/^Work/);
  await screen.findByText(/ km · /);
  await pressButton("Continue");
  await fillShipmentStep();
  await pressButton("Continue");
  await enterText("Your price", "450");
  await pressButton("Post request");
  await screen.findByRole("header", { name: "Waiting for offers" });
  await terminateApp();
  return (await customer.client.get("/requests")).items[0];
}

async function collectShipmentOnScreen(job) {
  await pressButton("Arrived");
  await enterText("Enter customer PIN", job.pin);
  await pressButton("Picked up");
}

async function confirmDelivery() {
  await pressButton("Confirm delivery");
  await pressButton("Skip");
}

describe("a parcel that is completed with a proof photo", () => {
  beforeEach(async () => {
    const job = await createShipmentJob({ service: "parcel" });
    await openApp(provider, { role: "provider", adapters: { uploadFile } });
    await collectShipmentOnScreen(job);
    await pressButton("Delivered");
    await pressButton("Open gallery");
    await confirmDelivery();
    await terminateApp();

    await openApp(customer, { url: "/history" });
    await pressButton(/Delivered/);
  });

  it("lists every status with its time on the customer's timeline", async () => {
    const steps = await screen.findAllByRole("listitem");

    expect(steps.map(({ props }) => props.accessibilityLabel)).toEqual(
      ["Offer accepted", "Arrived at the pickup", "PIN confirmed", "Picked up", "Delivered"].map(
        (name) => expect.stringMatching(`^${name}: .*\\d:\\d\\d [AP]M$`)
      )
    );
  });

  it("lets the customer load the photo from the timeline", async () => {
    await pressButton("View the proof photo");
    const fullScreenImage = screen.getAllByLabelText("View the proof photo").at(-1);
    const [{ uri, headers }] = fullScreenImage.props.source;

    const response = await axios.get(uri, { headers, responseType: "arraybuffer" });

    expect(response.headers["content-type"]).toBe("image/jpeg");
  });
});

it("updates the timeline of a parcel that is under way", async () => {
  const job = await createShipmentJob({ service: "parcel" });
  await openApp(customer);
  await pressButton("Timeline");
  await screen.findByLabelText("Arrived at the pickup: not yet");

  await provider.client.post(`/jobs/${job.id}/arrive`);

  expect(await screen.findByLabelText(/^Arrived at the pickup: .*\d/)).toBeOnTheScreen();
});

it("adds a delivery to the provider's earnings, from the tile to the drop-off", async () => {
  const request = await postShipmentOnScreen("Delivery", () =>
    enterText("Recipient's name (optional)", "Sofía")
  );
  const job = await matchRequest(request);
  await openApp(provider, { role: "provider" });
  await collectShipmentOnScreen(job);
  await pressButton("Delivered");
  await screen.findByText("Have you delivered it to Sofía?");
  await confirmDelivery();

  await pressElement("tab", "Earnings");

  expect(await screen.findByRole("summary")).toHaveTextContent(/^\$450From 1 completed job$/);
});

describe("a scheduled move", () => {
  it("is delivered after the provider sets off", async () => {
    const request = await postShipmentOnScreen("Freight & moving", async () => {
      await pressButton("Schedule");
      await pickDate("Pickup time", new Date(buildTimestamp(SECONDS_PER_HOUR)));
      await pressElement("radio", /^Large/);
      await enterText("Weight (kg)", "120");
    });
    const job = await matchRequest(request);
    await openApp(provider, { role: "provider" });

    await pressButton("Set off");
    await collectShipmentOnScreen(job);
    await pressButton("Delivered");
    await confirmDelivery();

    const closedJob = await customer.client.get(`/jobs/${job.id}`);
    expect(closedJob).toMatchObject({ status: "completed", outcome: null });
  });

  it("does not block today's work when it is next week", async () => {
    await createShipmentJob({ service: "freight", scheduledAt: buildTimestamp(SECONDS_PER_WEEK) });
    const ride = await postRide(customer);

    await openApp(provider, { role: "provider", url: `/nearby/${ride.id}` });
    await pressButton(/^Accept at/);

    expect(await screen.findByText("Waiting for the customer to choose.")).toBeOnTheScreen();
  });
});
