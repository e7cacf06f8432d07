import { screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { ShipmentStep } from "@/screens/new-request/shipment-step";
import { startRequestDraft } from "@/state/request-draft-store";
import { buildTimestamp, ELLAURI_350 } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton, pressElement } from "@test/interactions";
import { pickDate } from "@test/pick-date";
import { renderApp, renderScreen } from "@test/render";

import { mockRequestFormApi } from "./request-form";

jest.mock("expo-image-picker");

const SECONDS_PER_DAY = 24 * 60 * 60;

function renderShipmentStep(service, renderOptions) {
  startRequestDraft({ service });
  return renderScreen(<ShipmentStep />, renderOptions);
}

async function openShipmentStep(tileName) {
  await renderApp();
  await pressButton(tileName);
  await pressButton(/^Drop-off/);
  await pressButton(ELLAURI_350.label);
  await screen.findByLabelText("Pickup: Teatro Solís");
  await pressButton("Continue");
}

async function describeLoad(weightText) {
  await pressElement("radio", /^Medium/);
  await enterText("Weight (kg)", weightText);
}

async function postRequest() {
  await pressButton("Continue");
  await pressButton("Post request");
  return fakeApi.getRequests("POST /requests")[0].body;
}

beforeEach(() => {
  mockRequestFormApi();
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///box.jpg" }] });
});

it("posts a parcel with its size, weight, photo and recipient", async () => {
  await openShipmentStep("Parcel");
  await describeLoad("2,5");
  await pressButton("Open gallery");
  await enterText("Recipient's name (optional)", " Sofía ");

  expect(await postRequest()).toMatchObject({
    service: "parcel",
    sizeClass: "medium",
    weightKg: 2.5,
    photoUrl: "/files/uploaded",
    recipientName: "Sofía"
  });
});

it("posts a delivery without any shipment detail", async () => {
  await openShipmentStep("Delivery");

  expect(await postRequest()).toMatchObject({ service: "delivery", recipientName: null });
});

it("requires the size of a parcel", async () => {
  await renderShipmentStep("parcel");
  await enterText("Weight (kg)", "2");

  await pressButton("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent("Choose the closest size.");
});

it.each([
  ["", "Enter the weight in kilos, such as 2.5."],
  ["0", "Enter the weight in kilos, such as 2.5."],
  ["30001", "A shipment can weigh up to 30,000 kg."]
])("refuses the weight %j", async (weightText, expectedMessage) => {
  await renderShipmentStep("parcel");
  await describeLoad(weightText);

  await pressButton("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it.each([-1, 31])("refuses a move that is scheduled %d days ahead", async (dayCount) => {
  await renderShipmentStep("freight");
  await describeLoad("250");
  await pressButton("Schedule");
  await pickDate("Pickup time", new Date(buildTimestamp(dayCount * SECONDS_PER_DAY)));

  await pressButton("Continue");

  expect(await screen.findByRole("alert")).toHaveTextContent(/within the next 30 days/);
});

it("quotes freight at the typed weight", async () => {
  await openShipmentStep("Freight & moving");
  await describeLoad("250");

  await pressButton("Continue");

  expect(fakeApi.getRequests("POST /quotes").at(-1).body.weightKg).toBe(250);
});

it("keeps the weight after going back to the route", async () => {
  await openShipmentStep("Parcel");
  await describeLoad("2,5");
  await pressButton("Back");

  await pressButton("Continue");

  expect(await screen.findByLabelText("Weight (kg)")).toHaveDisplayValue("2.5 kg");
});

it("blocks the next step while the photo uploads", async () => {
  const uploadFile = () => new Promise(() => {});
  await renderShipmentStep("delivery", { adapters: { uploadFile }, hasFakeTimers: true });

  await pressButton("Open gallery");

  expect(await screen.findByRole("button", { name: "Continue", busy: true })).toBeDisabled();
});
