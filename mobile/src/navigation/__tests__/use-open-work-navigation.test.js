import { screen, waitFor } from "@testing-library/react-native";

import { buildJob, buildPage, buildProvider, buildRequest, buildTimestamp } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/render";

function serveOpenJob(role) {
  const job = buildJob({ id: "j1", role });
  fakeApi.on("GET /jobs", buildPage([job]));
  fakeApi.on("GET /jobs/j1", job);
}

beforeEach(() => {
  fakeApi.on("GET /provider", buildProvider());
  fakeApi.on("GET /provider/requests", buildPage());
});

it("returns a customer to the open request after a restart", async () => {
  fakeApi.on("GET /requests", buildPage([buildRequest({ id: "r1" })]));

  await renderApp();

  await waitFor(() => expect(screen).toHavePathname("/requests/r1"));
});

it("stays on Home after a restart when the only open request is scheduled", async () => {
  fakeApi.on("GET /requests", buildPage([buildRequest({ scheduledAt: buildTimestamp(86400) })]));

  await renderApp();

  await screen.findByText("Waiting for offers");
  expect(screen).toHavePathname("/");
});

it.each(["customer", "provider"])(
  "returns a %s to the active job after a restart",
  async (role) => {
    serveOpenJob(role);

    await renderApp({ role });

    await waitFor(() => expect(screen).toHavePathname("/jobs/j1"));
  }
);

it("takes a provider to the job when their offer is accepted", async () => {
  await renderApp({ role: "provider" });
  await screen.findByText("No nearby requests");
  serveOpenJob("provider");

  await emitEvent("job.status", { jobId: "j1" });

  await waitFor(() => expect(screen).toHavePathname("/jobs/j1"));
});

it("lets a provider leave the active job's screen", async () => {
  serveOpenJob("provider");
  await renderApp({ role: "provider" });
  await screen.findByText("Pick up Lucía");

  await pressButton("Back");

  expect(screen).toHavePathname("/");
});
