import { screen, waitFor } from "@testing-library/react-native";

import { useRequestDraftStore } from "@/state/request-draft-store";
import { ELLAURI_350, TEATRO_SOLIS } from "@test/factories";
import { fakeApi } from "@test/fake-api";
import { setNetworkType } from "@test/fake-network";
import { enterText, pressButton } from "@test/interactions";

import { mockRequestFormApi, openRouteStep, QUOTE } from "./request-form";

async function openPriceStep({ notes = "" } = {}) {
  const view = await openRouteStep({ hasFakeTimers: true });
  await screen.findByLabelText("Pickup: Teatro Solís");
  await enterText("Notes (optional)", notes);
  await pressButton("Continue");
  return view;
}

async function postRequest(priceText) {
  await enterText("Your price", priceText);
  await pressButton("Post request");
}

function getPostedBodies() {
  return fakeApi.getRequests("POST /requests").map(({ body }) => body);
}

beforeEach(mockRequestFormApi);

it("posts a ride to a recent destination at the reference price in three taps", async () => {
  await openPriceStep();

  await pressButton("Post request");

  expect(getPostedBodies()).toMatchObject([
    { service: "ride", pickup: TEATRO_SOLIS, dropoff: ELLAURI_350, offeredPrice: 26500 }
  ]);
});

it("does not post on the second tap of a double tap on Continue", async () => {
  await openPriceStep();

  expect(await screen.findByRole("button", { name: "Post request" })).toBeDisabled();
});

it("posts the typed price and notes", async () => {
  await openPriceStep({ notes: "Two suitcases" });

  await postRequest("212,50");

  expect(getPostedBodies()).toMatchObject([{ offeredPrice: 21250, notes: "Two suitcases" }]);
});

it("lists the non-zero terms of the reference price", async () => {
  await openPriceStep();

  const amounts = await screen.findAllByText(/^\$\d+\.\d\d$/);

  expect(amounts.map(({ props }) => props.children)).toEqual(["$60.00", "$125.00", "$80.00"]);
});

it.each(["0", "158.99", "530.01", "", "abc"])("shows the range error for %j", async (text) => {
  await openPriceStep();

  await postRequest(text);

  expect(await screen.findByRole("alert")).toHaveTextContent("Offer between $159 and $530.");
});

it.each([
  ["0", 0],
  ["159", 1],
  ["530", 1]
])("with the price %j, posts %d requests", async (text, expectedCount) => {
  await openPriceStep();

  await postRequest(text);

  expect(getPostedBodies()).toHaveLength(expectedCount);
});

describe("a minimum price with cents", () => {
  beforeEach(async () => {
    fakeApi.on("POST /quotes", { ...QUOTE, minPrice: 15920 });
    await openPriceStep();
  });

  it("is rounded up in the hint", async () => {
    expect(await screen.findByText("Offer between $160 and $530.")).toBeOnTheScreen();
  });

  it("is accepted when typed", async () => {
    await postRequest("159.20");

    expect(getPostedBodies()).toMatchObject([{ offeredPrice: 15920 }]);
  });
});

it("opens Offers for the posted request", async () => {
  const view = await openPriceStep();

  await postRequest("265");

  await waitFor(() => expect(view).toHavePathname(`/requests/${getPostedBodies()[0].id}`));
});

it("clears the draft after posting", async () => {
  await openPriceStep();

  await postRequest("265");

  await waitFor(() => expect(useRequestDraftStore.getState().id).toBeNull());
});

it("retries a failed post with the same id", async () => {
  fakeApi.disconnect("POST /requests");
  await openPriceStep();
  await postRequest("265");

  await pressButton("Try again");

  const [firstBody, secondBody] = getPostedBodies();
  expect(secondBody.id).toBe(firstBody.id);
});

it("blocks posting offline, with a banner", async () => {
  await openPriceStep();
  await screen.findByRole("button", { name: "Post request", disabled: false });

  await setNetworkType("none");

  await screen.findByText("You're offline. Connect to post a request.");
  expect(screen.getByRole("button", { name: "Post request" })).toBeDisabled();
});

describe("after going back from a typed price", () => {
  beforeEach(async () => {
    await openPriceStep();
    await enterText("Your price", "300");
    await pressButton("Back");
  });

  it("keeps the price for the same route", async () => {
    await pressButton("Continue");

    expect(await screen.findByLabelText("Your price")).toHaveDisplayValue("$300");
  });

  it("resets the price for a changed route", async () => {
    await pressButton("Add a stop");
    await pressButton(ELLAURI_350.label);

    await pressButton("Continue");

    expect(await screen.findByLabelText("Your price")).toHaveDisplayValue("$265");
  });
});
