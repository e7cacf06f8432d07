import { FlashList } from "@shopify/flash-list";
import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { getErrorMessage } from "@/i18n/error-messages";
import { OffersScreen } from "@/screens/offers/offers-screen";
import { useRequestDraftStore } from "@/state/request-draft-store";
import {
  buildJob,
  buildOffer,
  buildPage,
  buildProviderSummary,
  buildRequest,
  buildTimestamp
} from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { emitEvent } from "@test/fake-web-socket";
import { advanceClock, enterText, pressButton } from "@test/interactions";
import { renderScreen } from "@test/render";

const ANA_OFFER = buildNamedOffer("Ana", { price: 28000, etaMin: 9 });
const BRUNO_OFFER = buildNamedOffer("Bruno", { price: 30000 });
const CARLA_OFFER = buildNamedOffer("Carla", { price: 32000 });

function buildNamedOffer(name, fields) {
  return buildOffer({ ...fields, provider: buildProviderSummary({ name }) });
}

async function renderOffers({ offers = [], ...requestFields } = {}, options) {
  const request = buildRequest({ id: "r1", ...requestFields });
  fakeApi.on("GET /requests/r1", request);
  fakeApi.on("GET /requests/r1/offers", buildPage(offers));
  await renderScreen(<OffersScreen requestId="r1" />, options);
  return request;
}

async function emitOffers(offers) {
  fakeApi.on("GET /requests/r1/offers", buildPage(offers));
  await emitEvent("offer.update", { requestId: "r1" });
}

/** FlashList positions its cells absolutely, so the tree's order is not the visible order. */
function getProviderNames() {
  return screen.UNSAFE_getByType(FlashList).props.data.map((offer) => offer.provider.name);
}

describe("the list of offers", () => {
  it("shows the empty state", async () => {
    await renderOffers();

    expect(await screen.findByText("Waiting for offers")).toBeOnTheScreen();
  });

  it.each(["$280", "$15 above your price", "9 min away", "132 trips", "SBA 1234"])(
    "shows %j on the card",
    async (text) => {
      await renderOffers({ offers: [ANA_OFFER] });

      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  );

  it("shows the verified badge on the card", async () => {
    await renderOffers({ offers: [ANA_OFFER] });

    expect(await screen.findByLabelText("Verified")).toBeOnTheScreen();
  });

  it("reorders its cards when a sort chip is pressed", async () => {
    await renderOffers({ offers: [ANA_OFFER, { ...BRUNO_OFFER, etaMin: 2 }] });

    await pressButton("Nearest");

    expect(getProviderNames()).toEqual(["Bruno", "Ana"]);
  });

  it("announces the number of offers to screen readers", async () => {
    await renderOffers();

    await emitOffers([ANA_OFFER, BRUNO_OFFER]);

    await screen.findByText("Bruno");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("2 offers");
  });

  it("appends a new offer although it is the cheapest", async () => {
    await renderOffers({ offers: [CARLA_OFFER, BRUNO_OFFER] });
    await screen.findByText("Bruno");

    await emitOffers([ANA_OFFER, CARLA_OFFER, BRUNO_OFFER]);

    await waitFor(() => expect(getProviderNames()).toEqual(["Bruno", "Carla", "Ana"]));
  });

  it("marks a withdrawn offer instead of removing its card", async () => {
    await renderOffers({ offers: [ANA_OFFER] });
    await screen.findByText("Ana");

    await emitOffers([{ ...ANA_OFFER, status: "withdrawn" }]);

    expect(await screen.findByText("Offer withdrawn")).toBeOnTheScreen();
  });

  it("removes a rejected offer", async () => {
    await renderOffers({ offers: [ANA_OFFER] });
    await screen.findByText("Ana");
    fakeApi.on(`POST /offers/${ANA_OFFER.id}/reject`, () =>
      fakeApi.on("GET /requests/r1/offers", buildPage([{ ...ANA_OFFER, status: "rejected" }]))
    );
    await pressButton("Reject the offer from Ana");

    await pressButton("Yes, reject offer");

    expect(await screen.findByText("Waiting for offers")).toBeOnTheScreen();
  });

  it("rejects no offer without a confirmation", async () => {
    await renderOffers({ offers: [ANA_OFFER] });
    await pressButton("Reject the offer from Ana");

    await pressButton("Keep offer");

    expect(fakeApi.getRequests(`POST /offers/${ANA_OFFER.id}/reject`)).toEqual([]);
  });
});

describe("accepting an offer", () => {
  const acceptRoute = `POST /offers/${ANA_OFFER.id}/accept`;

  it("opens the job", async () => {
    fakeApi.on(acceptRoute, buildJob({ id: "j1", pin: "4821" }));
    await renderOffers({ offers: [ANA_OFFER] });

    await pressButton("Accept $280 from Ana");

    await waitFor(() => expect(screen).toHavePathname("/jobs/j1"));
  });

  it("keeps the PIN out of the query cache", async () => {
    const job = buildJob();
    fakeApi.on(acceptRoute, { ...job, pin: "4821" });
    await renderOffers({ offers: [ANA_OFFER] });

    await pressButton("Accept $280 from Ana");

    await waitFor(() => expect(queryClient.getQueryData(queryKeys.job(job.id))).toEqual(job));
  });

  it("opens the job when the response is lost", async () => {
    const request = await renderOffers({ offers: [ANA_OFFER] });
    await screen.findByText("Ana");
    fakeApi.disconnect(acceptRoute);
    fakeApi.on("GET /requests/r1", { ...request, status: "matched", jobId: "j1" });

    await pressButton("Accept $280 from Ana");

    await waitFor(() => expect(screen).toHavePathname("/jobs/j1"));
  });

  it("tells the customer that the provider is no longer available", async () => {
    fakeApi.fail(acceptRoute, 409, "provider_unavailable");
    await renderOffers({ offers: [ANA_OFFER] });

    await pressButton("Accept $280 from Ana");

    const message = getErrorMessage({ code: "provider_unavailable" });
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe("the request", () => {
  it("counts down to its expiry", async () => {
    jest.useFakeTimers();
    await renderOffers({ expiresAt: buildTimestamp(90) }, { hasFakeTimers: true });
    await screen.findByText("1:30 left");

    await advanceClock(31);

    expect(screen.getByText("0:59 left")).toBeOnTheScreen();
  });

  it("shows the raised price", async () => {
    const request = await renderOffers();
    fakeApi.on("PATCH /requests/r1", ({ body }) => ({ ...request, ...body }));

    await pressButton("Raise");
    await enterText("New price", "310");
    await pressButton("Update price");

    expect(await screen.findByText("$310")).toBeOnTheScreen();
  });

  it("is cancelled after confirmation", async () => {
    const request = await renderOffers();
    fakeApi.on("POST /requests/r1/cancel", { ...request, status: "cancelled" });

    await pressButton("Cancel request");
    await pressButton("Yes, cancel request");

    expect(await screen.findByText("Request cancelled")).toBeOnTheScreen();
  });

  it("prefills a new draft after it has expired", async () => {
    const { pickup, dropoff, offeredPrice } = await renderOffers({ status: "expired" });

    await pressButton("Post again");

    expect(useRequestDraftStore.getState()).toMatchObject({ pickup, dropoff, offeredPrice });
    expect(screen).toHavePathname("/requests/new");
  });
});

it.each([
  ["Chat with Ana", `/threads/${ANA_OFFER.threadId}`],
  [/132 trips/, `/offers/${ANA_OFFER.id}/provider`]
])(
  "opens the screen behind the %s button of an offer card",
  async (buttonName, expectedPathname) => {
    await renderOffers({ offers: [ANA_OFFER] });

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  }
);

it("shows neither a countdown nor an ETA for a request scheduled tomorrow", async () => {
  const scheduledAt = buildTimestamp(24 * 60 * 60);

  await renderOffers({
    offers: [ANA_OFFER],
    service: "freight",
    scheduledAt,
    expiresAt: scheduledAt
  });

  await screen.findByText("Ana");
  expect(screen.queryAllByText(/ (left|away)$/)).toEqual([]);
});
