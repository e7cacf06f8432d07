import { screen, waitFor } from "@testing-library/react-native";

import { enterText, pressButton } from "@test/interactions";

import { appNetwork } from "./app-network";
import { NodeWebSocket } from "./node-web-socket";
import {
  buildPositionNorth,
  createCustomer,
  createOnlineProvider,
  createProvider,
  openApp,
  postOffer,
  postRide
} from "./scenario";

async function openPriceStep(customer) {
  await openApp(customer);
  await pressButton("Where to?");
  await enterText("Search for an address", "ellauri 350");
  await pressButton(/^José Ellauri 350$/);
  await pressButton("Continue");
}

describe("posting a ride", () => {
  it("opens Offers for a ride between real addresses", async () => {
    await openPriceStep(await createCustomer());

    await pressButton("Post request");

    expect(await screen.findByRole("header", { name: "Waiting for offers" })).toBeOnTheScreen();
  });

  it("shows the range error and creates nothing for a price of 0", async () => {
    const customer = await createCustomer();
    await openPriceStep(customer);

    await enterText("Your price", "0");
    await pressButton("Post request");

    expect(await screen.findByRole("alert")).toHaveTextContent(/^Offer between \$.+ and \$.+\.$/);
    expect((await customer.client.get("/requests")).items).toEqual([]);
  });
});

describe("a retry at another price after a lost response", () => {
  /** Runs `sendAttempt` while neither its response nor its event reaches the app. */
  async function loseResponse(sendAttempt) {
    NodeWebSocket.latest.pause();
    appNetwork.state = "losingResponses";
    await sendAttempt();
    await screen.findByRole("button", { name: "Try again" });
    appNetwork.state = "online";
  }

  afterEach(() => NodeWebSocket.latest.resume());

  it("keeps one request, and names its price", async () => {
    const customer = await createCustomer();
    await openPriceStep(customer);
    await enterText("Your price", "250");
    await loseResponse(() => pressButton("Post request"));

    await enterText("Your price", "300");
    await pressButton("Post request");

    await screen.findByText(/already posted at \$250/);
    expect((await customer.client.get("/requests")).items).toMatchObject([{ offeredPrice: 25000 }]);
  });

  it("keeps one offer, and names its price", async () => {
    const [customer, provider] = await Promise.all([createCustomer(), createOnlineProvider()]);
    const request = await postRide(customer);
    await openApp(provider, { role: "provider", url: `/nearby/${request.id}` });
    await screen.findByText("Accept at $250");
    await loseResponse(() => pressButton("Accept at $250"));

    await pressButton(/^Counteroffer \$300/);

    await screen.findByText("You offered $250");
    const offers = await customer.client.get(`/requests/${request.id}/offers`);
    expect(offers.items).toMatchObject([{ price: 25000 }]);
  });
});

describe("Provider Home", () => {
  it("shows a ride that is posted 3 km away within 5 s", async () => {
    const customer = await createCustomer();
    // Out of range of other tests' open requests, which would push the card below the viewport.
    await openApp(await createOnlineProvider({ distanceKm: 15 }), { role: "provider" });
    await screen.findByText("You're online");

    const request = await postRide(customer, {
      pickup: { ...buildPositionNorth(12), label: "Colón" },
      dropoff: { ...buildPositionNorth(8), label: "Sayago" }
    });

    const card = await screen.findByRole(
      "button",
      { name: request.customer.name },
      { timeout: 5000 }
    );
    expect(card).toHaveTextContent(/3\.0 km away/);
  });

  it("disables the online toggle for an unverified provider", async () => {
    await openApp(await createProvider({ documentTypes: [] }), { role: "provider" });

    const toggle = await screen.findByRole("switch", { name: "Online" });

    expect(toggle).toBeDisabled();
    expect(toggle).toHaveTextContent(/Complete verification/);
  });
});

describe("a counteroffer", () => {
  let customer;
  let provider;
  let otherProvider;
  let request;

  beforeEach(async () => {
    customer = await createCustomer();
    provider = await createOnlineProvider();
    otherProvider = await createOnlineProvider({ name: "Diego Rosas" });
    request = await postRide(customer);
  });

  it("becomes the agreed price when the customer accepts it", async () => {
    await openApp(customer);
    await screen.findByRole("header", { name: "Waiting for offers" });
    await postOffer(provider, request, 29000);

    await pressButton("Accept $290 from Carlos Méndez");

    await screen.findByText("Agreed price");
    expect(screen.getByText("$290")).toBeOnTheScreen();
  });

  it("takes its provider to the job when the customer accepts it", async () => {
    await openApp(provider, { role: "provider", url: `/nearby/${request.id}` });
    await pressButton("Counteroffer $275, 10% more");
    await screen.findByText("Waiting for the customer to choose.");
    const { items: offers } = await customer.client.get(`/requests/${request.id}/offers`);

    const job = await customer.client.post(`/offers/${offers[0].id}/accept`);

    await waitFor(() => expect(screen).toHavePathname(`/jobs/${job.id}`));
    expect(await screen.findByText("$275")).toBeOnTheScreen();
  });

  it("makes another provider's offer show as lapsed when it is accepted", async () => {
    const counteroffer = await postOffer(provider, request, 29000);
    await postOffer(otherProvider, request);
    await openApp(otherProvider, { role: "provider", url: `/nearby/${request.id}` });
    await screen.findByText("Waiting for the customer to choose.");

    await customer.client.post(`/offers/${counteroffer.id}/accept`);

    expect(await screen.findByText("Your offer lapsed")).toBeOnTheScreen();
  });
});
