import { screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";

import { ProviderJobScreen } from "@/screens/provider-job/provider-job-screen";
import { buildJob, buildRequest, buildShipmentRequest, buildTimestamp } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { advanceClock, pressButton } from "@test/interactions";
import { renderJobScreen } from "@test/render-job";

jest.mock("expo-image-picker");

function renderProviderJob(overrides, options) {
  const job = buildJob({ id: "j1", role: "provider", ...overrides });
  fakeApi.on("POST /jobs/j1/complete", { ...job, status: "completed" });
  return renderJobScreen(ProviderJobScreen, job, options);
}

function getCompletions() {
  return fakeApi.getRequests("POST /jobs/j1/complete").map(({ body }) => body);
}

describe("a shipment that is picked up", () => {
  function renderShipment(service) {
    return renderProviderJob({
      request: buildShipmentRequest({ service }),
      status: "picked_up",
      allowedActions: ["complete", "mark_undeliverable", "end_early"]
    });
  }

  it("names its recipient", async () => {
    await renderShipment("parcel");

    expect(screen.getByText("For Sofía Rodríguez")).toBeOnTheScreen();
  });

  it.each([
    ["parcel", 0],
    ["delivery", 1],
    ["freight", 1]
  ])("of service=%s sends %d completions without a photo", async (service, expectedCount) => {
    await renderShipment(service);
    await pressButton("Delivered");

    await pressButton("Confirm delivery");

    expect(getCompletions()).toHaveLength(expectedCount);
  });

  it("is delivered with its proof photo", async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///proof.jpg" }] });
    await renderShipment("parcel");
    await pressButton("Delivered");
    await pressButton("Open gallery");

    await pressButton("Confirm delivery");

    expect(getCompletions()).toEqual([{ proofPhotoUrl: "/files/uploaded" }]);
  });

  it.each([
    ["undeliverable", "Can't deliver", "Wrong address", "Mark as undeliverable"],
    ["ended_early", "End early", "Vehicle problem", "Yes, end it now"]
  ])("closes with outcome=%s and its reason", async (outcome, openName, reason, confirmName) => {
    await renderShipment("parcel");
    await pressButton(openName);
    await pressButton(reason);

    await pressButton(confirmName);

    expect(getCompletions()).toEqual([{ outcome, reason }]);
  });
});

describe("a ride with two stops", () => {
  const stops = [
    { lat: -34.9044, lng: -56.1882, label: "Yaguarón 1407" },
    { lat: -34.9058, lng: -56.1913, label: "Plaza Cagancha" }
  ];

  function renderRide(options) {
    const request = buildRequest({ stops });
    return renderProviderJob({ request, status: "started", allowedActions: ["complete"] }, options);
  }

  it.each([
    [[], "Yaguarón 1407"],
    [["Stop 1 done"], "Plaza Cagancha"],
    [["Stop 1 done", "Stop 2 done"], "José Ellauri 350"],
    [["Stop 1 done", "Undo"], "Yaguarón 1407"]
  ])("navigates after %j to %s", async (buttonNames, expectedAddress) => {
    await renderRide();

    for (const name of buttonNames) await pressButton(name);

    expect(screen.getByLabelText(/^Navigate to/)).toHaveAccessibleName(
      `Navigate to ${expectedAddress}`
    );
  });

  it("disables the next stop's button for the duration of a double tap", async () => {
    jest.useFakeTimers();
    await renderRide({ hasFakeTimers: true });

    await pressButton("Stop 1 done");

    expect(screen.getByRole("button", { name: "Stop 2 done" })).toBeDisabled();
  });
});

it("enables Set off at earliestActivationAt", async () => {
  jest.useFakeTimers();
  await renderProviderJob(
    {
      request: buildShipmentRequest({ service: "freight", scheduledAt: buildTimestamp(7210) }),
      isActive: false,
      allowedActions: ["cancel"],
      earliestActivationAt: buildTimestamp(10)
    },
    { hasFakeTimers: true }
  );
  expect(screen.getByRole("button", { name: "Set off" })).toBeDisabled();

  await advanceClock(11);

  await waitFor(() => expect(screen.getByRole("button", { name: "Set off" })).toBeEnabled());
});
