import { screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";

import { startRequestDraft, useRequestDraftStore } from "@/state/request-draft-store";
import { buildThread } from "@test/chat-factories";
import {
  buildJob,
  buildPage,
  buildShipmentRequest,
  ELLAURI_350,
  TEATRO_SOLIS
} from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderApp } from "@test/render";
import { restartApp } from "@test/restart";

jest.mock("expo-image-picker");

const PICKER_RESULT = { canceled: false, assets: [{ uri: "file:///box.jpg" }] };

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  // The process that opened the camera never receives its result.
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
});

async function openCameraFromShipmentStep() {
  startRequestDraft({ service: "parcel", pickup: TEATRO_SOLIS, dropoff: ELLAURI_350 });
  const app = await renderApp({ url: "/requests/new/shipment" });
  await enterText("Weight (kg)", "2,5");
  await pressButton("Take a photo");
  return app;
}

describe("after a restart while the request form's camera is open", () => {
  beforeEach(async () => restartApp(await openCameraFromShipmentStep()));

  it("reopens the step with its typed values", async () => {
    expect(await screen.findByLabelText("Weight (kg)")).toHaveDisplayValue("2.5 kg");
  });

  it("attaches the photo to the draft", async () => {
    await waitFor(() => expect(useRequestDraftStore.getState().photoUrl).toBe("/files/uploaded"));
  });

  it("leads back to the draft's route", async () => {
    await pressButton("Back");

    expect(await screen.findByLabelText("Drop-off: José Ellauri 350")).toBeOnTheScreen();
  });
});

it("restores the draft when the camera returned no photo", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);

  await restartApp(await openCameraFromShipmentStep());

  expect(await screen.findByLabelText("Weight (kg)")).toHaveDisplayValue("2.5 kg");
});

it("opens Home after a restart that follows a finished pick", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);

  await restartApp(await openCameraFromShipmentStep());

  await screen.findByText("Where to?");
  expect(useRequestDraftStore.getState().id).toBeNull();
});

it("completes a parcel with a proof photo that a restart interrupted", async () => {
  const request = buildShipmentRequest();
  const job = buildJob({
    id: "j1",
    role: "provider",
    status: "picked_up",
    allowedActions: ["complete"],
    request
  });
  fakeApi.on("GET /jobs", buildPage([job]));
  fakeApi.on("GET /jobs/j1", job);
  const app = await renderApp({ role: "provider" });
  await pressButton("Delivered");
  await pressButton("Take a photo");
  await restartApp(app);

  await pressButton("Confirm delivery");

  expect(app.adapters.uploadFile.mock.calls).toMatchObject([[{ fileUri: "file:///box.jpg" }]]);
});

it("attaches a chat photo that a restart interrupted", async () => {
  fakeApi.on("GET /threads/t1", buildThread({ id: "t1" }));
  fakeApi.on("GET /threads/t1/messages", buildPage());
  const app = await renderApp({ url: "/threads/t1" });
  await pressButton("Add a photo");
  await pressButton("Take a photo");

  await restartApp(app);

  expect(await screen.findByRole("button", { name: "Remove the photo" })).toBeOnTheScreen();
});
