import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { enqueueWrite } from "@/outbox/outbox";
import { signOut } from "@/state/auth-store";
import { setAppState } from "@test/app-state";
import { buildJob, buildPage, buildProvider, buildUser } from "@test/factories";
import { createFakeLocation } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { emitEvent, FakeWebSocket } from "@test/fake-web-socket";
import { advanceClock } from "@test/interactions";
import { renderScreen } from "@test/render";

const POINTS_ROUTE = "POST /track-points";
const SCENARIOS = {
  "a provider in a job": { job: { role: "provider" }, trackingMode: "job" },
  "a customer who has shared": { job: { sharesLocation: true }, trackingMode: "job" },
  "an idle online provider": { online: true, trackingMode: "availability" },
  "a customer who has not shared": { job: {}, trackingMode: "none" },
  "an offline provider": { trackingMode: "none" }
};

function serveScenario(name) {
  const { job, online = false, trackingMode } = SCENARIOS[name];
  const jobs = job ? [buildJob({ id: "j1", ...job })] : [];
  fakeApi.on("GET /jobs", buildPage(jobs));
  if (job) fakeApi.on("GET /jobs/j1", jobs[0]);
  fakeApi.on("GET /provider", buildProvider({ online }));
  fakeApi.on(POINTS_ROUTE, { trackingMode });
}

async function startSession(location = createFakeLocation()) {
  const user = buildUser({ roles: ["customer", "provider"] });
  await renderScreen(null, { user, adapters: { location }, hasFakeTimers: true });
  FakeWebSocket.latest.emitHeartbeat();
  // The list of jobs loads in the first step, and each job in the second.
  await advanceClock(0.001);
  await advanceClock(0.001);
  return location;
}

function listReportedPoints() {
  const sentPoints = FakeWebSocket.instances.flatMap((socket) =>
    socket.sentMessages.map(({ data }) => data)
  );
  return [...sentPoints, ...fakeApi.getRequests(POINTS_ROUTE).flatMap(({ body }) => body.points)];
}

/** Emits a fix each second for a minute, as iOS does, and returns how many were reported. */
async function countReportsPerMinute(location) {
  const previousCount = listReportedPoints().length;
  for (let second = 0; second < 60; second += 1) {
    jest.setSystemTime(Date.now() + 1000);
    await location.moveTo(location.position);
  }
  return listReportedPoints().length - previousCount;
}

it.each([
  ["a provider in a job", "active", 12],
  ["a provider in a job", "background", 4],
  ["a customer who has shared", "active", 12],
  ["a customer who has shared", "background", 4],
  ["an idle online provider", "active", 2],
  ["an idle online provider", "background", 2],
  ["a customer who has not shared", "active", 0],
  ["an offline provider", "active", 0]
])("reports %s in app state %j %d times a minute", async (scenario, appState, expectedCount) => {
  serveScenario(scenario);
  const location = await startSession();

  await setAppState(appState);

  expect(await countReportsPerMinute(location)).toBe(expectedCount);
});

it("changes to the job's interval when an offer is accepted in the background", async () => {
  serveScenario("an idle online provider");
  const location = await startSession();
  await setAppState("background");

  serveScenario("a provider in a job");
  await countReportsPerMinute(location);

  expect(await countReportsPerMinute(location)).toBe(4);
});

it("uses the socket in the foreground", async () => {
  serveScenario("a provider in a job");
  const location = await startSession();
  await advanceClock(5);

  await location.moveTo({ lat: 1, lng: 2 });

  expect(FakeWebSocket.latest.sentMessages.at(-1)).toMatchObject({
    type: "track.point",
    data: { lat: 1, lng: 2 }
  });
});

it("posts 60 buffered points in one call as soon as the socket reconnects", async () => {
  serveScenario("a provider in a job");
  const location = await startSession();
  const positions = Array.from({ length: 60 }, (_, index) => ({ lat: 0, lng: index }));
  FakeWebSocket.latest.emitClose();
  fakeApi.disconnect(POINTS_ROUTE);
  for (const position of positions) {
    jest.setSystemTime(Date.now() + 5000);
    await location.moveTo(position);
  }
  const storePoints = jest.fn(() => ({ trackingMode: "job" }));
  fakeApi.on(POINTS_ROUTE, storePoints);

  await advanceClock(1);
  FakeWebSocket.latest.emitHeartbeat();
  await advanceClock(0);

  expect(storePoints.mock.calls).toMatchObject([[{ body: { points: positions } }]]);
});

describe("the updates start", () => {
  it("as soon as a customer's share is queued", async () => {
    serveScenario("a customer who has not shared");
    fakeApi.disconnect("POST /safety-events");
    const location = await startSession();

    await enqueueWrite("safetyEvent", { jobId: "j1", kind: "share" });
    await advanceClock(0);

    expect(location.isUpdating).toBe(true);
  });

  it("on return from settings with the permission granted", async () => {
    serveScenario("a provider in a job");
    const location = await startSession(createFakeLocation({ permission: "denied" }));
    await setAppState("background");

    location.setPermission("granted");
    await setAppState("active");
    await advanceClock(1);

    expect(location.isUpdating).toBe(true);
  });

  it("after a failed attempt", async () => {
    serveScenario("an idle online provider");
    const location = createFakeLocation();
    jest.spyOn(location, "startUpdates").mockRejectedValueOnce(new Error("Services are off"));
    await startSession(location);

    await advanceClock(5);

    expect(location.isUpdating).toBe(true);
  });
});

describe("the updates stop", () => {
  it("when the job closes", async () => {
    serveScenario("a provider in a job");
    const location = await startSession();

    serveScenario("an offline provider");
    await emitEvent("job.status", { jobId: "j1" });
    await advanceClock(1);

    expect(location.isUpdating).toBe(false);
  });

  it("on sign-out", async () => {
    serveScenario("an idle online provider");
    const location = await startSession();

    await signOut();

    expect(location.isUpdating).toBe(false);
  });

  it("when an earlier process left them running without need", async () => {
    serveScenario("an offline provider");

    const location = await startSession(createFakeLocation({ isUpdating: true }));

    expect(location.isUpdating).toBe(false);
  });
});

describe("the updates continue", () => {
  it("between a customer's share and the refetch of the job", async () => {
    serveScenario("a customer who has not shared");
    const location = await startSession();
    fakeApi.on("POST /safety-events", {});
    fakeApi.disconnect("GET /jobs/j1");

    await enqueueWrite("safetyEvent", { jobId: "j1", kind: "share" });
    await advanceClock(1);

    expect(location.isUpdating).toBe(true);
  });

  it("when the provider's status cannot be loaded", async () => {
    fakeApi.disconnect("GET /provider");

    const location = await startSession(createFakeLocation({ isUpdating: true }));

    expect(location.isUpdating).toBe(true);
  });

  it("when the React tree unmounts", async () => {
    serveScenario("a provider in a job");
    const location = await startSession();

    screen.unmount();

    expect(location.isUpdating).toBe(true);
  });
});

it("deletes the buffered points on sign-out", async () => {
  serveScenario("a provider in a job");
  fakeApi.disconnect(POINTS_ROUTE);
  const location = await startSession();
  await setAppState("background");
  await countReportsPerMinute(location);

  await signOut();

  expect(await AsyncStorage.getItem("trackPoints")).toBeNull();
});
