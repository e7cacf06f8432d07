import { act, screen } from "@testing-library/react-native";

import { ActiveJobScreen } from "@/screens/active-job/active-job-screen";
import { saveJobPin } from "@/state/job-pin-store";
import { buildJob, buildTimestamp, ELLAURI_350 } from "@test/factories";
import { createFakeAdapters } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { enterText, pressButton } from "@test/interactions";
import { renderJobScreen } from "@test/render-job";

async function renderActiveJob(overrides, options) {
  const job = buildJob({ id: "j1", ...overrides });
  await renderJobScreen(ActiveJobScreen, job, options);
  return job;
}

function buildPoint(overrides) {
  return { lat: ELLAURI_350.lat, lng: ELLAURI_350.lng, at: buildTimestamp(), ...overrides };
}

it("shows the pickup address while the provider is on the way", async () => {
  await renderActiveJob();

  expect(screen.getByLabelText("Pickup: Teatro Solís")).toBeOnTheScreen();
});

describe("the PIN", () => {
  it("is shown from the secure store", async () => {
    await renderActiveJob();

    await act(() => saveJobPin({ jobId: "j1", pin: "4821", pinVersion: 1 }));

    expect(screen.getByText("4821")).toBeOnTheScreen();
  });

  it("is hidden once another device has replaced it", async () => {
    await renderActiveJob({ pinVersion: 2 });

    await act(() => saveJobPin({ jobId: "j1", pin: "4821", pinVersion: 1 }));

    expect(screen.queryByText("4821")).not.toBeOnTheScreen();
  });

  it("can be replaced when the device does not hold it", async () => {
    const job = await renderActiveJob();
    fakeApi.on("POST /jobs/j1/regenerate-pin", { ...job, pinVersion: 2, pin: "0937" });

    await pressButton("Show a new PIN");

    expect(await screen.findByText("0937")).toBeOnTheScreen();
  });

  it("reports the lock to the customer", async () => {
    const job = await renderActiveJob({ status: "arrived" });
    fakeApi.on("GET /jobs/j1", { ...job, pinLockedUntil: buildTimestamp(300) });

    await emitEvent("pin.locked", { jobId: "j1" });

    expect(await screen.findByText(/Too many wrong PINs/)).toBeOnTheScreen();
  });
});

describe("the provider's position", () => {
  it("sets the ETA", async () => {
    await renderActiveJob();

    await emitEvent("track.point", { jobId: "j1", ...buildPoint() });

    expect(await screen.findByText("17 min")).toBeOnTheScreen();
  });

  it("moves the marker without rendering the map again", async () => {
    const { map } = createFakeAdapters();
    const MapView = jest.fn(map.MapView);
    await renderActiveJob({}, { adapters: { map: { ...map, MapView } } });
    MapView.mockClear();
    const point = buildPoint();

    await emitEvent("track.point", { jobId: "j1", ...point });

    expect(await screen.findByTestId("provider-marker")).toHaveProp("position", point);
    expect(MapView).not.toHaveBeenCalled();
  });

  it("is the newest point, whatever the order of arrival", async () => {
    await renderActiveJob();
    const newestPoint = buildPoint();

    await emitEvent("track.point", { jobId: "j1", ...newestPoint });
    await emitEvent("track.point", { jobId: "j1", ...buildPoint({ at: buildTimestamp(-10) }) });

    expect(await screen.findByTestId("provider-marker")).toHaveProp("position", newestPoint);
  });

  it("shows its age when it is stale", async () => {
    await renderActiveJob({ providerPosition: buildPoint({ at: buildTimestamp(-180) }) });

    expect(screen.getByText("Last seen 3 min ago")).toBeOnTheScreen();
  });
});

describe("cancellation", () => {
  it("requires a reason", async () => {
    await renderActiveJob();

    await pressButton("Cancel trip");

    expect(screen.getByRole("button", { name: "Yes, cancel trip" })).toBeDisabled();
  });

  it("sends a typed reason", async () => {
    const job = await renderActiveJob();
    fakeApi.on("POST /jobs/j1/cancel", { ...job, status: "cancelled" });

    await pressButton("Cancel trip");
    await pressButton("Another reason");
    await enterText("Your reason", " Took the bus ");
    await pressButton("Yes, cancel trip");

    await screen.findByText("Trip cancelled");
    expect(fakeApi.getRequests("POST /jobs/j1/cancel")[0].body).toEqual({ reason: "Took the bus" });
  });

  it("is not offered when the server does not allow it", async () => {
    await renderActiveJob({ status: "started", allowedActions: [] });

    expect(screen.queryByRole("button", { name: "Cancel trip" })).not.toBeOnTheScreen();
  });

  it("names the provider who cancelled", async () => {
    const job = await renderActiveJob();
    fakeApi.on("GET /jobs/j1", { ...job, status: "cancelled", cancelledBy: job.provider.id });

    await emitEvent("job.status", { jobId: "j1" });

    expect(await screen.findByText("Martín cancelled the trip")).toBeOnTheScreen();
  });
});
