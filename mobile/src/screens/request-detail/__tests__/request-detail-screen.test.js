import { screen, waitFor } from "@testing-library/react-native";

import { RequestDetailScreen } from "@/screens/request-detail/request-detail-screen";
import { buildOffer, buildRequest } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { emitEvent } from "@test/fake-web-socket";
import { enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const OFFERS_ROUTE = "POST /requests/r1/offers";
const PENDING_OFFER = buildOffer({ id: "o1", requestId: "r1" });

function serveRequest(overrides) {
  fakeApi.on("GET /requests/r1", buildRequest({ id: "r1", ...overrides }));
}

async function renderRequestDetail(overrides) {
  serveRequest(overrides);
  fakeApi.on(OFFERS_ROUTE, ({ body }) => serveRequest({ myOffer: buildOffer(body) }));
  await renderScreen(<RequestDetailScreen requestId="r1" />, { role: "provider" });
  await screen.findByText("Lucía Pereira");
}

async function sendTypedCounteroffer(text) {
  await pressButton("Type another amount");
  await enterText("Your price", text);
  await pressButton("Send counteroffer");
}

it("shows a shipment's size, weight and photo before an offer", async () => {
  const shipment = { service: "parcel", sizeClass: "large", weightKg: 12, photoUrl: "/files/box" };

  await renderRequestDetail(shipment);

  expect(screen.getByText("Large · 12 kg")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "View the shipment photo" })).toBeOnTheScreen();
});

it.each([
  ["Accept at $265", "You offered $265"],
  ["Counteroffer $318, 20% more", "You offered $318"]
])("sends an offer with %j", async (buttonName, expectedText) => {
  await renderRequestDetail();

  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("sends a typed counteroffer", async () => {
  await renderRequestDetail();

  await sendTypedCounteroffer("212,50");

  expect(await screen.findByText("You offered $212.50")).toBeOnTheScreen();
});

it.each(["158", "531", ""])("refuses the typed amount %j", async (text) => {
  await renderRequestDetail();

  await sendTypedCounteroffer(text);

  expect(await screen.findByRole("alert")).toHaveTextContent("Offer between $159 and $530.");
  expect(fakeApi.getRequests(OFFERS_ROUTE)).toEqual([]);
});

it("reuses the offer id when retrying after a lost response", async () => {
  await renderRequestDetail();
  fakeApi.disconnect(OFFERS_ROUTE);

  await pressButton("Accept at $265");
  await pressButton("Try again");

  const [firstCall, secondCall] = fakeApi.getRequests(OFFERS_ROUTE);
  expect(secondCall.body.id).toBe(firstCall.body.id);
});

it.each(["Accept at $265", "Counteroffer $318, 20% more", "Type another amount"])(
  "disables %j offline",
  async (name) => {
    await renderRequestDetail();

    await setNetworkType("none");

    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
);

it("allows a new offer after a withdrawal", async () => {
  await renderRequestDetail({ myOffer: PENDING_OFFER });
  fakeApi.on("POST /offers/o1/withdraw", () =>
    serveRequest({ myOffer: { ...PENDING_OFFER, status: "withdrawn" } })
  );

  await pressButton("Withdraw offer");
  await pressButton("Yes, withdraw");

  expect(await screen.findByRole("button", { name: "Accept at $265" })).toBeOnTheScreen();
});

it("says that the customer rejected the offer", async () => {
  await renderRequestDetail({ myOffer: { ...PENDING_OFFER, status: "rejected" } });

  expect(screen.getByText("The customer rejected your offer of $300.")).toBeOnTheScreen();
});

it("says that a closed request is no longer available", async () => {
  await renderRequestDetail();
  fakeApi.fail("GET /requests/r1", 404, "not_found");

  await emitEvent("request.closed", { requestId: "r1" });

  expect(await screen.findByText("This request is no longer available")).toBeOnTheScreen();
});

it("opens the job when the offer is accepted", async () => {
  await renderRequestDetail({ myOffer: PENDING_OFFER });
  serveRequest({ status: "matched", jobId: "j1" });

  await emitEvent("offer.update", { requestId: "r1", status: "accepted" });

  await waitFor(() => expect(screen).toHavePathname("/jobs/j1"));
});
