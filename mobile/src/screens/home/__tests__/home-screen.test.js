import { screen, waitFor } from "@testing-library/react-native";

import { HomeScreen } from "@/screens/home/home-screen";
import { buildJob, buildPage, buildRequest } from "@test/factories";
import { createFakeLocation } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

it("introduces Trato to a user without recent destinations", async () => {
  await renderScreen(<HomeScreen />);

  expect(await screen.findByText("Name your price. No fees.")).toBeOnTheScreen();
});

it.each([
  [0, "Waiting for offers"],
  [1, "1 offer"],
  [3, "3 offers"]
])("labels a request with pendingOfferCount=%d as %j", async (pendingOfferCount, expectedText) => {
  fakeApi.on("GET /requests", buildPage([buildRequest({ pendingOfferCount })]));

  await renderScreen(<HomeScreen />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["/requests", buildRequest()],
  ["/jobs", buildJob()]
])("opens an item of %s from its card", async (path, item) => {
  fakeApi.on(`GET ${path}`, buildPage([item]));
  const view = await renderScreen(<HomeScreen />);

  await pressButton(/To José Ellauri 350/);

  expect(view).toHavePathname(`${path}/${item.id}`);
});

it("opens the job that the user is carrying out as a provider", async () => {
  const job = buildJob({ role: "provider" });
  fakeApi.on("GET /jobs", buildPage([job]));
  const view = await renderScreen(<HomeScreen />);

  await pressButton(/Your job as a provider/);

  expect(view).toHavePathname(`/jobs/${job.id}`);
});

it("loads the open job on a retry", async () => {
  fakeApi.disconnect("GET /jobs");
  await renderScreen(<HomeScreen />, { hasFakeTimers: true });
  await screen.findByText(/can't reach Trato/);
  fakeApi.on("GET /jobs", buildPage([buildJob()]));

  await pressButton("Try again");

  expect(await screen.findByText("On the way to you")).toBeOnTheScreen();
});

it("shows the user's position once they grant the permission", async () => {
  const position = { lat: -34.9, lng: -56.18 };
  const location = createFakeLocation({ permission: "undetermined", position });
  await renderScreen(<HomeScreen />, { adapters: { location } });

  await pressButton(/Allow/);

  await waitFor(() => expect(screen.getByTestId("map")).toHaveProp("ownPosition", position));
});

it("does not show an approximate position as the user's own", async () => {
  const location = createFakeLocation({ permission: "approximate" });

  await renderScreen(<HomeScreen />, { adapters: { location } });

  await screen.findByText(/Turn on precise location/);
  expect(screen.getByTestId("map").props.ownPosition).toBeUndefined();
});

it("links to settings when the location permission is denied", async () => {
  const location = createFakeLocation({ permission: "denied" });

  await renderScreen(<HomeScreen />, { adapters: { location } });

  expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});
