import { screen, waitFor } from "@testing-library/react-native";

import { ReportScreen } from "@/screens/report/report-screen";
import { buildJob } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const REPORTS_ROUTE = "POST /jobs/j1/reports";

async function submitReport() {
  await pressButton("Lost item");
  await enterText("What happened?", " I left my keys ");
  await pressButton("Send report");
}

beforeEach(async () => {
  fakeApi.on("GET /jobs/j1", buildJob({ id: "j1" }));
  await renderScreen(<ReportScreen jobId="j1" />);
});

it("sends the category and the description", async () => {
  fakeApi.on(REPORTS_ROUTE, {});

  await submitReport();

  await waitFor(() => expect(screen).toHavePathname("/"));
  expect(fakeApi.getRequests(REPORTS_ROUTE)).toMatchObject([
    { body: { category: "lost_item", description: "I left my keys" } }
  ]);
});

it.each(["Choose what the problem is about.", "Tell us what happened."])(
  "answers an empty form with %j",
  async (expectedMessage) => {
    await pressButton("Send report");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  }
);

it("repeats the report's id after a lost response", async () => {
  fakeApi.disconnect(REPORTS_ROUTE);
  await submitReport();
  await screen.findByText(/can't reach Trato/);

  await pressButton("Send report");

  const [firstAttempt, secondAttempt] = fakeApi.getRequests(REPORTS_ROUTE);
  expect(secondAttempt.body.id).toBe(firstAttempt.body.id);
});

it("offers the emergency call for a safety problem", async () => {
  await pressButton("Safety");

  expect(screen.getByRole("button", { name: "Call emergency" })).toBeOnTheScreen();
});
