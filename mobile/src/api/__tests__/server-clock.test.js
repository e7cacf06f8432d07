import { screen } from "@testing-library/react-native";

import { getServerTime, syncServerClock } from "@/api/server-clock";
import { buildJob, buildPage, buildTimestamp } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { renderApp } from "@test/render";
import { restartAppOffline, waitUntilPersisted } from "@test/restart";
import { terminateApp } from "@test/terminate-app";

const SECONDS_PER_HOUR = 3600;

function buildDateHeader(offsetSeconds) {
  return new Date(buildTimestamp(offsetSeconds)).toUTCString();
}

it.each([-3, 3])("counts down after an offline restart with an offset of %d h", async (hours) => {
  const offsetSeconds = hours * SECONDS_PER_HOUR;
  const job = buildJob({ id: "j1", pinLockedUntil: buildTimestamp(offsetSeconds + 298) });
  const headers = { date: buildDateHeader(offsetSeconds) };
  fakeApi.on("GET /jobs", buildPage([job]));
  fakeApi.respond("GET /jobs/j1", { status: 200, data: job, headers });
  const app = await renderApp();
  await waitUntilPersisted('["live","job","j1"]');

  await restartAppOffline(app);

  expect(await screen.findByText(/\b4:\d\d\b/)).toBeOnTheScreen();
});

it("prefers a measured offset to the stored one", async () => {
  syncServerClock(buildDateHeader(SECONDS_PER_HOUR));
  await terminateApp();
  syncServerClock(buildDateHeader(0));

  await renderApp({ hasFakeTimers: true });

  expect(getServerTime()).toBe(Date.now());
});
