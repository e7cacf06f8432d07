import { screen, waitFor } from "@testing-library/react-native";

import { ProviderHomeScreen } from "@/screens/provider-home/provider-home-screen";
import { isRequestSeen } from "@/state/seen-events-store";
import {
  buildJob,
  buildOffer,
  buildPage,
  buildProvider,
  buildRequest,
  buildTimestamp,
  buildUserSummary
} from "@test/factories";
import { createFakeLocation, createFakePushGateway } from "@test/fake-adapters";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { pressButton, pressElement } from "@test/interactions";
import { renderScreen } from "@test/render";

const AVAILABILITY_ROUTE = "PUT /provider/availability";

async function renderProviderHome({
  requests = [],
  location = createFakeLocation(),
  pushGateway = createFakePushGateway(),
  ...fields
} = {}) {
  const provider = buildProvider(fields);
  fakeApi.on("GET /provider", provider);
  fakeApi.on("GET /provider/requests", buildPage(requests));
  fakeApi.on("PUT /provider", ({ body }) => ({ ...provider, ...body }));
  fakeApi.on(AVAILABILITY_ROUTE, ({ body }) => ({ ...provider, online: body.online }));
  await renderScreen(<ProviderHomeScreen />, {
    role: "provider",
    adapters: { location, pushGateway }
  });
  await screen.findByRole("switch");
}

describe("the online toggle", () => {
  it("goes online at the current position", async () => {
    const position = { lat: -34.9, lng: -56.17 };
    await renderProviderHome({ online: false, location: createFakeLocation({ position }) });

    await pressElement("switch", "Online");

    await screen.findByText("You're online");
    expect(fakeApi.getRequests(AVAILABILITY_ROUTE)[0].body).toEqual({ online: true, ...position });
  });

  it("stays offline when the location permission is refused", async () => {
    const location = createFakeLocation({ permission: "undetermined", promptResult: "denied" });
    await renderProviderHome({ online: false, location });

    await pressElement("switch", "Online");

    await screen.findByRole("button", { name: "Open settings" });
    expect(fakeApi.getRequests(AVAILABILITY_ROUTE)).toEqual([]);
  });

  it.each(["approximate", "servicesOff"])(
    "stays offline with location status %j",
    async (permission) => {
      await renderProviderHome({ online: false, location: createFakeLocation({ permission }) });

      await pressElement("switch", "Online");

      expect(fakeApi.getRequests(AVAILABILITY_ROUTE)).toEqual([]);
    }
  );

  it("goes online with a warning when notifications are denied", async () => {
    const pushGateway = createFakePushGateway({ permission: "denied" });
    await renderProviderHome({ online: false, pushGateway });

    await pressElement("switch", "Online");

    expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  });

  it("explains that no position is available", async () => {
    const location = createFakeLocation();
    jest.spyOn(location, "getCurrentPosition").mockRejectedValue(new Error("Services are off"));
    await renderProviderHome({ online: false, location });

    await pressElement("switch", "Online");

    expect(await screen.findByText(/can't find your location/)).toBeOnTheScreen();
  });

  it("reports a connection failure", async () => {
    await renderProviderHome({ online: false });
    fakeApi.disconnect(AVAILABILITY_ROUTE);

    await pressElement("switch", "Online");

    expect(await screen.findByText(/can't reach Trato. Check your/)).toBeOnTheScreen();
  });

  it("shows why the server refused", async () => {
    await renderProviderHome({ online: false });
    fakeApi.fail(AVAILABILITY_ROUTE, 403, "verification_required");

    await pressElement("switch", "Online");

    expect(await screen.findByText("Complete verification first.")).toBeOnTheScreen();
  });

  it("says that the server set the provider offline", async () => {
    await renderProviderHome({ online: false, positionTimedOut: true });

    expect(screen.getByText(/We set you offline/)).toBeOnTheScreen();
  });
});

describe("the settings", () => {
  it("adds a service", async () => {
    await renderProviderHome();

    await pressButton("Parcel");

    expect(fakeApi.getRequests("PUT /provider")[0].body.services).toEqual(["ride", "parcel"]);
  });

  it("keeps the last service", async () => {
    await renderProviderHome();

    await pressButton("Ride");

    expect(await screen.findByText("Keep at least one service.")).toBeOnTheScreen();
  });

  it("changes the radius", async () => {
    await renderProviderHome();

    await pressButton("Pickup radius: 10 km");
    await pressButton("20 km");

    expect(await screen.findByLabelText("Pickup radius: 20 km")).toBeOnTheScreen();
  });
});

describe("the nearby requests", () => {
  it("adds a pushed request without a refetch", async () => {
    await renderProviderHome();
    await screen.findByText("No nearby requests");

    await emitEvent("request.new", buildRequest());

    expect(await screen.findByText("Lucía Pereira")).toBeOnTheScreen();
    expect(fakeApi.getRequests("GET /provider/requests")).toHaveLength(1);
  });

  it("replaces the card of a request whose price was raised", async () => {
    const request = buildRequest();
    await renderProviderHome({ requests: [request] });
    await screen.findByText("$265");

    await emitEvent("request.new", { ...request, offeredPrice: 29000 });

    await waitFor(() => expect(screen.getByText(/^\$/)).toHaveTextContent("$290"));
  });

  it("marks a listed request as seen, so that the background task does not notify of it", async () => {
    await renderProviderHome({ requests: [buildRequest({ id: "r1" })] });

    await waitFor(() => expect(isRequestSeen("r1")).toBe(true));
  });

  it("removes a closed request", async () => {
    await renderProviderHome({ requests: [buildRequest({ id: "r1" })] });
    await screen.findByText("$265");

    await emitEvent("request.closed", { requestId: "r1" });

    expect(await screen.findByText("No nearby requests")).toBeOnTheScreen();
  });

  it("shows the customer's rating", async () => {
    const customer = buildUserSummary({ ratingAvg: 4.7, ratingCount: 12 });

    await renderProviderHome({ requests: [buildRequest({ customer })] });

    expect(await screen.findByLabelText("Rated 4.7 out of 5, 12 ratings")).toBeOnTheScreen();
  });

  it("shows the provider's pending offer", async () => {
    await renderProviderHome({ requests: [buildRequest({ myOffer: buildOffer() })] });

    expect(await screen.findByText("You offered $300")).toBeOnTheScreen();
  });

  it("are replaced by a link to the active job", async () => {
    fakeApi.on("GET /jobs", buildPage([buildJob({ id: "j1", role: "provider" })]));
    await renderProviderHome({ requests: [buildRequest()] });

    await pressButton("Back to the job");

    expect(screen).toHavePathname("/jobs/j1");
  });
});

it("leads back to the user's active job as a customer", async () => {
  fakeApi.on("GET /jobs", buildPage([buildJob({ id: "j1", role: "customer" })]));
  await renderProviderHome();

  await pressButton("Follow");

  expect(screen).toHavePathname("/jobs/j1");
});

it("opens an upcoming job", async () => {
  const request = buildRequest({ scheduledAt: buildTimestamp(86_400) });
  const job = buildJob({ id: "j1", role: "provider", isActive: false, request });
  fakeApi.on("GET /jobs", buildPage([job]));
  fakeApi.on("GET /jobs/j1", job);
  await renderProviderHome();

  await pressButton(/From Teatro Solís/);

  expect(screen).toHavePathname("/jobs/j1");
});
