import { act, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { UnreadablePhotoError } from "@/api/files";
import { useOutboxStore } from "@/outbox/outbox-store";
import { buildJob, buildPage, buildShipmentRequest } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { FakeWebSocket } from "@test/fake-web-socket";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";
import { restartAppOffline } from "@test/restart";

jest.mock("expo-image-picker");

const JOB = buildJob({
  id: "j1",
  role: "provider",
  request: buildShipmentRequest(),
  status: "started",
  allowedActions: ["pick_up", "mark_undeliverable", "end_early"]
});
const WAITING_TEXT = "Saved, waiting to be sent";

let app;
let receivedSteps;

function acceptStep(action, changes) {
  fakeApi.on(`POST /jobs/j1/${action}`, ({ body }) => {
    receivedSteps.push({ action, ...body });
    fakeApi.on("GET /jobs/j1", { ...JOB, ...changes });
    return { ...JOB, ...changes };
  });
}

async function pickProofPhoto() {
  await pressButton("Picked up");
  await pressButton("Delivered");
  await pressButton("Open gallery");
}

async function deliverParcel() {
  await pickProofPhoto();
  await pressButton("Confirm delivery");
}

async function restoreConnection() {
  fakeApi.isReachable = true;
  app.adapters.uploadFile.mockResolvedValue({ status: 201, body: '{"url": "/files/proof"}' });
  await setNetworkType("cellular");
  await act(async () => FakeWebSocket.latest.emitHeartbeat());
}

beforeEach(async () => {
  receivedSteps = [];
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///proof.jpg" }] });
  fakeApi.on("GET /jobs", buildPage([JOB]));
  fakeApi.on("GET /jobs/j1", JOB);
  acceptStep("pick-up", { status: "picked_up", allowedActions: ["complete"] });
  acceptStep("complete", { status: "completed" });
  app = await renderApp({ role: "provider" });
  await screen.findByText("Collect the shipment");

  fakeApi.isReachable = false;
  app.adapters.uploadFile.mockRejectedValue(new Error("Offline"));
  await setNetworkType("none");
});

it("says that a pick-up is waiting", async () => {
  await pressButton("Picked up");

  expect(await screen.findByText("Pickup saved, waiting to be sent.")).toBeOnTheScreen();
});

it("keeps the proof photo when its sheet is closed", async () => {
  await pickProofPhoto();
  await pressButton("Not yet");
  await pressButton("Delivered");

  await pressButton("Confirm delivery");

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

it("keeps the proof photo when the pick-up is confirmed meanwhile", async () => {
  await pickProofPhoto();
  await restoreConnection();
  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));

  await pressButton("Confirm delivery");

  expect(receivedSteps).toContainEqual({ action: "complete", proofPhotoUrl: "/files/proof" });
});

it("offers no other ending while a completion is waiting", async () => {
  await deliverParcel();

  expect(screen.queryByRole("button", { name: /Delivered|End early|Can't deliver/ })).toBeNull();
});

it("still says that the completion is waiting after a restart", async () => {
  await deliverParcel();

  await restartAppOffline(app);

  expect(await screen.findByText(WAITING_TEXT)).toBeOnTheScreen();
});

it("sends the pick-up and then the proof when the connection returns after a restart", async () => {
  await deliverParcel();
  await restartAppOffline(app);

  await restoreConnection();

  await screen.findByRole("button", { name: /Skip|Done/ });
  expect(receivedSteps).toEqual([
    { action: "pick-up" },
    { action: "complete", proofPhotoUrl: "/files/proof" }
  ]);
});

it("drops a step of a job that the customer has ended meanwhile", async () => {
  await pressButton("Picked up");
  fakeApi.fail("POST /jobs/j1/pick-up", 409, "action_not_allowed");

  await restoreConnection();

  await waitFor(() => expect(useOutboxStore.getState().entries).toEqual([]));
});

it("lets the provider redo a delivery whose photo is unreadable", async () => {
  await deliverParcel();
  app.adapters.uploadFile.mockRejectedValueOnce(new UnreadablePhotoError("No such file"));
  await restoreConnection();

  await pressButton("Redo this step");

  expect(await screen.findByRole("button", { name: "Delivered" })).toBeOnTheScreen();
});
