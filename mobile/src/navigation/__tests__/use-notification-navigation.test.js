import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { isPathVisible } from "@/notifications/notifications";
import { buildJob, buildPage, buildProvider, buildTimestamp } from "@test/factories";
import { createFakePushGateway } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { renderApp } from "@test/render";

async function launchFromNotification(launchPath) {
  await renderApp({
    role: "provider",
    adapters: { pushGateway: createFakePushGateway({ launchPath }) }
  });
  await waitFor(() => expect(screen).toHavePathname(launchPath));
}

beforeEach(() => {
  fakeApi.on("GET /provider", buildProvider());
  fakeApi.on("GET /provider/requests", buildPage());
});

it("opens the screen of a pressed notification", async () => {
  const { adapters } = await renderApp();
  await screen.findByText("Where to?");

  await act(async () => adapters.pushGateway.emitPress("/threads/t1"));

  await waitFor(() => expect(screen).toHavePathname("/threads/t1"));
});

it("opens the screen above the home screen on a cold start", async () => {
  await launchFromNotification("/nearby/r1");

  await act(async () => router.back());

  expect(screen).toHavePathname("/");
});

it("stays on the pressed screen when the provider's job loads later", async () => {
  await launchFromNotification("/threads/t1");
  const job = buildJob({ id: "j1", role: "provider", assignedAt: buildTimestamp(-60) });
  fakeApi.on("GET /jobs", buildPage([job]));

  await emitEvent("job.status", { jobId: "j1" });

  await screen.findByText("You have a job in progress", { includeHiddenElements: true });
  expect(screen).toHavePathname("/threads/t1");
});

it("removes a notification when its screen opens", async () => {
  const { pushGateway } = (await renderApp()).adapters;
  await screen.findByText("Where to?");
  await pushGateway.send("user-1", { id: "/threads/t1" });

  await act(async () => router.push("/threads/t1"));

  expect(pushGateway.payloads.size).toBe(0);
});

it("records the screen in view", async () => {
  await renderApp({ url: "/threads/t1" });

  await waitFor(() => expect(isPathVisible("/threads/t1")).toBe(true));
});
