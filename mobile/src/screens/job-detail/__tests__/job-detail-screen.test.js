import { screen } from "@testing-library/react-native";

import { JobDetailScreen } from "@/screens/job-detail/job-detail-screen";
import {
  buildJob,
  buildProviderSummary,
  buildRequest,
  buildShipmentRequest,
  buildTimestamp
} from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

function buildTimeline(statuses) {
  return statuses.map((status) => ({ status, at: buildTimestamp() }));
}

async function renderJobDetail(overrides) {
  const job = buildJob({
    id: "j1",
    request: buildShipmentRequest(),
    status: "completed",
    timeline: buildTimeline(["assigned", "arrived", "started", "picked_up", "completed"]),
    allowedActions: [],
    ...overrides
  });
  fakeApi.on("GET /jobs/j1", job);
  await renderScreen(<JobDetailScreen jobId="j1" />);
  await screen.findByText("Agreed price");
}

it.each([
  ["ride", ["Trip started: not yet", "Trip completed: not yet"]],
  ["parcel", ["PIN confirmed: not yet", "Picked up: not yet", "Delivered: not yet"]]
])("lists the statuses that are ahead of an arrived %s", async (service, expectedLabels) => {
  const timeline = buildTimeline(["assigned", "arrived"]);

  await renderJobDetail({ request: buildRequest({ service }), status: "arrived", timeline });

  const steps = screen.getAllByLabelText(/not yet$/);
  expect(steps.map(({ props }) => props.accessibilityLabel)).toEqual(expectedLabels);
});

it.each(["undeliverable", "ended_early"])(
  "never shows outcome=%s as delivered",
  async (outcome) => {
    await renderJobDetail({ outcome, outcomeReason: "Flat tyre" });

    expect(screen.queryByText(/delivered/i)).not.toBeOnTheScreen();
  }
);

it.each([
  { outcome: "ended_early", outcomeReason: "Flat tyre" },
  { status: "cancelled", cancelledBy: "u1", cancelReason: "Flat tyre" }
])("gives the reason of %j", async (overrides) => {
  await renderJobDetail(overrides);

  expect(screen.getByText(/Reason: Flat tyre/)).toBeOnTheScreen();
});

it("names a provider who has deleted their account and vehicle", async () => {
  const provider = buildProviderSummary({ name: null, photoUrl: null });

  await renderJobDetail({ provider, vehicle: null });

  expect(screen.getByText("Deleted user")).toBeOnTheScreen();
});

it("opens Rate for an unrated job", async () => {
  await renderJobDetail({ allowedActions: ["rate"] });

  await pressButton("Rate");

  expect(screen).toHavePathname("/jobs/j1/rate");
});

it("shows the rating that the user gave", async () => {
  await renderJobDetail({ myRating: { stars: 4, comment: null } });

  expect(screen.getByText("You gave 4 stars")).toBeOnTheScreen();
});

it("does not offer Post again to the provider", async () => {
  await renderJobDetail({ role: "provider", allowedActions: ["rate"] });

  expect(screen.queryByRole("button", { name: "Post again" })).not.toBeOnTheScreen();
});
