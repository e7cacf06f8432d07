import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { RateScreen } from "@/screens/rate/rate-screen";
import { buildJob, buildRequest } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton, pressElement } from "@test/interactions";
import { renderScreen } from "@test/render";

const RATINGS_ROUTE = "POST /jobs/j1/ratings";
const COMMENT_LABEL = "Comment (optional)";

function renderRate(overrides) {
  const job = buildJob({ id: "j1", status: "completed", allowedActions: ["rate"], ...overrides });
  fakeApi.on("GET /jobs/j1", job);
  return renderScreen(<RateScreen jobId="j1" />);
}

async function submitRating(comment) {
  await pressElement("radio", "4 stars");
  await enterText(COMMENT_LABEL, comment);
  await pressButton("Submit rating");
}

it("sends the stars and the trimmed comment", async () => {
  fakeApi.on(RATINGS_ROUTE, {});
  await renderRate();

  await submitRating(" Smooth ride ");

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(fakeApi.getRequests(RATINGS_ROUTE)[0].body).toEqual({ stars: 4, comment: "Smooth ride" });
});

it("requires stars", async () => {
  await renderRate();

  await pressButton("Submit rating");

  expect(await screen.findByText("Choose from 1 to 5 stars.")).toBeOnTheScreen();
});

it("refuses a comment of more than 300 characters", async () => {
  await renderRate();

  await submitRating("a".repeat(301));

  expect(await screen.findByText("Keep your comment to 300 characters.")).toBeOnTheScreen();
});

it("keeps the comment when the server is unreachable", async () => {
  fakeApi.disconnect(RATINGS_ROUTE);
  await renderRate();

  await submitRating("Smooth ride");

  await screen.findByText(/can't reach Trato/);
  expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue("Smooth ride");
});

it("says that the rating period has ended", async () => {
  await renderRate({ allowedActions: [] });

  expect(await screen.findByText("This trip can no longer be rated.")).toBeOnTheScreen();
});

it.each([
  ["ride", null, "Trip completed"],
  ["parcel", null, "Delivered"],
  ["parcel", "undeliverable", "Undeliverable"]
])("titles a %s with outcome=%s as %j", async (service, outcome, expectedTitle) => {
  await renderRate({ request: buildRequest({ service }), outcome });

  expect(await screen.findByRole("header", { name: expectedTitle })).toBeOnTheScreen();
});

it("shows why a job failed", async () => {
  await renderRate({ outcome: "ended_early", outcomeReason: "Flat tyre" });

  expect(await screen.findByText("Reason: Flat tyre")).toBeOnTheScreen();
});

it.each([[["rate"]], [[]]])(
  "keeps the emergency call with allowedActions=%j",
  async (allowedActions) => {
    await renderRate({ allowedActions });

    await pressButton("Call emergency");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:911");
  }
);
