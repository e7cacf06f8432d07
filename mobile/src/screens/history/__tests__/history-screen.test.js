import { screen } from "@testing-library/react-native";

import { HistoryScreen } from "@/screens/history/history-screen";
import { buildJob, buildPage, buildShipmentRequest, buildTimestamp } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

function buildClosedJob(overrides) {
  return buildJob({
    request: buildShipmentRequest(),
    status: "completed",
    isActive: false,
    closedAt: buildTimestamp(),
    ...overrides
  });
}

/** Serves the page that is keyed by the request's cursor or, without one, by its state. */
function serveJobs(pages) {
  fakeApi.on("GET /jobs", ({ params }) => pages[params.cursor ?? params.state] ?? buildPage());
}

it.each(["customer", "provider"])("shows the empty state to a new %s", async (role) => {
  await renderScreen(<HistoryScreen />, { role });

  expect(await screen.findByText("No requests yet")).toBeOnTheScreen();
});

it("requests the jobs of the current role", async () => {
  await renderScreen(<HistoryScreen />, { role: "provider" });

  const request = fakeApi.getRequests("GET /jobs").find(({ params }) => params.state === "closed");
  expect(request.params.role).toBe("provider");
});

it.each([
  [{ outcome: null }, "Delivered"],
  [{ outcome: "undeliverable" }, "Undeliverable"],
  [{ outcome: "ended_early" }, "Ended early"],
  [{ status: "cancelled" }, "Cancelled"]
])("labels a parcel with %j as %s", async (overrides, expectedLabel) => {
  serveJobs({ closed: buildPage([buildClosedJob(overrides)]) });

  await renderScreen(<HistoryScreen />);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  serveJobs({
    closed: { items: [buildClosedJob()], nextCursor: "secondPage" },
    secondPage: buildPage([buildClosedJob({ agreedPrice: 77700 })])
  });

  await renderScreen(<HistoryScreen />);

  expect(await screen.findByText("$777")).toBeOnTheScreen();
});

it("lists the active job before upcoming jobs, which are in order of time", async () => {
  function buildUpcomingJob(offsetSeconds, agreedPrice) {
    const request = buildShipmentRequest({ scheduledAt: buildTimestamp(offsetSeconds) });
    return buildJob({ request, isActive: false, agreedPrice });
  }
  const jobs = [
    buildUpcomingJob(9000, 300),
    buildUpcomingJob(60, 200),
    buildJob({ agreedPrice: 100 })
  ];
  serveJobs({ open: buildPage(jobs) });

  await renderScreen(<HistoryScreen />);

  const prices = await screen.findAllByText(/^\$/);
  expect(prices.map(({ props }) => props.children)).toEqual(["$1", "$2", "$3"]);
});

it("opens the detail of a job", async () => {
  serveJobs({ closed: buildPage([buildClosedJob({ id: "j1" })]) });
  await renderScreen(<HistoryScreen />);

  await pressButton(/Delivered/);

  expect(screen).toHavePathname("/jobs/j1/detail");
});
