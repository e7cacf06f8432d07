import { waitFor } from "@testing-library/react-native";

import { syncServerClock } from "@/api/server-clock";
import { syncReminders } from "@/notifications/reminders";
import { buildJob, buildPage, buildRequest, buildTimestamp } from "@test/factories";
import { createFakeAdapters } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { renderScreen } from "@test/render";

const HOUR_MS = 3_600_000;

function buildUpcomingJob(hoursAhead, overrides) {
  const request = buildRequest({ scheduledAt: buildTimestamp(hoursAhead * 3600) });
  return buildJob({ id: "j1", isActive: false, request, ...overrides });
}

it.each(["customer", "provider"])("schedules the reminder of a %s's job", async (role) => {
  fakeApi.on("GET /jobs", buildPage([buildUpcomingJob(3, { role })]));

  const { adapters } = await renderScreen(null);

  await waitFor(() =>
    expect([...adapters.pushGateway.payloads.values()]).toMatchObject([{ path: "/jobs/j1" }])
  );
});

describe("syncReminders", () => {
  let pushGateway;

  beforeEach(() => {
    jest.useFakeTimers({ now: new Date("2027-01-15T12:00:00Z") });
    ({ pushGateway } = createFakeAdapters());
  });

  it("schedules one hour before the pickup", async () => {
    await syncReminders([buildUpcomingJob(3)]);

    expect(pushGateway.payloads.get("reminder:j1").showAt).toBe(Date.now() + 2 * HOUR_MS);
  });

  it("compensates for a device clock that is behind", async () => {
    syncServerClock(new Date(Date.now() + HOUR_MS).toUTCString());

    await syncReminders([buildUpcomingJob(3)]);

    expect(pushGateway.payloads.get("reminder:j1").showAt).toBe(Date.now() + HOUR_MS);
  });

  it("does not repeat a reminder whose time has passed", async () => {
    await syncReminders([buildUpcomingJob(0.5)]);

    expect(pushGateway.send).not.toHaveBeenCalled();
  });

  it.each([
    ["closed", []],
    ["active", [buildUpcomingJob(1.5, { isActive: true })]]
  ])("cancels the reminder of a job that is %s", async (_state, openJobs) => {
    await syncReminders([buildUpcomingJob(1.5)]);

    await syncReminders(openJobs);

    expect(await pushGateway.listScheduledIds()).toEqual([]);
  });
});
