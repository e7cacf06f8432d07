import { MAX_POINT_COUNT } from "@/location/point-buffer";
import { enqueueWrite } from "@/outbox/outbox";
import { listQueuedEntries } from "@/outbox/outbox-store";
import { SESSION_KEY } from "@/state/auth-store";
import { buildJob, buildPage, buildRequest, buildTimestamp } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import {
  emitNextFix,
  restartHeadless,
  serveEventLog,
  SESSION,
  startHeadlessApp
} from "@test/headless-app";

const POINTS_ROUTE = "POST /track-points";
let adapters;

function serveTrackingMode(trackingMode) {
  fakeApi.on(POINTS_ROUTE, { trackingMode });
}

function getLastPostedPoints() {
  return fakeApi.getRequests(POINTS_ROUTE).at(-1).body.points;
}

function listNotificationTitles() {
  return adapters.pushGateway.send.mock.calls.map(([, payload]) => payload.title);
}

function serveJobEvent(fields) {
  const job = buildJob({ id: "j1", role: "provider", ...fields });
  fakeApi.on("GET /jobs/j1", job);
  serveEventLog([{ type: "job.status", data: { jobId: "j1", status: job.status, actorId: "u2" } }]);
  return job;
}

/** Builds `count` fixes that are 15 s apart. `lng` holds the index. */
function buildFixes(count) {
  return Array.from({ length: count }, (_, index) => ({
    lat: 0,
    lng: index,
    timestamp: index * 15_000
  }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  serveTrackingMode("job");
  serveEventLog([]);
  fakeApi.on("GET /provider/requests", buildPage());
  adapters = await startHeadlessApp();
});

describe("a process without React or a socket", () => {
  it("posts the position with the stored token", async () => {
    await emitNextFix(adapters.location, { lat: -34.9, lng: -56.2 });

    expect(fakeApi.getRequests(POINTS_ROUTE)).toMatchObject([
      {
        headers: { Authorization: `Bearer ${SESSION.token}` },
        body: { points: [{ lat: -34.9, lng: -56.2, at: buildTimestamp() }] }
      }
    ]);
  });

  it("registers the push gateway for the stored user", async () => {
    await emitNextFix(adapters.location);

    expect(adapters.pushGateway.register.mock.calls).toEqual([[SESSION.userId]]);
  });

  it("dates a batch of fixes relative to the newest", async () => {
    await adapters.location.runTask(buildFixes(2));

    expect(getLastPostedPoints()).toMatchObject([
      { at: buildTimestamp(-15) },
      { at: buildTimestamp() }
    ]);
  });

  it("keeps reporting after the clock is set back", async () => {
    await emitNextFix(adapters.location);
    jest.setSystemTime(Date.now() - 3_600_000);

    await emitNextFix(adapters.location);

    expect(fakeApi.getRequests(POINTS_ROUTE)).toHaveLength(2);
  });

  it("flushes the outbox that an earlier process left", async () => {
    await emitNextFix(adapters.location);
    fakeApi.disconnect("POST /safety-events");
    await enqueueWrite("safetyEvent", { jobId: "j1", kind: "call" });
    adapters = await restartHeadless(adapters);
    fakeApi.on("POST /safety-events", {});

    await emitNextFix(adapters.location);

    expect(fakeApi.getRequests("POST /safety-events")).toHaveLength(2);
    expect(listQueuedEntries()).toEqual([]);
  });
});

describe("missed events", () => {
  beforeEach(() => emitNextFix(adapters.location));

  it("are fetched from the cursor of an earlier process", async () => {
    adapters = await restartHeadless(adapters);
    serveJobEvent({ status: "assigned" });

    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toEqual(["Lucía accepted your $300 offer"]);
  });

  it("are not notified again after a restart", async () => {
    serveJobEvent({ status: "assigned" });
    await emitNextFix(adapters.location);
    adapters = await restartHeadless(adapters);

    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toEqual([]);
  });

  it("are fetched with the next position after a failure", async () => {
    fakeApi.disconnect("GET /events");
    await emitNextFix(adapters.location);
    serveJobEvent({ status: "cancelled" });

    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toEqual(["Lucía cancelled"]);
  });

  it("schedule the reminder of a job that was accepted for later", async () => {
    const request = buildRequest({ scheduledAt: buildTimestamp(86_400) });
    fakeApi.on("GET /jobs", buildPage([serveJobEvent({ isActive: false, request })]));

    await emitNextFix(adapters.location);

    expect(await adapters.pushGateway.listScheduledIds()).toEqual(["reminder:j1"]);
  });
});

describe("nearby requests", () => {
  beforeEach(() => {
    serveTrackingMode("availability");
    fakeApi.on("GET /provider/requests", buildPage([buildRequest()]));
  });

  it("are notified once", async () => {
    await emitNextFix(adapters.location);
    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toEqual(["$265 · Ride · 3.0 km away"]);
  });

  it("are not notified again after a restart", async () => {
    await emitNextFix(adapters.location);
    adapters = await restartHeadless(adapters);

    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toEqual([]);
  });

  it("are notified three at a time", async () => {
    fakeApi.on("GET /provider/requests", buildPage(Array.from({ length: 20 }, buildRequest)));

    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toHaveLength(3);
  });

  it("are not fetched during a job", async () => {
    serveTrackingMode("job");

    await emitNextFix(adapters.location);

    expect(fakeApi.getRequests("GET /provider/requests")).toEqual([]);
  });
});

describe("the updates", () => {
  it("stop when the job closes in the background", async () => {
    await emitNextFix(adapters.location);
    serveTrackingMode("none");

    await emitNextFix(adapters.location);

    expect(adapters.location.isUpdating).toBe(false);
  });

  it("stop only after the cancellation is notified", async () => {
    await emitNextFix(adapters.location);
    serveTrackingMode("none");
    serveJobEvent({ status: "cancelled" });
    const stopUpdates = jest
      .spyOn(adapters.location, "stopUpdates")
      .mockImplementation(listNotificationTitles);

    await emitNextFix(adapters.location);

    expect(stopUpdates).toHaveReturnedWith(["Lucía cancelled"]);
  });

  it("stop with a notification when the server has set the provider offline", async () => {
    serveTrackingMode("availability");
    await emitNextFix(adapters.location);
    serveTrackingMode("none");

    await emitNextFix(adapters.location);

    expect(listNotificationTitles()).toEqual(["You're offline"]);
  });

  it("continue while the server has not received the customer's share", async () => {
    await emitNextFix(adapters.location);
    fakeApi.fail("POST /safety-events", 503, "unavailable");
    await enqueueWrite("safetyEvent", { jobId: "j1", kind: "share" });
    serveTrackingMode("none");

    await emitNextFix(adapters.location);

    expect(adapters.location.isUpdating).toBe(true);
  });

  it("stop when the server rejects the token", async () => {
    fakeApi.fail(POINTS_ROUTE, 401, "unauthenticated");

    await emitNextFix(adapters.location);

    expect(adapters.location.isUpdating).toBe(false);
  });

  it("stop when no session is stored", async () => {
    adapters.secureStore.items.clear();

    await emitNextFix(adapters.location);

    expect(adapters.location.isUpdating).toBe(false);
  });
});

describe("the point buffer", () => {
  it("survives a restart", async () => {
    fakeApi.disconnect(POINTS_ROUTE);
    await emitNextFix(adapters.location, { lat: 0, lng: 1 });
    adapters = await restartHeadless(adapters);
    serveTrackingMode("job");

    await emitNextFix(adapters.location, { lat: 0, lng: 2 });

    expect(getLastPostedPoints()).toMatchObject([{ lng: 1 }, { lng: 2 }]);
  });

  it("drops its oldest points when it is full", async () => {
    const fixes = buildFixes(MAX_POINT_COUNT + 10);

    await adapters.location.runTask(fixes);

    expect(getLastPostedPoints()).toMatchObject(fixes.slice(10).map(({ lng }) => ({ lng })));
  });

  it("posts a confirmed point only once", async () => {
    await emitNextFix(adapters.location);

    await emitNextFix(adapters.location);

    expect(getLastPostedPoints()).toHaveLength(1);
  });

  it.each([
    { status: 503, code: "unavailable", expectedCount: 2 },
    { status: 429, code: "rate_limited", expectedCount: 2 },
    { status: 422, code: "invalid_input", expectedCount: 1 }
  ])(
    "posts $expectedCount points after status=$status",
    async ({ status, code, expectedCount }) => {
      fakeApi.fail(POINTS_ROUTE, status, code);
      await emitNextFix(adapters.location);

      await emitNextFix(adapters.location);

      expect(getLastPostedPoints()).toHaveLength(expectedCount);
    }
  );
});

describe("a secure store that throws because the phone is locked", () => {
  let getItem;

  beforeEach(async () => {
    getItem = jest.spyOn(adapters.secureStore, "getItem").mockRejectedValue(new Error("Locked"));
    await emitNextFix(adapters.location, { lat: 0, lng: 1 });
  });

  it("does not sign the user out", () => {
    expect(JSON.parse(adapters.secureStore.items.get(SESSION_KEY))).toEqual(SESSION);
  });

  it("delays the point until the store is readable", async () => {
    getItem.mockRestore();

    await emitNextFix(adapters.location, { lat: 0, lng: 2 });

    expect(fakeApi.getRequests(POINTS_ROUTE)).toMatchObject([
      { body: { points: [{ lng: 1 }, { lng: 2 }] } }
    ]);
  });
});
